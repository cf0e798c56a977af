import type { ApiClient } from './api/apiClient';
import type { Connectivity } from './device/connectivity';
import type { DatabaseFiles } from './device/databaseFiles';
import type { Haptics } from './device/haptics';
import type { KeyValueStore } from './device/keyValueStore';
import type { PhotoPicker } from './device/photoPicker';
import type { PhotoResizer } from './device/photoResizer';
import type { PhotoStore } from './device/photoStore';
import type { SplashScreen } from './device/splashScreen';
import type { SystemApps } from './device/systemApps';

/** Everything outside the JavaScript runtime that the app uses. An entry point passes it to `App`. */
export interface Services {
  apiClient: ApiClient;
  connectivity: Connectivity;
  databaseFiles: DatabaseFiles;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  photoStore: PhotoStore;
  splashScreen: SplashScreen;
  systemApps: SystemApps;
  /** Records an exception that the app has handled. */
  logError(error: unknown): void;
}
