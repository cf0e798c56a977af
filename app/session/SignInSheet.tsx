import type { ReactNode } from 'react';
import { PlatformSignIn } from '@/components/account/PlatformSignIn';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { dismissPrompt } from '@/store/prompt';
import { PasswordPrompt } from './PasswordPrompt';

const accountNameByProvider = { apple: 'your Apple Account', google: 'your Google Account' };

/** Asks the signed-in user to sign in again, by the method that they used before. */
export function SignInSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session.current);
  if (!session) return null;
  const { method } = session;
  const email = session.user.email ?? '';

  return (
    <BottomSheet title="Confirm it’s you" onClose={() => dispatch(dismissPrompt())}>
      <Text color="textMuted">
        Sign in again with {method === 'password' ? email : accountNameByProvider[method]}, and we’ll carry on
        where you left off.
      </Text>
      {method === 'password' ? <PasswordPrompt email={email} /> : <PlatformSignIn />}
    </BottomSheet>
  );
}
