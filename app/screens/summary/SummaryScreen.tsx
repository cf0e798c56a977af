import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ChecklistLoader } from '@/components/checklists/ChecklistLoader';
import { SaveAsRoutineButton } from '@/components/checklists/SaveAsRoutineButton';
import { CelebrationIllustration } from '@/components/illustrations/CelebrationIllustration';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { sumMinutes } from '@/domain/checklists/progress';
import { getCompletedChecklistPoints } from '@/domain/points/points';
import { formatCount, formatNumber } from '@/domain/text';
import { useMountAnimation } from '@/hooks/useMountAnimation';
import { useToday } from '@/hooks/useToday';
import { useGetScoreQuery } from '@/store/scoreEndpoints';
import { spacing } from '@/theme/layout';
import type { StackScreenProps } from '@/types/navigation';
import { PhotoComparison } from './PhotoComparison';

export function SummaryScreen({ navigation, route }: StackScreenProps<'Summary'>): ReactNode {
  const { data: score } = useGetScoreQuery(useToday());
  const progress = useMountAnimation(400);
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  return (
    <ChecklistLoader checklistId={route.params.checklistId} isOnNavy>
      {(checklist) => (
        <Screen
          variant="navy"
          footer={
            <ActionBar isOnNavy>
              <Button
                label="Back to Today"
                variant="primaryOnNavy"
                onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
              />
              {checklist.source !== 'routine' && (
                <SaveAsRoutineButton checklist={checklist} variant="secondaryOnNavy" />
              )}
            </ActionBar>
          }
        >
          <View style={styles.content}>
            <Animated.View style={[styles.illustration, zoomStyle]}>
              <CelebrationIllustration />
            </Animated.View>
            <View style={styles.heading}>
              <Text role="heading" variant="title" color="onHeader" isCentered>
                {checklist.title}, done.
              </Text>
              <Text color="onHeaderMuted" isCentered>
                {formatCount(checklist.tasks.length, 'task')} · about{' '}
                {formatCount(sumMinutes(checklist.tasks), 'minute')}
              </Text>
            </View>
            {checklist.scanId && <PhotoComparison scanId={checklist.scanId} checklistId={checklist.id} />}
            <StatTiles
              stats={[
                {
                  value: `+${getCompletedChecklistPoints(checklist)}`,
                  label: 'points',
                  icon: 'star-four-points',
                  iconColor: 'progress',
                },
                {
                  value: score && formatNumber(score.currentStreak),
                  label: 'day streak',
                  icon: 'fire',
                  iconColor: 'streak',
                },
              ]}
            />
          </View>
        </Screen>
      )}
    </ChecklistLoader>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  illustration: { alignItems: 'center' },
  heading: { gap: spacing.xs },
});
