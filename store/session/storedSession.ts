import { z } from 'zod';
import { zSession } from '@/services/api/generated/zod.gen';
import type { KeyValueStore } from '@/services/device/keyValueStore';
import type { Session } from '@/types/session';

const SESSION_KEY = 'session';

const storedSessionSchema = zSession.extend({
  method: z.enum(['password', 'apple', 'google']),
  deletionStage: z.enum(['started', 'dataErased']).optional(),
});

export async function readStoredSession(keyValueStore: KeyValueStore): Promise<Session | null> {
  const json = await keyValueStore.getItem(SESSION_KEY);
  return json ? storedSessionSchema.parse(JSON.parse(json)) : null;
}

export function writeStoredSession(keyValueStore: KeyValueStore, session: Session): Promise<void> {
  return keyValueStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItem(SESSION_KEY);
}
