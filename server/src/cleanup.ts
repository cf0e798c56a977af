import { deleteExpiredLeases } from './ai/leases.ts';
import { deleteExpiredResetCodes } from './auth/passwordReset/resetCodes.ts';
import { deleteExpiredNonces } from './auth/platform/nonces.ts';
import { deleteExpiredSessions } from './auth/sessions.ts';
import type { Database } from './db/connection.ts';
import type { Dependencies } from './dependencies.ts';
import { deleteExpiredCounters } from './middleware/rateLimiter.ts';

/** Idempotent, so that every instance can run it without coordination. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  await deleteExpiredSessions(database);
  await deleteExpiredResetCodes(database);
  await deleteExpiredNonces(database);
  await deleteExpiredCounters(database);
  await deleteExpiredLeases(database);
}

/** Deletes expired rows now and every CLEANUP_INTERVAL_MS. Returns a function that cancels the schedule. */
export function scheduleCleanup({
  config,
  database,
  logger,
}: Pick<Dependencies, 'config' | 'database' | 'logger'>): () => void {
  function runCleanup(): void {
    deleteExpiredRows(database).catch((error) => logger.warn({ error }, 'Cleanup of expired rows failed'));
  }

  runCleanup();
  const interval = setInterval(runCleanup, config.CLEANUP_INTERVAL_MS);
  return () => clearInterval(interval);
}
