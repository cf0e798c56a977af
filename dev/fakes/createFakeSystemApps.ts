import type { SystemApps } from '@/services/device/systemApps';
import type { DevControls } from '@/dev/devControls';

export function createFakeSystemApps({ systemCalls }: DevControls): SystemApps {
  return {
    openSettings: () => void systemCalls.push('Open Settings'),
    openDialer: (phoneNumber) => void systemCalls.push(`Dial ${phoneNumber}`),
  };
}
