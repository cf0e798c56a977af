import { dismissPrompt } from '@/store/prompt';
import { credentials } from '@/testing/services';
import { createSignedInStore, launchStore } from '@/testing/store';
import { suspendMethod } from '@/testing/suspendMethod';
import { sendAuthenticatedRequest } from './sendAuthenticatedRequest';
import { signOut } from './sessionLifecycle';
import { signInWithPassword } from './signIn';

function getAccount() {
  return sendAuthenticatedRequest((apiClient, context) => apiClient.getAccount(context));
}

/** Sends a request with an expired session, and returns while it waits for the sign-in prompt. */
async function startExpiredRequest() {
  const context = await createSignedInStore();
  context.services.apiClient.sessions.clear();
  const response = context.store.dispatch(getAccount());
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, response };
}

describe('a request with an expired session', () => {
  it('continues when the same user signs in', async () => {
    const { store, session, response } = await startExpiredRequest();

    await store.dispatch(signInWithPassword('logIn', credentials));

    expect((await response).value.user).toEqual(session.user);
  });

  it('shares its prompt with a second request', async () => {
    const { store, response } = await startExpiredRequest();
    const secondResponse = store.dispatch(getAccount());
    await jest.advanceTimersByTimeAsync(0);

    await store.dispatch(signInWithPassword('logIn', credentials));

    expect(await Promise.all([response, secondResponse])).toMatchObject([{ ok: true }, { ok: true }]);
  });

  it('does not prompt when the session was renewed in flight', async () => {
    const { store, services } = await startExpiredRequest();
    const request = suspendMethod(services.apiClient, 'getAccount');
    const slowResponse = store.dispatch(getAccount());
    await store.dispatch(signInWithPassword('logIn', credentials));

    request.resume();

    expect((await slowResponse).ok).toBe(true);
  });

  it('leaves a token that works after a restart', async () => {
    const { store, services } = await startExpiredRequest();
    await store.dispatch(signInWithPassword('logIn', credentials));

    const restartedStore = await launchStore(services);

    expect((await restartedStore.dispatch(getAccount())).ok).toBe(true);
  });

  it.each([
    ['the prompt is dismissed', dismissPrompt],
    ['the user signs out', signOut],
  ])('is cancelled when %s', async (_description, createAction) => {
    const { store, response } = await startExpiredRequest();

    await store.dispatch(createAction());

    expect((await response).failure).toEqual({ kind: 'cancelled' });
  });

  it('refuses a new account that has the same e-mail address', async () => {
    const { store, services, session } = await startExpiredRequest();
    services.apiClient.accounts.clear();
    await services.apiClient.signUp(credentials);

    const { failure } = await store.dispatch(signInWithPassword('logIn', credentials));

    expect(failure).toEqual({ kind: 'differentAccount' });
    expect(store.getState()).toMatchObject({
      session: { current: session },
      prompt: { activeKind: 'signIn' },
    });
  });

  it('discards a sign-in that completes after sign-out', async () => {
    const { store, services } = await startExpiredRequest();
    const request = suspendMethod(services.apiClient, 'logIn');
    const signInFinished = store.dispatch(signInWithPassword('logIn', credentials));
    await store.dispatch(signOut());

    request.resume();
    await signInFinished;

    expect(store.getState().session.phase).toBe('signedOut');
    expect(services.apiClient.sessions.size).toBe(0);
  });
});
