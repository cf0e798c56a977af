import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';
import { Text } from './Text';

interface CalloutCardProps {
  tone: Tone;
  overline: string;
  title: string;
  /** A compact button. */
  children?: ReactNode;
}

/** A tinted card that highlights one thing. */
export function CalloutCard({ tone, overline, title, children }: CalloutCardProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Surface`];
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.text}>
        <Text variant="caption" color={tone}>
          {overline}
        </Text>
        <Text variant="heading">{title}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    // Fits a two-line title, so that a changing title does not move the content under the card.
    minHeight: 90,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flexGrow: 1, flexBasis: '58%' },
});
