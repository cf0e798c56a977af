import type { ComponentType } from 'react';
import type { ApiClient } from './api/apiClient';
import type { BackupFiles } from './device/backupFiles';
import type { Connectivity } from './device/connectivity';
import type { DatabaseFiles } from './device/databaseFiles';
import type { Haptics } from './device/haptics';
import type { KeyValueStore } from './device/keyValueStore';
import type { Locale } from './device/locale';
import type { Notifier } from './device/notifier';
import type { PhotoPicker } from './device/photoPicker';
import type { PhotoResizer } from './device/photoResizer';
import type { PhotoStore } from './device/photoStore';
import type { PlatformAuth } from './device/platformAuth';
import type { ShareSheet } from './device/shareSheet';
import type { SplashScreen } from './device/splashScreen';
import type { SystemApps } from './device/systemApps';
import type { TextRecognizer } from './device/textRecognizer';
import type { TimePickerProps } from './device/TimePicker';
import type { WakeLock } from './device/wakeLock';

/** Everything outside the JavaScript runtime that the app uses. An entry point passes it to `App`. */
export interface Services {
  apiClient: ApiClient;
  backupFiles: BackupFiles;
  connectivity: Connectivity;
  databaseFiles: DatabaseFiles;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  locale: Locale;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  photoStore: PhotoStore;
  platformAuth: PlatformAuth;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  systemApps: SystemApps;
  textRecognizer: TextRecognizer;
  TimePicker: ComponentType<TimePickerProps>;
  wakeLock: WakeLock;
  /** Records an exception that the app has handled. */
  logError(error: unknown): void;
}
