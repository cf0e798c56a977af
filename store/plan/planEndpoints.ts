import type { TagDescription } from '@reduxjs/toolkit/query';
import * as plan from '@/storage/plan';
import * as queries from '@/storage/planQueries';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { DateRange, Occurrence, PlanEntry, PlanRecords } from '@/types/plan';

/** The tags of every query that calls `getPlanRecords`, apart from those of its checklists. */
export const PLAN_RECORD_TAGS = ['Plan', 'Routine', 'Pause'] as const;

type ChecklistTag = TagDescription<'Checklist' | 'ChecklistList'>;

/** Only the checklists on the plan affect it. After a failed query they are unknown, so any checklist can. */
function getChecklistTags(records: PlanRecords | undefined): ChecklistTag[] {
  return records ? records.checklists.map(({ id }) => ({ type: 'Checklist', id })) : ['ChecklistList'];
}

export const planApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlanRecords: build.query<PlanRecords, DateRange>({
      queryFn: createQueryFn(queries.getPlanRecords),
      providesTags: (records) => [...PLAN_RECORD_TAGS, ...getChecklistTags(records)],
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
