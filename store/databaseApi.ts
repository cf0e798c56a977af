import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from '@/types/result';

export const TAG_TYPES = [
  /** One checklist with its tasks, by id. */
  'Checklist',
  /** Any query that a change to any checklist or task can affect. */
  'ChecklistList',
  'Member',
  'Pause',
  'Plan',
  'ProductCheck',
  'Recipe',
  'Room',
  'Routine',
  'Scan',
  'Score',
] as const;

/** The query cache over SQLite. Each feature injects its own endpoints. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});
