import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { getLogicalTime } from '@/domain/calendar/logicalDate';
import type { Database } from '@/storage/database';
import { PAGE_SIZE } from '@/storage/paging';
import type { LogicalTime } from '@/types/calendar';
import type { Failure } from '@/types/result';
import type { RootState, ThunkExtra } from './types';

type QueryFn<Argument, Value> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Value } | { error: Failure }>;

/** Adapts a repository function to an endpoint. A mutation runs in one transaction. */
export function createQueryFn<Argument, Value>(
  operation: (database: Database, argument: Argument, now: LogicalTime) => Promise<Value>,
): QueryFn<Argument, Value> {
  return async (argument, api) => {
    // RTK Query types both as unknown.
    const { services, getAccountStorage } = api.extra as ThunkExtra;
    const { settings } = api.getState() as RootState;
    const now = getLogicalTime(new Date(), settings.dayStartHour);
    try {
      const { runQuery, runTransaction } = getAccountStorage().databaseQueue;
      const runOperation = api.type === 'mutation' ? runTransaction : runQuery;
      const value = await runOperation((database) => operation(database, argument, now));
      // RTK Query rejects `data: undefined`, which a void operation would produce.
      return { data: (value ?? null) as Value };
    } catch (error) {
      services.logError(error);
      return { error: { kind: 'storage' } };
    }
  };
}

/** `infiniteQueryOptions` for a repository function that takes a page index. */
export const pageIndexOptions = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: unknown[], _pages: unknown, lastPageIndex: number): number | undefined =>
    lastPage.length === PAGE_SIZE ? lastPageIndex + 1 : undefined,
};
