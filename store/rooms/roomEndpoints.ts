import { listRoomChecklists } from '@/storage/checklistQueries';
import * as rooms from '@/storage/rooms';
import { createQueryFn, pageIndexOptions } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { Room, RoomSummary } from '@/types/scan';

export const roomApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listRooms: build.query<Room[], void>({
      queryFn: createQueryFn(rooms.listRooms),
      providesTags: ['Room'],
    }),
    listRoomSummaries: build.query<RoomSummary[], void>({
      queryFn: createQueryFn(rooms.listRoomSummaries),
      providesTags: ['Room', 'Scan', 'ChecklistList'],
    }),
    listRoomChecklists: build.infiniteQuery<ChecklistWithTasks[], string, number>({
      infiniteQueryOptions: pageIndexOptions,
      queryFn: createQueryFn((database, { queryArg, pageParam }) =>
        listRoomChecklists(database, queryArg, pageParam),
      ),
      providesTags: ['ChecklistList'],
    }),
    renameRoomRecord: build.mutation<void, Pick<Room, 'id' | 'name'>>({
      queryFn: createQueryFn(rooms.renameRoom),
      invalidatesTags: ['Room', 'Scan'],
    }),
    deleteRoomRecord: build.mutation<string[], string>({
      queryFn: createQueryFn(rooms.deleteRoom),
      invalidatesTags: ['Room', 'Scan', 'Checklist', 'ChecklistList'],
    }),
  }),
});

export const { useListRoomsQuery, useListRoomSummariesQuery, useListRoomChecklistsInfiniteQuery } = roomApi;
