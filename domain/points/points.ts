import type { Checklist, ChecklistWithTasks } from '@/types/checklist';

export const POINTS_BY_KIND = { task: 5, checklistComplete: 10, routineComplete: 20 } as const;

export type PointsKind = keyof typeof POINTS_BY_KIND;

/** Returns the bonuses that a checklist from `source` earns when all its tasks are done. */
export function getBonusKinds(source: Checklist['source']): PointsKind[] {
  return source === 'routine' ? ['checklistComplete', 'routineComplete'] : ['checklistComplete'];
}

export function getCompletedChecklistPoints({ source, tasks }: ChecklistWithTasks): number {
  const bonusPoints = getBonusKinds(source).reduce((sum, kind) => sum + POINTS_BY_KIND[kind], 0);
  return tasks.length * POINTS_BY_KIND.task + bonusPoints;
}
