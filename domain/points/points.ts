import type { Checklist } from '@/types/checklist';

export const POINTS_BY_KIND = { task: 5, checklistComplete: 10, routineComplete: 20 } as const;

export type PointsKind = keyof typeof POINTS_BY_KIND;

/** Returns the bonuses that a checklist from `source` earns when all its tasks are done. */
export function getBonusKinds(source: Checklist['source']): PointsKind[] {
  return source === 'routine' ? ['checklistComplete', 'routineComplete'] : ['checklistComplete'];
}
