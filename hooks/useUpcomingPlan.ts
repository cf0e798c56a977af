import { getReminderRange } from '@/domain/routines/reminders';
import { useGetPlanRecordsQuery } from '@/store/plan/planEndpoints';
import type { PlanRecords } from '@/types/plan';
import { useToday } from './useToday';

interface UpcomingPlanQuery {
  data?: PlanRecords;
  isError: boolean;
  refetch: () => unknown;
}

/** Queries the plan from today on. Today, Routines and reminders share it, so that a change costs one query. */
export function useUpcomingPlan(): UpcomingPlanQuery {
  return useGetPlanRecordsQuery(getReminderRange(useToday()), {
    // Without `isFetching`, a refetch that changes nothing renders nothing.
    selectFromResult: ({ data, isError }) => ({ data, isError }),
  });
}
