export type CannedTask = [estMinutes: number, title: string, detail: string];

export const kitchenTasks: CannedTask[] = [
  [2, 'Mop up the floor spill', 'It’s in front of the sink.'],
  [3, 'Load the plates and cups', 'Start with the stack left of the tap.'],
  [1, 'Put the cereal box away', 'It’s at the far end of the counter.'],
  [3, 'Wipe the counter', 'Work from the fridge to the sink with a damp cloth.'],
  [1, 'Hang up the tea towel', 'Swap it if it’s damp.'],
  [5, 'Scrub the sink and tap', 'Use dish soap, then dry the tap so it shines.'],
  [5, 'Sweep along the cupboards', 'Crumbs collect under the doors.'],
  [10, 'Wipe the cupboard fronts', 'Go over the handles twice.'],
  [15, 'Clear out the fridge', 'Check dates, and wipe each shelf as you go.'],
  [15, 'Mop the whole floor', 'Start under the window and back out of the room.'],
  [12, 'Wash the window over the sink', 'Finish with a dry cloth.'],
  [15, 'Sort the wall cupboard', 'Keep what you use daily on the lowest shelf.'],
  [10, 'Dust the top of the fridge', 'Use a long-handled duster.'],
];

export const bathroomTasks: CannedTask[] = [
  [2, 'Hang up the towels', 'Put the one on the floor in the wash.'],
  [2, 'Clear the edge of the basin', 'Leave only the soap and toothbrushes out.'],
  [3, 'Wipe the basin and tap', 'Rinse, then dry the tap.'],
  [3, 'Polish the mirror', 'Wipe from the top with a barely damp cloth.'],
  [6, 'Clean the toilet', 'Do the handle and seat first, and the bowl last.'],
  [3, 'Empty the bin by the basin', 'Put in a fresh liner.'],
  [10, 'Scrub the bath', 'Move the bottles off the rim first.'],
  [15, 'Wash the shower screen and tiles', 'Work downwards, then squeegee.'],
  [12, 'Mop the floor', 'Shake out the mat and reach behind the toilet.'],
  [15, 'Scrub the grout behind the taps', 'An old toothbrush and dish soap will do.'],
  [15, 'Sort the shelf above the basin', 'Keep medicines out of children’s reach.'],
];

export const bedroomTasks: CannedTask[] = [
  [3, 'Make the bed', 'Pull the duvet square and plump the pillows.'],
  [3, 'Gather the clothes from the floor', 'Worn ones go in the laundry basket.'],
  [1, 'Take the glasses to the kitchen', 'There are two on the bedside table.'],
  [3, 'Clear the bedside table', 'Leave the lamp and one book.'],
  [7, 'Put away the clothes on the chair', 'Hang shirts first, then fold the rest.'],
  [3, 'Line up the shoes by the wardrobe', 'Pair them as you go.'],
  [8, 'Dust the dresser and lamp', 'Lift each thing and wipe under it.'],
  [14, 'Change the sheets', 'Open the window while the mattress airs.'],
  [14, 'Vacuum the floor', 'Reach under the edge of the bed.'],
  [15, 'Sort the top drawer', 'Set aside anything you no longer wear.'],
  [12, 'Wash the window and sill', 'Finish with a dry cloth.'],
];

export const livingRoomTasks: CannedTask[] = [
  [2, 'Bin the wrappers on the table', 'Check the floor beside it too.'],
  [2, 'Take the mugs to the kitchen', 'One is on the windowsill.'],
  [4, 'Clear the path to the door', 'Put the shoes and bags along the wall.'],
  [2, 'Fold the blanket', 'Straighten the cushions while you’re there.'],
  [5, 'Stack the papers in one spot', 'No need to sort them today.'],
  [4, 'Wipe the table', 'A damp cloth will lift the rings.'],
  [10, 'Vacuum the rug', 'Go slowly, once in each direction.'],
  [14, 'Dust the shelves', 'Start with the top one.'],
  [14, 'Vacuum the seats', 'Lift the cushions and do the creases.'],
  [15, 'Wash the window and sill', 'Finish with a dry cloth.'],
  [15, 'Wipe the skirting boards', 'Work round the room from the door.'],
];
