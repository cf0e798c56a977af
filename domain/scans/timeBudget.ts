import type { TimeBudget } from '@/types/scan';

export const FULL_RESET_MINUTES = 120;

export const TIME_BUDGETS = [10, 20, 30, 60, FULL_RESET_MINUTES] as const;

export function formatTimeBudget(timeBudgetMin: TimeBudget): string {
  return timeBudgetMin === FULL_RESET_MINUTES ? 'Full reset' : `${timeBudgetMin} min`;
}
