import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { labelByRating } from '@/domain/safety/ratingLabels';
import { spacing } from '@/theme/layout';
import type { Rating } from '@/types/safety';
import { appearanceByRating } from './ratingAppearance';

interface RatingSummaryProps {
  petRating: Rating | null;
  childRating: Rating | null;
}

function SubjectBadge({ subject, rating }: { subject: string; rating: Rating }): ReactNode {
  return <Badge label={`${subject}: ${labelByRating[rating]}`} tone={appearanceByRating[rating].tone} />;
}

/** Both ratings as badges. A null rating is omitted. */
export function RatingSummary({ petRating, childRating }: RatingSummaryProps): ReactNode {
  return (
    <View style={styles.row}>
      {petRating && <SubjectBadge subject="Pets" rating={petRating} />}
      {childRating && <SubjectBadge subject="Children" rating={childRating} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
