import type { ReactNode } from 'react';
import { ChecklistThumbnail } from '@/components/checklists/ChecklistThumbnail';

export function RoutineThumbnail(): ReactNode {
  return <ChecklistThumbnail checklist={{ source: 'routine', photoUri: null }} />;
}
