import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/domain/calendar/isoDate';
import { getWeekDates } from '@/domain/calendar/week';
import { getMonthGrid, getMonthStart } from '@/domain/points/monthGrid';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import { useGetMinutesByDateQuery } from '@/store/activityEndpoints';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';

const DAY_DIAMETER = 30;

export function ActivityCalendar(): ReactNode {
  const styles = useStyles();
  const firstWeekday = useServices().locale.getFirstWeekday();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const weeks = getMonthGrid(monthStart, firstWeekday);
  const { currentData } = useGetMinutesByDateQuery(weeks.flat().filter((date) => date !== null));
  const activeDates = Object.keys(currentData ?? {});
  const activeDatesLabel = activeDates.map((date) => formatDate(date, 'do')).join(', ') || 'none';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="rowTitle">
            {formatDate(monthStart, 'MMMM yyyy')}
          </Text>
          <Text variant="caption" color="textMuted">
            {currentData ? formatCount(activeDates.length, 'active day') : '–'}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View accessible role="img" aria-label={`Active days: ${activeDatesLabel}`} style={styles.grid}>
        {getWeekDates(today, firstWeekday).map((weekdayDate, columnIndex) => (
          <View key={weekdayDate} style={styles.column}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatDate(weekdayDate, 'EEEEE')}
            </Text>
            {weeks.map((week, rowIndex) => {
              const date = week[columnIndex];
              const isActive = !!date && activeDates.includes(date);
              return (
                <View
                  key={rowIndex}
                  style={[styles.day, isActive && styles.active, date === today && styles.today]}
                >
                  <Text
                    variant="badge"
                    color={isActive ? 'onProgress' : 'textMuted'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {date && formatDate(date, 'd')}
                  </Text>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', gap: spacing.xs },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_DIAMETER / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  active: { borderColor: colors.progress, backgroundColor: colors.progress },
  today: { borderColor: colors.primary },
}));
