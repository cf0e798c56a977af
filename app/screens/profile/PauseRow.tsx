import type { ReactNode } from 'react';

export function PauseRow(): ReactNode {
  return null;
}
