import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { formatFullDate } from '@/domain/calendar/describeDate';
import { getGreeting } from '@/domain/calendar/greeting';
import { formatNumber } from '@/domain/text';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useGetScoreQuery } from '@/store/scoreEndpoints';

export function TodayHero(): ReactNode {
  const today = useToday();
  const greeting = useAppSelector((state) => getGreeting(new Date(state.clock).getHours()));
  const { data: score } = useGetScoreQuery(today);

  return (
    <Hero>
      <View>
        <Text variant="caption" color="onHeaderMuted">
          {formatFullDate(today)}
        </Text>
        <Text role="heading" variant="title" color="onHeader">
          {score?.totalPoints === 0 ? 'Welcome' : greeting}
        </Text>
      </View>
      <StatTiles
        stats={[
          {
            value: score && formatNumber(score.currentStreak),
            label: 'day streak',
            icon: 'fire',
            iconColor: score?.currentStreak ? 'streak' : 'controlBorder',
          },
          {
            value: score && formatNumber(score.totalPoints),
            label: 'points',
            icon: 'star-four-points',
            iconColor: score?.totalPoints ? 'progress' : 'controlBorder',
          },
        ]}
      />
    </Hero>
  );
}
