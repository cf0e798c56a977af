import type { ReactNode } from 'react';

export function ReminderSettingsScreen(): ReactNode {
  return null;
}
