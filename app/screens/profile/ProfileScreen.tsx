import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session/sessionLifecycle';
import { ProfileHero } from './ProfileHero';

export function ProfileScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen hero={<ProfileHero />}>
      <Button label="Sign out" icon="logout" variant="secondary" onPress={() => dispatch(signOut())} />
    </Screen>
  );
}
