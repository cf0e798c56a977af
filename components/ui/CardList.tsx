import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { spacing } from '@/theme/layout';
import { CardSegment } from './CardSegment';
import { SectionHeading } from './SectionHeading';

interface CardListProps<Item> {
  sections: { title?: string; data: Item[] }[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list with one card per section. It is the only scroller of its `ScreenFrame`. */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      renderSectionHeader={({ section }) =>
        section.title ? (
          <View style={styles.spaced}>
            <SectionHeading title={section.title} />
          </View>
        ) : null
      }
      renderSectionFooter={() => <View style={styles.spaced} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Unlike padding, the gap before this view disappears when `header` renders nothing. */}
          <View />
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
