import type { ReactNode } from 'react';

export function RoomsScreen(): ReactNode {
  return null;
}
