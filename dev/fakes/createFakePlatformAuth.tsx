import type { ReactNode } from 'react';
import { createSuccess } from '@/domain/result';
import type { PlatformAuth, SignInButtonProps } from '@/services/device/platformAuth';

interface FakePlatformAuth extends PlatformAuth {
  /** The `sub` claim of the account that answers the next request. */
  subject: string;
}

function SignInButton(props: SignInButtonProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Store tests use this fake without React Native.
  const { FakeAppleButton } = require('./FakeAppleButton');
  return <FakeAppleButton {...props} />;
}

/** Stands in for Sign in with Apple, with a token that only the dev server accepts. */
export function createFakePlatformAuth(): FakePlatformAuth {
  const platformAuth: FakePlatformAuth = {
    subject: 'preview-user',
    isAvailable: async () => true,
    requestCredential: async () =>
      createSuccess({ provider: 'apple', identityToken: `fake:${platformAuth.subject}` }),
    SignInButton,
  };
  return platformAuth;
}
