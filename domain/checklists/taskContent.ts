import type { TaskContent } from '@/types/checklist';

/** Copies the editable fields of a task, without its id, position or state. */
export function getTaskContent({ title, detail, estMinutes, memberId }: TaskContent): TaskContent {
  return { title, detail, estMinutes, memberId };
}
