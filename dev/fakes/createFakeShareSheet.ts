import type { DevControls } from '@/dev/devControls';
import type { ShareSheet } from '@/services/device/shareSheet';

export function createFakeShareSheet({ sharedTexts }: DevControls): ShareSheet {
  return { shareText: (message) => void sharedTexts.push(message) };
}
