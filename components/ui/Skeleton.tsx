import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

const rows = [
  { width: '80%', opacity: 1 },
  { width: '65%', opacity: 0.7 },
  { width: '50%', opacity: 0.4 },
] as const;

/** Placeholder rows for a list that is loading. */
export function Skeleton({ color = 'border' }: { color?: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {rows.map(({ width, opacity }) => (
        <View key={width} style={[styles.row, { opacity }]}>
          <View style={[styles.circle, { backgroundColor }]} />
          <View style={[styles.line, { width, backgroundColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.screen, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { width: 26, height: 26, borderRadius: radius.pill },
  line: { height: 14, borderRadius: radius.pill },
});
