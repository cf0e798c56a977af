import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';

export function DeleteButton({ itemName, onPress }: { itemName: string; onPress: () => void }): ReactNode {
  return (
    <IconButton icon="trash-can-outline" label={`Delete ${itemName}`} color="danger" onPress={onPress} />
  );
}
