import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '@/theme/layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Rendered under the title; usually a `SegmentedControl`. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  title: { flexGrow: 1 },
});
