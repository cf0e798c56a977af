import { useState, type ReactNode } from 'react';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { StackScreenProps } from '@/types/navigation';
import { ResetEmailForm } from './ResetEmailForm';

export function ResetPasswordScreen({ route }: StackScreenProps<'ResetPassword'>): ReactNode {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  return (
    <Screen header={<StackHeader title="Reset password" />}>
      {recipientEmail ? (
        <>
          <ScreenIntro
            icon="email-check-outline"
            tone="success"
            title="Check your inbox"
            message={`If ${recipientEmail} has an account, we’ve sent it a code. It works for 15 minutes.`}
          />
          <NewPasswordForm email={recipientEmail} />
        </>
      ) : (
        <>
          <ScreenIntro
            icon="lock-reset"
            title="Let’s get you back in"
            message="We’ll e-mail you a code to choose a new password. Everything on this phone stays as it is."
          />
          <ResetEmailForm initialEmail={route.params.email} onSent={setRecipientEmail} />
          <Banner
            tone="primary"
            icon="information-outline"
            title="Joined with Apple or Google?"
            message="You have no password to reset. Go back and use that button."
          />
        </>
      )}
    </Screen>
  );
}
