import { createSignedInStore } from '@/testing/store';
import { signInWithPlatform } from './signIn';

describe('signInWithPlatform while a user is signed in', () => {
  it('renews the session for the same identity', async () => {
    const { store, session } = await createSignedInStore({ method: 'apple' });

    await store.dispatch(signInWithPlatform());

    expect(store.getState().session.current.token).not.toBe(session.token);
  });

  it('creates no account for another identity', async () => {
    const { store, services } = await createSignedInStore({ method: 'apple' });
    services.platformAuth.subject = 'another-user';

    await store.dispatch(signInWithPlatform());

    expect(services.apiClient.accounts.size).toBe(1);
  });
});
