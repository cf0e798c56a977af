import { restoreSession } from '@/store/session/sessionLifecycle';
import { createAppStore } from '@/store/store';
import { createTestAccount, type AccountOptions, type TestServices } from './services';
import { setSystemTime } from './time';

// Fake timers also discard the query cache's expiry timers when a test ends.
beforeEach(() => setSystemTime('2027-01-11T12:00Z'));

/** Creates the store as an app launch does. */
export async function launchStore(services: TestServices) {
  const store = createAppStore(services);
  await store.dispatch(restoreSession());
  return store;
}

export async function createSignedInStore(options?: AccountOptions) {
  const account = await createTestAccount(options);
  return { ...account, store: await launchStore(account.services) };
}
