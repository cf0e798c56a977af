import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { ListCard } from './ListCard';
import { SectionHeading } from './SectionHeading';

/** A heading above a card of rows. It renders nothing without rows. */
export function ListSection({ title, children }: { title: string; children: ReactElement[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
