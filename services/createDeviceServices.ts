import type { AxiosInstance } from 'axios';
import { createApiClient } from './api/apiClient';
import { createHttpClient } from './api/httpClient';
import { backupFiles } from './device/backupFiles';
import { createConnectivity } from './device/connectivity';
import { databaseFiles } from './device/databaseFiles';
import { haptics } from './device/haptics';
import { keyValueStore } from './device/keyValueStore';
import { locale } from './device/locale';
import { logError } from './device/logError';
import { createNotifier } from './device/notifier';
import { photoPicker } from './device/photoPicker';
import { photoResizer } from './device/photoResizer';
import { photoStore } from './device/photoStore';
import { createPlatformAuth } from './device/platformAuth';
import { shareSheet } from './device/shareSheet';
import { createSplashScreen } from './device/splashScreen';
import { systemApps } from './device/systemApps';
import { textRecognizer } from './device/textRecognizer';
import { TimePicker } from './device/TimePicker';
import { wakeLock } from './device/wakeLock';
import type { Services } from './services';

export function createDeviceServices(
  httpClient: AxiosInstance = createHttpClient(process.env.EXPO_PUBLIC_API_URL),
): Services {
  return {
    apiClient: createApiClient(httpClient),
    backupFiles,
    connectivity: createConnectivity(),
    databaseFiles,
    haptics,
    keyValueStore,
    locale,
    notifier: createNotifier(),
    photoPicker,
    photoResizer,
    photoStore,
    platformAuth: createPlatformAuth(),
    shareSheet,
    splashScreen: createSplashScreen(),
    systemApps,
    textRecognizer,
    TimePicker,
    wakeLock,
    logError,
  };
}
