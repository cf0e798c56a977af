import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { appearanceByRating } from '@/components/safety/ratingAppearance';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { labelByRating } from '@/domain/safety/ratingLabels';
import { useColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';
import type { LabelAssessment, Rating } from '@/types/safety';

/** The narrowest window in which two "Caution" cards fit side by side in the title size. */
const MIN_TITLE_WINDOW_WIDTH = 390;

interface RatingCardProps {
  subject: string;
  subjectIcon: IconName;
  rating: Rating;
}

function RatingCard({ subject, subjectIcon, rating }: RatingCardProps): ReactNode {
  const { tone, icon } = appearanceByRating[rating];
  const backgroundColor = useColors()[`${tone}Surface`];
  const { width } = useWindowDimensions();
  return (
    <View
      accessible
      role="group"
      aria-label={`${subject}: ${labelByRating[rating]}`}
      style={[styles.card, { backgroundColor }]}
    >
      <View style={styles.line}>
        <Icon name={subjectIcon} color={tone} />
        <Text variant="label" color={tone}>
          {subject}
        </Text>
      </View>
      <View style={[styles.line, styles.rating]}>
        <Text variant={width >= MIN_TITLE_WINDOW_WIDTH ? 'title' : 'subtitle'} color={tone}>
          {labelByRating[rating]}
        </Text>
        <Icon name={icon} color={tone} size={20} />
      </View>
    </View>
  );
}

export function RatingCards({
  petRating,
  childRating,
}: Pick<LabelAssessment, 'petRating' | 'childRating'>): ReactNode {
  return (
    <View style={styles.cards}>
      <RatingCard subject="Pets" subjectIcon="paw" rating={petRating} />
      <RatingCard subject="Children" subjectIcon="baby-face-outline" rating={childRating} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    // Equal widths while both ratings fit, and one card per row when they do not.
    minWidth: '48%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rating: { justifyContent: 'space-between' },
});
