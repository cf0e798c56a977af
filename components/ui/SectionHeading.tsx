import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  caption?: string;
}

export function SectionHeading({ title, caption }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
});
