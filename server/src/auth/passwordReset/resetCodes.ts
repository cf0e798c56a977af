import { randomInt } from 'node:crypto';
import { and, eq, lt, lte, not, sql, type SQL } from 'drizzle-orm';
import { buildExpiryTime, databaseNow } from '../../db/clock.ts';
import type { Database, Queryable } from '../../db/connection.ts';
import { passwordResetCodes } from '../../db/schema.ts';
import { hashPassword, hashWithSha256 } from '../hashes.ts';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

const isExpired = lte(passwordResetCodes.expiresAt, databaseNow);

function matchEmail(email: string): SQL {
  return eq(passwordResetCodes.emailHash, hashWithSha256(email));
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function createResetCode(database: Database, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const values = {
    // With a fast hash, all possible codes could be tried in under a second.
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: buildExpiryTime(CODE_LIFETIME_MINUTES * 60 * 1000),
  };
  await database
    .insert(passwordResetCodes)
    .values({ emailHash: hashWithSha256(email), ...values })
    .onConflictDoUpdate({ target: passwordResetCodes.emailHash, set: values });
  return code;
}

/**
 * Returns the hash to compare a guess with, or null when `email` has no usable code. One statement checks
 * and increments the count, so that concurrent guesses cannot exceed MAX_ATTEMPT_COUNT.
 */
export async function startResetAttempt(database: Database, email: string): Promise<string | null> {
  const [row] = await database
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .where(and(matchEmail(email), not(isExpired), lt(passwordResetCodes.attemptCount, MAX_ATTEMPT_COUNT)))
    .returning({ codeHash: passwordResetCodes.codeHash });
  return row?.codeHash ?? null;
}

/** Returns false when a concurrent request has already consumed or replaced the code. */
export async function consumeResetCode(
  database: Queryable,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(passwordResetCodes)
    .where(and(matchEmail(email), eq(passwordResetCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteResetCode(database: Queryable, email: string): Promise<void> {
  await database.delete(passwordResetCodes).where(matchEmail(email));
}

export async function deleteExpiredResetCodes(database: Database): Promise<void> {
  await database.delete(passwordResetCodes).where(isExpired);
}
