import * as plan from '@/storage/plan';
import * as queries from '@/storage/planQueries';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { DateRange, Occurrence, PlanEntry, PlanRecords } from '@/types/plan';

/** The tags of every query that calls `getPlanRecords`. */
export const PLAN_RECORD_TAGS = ['Plan', 'Routine', 'Pause', 'ChecklistList'] as const;

const planApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlanRecords: build.query<PlanRecords, DateRange>({
      queryFn: createQueryFn(queries.getPlanRecords),
      providesTags: PLAN_RECORD_TAGS,
    }),
    getPlanTargets: build.query<queries.PlanTargets, void>({
      queryFn: createQueryFn(queries.getPlanTargets),
      providesTags: ['Routine', 'ChecklistList'],
    }),
    addPlanEntry: build.mutation<void, PlanEntry>({
      queryFn: createQueryFn(plan.addPlanEntry),
      invalidatesTags: ['Plan'],
    }),
    updateOccurrence: build.mutation<void, plan.OccurrenceUpdate>({
      queryFn: createQueryFn(plan.updateOccurrence),
      invalidatesTags: ['Plan', 'Checklist', 'ChecklistList'],
    }),
    deleteOccurrence: build.mutation<void, Occurrence>({
      queryFn: createQueryFn(plan.deleteOccurrence),
      invalidatesTags: ['Plan', 'Checklist', 'ChecklistList'],
    }),
    restoreOccurrence: build.mutation<void, Occurrence>({
      queryFn: createQueryFn(plan.restoreOccurrence),
      invalidatesTags: ['Plan', 'ChecklistList'],
    }),
  }),
});

export const {
  useGetPlanRecordsQuery,
  useGetPlanTargetsQuery,
  useAddPlanEntryMutation,
  useUpdateOccurrenceMutation,
  useDeleteOccurrenceMutation,
  useRestoreOccurrenceMutation,
} = planApi;
