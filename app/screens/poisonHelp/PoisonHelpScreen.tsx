import type { ReactNode } from 'react';

export function PoisonHelpScreen(): ReactNode {
  return null;
}
