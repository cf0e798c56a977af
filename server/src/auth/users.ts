import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../db/connection.ts';
import { users } from '../db/schema.ts';
import { hashPassword } from './hashes.ts';

export interface User {
  id: string;
  email: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

export const userColumns = { id: users.id, email: users.email };

/** A platform account may have the same address, and must never match. */
function matchPasswordAccount(email: string): SQL | undefined {
  return and(eq(users.email, email), isNull(users.provider));
}

/** Returns undefined when the e-mail address already has a password account. */
export async function createPasswordUser(
  database: Database,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const [user] = await database
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning(userColumns);
  return user;
}

export async function findPasswordAccount(
  database: Database,
  email: string,
): Promise<{ user: User; passwordHash: string | null } | undefined> {
  const [account] = await database
    .select({ user: userColumns, passwordHash: users.passwordHash })
    .from(users)
    .where(matchPasswordAccount(email));
  return account;
}

/** Returns the user's password hash, and blocks changes to it until `transaction` ends. */
export async function lockPasswordHash(transaction: Queryable, userId: string): Promise<string | null> {
  const [row] = await transaction
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId))
    .for('share');
  return row?.passwordHash ?? null;
}

/** Returns undefined when the e-mail address has no password account. */
export async function updatePasswordHash(
  database: Queryable,
  email: string,
  passwordHash: string,
): Promise<User | undefined> {
  const [user] = await database
    .update(users)
    .set({ passwordHash })
    .where(matchPasswordAccount(email))
    .returning(userColumns);
  return user;
}
