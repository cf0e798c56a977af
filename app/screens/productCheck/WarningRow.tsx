import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingBadge } from '@/components/safety/RatingBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';
import type { LabelFinding } from '@/types/safety';

/** A flagged ingredient or a finding. At large text sizes the badge wraps under the title. */
export function WarningRow({ title, reason, rating }: LabelFinding): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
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
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexBasis: '62%' },
});
