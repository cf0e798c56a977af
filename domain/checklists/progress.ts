import type { Task } from '@/types/checklist';

export function sumMinutes(tasks: { estMinutes: number }[]): number {
  return tasks.reduce((sum, task) => sum + task.estMinutes, 0);
}

export function getOpenTasks(tasks: Task[]): Task[] {
  return tasks.filter((task) => !task.done);
}

/** False for a checklist with no tasks. */
export function areAllTasksDone(tasks: Task[]): boolean {
  return tasks.length > 0 && tasks.every((task) => task.done);
}

/** Returns a caption such as "6 of 10 min left". */
export function describeRemainingTime(tasks: Task[]): string {
  const openTasks = getOpenTasks(tasks);
  if (tasks.length === 0) return 'No tasks yet';
  if (openTasks.length === 0) return 'All done';
  if (openTasks.length === tasks.length) return `About ${sumMinutes(tasks)} min`;
  return `${sumMinutes(openTasks)} of ${sumMinutes(tasks)} min left`;
}
