import { eq } from 'drizzle-orm';
import { deleteUserLeases } from '../ai/leases.ts';
import { deleteResetCode } from '../auth/passwordReset/resetCodes.ts';
import { runInTransaction, type Queryable } from '../db/connection.ts';
import { users } from '../db/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteCounters } from '../middleware/rateLimiter.ts';

type UserRow = typeof users.$inferSelect;

/** Returns the deleted user. Sessions are deleted by cascade. */
async function deleteUserRows(transaction: Queryable, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
  await deleteUserLeases(transaction, userId);
  await deleteCounters(transaction, userId);
  // Rows keyed by an e-mail address belong to its password account, never to a platform account.
  if (user?.email && user.provider === null) {
    await deleteCounters(transaction, user.email);
    await deleteResetCode(transaction, user.email);
  }
  return user;
}

/** Deletes every row about the user, then revokes Apple's grant. A failed revocation is only logged. */
export async function deleteAccount(
  { appleTokenClient, database, logger }: Dependencies,
  userId: string,
): Promise<void> {
  const user = await runInTransaction(database, (transaction) => deleteUserRows(transaction, userId));
  if (!user?.appleRefreshToken || !appleTokenClient) return;
  try {
    await appleTokenClient.revokeToken(user.appleRefreshToken);
  } catch (error) {
    logger.warn({ error }, 'Apple token revocation failed');
  }
}
