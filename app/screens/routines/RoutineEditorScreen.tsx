import type { ReactNode } from 'react';

export function RoutineEditorScreen(): ReactNode {
  return null;
}
