import { createFailure, createSuccess } from '@/domain/result';
import type { AccountApi } from '@/services/api/accountApi';
import { createId } from '@/storage/rows';
import type { Result } from '@/types/result';
import type { Session, User } from '@/types/session';

export interface FakeAccountApi extends AccountApi {
  /** Valid sessions by token. Clear it to expire them. */
  sessions: Map<string, { user: User }>;
}

export function createFakeAccountApi(): FakeAccountApi {
  const accountsByEmail = new Map<string, { user: User; password: string }>();
  const sessions: FakeAccountApi['sessions'] = new Map();

  function createSession(user: User): Result<Session> {
    const token = createId();
    sessions.set(token, { user });
    return createSuccess({ token, user });
  }

  return {
    sessions,
    async signUp(credentials) {
      const email = credentials.email.trim().toLowerCase();
      if (accountsByEmail.has(email)) {
        const message = 'That e-mail already has an account. Sign in instead.';
        return createFailure({ kind: 'rejected', code: 'email_taken', message });
      }
      const user = { id: createId(), email };
      accountsByEmail.set(email, { user, password: credentials.password });
      return createSession(user);
    },
    async logIn({ email, password }) {
      const account = accountsByEmail.get(email.trim().toLowerCase());
      if (account?.password === password) return createSession(account.user);
      const message = 'That e-mail or password isn’t right.';
      return createFailure({ kind: 'rejected', code: 'invalid_credentials', message });
    },
    async logOut({ token }) {
      sessions.delete(token);
      return createSuccess(null);
    },
  };
}
