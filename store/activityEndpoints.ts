import { countDoneTasks, getMinutesByDate, type MinutesByDate } from '@/storage/activity';
import type { IsoDate } from '@/types/calendar';
import { createQueryFn } from './createQueryFn';
import { databaseApi } from './databaseApi';

const activityApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getMinutesByDate: build.query<MinutesByDate, IsoDate[]>({
      queryFn: createQueryFn(getMinutesByDate),
      providesTags: ['Score'],
    }),
    countDoneTasks: build.query<number, void>({
      queryFn: createQueryFn(countDoneTasks),
      providesTags: ['Score'],
    }),
  }),
});

export const { useGetMinutesByDateQuery, useCountDoneTasksQuery } = activityApi;
