import { sumMinutes } from '@/domain/checklists/progress';
import { formatCount, joinCaption } from '@/domain/text';
import type { ScanHistoryEntry } from '@/types/history';

/** Returns a caption such as "5 tasks · 10 min". */
export function describeScan({ status, errorText, checklist }: ScanHistoryEntry): string {
  if (status !== 'done') return errorText ?? 'Waiting to send';
  if (!checklist) return 'Checklist deleted';
  if (checklist.tasks.length === 0) return 'No tasks';
  return joinCaption(formatCount(checklist.tasks.length, 'task'), `${sumMinutes(checklist.tasks)} min`);
}
