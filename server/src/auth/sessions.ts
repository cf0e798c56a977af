import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { sessions, users } from '../db/schema.ts';
import { hashWithSha256 } from './hashes.ts';
import type { User } from './users.ts';

const TOKEN_BYTE_COUNT = 32;
const HOUR_MS = 60 * 60 * 1000;
const IDLE_TIMEOUT_MS = 90 * 24 * HOUR_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USE_PRECISION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  createdAt: Date;
  user: User;
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashWithSha256(token), userId });
  return token;
}

/** Returns the unexpired session for `token`, and restarts its idle timeout. */
export async function findSession(database: Database, token: string): Promise<Session | undefined> {
  const tokenHash = hashWithSha256(token);
  const [row] = await database
    .select({
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      user: { id: users.id, email: users.email },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash));
  if (!row) return undefined;

  const idleMs = Date.now() - row.lastUsedAt.getTime();
  if (idleMs > IDLE_TIMEOUT_MS) return undefined;
  if (idleMs > LAST_USE_PRECISION_MS) {
    await database.update(sessions).set({ lastUsedAt: new Date() }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, createdAt: row.createdAt, user: row.user };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
