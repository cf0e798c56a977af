import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  caption?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Called before the selected item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            caption={item.caption}
            leading={<IconTile icon={item.icon} tone={item.tone} />}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
