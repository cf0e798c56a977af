import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { users } from '../db/schema.ts';
import { hashPassword, verifyPassword } from './hashes.ts';

export interface User {
  id: string;
  email: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Returns undefined when the e-mail address already has an account. */
export async function createPasswordUser(
  database: Database,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const [user] = await database
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning({ id: users.id, email: users.email });
  return user;
}

export async function findUserByCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const [row] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(password, row?.passwordHash ?? null);
  return row && isPasswordValid ? { id: row.id, email: row.email } : undefined;
}
