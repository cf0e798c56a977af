import type { ReactNode } from 'react';

export function SummaryScreen(): ReactNode {
  return null;
}
