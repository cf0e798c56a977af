import type { ReactNode } from 'react';

export function HouseholdRow(): ReactNode {
  return null;
}
