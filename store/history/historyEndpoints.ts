import { getNextCursor, listHistory, type HistoryCursor } from '@/storage/history';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { HistoryEntry, HistoryFilter } from '@/types/history';

export const historyApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<HistoryEntry[], HistoryFilter, HistoryCursor>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextCursor },
      queryFn: createQueryFn((database, { queryArg, pageParam }) =>
        listHistory(database, queryArg, pageParam),
      ),
      providesTags: ['Scan', 'Room', 'ChecklistList', 'ProductCheck'],
    }),
  }),
});

export const { useListHistoryInfiniteQuery } = historyApi;
