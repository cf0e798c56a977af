import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { openAccount, signOut } from '@/store/session/sessionLifecycle';

export function StorageErrorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session.current);
  return (
    <Screen>
      <ErrorState
        title="We couldn’t open your data"
        message="Nothing has been erased. Check that your phone has free space and Roomglint is up to date."
        onRetry={() => session && dispatch(openAccount(session))}
      />
      <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
    </Screen>
  );
}
