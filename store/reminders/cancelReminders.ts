import type { AppThunk } from '@/store/types';

export function cancelReminders(): AppThunk {
  return async () => undefined;
}
