import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { appearanceByRating } from '@/components/safety/ratingAppearance';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { labelByRating } from '@/domain/safety/ratingLabels';
import { useColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';
import type { LabelAssessment, Rating } from '@/types/safety';

interface RatingCardProps {
  subject: string;
  subjectIcon: IconName;
  rating: Rating;
}

function RatingCard({ subject, subjectIcon, rating }: RatingCardProps): ReactNode {
  const { tone, icon } = appearanceByRating[rating];
  const backgroundColor = useColors()[`${tone}Surface`];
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
        <Text variant="title" color={tone}>
          {labelByRating[rating]}
        </Text>
        <Icon name={icon} color={tone} size={24} />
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
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rating: { justifyContent: 'space-between' },
});
