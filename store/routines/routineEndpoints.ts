import * as routines from '@/storage/routines';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { Routine, RoutineContent } from '@/types/routine';

const routineApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getRoutine: build.query<Routine | null, string>({
      queryFn: createQueryFn(routines.getRoutine),
      providesTags: ['Routine'],
    }),
    createRoutine: build.mutation<string, RoutineContent>({
      queryFn: createQueryFn(routines.createRoutine),
      invalidatesTags: ['Routine'],
    }),
    updateRoutine: build.mutation<void, routines.RoutineUpdate>({
      queryFn: createQueryFn(routines.updateRoutine),
      invalidatesTags: ['Routine'],
    }),
    deleteRoutine: build.mutation<void, string>({
      queryFn: createQueryFn(routines.deleteRoutine),
      invalidatesTags: ['Routine', 'Plan'],
    }),
    startRoutine: build.mutation<string | null, routines.RoutineStart>({
      queryFn: createQueryFn(routines.startRoutine),
      invalidatesTags: ['ChecklistList', 'Plan'],
    }),
  }),
});

export const {
  useGetRoutineQuery,
  useCreateRoutineMutation,
  useUpdateRoutineMutation,
  useDeleteRoutineMutation,
  useStartRoutineMutation,
} = routineApi;
