import { randomUUID } from 'node:crypto';
import { and, eq, lte } from 'drizzle-orm';
import { buildExpiryTime, databaseNow } from '../db/clock.ts';
import type { Database, Queryable } from '../db/connection.ts';
import { aiRequestLeases } from '../db/schema.ts';

interface Lease {
  userId: string;
  requestId: string;
}

interface LeaseRequest {
  userId: string;
  slotCount: number;
  /** After this time another request can take the slot, so a crashed instance does not block the user. */
  lifetimeMs: number;
}

const isExpired = lte(aiRequestLeases.expiresAt, databaseNow);

/** Takes the user's first free or expired slot. Returns undefined when all are in use. */
export async function acquireLease(
  database: Database,
  { userId, slotCount, lifetimeMs }: LeaseRequest,
): Promise<Lease | undefined> {
  const requestId = randomUUID();
  const expiresAt = buildExpiryTime(lifetimeMs);
  for (let slotIndex = 0; slotIndex < slotCount; slotIndex++) {
    const { rowCount } = await database
      .insert(aiRequestLeases)
      .values({ userId, slotIndex, requestId, expiresAt })
      .onConflictDoUpdate({
        target: [aiRequestLeases.userId, aiRequestLeases.slotIndex],
        set: { requestId, expiresAt },
        setWhere: isExpired,
      });
    if (rowCount === 1) return { userId, requestId };
  }
  return undefined;
}

export async function releaseLease(database: Database, { userId, requestId }: Lease): Promise<void> {
  await database
    .delete(aiRequestLeases)
    .where(and(eq(aiRequestLeases.userId, userId), eq(aiRequestLeases.requestId, requestId)));
}

export async function deleteUserLeases(database: Queryable, userId: string): Promise<void> {
  await database.delete(aiRequestLeases).where(eq(aiRequestLeases.userId, userId));
}

export async function deleteExpiredLeases(database: Database): Promise<void> {
  await database.delete(aiRequestLeases).where(isExpired);
}
