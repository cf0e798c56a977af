import type { Services } from '@/services/services';
import type { DevControls } from '@/dev/devControls';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakePlatformAuth } from './createFakePlatformAuth';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSystemApps } from './createFakeSystemApps';
import { createFakeTextRecognizer } from './createFakeTextRecognizer';
import { FakeTimePicker } from './FakeTimePicker';

interface FakeAdapters extends Pick<Services, 'shareSheet' | 'systemApps' | 'textRecognizer' | 'TimePicker'> {
  notifier: ReturnType<typeof createFakeNotifier>;
  platformAuth: ReturnType<typeof createFakePlatformAuth>;
}

/** The fakes that the browser preview and the screen tests share. */
export function createFakeAdapters(controls: DevControls): FakeAdapters {
  return {
    notifier: createFakeNotifier(controls),
    platformAuth: createFakePlatformAuth(),
    shareSheet: createFakeShareSheet(controls),
    systemApps: createFakeSystemApps(controls),
    textRecognizer: createFakeTextRecognizer(controls),
    TimePicker: FakeTimePicker,
  };
}
