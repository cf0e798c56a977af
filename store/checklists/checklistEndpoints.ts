import { getChecklist } from '@/storage/checklistQueries';
import * as checklists from '@/storage/checklists';
import { getTodayChecklists, listEarlierChecklists, type TodayChecklists } from '@/storage/todayQueries';
import { createQueryFn, pageIndexOptions } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import { PLAN_RECORD_TAGS } from '@/store/plan/planEndpoints';
import type { IsoDate } from '@/types/calendar';
import type { ChecklistWithTasks } from '@/types/checklist';

export const checklistApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getChecklist: build.query<ChecklistWithTasks | null, string>({
      queryFn: createQueryFn(getChecklist),
      providesTags: (_result, _error, id) => [{ type: 'Checklist', id }],
    }),
    getTodayChecklists: build.query<TodayChecklists, IsoDate>({
      queryFn: createQueryFn(getTodayChecklists),
      providesTags: [...PLAN_RECORD_TAGS, 'ChecklistList'],
    }),
    listEarlierChecklists: build.infiniteQuery<ChecklistWithTasks[], IsoDate, number>({
      infiniteQueryOptions: pageIndexOptions,
      queryFn: createQueryFn((database, { queryArg, pageParam }) =>
        listEarlierChecklists(database, queryArg, pageParam),
      ),
      providesTags: [...PLAN_RECORD_TAGS, 'ChecklistList'],
    }),
    createChecklist: build.mutation<string, checklists.NewChecklist>({
      queryFn: createQueryFn(checklists.createChecklist),
      invalidatesTags: ['ChecklistList'],
    }),
    startQuickReset: build.mutation<string, void>({
      queryFn: createQueryFn((database, _argument, now) => checklists.startQuickReset(database, now)),
      invalidatesTags: ['ChecklistList'],
    }),
    renameChecklist: build.mutation<void, checklists.ChecklistRename>({
      queryFn: createQueryFn(checklists.renameChecklist),
      invalidatesTags: ['Checklist', 'ChecklistList'],
    }),
    deleteChecklist: build.mutation<void, string>({
      queryFn: createQueryFn(checklists.deleteChecklist),
      invalidatesTags: ['Checklist', 'ChecklistList'],
    }),
  }),
});

export const {
  useGetChecklistQuery,
  useGetTodayChecklistsQuery,
  useListEarlierChecklistsInfiniteQuery,
  useCreateChecklistMutation,
  useStartQuickResetMutation,
  useRenameChecklistMutation,
  useDeleteChecklistMutation,
} = checklistApi;
