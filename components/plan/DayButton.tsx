import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatFullDate } from '@/domain/calendar/describeDate';
import { formatDate } from '@/domain/calendar/isoDate';
import { isOccurrenceDone, sumOccurrenceMinutes } from '@/domain/routines/occurrences';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import { useColors, type ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import type { IsoDate } from '@/types/calendar';
import type { Occurrence } from '@/types/plan';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;
/** Seven days must fit side by side. */
const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  date: IsoDate;
  occurrences: Occurrence[];
  isPaused: boolean;
  isSelected: boolean;
  /** Tints a day that is not selected. */
  isHighlighted: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Returns what the dots show, for screen readers. */
function describeOccurrences(occurrences: Occurrence[]): string {
  const duration = formatCount(sumOccurrenceMinutes(occurrences), 'minute');
  return `${occurrences.length} planned, ${duration}, ${occurrences.filter(isOccurrenceDone).length} done`;
}

export function DayButton({
  date,
  occurrences,
  isPaused,
  isSelected,
  isHighlighted,
  isDisabled,
  onPress,
}: DayButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const today = useToday();
  const labelParts = [
    formatFullDate(date),
    date === today && 'today',
    isPaused && 'paused',
    occurrences.length > 0 && describeOccurrences(occurrences),
  ];

  function getTextColor(defaultColor: ColorName): ColorName {
    if (isSelected) return 'onPrimary';
    return date === today ? 'primary' : defaultColor;
  }

  function getDotColor(occurrence: Occurrence): ColorName {
    if (isSelected) return 'onPrimary';
    if (isOccurrenceDone(occurrence)) return 'progress';
    return date < today ? 'controlBorder' : 'primary';
  }

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isHighlighted && styles.highlighted, isSelected && styles.selected]}
    >
      <Text variant="badge" color={getTextColor('textMuted')} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="heading" color={getTextColor('text')} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'd')}
      </Text>
      <View style={styles.dots}>
        {isPaused && occurrences.length === 0 && (
          <View style={[styles.pauseMark, { borderColor: colors[isSelected ? 'onPrimary' : 'accent'] }]} />
        )}
        {occurrences.slice(0, MAX_DOT_COUNT).map((occurrence) => (
          <View
            key={occurrence.refId}
            style={[styles.dot, { backgroundColor: colors[getDotColor(occurrence)] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.button,
  },
  highlighted: { backgroundColor: colors.primarySurface },
  selected: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, borderRadius: radius.pill },
  pauseMark: { width: DOT_SIZE, borderLeftWidth: 2, borderRightWidth: 2 },
}));
