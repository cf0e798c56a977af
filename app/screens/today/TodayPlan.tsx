import type { ReactNode } from 'react';

export function TodayPlan(): ReactNode {
  return null;
}
