import type { DevControls } from '@/dev/devControls';
import type { Notifier } from '@/services/device/notifier';

export function createFakeNotifier(_controls: DevControls): Notifier {
  return {};
}
