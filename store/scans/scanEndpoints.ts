import { deleteScan, setAfterPhoto, type AfterPhoto } from '@/storage/scanPhotos';
import * as scans from '@/storage/scans';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { ScanWithRoom } from '@/types/scan';

export const scanApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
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
    setAfterPhoto: build.mutation<string[], AfterPhoto>({
      queryFn: createQueryFn(setAfterPhoto),
      invalidatesTags: ['Scan'],
    }),
    deleteScanRecord: build.mutation<string[], string>({
      queryFn: createQueryFn(deleteScan),
      invalidatesTags: ['Scan', 'Checklist', 'ChecklistList'],
    }),
  }),
});

export const { useGetScanQuery, useListUnfinishedScansQuery } = scanApi;
