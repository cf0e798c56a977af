import { getScore, type Score } from '@/storage/points';
import type { IsoDate } from '@/types/calendar';
import { createQueryFn } from './createQueryFn';
import { databaseApi } from './databaseApi';

export const scoreApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getScore: build.query<Score, IsoDate>({
      queryFn: createQueryFn(getScore),
      providesTags: ['Score', 'Pause'],
    }),
  }),
});

export const { useGetScoreQuery } = scoreApi;
