import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useShowFailure } from '@/hooks/useShowFailure';
import { useAppDispatch } from '@/hooks/useStore';
import { requestResetCode } from '@/store/session/requestResetCode';

interface SendCodeButtonProps {
  label: string;
  email: string;
  onSent: () => void;
}

/** E-mails a password reset code to an address that is already known. */
export function SendCodeButton({ label, email, onSent }: SendCodeButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();

  async function sendCode(): Promise<void> {
    const result = await dispatch(requestResetCode(email));
    if (result.ok) onSent();
    else showFailure(result.failure);
  }

  return <Button label={label} variant="text" isCompact onPress={sendCode} />;
}
