import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logError } from './logError';

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export const wakeLock: WakeLock = {
  acquireWakeLock() {
    const activation = activateKeepAwakeAsync().catch(logError);
    return () => void activation.then(() => deactivateKeepAwake()).catch(logError);
  },
};
