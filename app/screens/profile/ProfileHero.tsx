import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/text';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useCountDoneTasksQuery } from '@/store/activityEndpoints';
import { useGetScoreQuery } from '@/store/scoreEndpoints';

export function ProfileHero(): ReactNode {
  const email = useAppSelector((state) => state.session.current?.user.email);
  const { data: score } = useGetScoreQuery(useToday());
  const { data: doneTaskCount } = useCountDoneTasksQuery();

  return (
    <Hero>
      <View>
        <Text role="heading" variant="title" color="onHeader">
          Profile
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {email}
        </Text>
      </View>
      <StatTiles
        stats={[
          { value: score && formatNumber(score.totalPoints), label: 'points' },
          { value: score && formatNumber(score.bestStreak), label: 'best streak' },
          {
            value: doneTaskCount === undefined ? undefined : formatNumber(doneTaskCount),
            label: 'tasks done',
          },
        ]}
      />
    </Hero>
  );
}
