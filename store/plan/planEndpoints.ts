import * as plan from '@/storage/plan';
import * as queries from '@/storage/planQueries';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { DateRange, Occurrence, PlanEntry, PlanRecords } from '@/types/plan';

const planApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlanRecords: build.query<PlanRecords, DateRange>({
      queryFn: createQueryFn(queries.getPlanRecords),
      providesTags: ['Plan', 'Routine', 'Pause', 'ChecklistList'],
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
      invalidatesTags: ['Plan'],
    }),
    deleteOccurrence: build.mutation<void, Occurrence>({
      queryFn: createQueryFn(plan.deleteOccurrence),
      invalidatesTags: ['Plan'],
    }),
    restoreOccurrence: build.mutation<void, Occurrence>({
      queryFn: createQueryFn(plan.restoreOccurrence),
      invalidatesTags: ['Plan'],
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
