import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session/sessionLifecycle';
import { ActivityCalendar } from './ActivityCalendar';
import { HouseholdRow } from './HouseholdRow';
import { MemberChips } from './MemberChips';
import { PauseRow } from './PauseRow';
import { ProfileHero } from './ProfileHero';
import { RemindersRow } from './RemindersRow';
import { WeekChart } from './WeekChart';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (
    <Screen hero={<ProfileHero />}>
      <WeekChart />
      <ActivityCalendar />

      <SectionHeading title="Household" />
      <MemberChips />
      <ListCard>
        <HouseholdRow />
        <ListRow
          title="Poison help"
          leading={<IconTile icon="phone-outline" tone="danger" />}
          onPress={() => navigation.navigate('PoisonHelp')}
        />
      </ListCard>

      <SectionHeading title="Your cleaning" />
      <ListCard>
        <RemindersRow />
        <PauseRow />
        <ListRow
          title="History"
          leading={<IconTile icon="history" />}
          onPress={() => navigation.navigate('History')}
        />
      </ListCard>

      <SectionHeading title="Account" />
      <ListCard>
        <ListRow
          title="Back up and restore"
          leading={<IconTile icon="tray-arrow-down" tone="success" />}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title="Privacy"
          leading={<IconTile icon="shield-lock-outline" tone="accent" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="Sign out"
          leading={<IconTile icon="logout" />}
          trailing={false}
          onPress={() => void dispatch(signOut())}
        />
        <ListRow
          title="Delete account"
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
