import { runInTransaction, type Database } from '../db/connection.ts';
import { verifyPassword } from './hashes.ts';
import { createSession, type NewSession } from './sessions.ts';
import { findPasswordAccount, lockPasswordHash, type Credentials } from './users.ts';

/** Returns undefined when the e-mail address or the password is wrong. */
export async function logInWithPassword(
  database: Database,
  { email, password }: Credentials,
): Promise<NewSession | undefined> {
  const account = await findPasswordAccount(database, email);
  const isPasswordValid = await verifyPassword(password, account?.passwordHash ?? null);
  if (!account || !isPasswordValid) return undefined;

  return runInTransaction(database, async (transaction) => {
    // A password reset during the verification must not leave a session for the old password.
    const currentHash = await lockPasswordHash(transaction, account.user.id);
    return currentHash === account.passwordHash ? createSession(transaction, account.user) : undefined;
  });
}
