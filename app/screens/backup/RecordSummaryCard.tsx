import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { RecordSummary } from '@/domain/backup/summarizeRecords';
import { formatCount, formatNumber } from '@/domain/text';
import { spacing } from '@/theme/layout';

export function RecordSummaryCard({ summary }: { summary: RecordSummary }): ReactNode {
  const figures = [
    { count: summary.totalPoints, noun: 'point' },
    { count: summary.checklistCount, noun: 'checklist' },
    { count: summary.routineCount, noun: 'routine' },
    { count: summary.scanCount, noun: 'room scan' },
    { count: summary.productCheckCount, noun: 'product' },
    { count: summary.recipeCount, noun: 'recipe' },
  ];

  return (
    <Card>
      <View style={styles.grid}>
        {figures.map(({ count, noun }) => (
          <View
            key={noun}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={styles.figure}
          >
            <Text variant="subtitle">{formatNumber(count)}</Text>
            <Text variant="caption" color="textMuted">
              {count === 1 ? noun : `${noun}s`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', paddingHorizontal: spacing.xs },
});
