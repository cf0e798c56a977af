import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator, type RenderItemParams } from 'react-native-draggable-flatlist';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { spacing } from '@/theme/layout';
import { CardSegment } from './CardSegment';
import { DragHandle } from './DragHandle';

/** In points. Above the platforms' scroll thresholds, so that the list's pan gesture does not block scrolling. */
const DRAG_ACTIVATION_DISTANCE = 20;

interface ReorderableListProps<Item> {
  items: Item[];
  /** Keep this and `onMove` stable, so that changing one item does not render the others. */
  renderRow: (item: Item) => ReactNode;
  onMove: (item: Item, fromIndex: number, toIndex: number) => void;
  header: ReactElement;
  /** The last row of the card, which does not move. */
  lastRow: ReactNode;
  footer?: ReactNode;
}

/** A card of draggable rows. It must be its screen's only scroller: the library's nested list fails. */
export function ReorderableList<Item extends { id: string; title: string }>({
  items,
  renderRow,
  onMove,
  header,
  lastRow,
  footer,
}: ReorderableListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  const itemCount = items.length;

  const renderItem = useCallback(
    ({ item, getIndex, drag }: RenderItemParams<Item>) => {
      const index = getIndex() ?? 0;
      return (
        <ScaleDecorator activeScale={1.03}>
          <View style={styles.margins}>
            <CardSegment isFirst={index === 0} isLast={false}>
              <View style={styles.row}>
                <View style={styles.fill}>{renderRow(item)}</View>
                <DragHandle
                  itemTitle={item.title}
                  onDragStart={drag}
                  onMoveUp={index > 0 ? () => onMove(item, index, index - 1) : undefined}
                  onMoveDown={index < itemCount - 1 ? () => onMove(item, index, index + 1) : undefined}
                />
              </View>
            </CardSegment>
          </View>
        </ScaleDecorator>
      );
    },
    [itemCount, onMove, renderRow],
  );

  return (
    <DraggableFlatList
      data={items}
      // The library does not render a row again when only its index changes.
      extraData={items.map((item) => item.id).join()}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => {
        const item = items[from];
        if (item && from !== to) onMove(item, from, to);
      }}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={[styles.margins, styles.footer, { paddingBottom }]}>
          <CardSegment isFirst={itemCount === 0} isLast>
            {lastRow}
          </CardSegment>
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row' },
  footer: { gap: spacing.md },
});
