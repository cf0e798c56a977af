import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Provider } from '../auth/platform/providers.ts';

/** A password account has `passwordHash`. A platform account has `provider` and `providerSubject`. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Identifies a password account. On a platform account it is for display only. */
    email: text(),
    passwordHash: text(),
    provider: text().$type<Provider>(),
    providerSubject: text(),
    /** Kept in order to revoke Apple's grant. It is unusable without APPLE_PRIVATE_KEY. */
    appleRefreshToken: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('users_password_account_email_index').on(table.email).where(isNull(table.provider)),
    uniqueIndex('users_provider_subject_index').on(table.provider, table.providerSubject),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** Keyed by address rather than user, so that an unknown address costs the same statements and time. */
export const passwordResetCodes = pgTable('password_reset_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** The nonces of accepted identity tokens. No row references a user, so it outlasts account deletion. */
export const usedNonces = pgTable('used_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/**
 * One row per AI request in flight. A user has AI_CONCURRENCY_PER_USER slots. The table is UNLOGGED (set
 * in a migration) and has no foreign key, so that a request does not wait for two more WAL flushes.
 */
export const aiRequestLeases = pgTable(
  'ai_request_leases',
  {
    userId: uuid().notNull(),
    slotIndex: integer().notNull(),
    requestId: uuid().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.slotIndex] })],
);

/** The column names are fixed by rate-limiter-flexible. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: timestamp({ withTimezone: true }),
});
