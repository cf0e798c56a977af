import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/domain/calendar/isoDate';
import { getWeekDates } from '@/domain/calendar/week';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import { useGetMinutesByDateQuery } from '@/store/activityEndpoints';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;
/** The scale's lowest maximum, so that one short task does not fill the chart. */
const MIN_SCALE_MINUTES = 20;

export function WeekChart(): ReactNode {
  const styles = useStyles();
  const { locale } = useServices();
  const today = useToday();
  const dates = getWeekDates(today, locale.getFirstWeekday());
  const { currentData: minutesByDate } = useGetMinutesByDateQuery(dates);

  const dailyMinutes = Object.values(minutesByDate ?? {});
  const totalMinutes = dailyMinutes.reduce((sum, minutes) => sum + minutes, 0);
  const isEmpty = minutesByDate !== undefined && totalMinutes === 0;
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...dailyMinutes);

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle">
          This week
        </Text>
        {totalMinutes > 0 && (
          <Text variant="caption" color="textMuted">
            about {totalMinutes} min
          </Text>
        )}
      </View>
      {isEmpty && <Text color="textMuted">Each task you tick adds its minutes here.</Text>}
      <View style={styles.chart}>
        {dates.map((date) => {
          const minutes = minutesByDate?.[date] ?? 0;
          const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
          const label = `${formatDate(date, 'EEEE')}: ${formatCount(minutes, 'minute')}`;
          return (
            <View key={date} accessible role="img" aria-label={label} style={styles.column}>
              <View style={!isEmpty && styles.track}>
                <View style={[styles.bar, minutes > 0 && styles.filled, { height }]} />
              </View>
              <Text variant="caption" color={date === today ? 'primary' : 'textMuted'} isCentered>
                {formatDate(date, 'EEEEE')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: 6 },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 8, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
