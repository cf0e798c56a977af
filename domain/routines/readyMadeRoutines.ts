import type { TaskContent } from '@/types/checklist';
import type { RoutineDraft } from '@/types/routine';

function createTask(title: string, estMinutes: number, detail: string): TaskContent {
  return { title, detail, estMinutes, memberId: null };
}

export const readyMadeRoutines = {
  kitchenClose: {
    name: 'Evening kitchen close',
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    intervalWeeks: 1,
    reminderTime: '20:00',
    tasks: [
      createTask(
        'Put the leftovers away',
        2,
        'Lids on, and at the front of the fridge where you’ll see them.',
      ),
      createTask('Wash up or load the dishwasher', 6, 'Leave any stubborn pan to soak overnight.'),
      createTask('Wipe the counters and hob', 3, 'Work from the back, and brush the crumbs into your hand.'),
      createTask('Rinse the sink', 1, 'Empty the strainer and hang the cloth up to dry.'),
    ],
  },
  morningTidy: {
    name: 'Five-minute morning',
    repeatDays: [1, 2, 3, 4, 5],
    intervalWeeks: 1,
    reminderTime: '07:30',
    tasks: [
      createTask('Open the curtains and a window', 1, 'Let the room air while you get ready.'),
      createTask('Make the bed', 2, 'Shake the duvet and straighten the pillows. That’s enough.'),
      createTask('Pick up yesterday’s clothes', 1, 'Into the basket or back on a hanger.'),
      createTask('Take cups to the kitchen', 1, 'Check the bedside table on your way out.'),
    ],
  },
  bathroom: {
    name: 'Weekly bathroom',
    repeatDays: [3],
    intervalWeeks: 1,
    reminderTime: '18:30',
    tasks: [
      createTask(
        'Spray the shower, bath and basin',
        2,
        'Open a window, use one product, and leave it to work.',
      ),
      createTask('Polish the mirror', 2, 'Use a dry cloth, from the top down.'),
      createTask(
        'Scrub and rinse the shower and bath',
        8,
        'Clear the hair from the drain while you’re there.',
      ),
      createTask('Wipe the basin and taps', 3, 'Dry the taps to keep water marks away.'),
      createTask('Clean the toilet', 5, 'Handle, lid, seat, then the bowl. Keep a cloth just for this.'),
      createTask('Empty the bin and mop the floor', 5, 'Start in the far corner and finish at the door.'),
    ],
  },
  weekendReset: {
    name: 'Weekend reset',
    repeatDays: [6],
    intervalWeeks: 1,
    reminderTime: '10:00',
    tasks: [
      createTask(
        'Collect stray things',
        8,
        'Carry a basket from room to room, and drop things off as you go.',
      ),
      createTask('Sort the post and papers', 4, 'Recycle what you can, and make one pile of the rest.'),
      createTask('Dust the shelves and tables', 6, 'Highest first, with a slightly damp cloth.'),
      createTask('Vacuum the main rooms', 12, 'Do the paths you walk on. Corners can take turns.'),
      createTask('Empty the bins', 3, 'Leave a spare bag at the bottom of each.'),
      createTask('Water the plants', 2, 'Only the ones whose soil feels dry.'),
    ],
  },
  linens: {
    name: 'Sheets and towels',
    repeatDays: [0],
    intervalWeeks: 1,
    reminderTime: '10:00',
    tasks: [
      createTask('Strip the beds', 4, 'Leave the mattress to air for a while.'),
      createTask('Gather the towels', 2, 'Tea towels and the bath mat too.'),
      createTask('Start the wash', 3, 'Button up the duvet cover so that nothing hides inside.'),
      createTask('Put on fresh sheets', 9, 'Fit the hardest corner first.'),
      createTask('Hang up clean towels', 2, 'Spread them out so that they dry between uses.'),
    ],
  },
  fridge: {
    name: 'Fridge refresh',
    repeatDays: [4],
    intervalWeeks: 2,
    reminderTime: '19:00',
    tasks: [
      createTask('Clear out old food', 4, 'Check use-by dates, open jars and the very back.'),
      createTask('Wipe the shelves', 6, 'One at a time, with warm soapy water, so the food stays cold.'),
      createTask('Rinse the salad drawer', 3, 'Dry it well before it goes back.'),
      createTask('Wipe the door seal and handle', 1, 'Crumbs collect in the folds.'),
      createTask('Move what needs eating to the front', 1, 'That’s tomorrow’s dinner decided.'),
    ],
  },
} satisfies Record<string, Required<RoutineDraft>>;
