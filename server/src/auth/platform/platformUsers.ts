import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema.ts';
import { userColumns, type User } from '../users.ts';
import type { Identity } from './identityVerifier.ts';

export async function findPlatformUserId(
  database: Database,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.providerSubject, subject)));
  return user?.id;
}

/** Creates the account, or updates its e-mail address. An identity without one keeps the stored address. */
export async function upsertPlatformUser(
  database: Database,
  { provider, subject, email }: Identity,
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ provider, providerSubject: subject, email })
    .onConflictDoUpdate({
      target: [users.provider, users.providerSubject],
      set: { email: sql`coalesce(${email}, ${users.email})` },
    })
    .returning(userColumns);
  if (!user) throw new Error('The upsert into users returned no row');
  return user;
}

export async function saveAppleRefreshToken(
  database: Database,
  userId: string,
  appleRefreshToken: string,
): Promise<void> {
  await database.update(users).set({ appleRefreshToken }).where(eq(users.id, userId));
}
