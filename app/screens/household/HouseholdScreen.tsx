import type { ReactNode } from 'react';

export function HouseholdScreen(): ReactNode {
  return null;
}
