import { createFailure, createSuccess } from '@/domain/result';
import type { AccountApi } from '@/services/api/accountApi';
import type { Session, User } from '@/services/api/generated/types.gen';
import { createId } from '@/storage/rows';
import type { Result } from '@/types/result';

export const FAKE_RESET_CODE = '246810';

interface FakeAccount {
  user: User;
  password?: string;
  resetCode?: string;
}

export interface FakeAccountApi extends AccountApi {
  /** By e-mail address, or by identity token for a platform account. */
  accounts: Map<string, FakeAccount>;
  /** Valid sessions by token. Clear it to expire them. */
  sessions: Map<string, { user: User; isFresh: boolean }>;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function rejectRequest(code: string, message: string): Result<never> {
  return createFailure({ kind: 'rejected', code, message });
}

function deleteUserEntries(entries: Map<string, { user: User }>, userId: string): void {
  for (const [key, { user }] of entries) if (user.id === userId) entries.delete(key);
}

export function createFakeAccountApi(): FakeAccountApi {
  const accounts: FakeAccountApi['accounts'] = new Map();
  const sessions: FakeAccountApi['sessions'] = new Map();

  function createSession(user: User): Result<Session> {
    const token = createId();
    sessions.set(token, { user, isFresh: true });
    return createSuccess({ token, user });
  }

  return {
    accounts,
    sessions,
    async signUp(credentials) {
      const email = normalizeEmail(credentials.email);
      if (accounts.has(email)) {
        return rejectRequest('email_taken', 'That e-mail already has an account. Sign in instead.');
      }
      const user = { id: createId(), email };
      accounts.set(email, { user, password: credentials.password });
      return createSession(user);
    },
    async logIn({ email, password }) {
      const account = accounts.get(normalizeEmail(email));
      if (account?.password === password) return createSession(account.user);
      return rejectRequest('invalid_credentials', 'That e-mail or password isn’t right.');
    },
    async signInWithPlatform({ identityToken, expectedUserId }) {
      const account = accounts.get(identityToken) ?? { user: { id: createId(), email: null } };
      if (expectedUserId && account.user.id !== expectedUserId) {
        return createFailure({ kind: 'differentAccount' });
      }
      accounts.set(identityToken, account);
      return createSession(account.user);
    },
    async logOut({ token }) {
      sessions.delete(token);
      return createSuccess(null);
    },
    async requestPasswordReset({ email }) {
      const account = accounts.get(normalizeEmail(email));
      if (account) account.resetCode = FAKE_RESET_CODE;
      return createSuccess(null);
    },
    async confirmPasswordReset({ email, code, password }) {
      const account = accounts.get(normalizeEmail(email));
      if (account?.resetCode !== code) {
        return rejectRequest('invalid_credentials', 'That code isn’t right or has expired.');
      }
      accounts.set(normalizeEmail(email), { user: account.user, password });
      deleteUserEntries(sessions, account.user.id);
      return createSession(account.user);
    },
    async getAccount({ token }) {
      const session = sessions.get(token);
      if (!session) return createFailure({ kind: 'invalidSession' });
      return createSuccess({ user: session.user, isSessionFresh: session.isFresh });
    },
    async deleteAccount({ token }) {
      const session = sessions.get(token);
      if (!session) return createFailure({ kind: 'invalidSession' });
      if (!session.isFresh) return createFailure({ kind: 'staleSession' });
      deleteUserEntries(accounts, session.user.id);
      deleteUserEntries(sessions, session.user.id);
      return createSuccess(null);
    },
  };
}
