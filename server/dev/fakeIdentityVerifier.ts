import type { IdentityVerifier } from '../src/auth/platform/identityVerifier.ts';
import { ApiError } from '../src/errors.ts';

/** Accepts `fake:<subject>` as the identity token of either provider. */
export const fakeIdentityVerifier: IdentityVerifier = {
  async verifyIdentity({ provider, identityToken }) {
    const subject = identityToken.match(/^fake:([\w.+-]{1,200})$/)?.[1];
    if (!subject)
      throw new ApiError('invalid_credentials', 'We couldn’t confirm your sign-in. Please try again.');
    return { provider, subject, email: `${subject}@example.com` };
  },
};
