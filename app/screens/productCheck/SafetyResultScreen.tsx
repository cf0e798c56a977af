import type { ReactNode } from 'react';

export function SafetyResultScreen(): ReactNode {
  return null;
}
