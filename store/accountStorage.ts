import type { PhotoDirectory } from '@/services/device/photoStore';
import type { Services } from '@/services/services';
import { initializeDatabase, type DatabaseQueue } from '@/storage/database';

/** The signed-in account's files. */
export interface AccountStorage {
  databaseQueue: DatabaseQueue;
  photoDirectory: PhotoDirectory;
  /** Aborts at sign-out and at a restore. Work that outlives it must stop, or it would reach other records. */
  signal: AbortSignal;
}

export interface AccountStorageManager {
  openAccountStorage(userId: string): Promise<void>;
  closeAccountStorage(): Promise<void>;
  /** Aborts the current `signal` and replaces it. The account stays open. */
  abortAccountWork(): void;
  /** Throws when no account is open. */
  getAccountStorage(): AccountStorage;
}

/** Creates the only owner of the database connection. */
export function createAccountStorageManager(services: Services): AccountStorageManager {
  let current: { storage: AccountStorage; abortController: AbortController } | null = null;

  async function closeAccountStorage(): Promise<void> {
    const previous = current;
    current = null;
    previous?.abortController.abort();
    await previous?.storage.databaseQueue.close();
  }

  async function openAccountStorage(userId: string): Promise<void> {
    await closeAccountStorage();
    const databaseQueue = await initializeDatabase(await services.databaseFiles.openDatabase(userId));
    const photoDirectory = services.photoStore.getDirectory(userId);
    const abortController = new AbortController();
    current = { storage: { databaseQueue, photoDirectory, signal: abortController.signal }, abortController };
  }

  function abortAccountWork(): void {
    if (!current) return;
    current.abortController.abort();
    const abortController = new AbortController();
    current = { storage: { ...current.storage, signal: abortController.signal }, abortController };
  }

  function getAccountStorage(): AccountStorage {
    if (!current) throw new Error('getAccountStorage was called while no account is open');
    return current.storage;
  }

  return { openAccountStorage, closeAccountStorage, abortAccountWork, getAccountStorage };
}
