import { sumMinutes } from '@/domain/checklists/progress';
import { formatCount, joinCaption } from '@/domain/text';
import type { TaskContent } from '@/types/checklist';

/** Returns a caption such as "6 tasks · 35 min". */
export function describeTasks(tasks: TaskContent[]): string {
  return joinCaption(formatCount(tasks.length, 'task'), `${sumMinutes(tasks)} min`);
}
