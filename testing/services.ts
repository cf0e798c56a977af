import { createDevControls } from '@/dev/devControls';
import { addCameraControl } from '@/dev/fakes/addCameraControl';
import { addDatabaseControl } from '@/dev/fakes/addDatabaseControl';
import { createFakeApiClient } from '@/dev/fakes/api/createFakeApiClient';
import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { createFakeBackupFiles } from '@/dev/fakes/createFakeBackupFiles';
import { createFakePhotoStore } from '@/dev/fakes/createFakePhotoStore';
import { createSuccess } from '@/domain/result';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { writeStoredSession } from '@/store/session/storedSession';
import { getSettingsKey } from '@/store/settings';
import { createTestDatabase, createTestDatabaseFiles } from './database';

export const credentials = { email: 'user@example.com', password: 'correct horse battery' };

function createMemoryKeyValueStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** Real SQLite, and fakes for the rest. Reuse one object to simulate a restart on the same phone. */
export function createTestServices() {
  const controls = createDevControls();
  const photoPicker = {
    isCameraDenied: async () => false,
    pickPhoto: async () => createSuccess('file:///cache/picked.heic'),
    recoverPhoto: async () => null,
  };
  const services = {
    ...createFakeAdapters(controls),
    apiClient: createFakeApiClient(controls),
    backupFiles: createFakeBackupFiles(),
    connectivity: { addOfflineListener: () => () => undefined },
    databaseFiles: addDatabaseControl(createTestDatabaseFiles(), controls),
    haptics: { playLightImpact: jest.fn() },
    keyValueStore: createMemoryKeyValueStore(),
    locale: { getRegionCode: () => 'GB', getFirstWeekday: () => 1, is24HourClock: () => true },
    photoPicker: addCameraControl(photoPicker, controls),
    photoResizer: { resizePhoto: jest.fn(async () => 'file:///cache/resized.jpg') },
    photoStore: createFakePhotoStore({ readAsBase64: async (uri) => btoa(uri) }),
    splashScreen: { hide: jest.fn() },
    wakeLock: { acquireWakeLock: jest.fn(() => jest.fn()) },
    logError: jest.fn(),
  } satisfies Services;
  return { ...services, controls };
}

export type TestServices = ReturnType<typeof createTestServices>;

export interface AccountOptions {
  services?: TestServices;
  email?: string;
  method?: 'password' | 'apple';
  settings?: Partial<Settings>;
}

/** Creates an account that is signed in on the phone, and returns its database for arranging records. */
export async function createTestAccount({
  services = createTestServices(),
  email = credentials.email,
  method = 'password',
  settings,
}: AccountOptions = {}) {
  const { value: issuedSession } =
    method === 'password'
      ? await services.apiClient.signUp({ ...credentials, email })
      : await services.apiClient.signInWithPlatform((await services.platformAuth.requestCredential()).value);
  const session = { ...issuedSession, method };
  await writeStoredSession(services.keyValueStore, session);
  await services.keyValueStore.setItem(
    getSettingsKey(session.user.id),
    JSON.stringify({ hasAiConsent: true, ...settings }),
  );
  const database = await createTestDatabase(await services.databaseFiles.openDatabase(session.user.id));
  return { services, session, database };
}

/** Makes every session too old for deleting an account. */
export function markSessionsStale({ apiClient }: TestServices) {
  for (const session of apiClient.sessions.values()) session.isFresh = false;
}
