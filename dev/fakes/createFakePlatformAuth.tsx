import type { PlatformAuth } from '@/services/device/platformAuth';

export function createFakePlatformAuth(): PlatformAuth {
  return {};
}
