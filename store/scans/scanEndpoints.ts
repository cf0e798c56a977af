import { listRooms } from '@/storage/rooms';
import * as scans from '@/storage/scans';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { Room, ScanWithRoom } from '@/types/scan';

export const scanApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listRooms: build.query<Room[], void>({
      queryFn: createQueryFn(listRooms),
      providesTags: ['Room'],
    }),
    getScan: build.query<ScanWithRoom | null, string>({
      queryFn: createQueryFn(scans.getScan),
      providesTags: ['Scan', 'Room'],
    }),
    listUnfinishedScans: build.query<ScanWithRoom[], void>({
      queryFn: createQueryFn(scans.listUnfinishedScans),
      providesTags: ['Scan', 'Room'],
    }),
    createPendingScan: build.mutation<string, scans.NewScan>({
      queryFn: createQueryFn(scans.createPendingScan),
      invalidatesTags: ['Scan', 'Room'],
    }),
    completeScan: build.mutation<string, scans.ScanCompletion>({
      queryFn: createQueryFn(scans.completeScan),
      invalidatesTags: ['Scan', 'ChecklistList'],
    }),
    markScanFailed: build.mutation<void, scans.ScanFailure>({
      queryFn: createQueryFn(scans.markScanFailed),
      invalidatesTags: ['Scan'],
    }),
    deleteScanRecord: build.mutation<string[], string>({
      queryFn: createQueryFn(scans.deleteScan),
      invalidatesTags: ['Scan', 'Checklist', 'ChecklistList'],
    }),
  }),
});

export const { useListRoomsQuery, useGetScanQuery, useListUnfinishedScansQuery } = scanApi;
