import { createSuccess } from '@/domain/result';
import type { PlatformAuth } from '@/services/device/platformAuth';
import { FakeAppleButton } from './FakeAppleButton';

interface FakePlatformAuth extends PlatformAuth {
  /** The `sub` claim of the account that answers the next request. */
  subject: string;
}

/** Stands in for Sign in with Apple, with a token that only the dev server accepts. */
export function createFakePlatformAuth(): FakePlatformAuth {
  const platformAuth: FakePlatformAuth = {
    subject: 'preview-user',
    isAvailable: async () => true,
    requestCredential: async () =>
      createSuccess({ provider: 'apple', identityToken: `fake:${platformAuth.subject}` }),
    SignInButton: FakeAppleButton,
  };
  return platformAuth;
}
