import type { RecordSummary } from '@/domain/backup/summarizeRecords';
import { getRecordSummary } from '@/storage/backup';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';

const backupApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getRecordSummary: build.query<RecordSummary, void>({
      queryFn: createQueryFn(getRecordSummary),
      providesTags: ['ChecklistList', 'ProductCheck', 'Recipe', 'Routine', 'Scan', 'Score'],
    }),
  }),
});

export const { useGetRecordSummaryQuery } = backupApi;
