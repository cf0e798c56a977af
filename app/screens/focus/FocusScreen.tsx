import type { ReactNode } from 'react';

export function FocusScreen(): ReactNode {
  return null;
}
