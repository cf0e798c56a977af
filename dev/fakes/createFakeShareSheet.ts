import type { ShareSheet } from '@/services/device/shareSheet';
import type { DevControls } from '@/dev/devControls';

export function createFakeShareSheet({ sharedTexts }: DevControls): ShareSheet {
  return { shareText: (message) => void sharedTexts.push(message) };
}
