import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { useServices } from '@/context/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { signInWithPlatform } from '@/store/session/signIn';
import type { Failure } from '@/types/result';

/** The platform's own sign-in button under `header`. Neither renders when that sign-in is unavailable. */
export function PlatformSignIn({ header }: { header?: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { platformAuth, logError } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    platformAuth.isAvailable().then(setIsAvailable, logError);
  }, [platformAuth, logError]);

  const { runAction: signIn, isRunning } = useExclusiveAction(async () => {
    setFailure(null);
    const result = await dispatch(signInWithPlatform());
    if (!result.ok && result.failure.kind !== 'cancelled') setFailure(result.failure);
  });

  if (!isAvailable) return null;
  return (
    <>
      {header}
      {failure && <FailureBanner failure={failure} />}
      {/* The native buttons have no busy state. */}
      {isRunning ? (
        <Button label="Signing in" variant="secondary" isBusy onPress={signIn} />
      ) : (
        <platformAuth.SignInButton onPress={signIn} />
      )}
    </>
  );
}
