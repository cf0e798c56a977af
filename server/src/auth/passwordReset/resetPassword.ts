import { runInTransaction, type Database } from '../../db/connection.ts';
import { hashPassword, verifyPassword } from '../hashes.ts';
import { createSession, deleteUserSessions, type NewSession } from '../sessions.ts';
import { updatePasswordHash, type Credentials } from '../users.ts';
import { consumeResetCode, startResetAttempt } from './resetCodes.ts';

/** Sets the password and replaces all sessions with a new one. Returns undefined when `code` is invalid. */
export async function resetPassword(
  database: Database,
  { email, code, password }: Credentials & { code: string },
): Promise<NewSession | undefined> {
  const codeHash = await startResetAttempt(database, email);
  if (!codeHash || !(await verifyPassword(code, codeHash))) return undefined;

  const passwordHash = await hashPassword(password);
  return runInTransaction(database, async (transaction) => {
    if (!(await consumeResetCode(transaction, email, codeHash))) return undefined;
    const user = await updatePasswordHash(transaction, email, passwordHash);
    if (!user) return undefined;
    await deleteUserSessions(transaction, user.id);
    return createSession(transaction, user);
  });
}
