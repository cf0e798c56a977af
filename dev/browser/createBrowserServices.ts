import { createDevServices, type DevServices } from '@/dev/createDevServices';
import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { DEV_API_PORT } from '@/dev/ports';
import { browserBackupFiles } from './browserBackupFiles';
import { createBrowserPhotoStore } from './createBrowserPhotoStore';

/**
 * Replaces the adapters that a browser lacks. The query string can set the server (`apiUrl`) and the
 * initial value of any dev control.
 */
export async function createBrowserServices(): Promise<DevServices> {
  const { apiUrl, ...initialControls } = Object.fromEntries(new URLSearchParams(location.search));
  const services = createDevServices(apiUrl ?? `http://${location.hostname}:${DEV_API_PORT}`);
  const controls = Object.assign(services.controls, initialControls);
  return {
    ...services,
    ...createFakeAdapters(controls),
    backupFiles: browserBackupFiles,
    haptics: { playLightImpact: () => undefined },
    photoStore: await createBrowserPhotoStore(),
    wakeLock: { acquireWakeLock: () => () => undefined },
  };
}
