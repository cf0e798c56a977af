import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { logError } from './logError';

export interface SplashScreen {
  hide(): void;
}

/** Keeps the native splash screen visible until `hide` is called. */
export function createSplashScreen(): SplashScreen {
  preventAutoHideAsync().catch(logError);
  return { hide };
}
