import { AI_SCENARIO_HEADER } from '@/server/dev/fakeModel/scenarios';
import { createHttpClient } from '@/services/api/httpClient';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/services';
import Constants from 'expo-constants';
import { createDevControls, type DevControls } from './devControls';
import { addCameraControl } from './fakes/addCameraControl';
import { addDatabaseControl } from './fakes/addDatabaseControl';
import { DEV_API_PORT } from './ports';

export interface DevServices extends Services {
  controls: DevControls;
  /** Asks the dev server whether its AI answers are canned. */
  isModelFake(): Promise<boolean>;
}

/** Creates the real adapters, with the failures that the dev menu can switch on. */
export function createDevServices(apiUrl: string): DevServices {
  const controls = createDevControls();
  const httpClient = createHttpClient(apiUrl);
  httpClient.interceptors.request.use((request) => {
    request.headers.set(AI_SCENARIO_HEADER, controls.aiScenario);
    return request;
  });
  const services = createDeviceServices(httpClient);

  return {
    ...services,
    databaseFiles: addDatabaseControl(services.databaseFiles, controls),
    photoPicker: addCameraControl(services.photoPicker, controls),
    controls,
    isModelFake: async () => (await httpClient.get<{ isModelFake: boolean }>('/dev/status')).data.isModelFake,
  };
}

/** A phone reaches the server on the computer that serves its bundle. */
export function createPhoneServices(): DevServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDevServices(`http://${hostname}:${DEV_API_PORT}`);
}
