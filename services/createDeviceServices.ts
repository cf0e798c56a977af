import type { AxiosInstance } from 'axios';
import { createApiClient } from './api/apiClient';
import { createHttpClient } from './api/httpClient';
import { createConnectivity } from './device/connectivity';
import { databaseFiles } from './device/databaseFiles';
import { haptics } from './device/haptics';
import { keyValueStore } from './device/keyValueStore';
import { logError } from './device/logError';
import { photoPicker } from './device/photoPicker';
import { photoResizer } from './device/photoResizer';
import { photoStore } from './device/photoStore';
import { createSplashScreen } from './device/splashScreen';
import { systemApps } from './device/systemApps';
import type { Services } from './services';

export function createDeviceServices(
  httpClient: AxiosInstance = createHttpClient(process.env.EXPO_PUBLIC_API_URL),
): Services {
  return {
    apiClient: createApiClient(httpClient),
    connectivity: createConnectivity(),
    databaseFiles,
    haptics,
    keyValueStore,
    photoPicker,
    photoResizer,
    photoStore,
    splashScreen: createSplashScreen(),
    systemApps,
    logError,
  };
}
