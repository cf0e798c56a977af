import * as pauses from '@/storage/pauses';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { Pause } from '@/types/pause';

const pauseApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPauses: build.query<Pause[], void>({
      queryFn: createQueryFn(pauses.listPauses),
      providesTags: ['Pause'],
    }),
    startPause: build.mutation<void, Pause>({
      queryFn: createQueryFn(pauses.startPause),
      invalidatesTags: ['Pause'],
    }),
    endPause: build.mutation<void, void>({
      queryFn: createQueryFn((database, _argument, now) => pauses.endPause(database, now)),
      invalidatesTags: ['Pause'],
    }),
  }),
});

export const { useListPausesQuery, useStartPauseMutation, useEndPauseMutation } = pauseApi;
