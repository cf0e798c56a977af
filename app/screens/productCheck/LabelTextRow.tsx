import { useState, type ReactNode } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function LabelTextRow({ labelText }: { labelText: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Label text"
        caption="What this result is based on"
        leading={<IconTile icon="text-box-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Label text" onClose={() => setIsSheetOpen(false)}>
          <Card>
            <Text selectable>{labelText}</Text>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
