import type { ReactNode } from 'react';

export function PauseBanner(): ReactNode {
  return null;
}
