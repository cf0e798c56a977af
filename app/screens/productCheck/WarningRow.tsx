import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingBadge } from '@/components/safety/RatingBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';
import type { LabelFinding } from '@/types/safety';

/** A flagged ingredient or a finding. The badge wraps under a long chemical name. */
export function WarningRow({ title, reason, rating }: LabelFinding): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="rowTitle">{title}</Text>
        <RatingBadge rating={rating} />
      </View>
      <Text variant="caption" color="textMuted">
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
