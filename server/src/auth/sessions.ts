import { randomBytes } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/connection.ts';
import { sessions, users } from '../db/schema.ts';
import { hashWithSha256 } from './hashes.ts';
import { userColumns, type User } from './users.ts';

const TOKEN_BYTE_COUNT = 32;
const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 90 * 24 * HOUR_MS;
const MAX_FRESH_AGE_MS = 15 * MINUTE_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USE_PRECISION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  /** Whether the user signed in recently enough to delete the account. */
  isFresh: boolean;
  user: User;
}

export interface NewSession {
  token: string;
  user: User;
}

/** Stores only the hash of the returned token. */
export async function createSession(database: Queryable, user: User): Promise<NewSession> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashWithSha256(token), userId: user.id });
  return { token, user };
}

/** Returns a function that finds the unexpired session for a token and restarts its idle timeout. */
export function createSessionFinder(database: Database): (token: string) => Promise<Session | undefined> {
  // Prepared once, because every authenticated request runs it.
  const sessionQuery = database
    .select({ createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt, user: userColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const tokenHash = hashWithSha256(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (!row) return undefined;

    const idleMs = Date.now() - row.lastUsedAt.getTime();
    if (idleMs > IDLE_TIMEOUT_MS) return undefined;
    if (idleMs > LAST_USE_PRECISION_MS) {
      await database
        .update(sessions)
        .set({ lastUsedAt: new Date() })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { tokenHash, isFresh: Date.now() - row.createdAt.getTime() <= MAX_FRESH_AGE_MS, user: row.user };
  };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(lt(sessions.lastUsedAt, new Date(Date.now() - IDLE_TIMEOUT_MS)));
}
