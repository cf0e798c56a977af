import type { ReactNode } from 'react';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { IconTile } from '@/components/ui/IconTile';
import { size as sizes } from '@/theme/layout';
import type { ChecklistWithTasks } from '@/types/checklist';

interface ChecklistThumbnailProps {
  checklist: Pick<ChecklistWithTasks, 'photoUri' | 'source'>;
  size?: number;
}

export function ChecklistThumbnail({
  checklist,
  size = sizes.touchTarget,
}: ChecklistThumbnailProps): ReactNode {
  if (checklist.photoUri) return <StoredPhoto fileName={checklist.photoUri} size={size} />;
  if (checklist.source === 'routine') return <IconTile icon="repeat" tone="accent" size={size} />;
  return <IconTile icon="format-list-checks" tone="success" size={size} />;
}
