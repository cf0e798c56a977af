import type { TaskContent } from '@/types/checklist';

export const QUICK_RESET_TITLE = '10-minute reset';

export const quickResetTasks: TaskContent[] = [
  { title: 'Bin the rubbish you can see', detail: 'Take a bag and do one lap.', estMinutes: 2 },
  { title: 'Take dishes to the kitchen', detail: 'Just get them there. Washing can wait.', estMinutes: 2 },
  { title: 'Put five things back', detail: 'Pick the ones that catch your eye first.', estMinutes: 3 },
  { title: 'Wipe one surface', detail: 'Choose the one you use most.', estMinutes: 2 },
  { title: 'Straighten cushions and chairs', detail: 'Then step back and have a look.', estMinutes: 1 },
].map((task) => ({ ...task, memberId: null }));
