import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';
import { providerDefinitions, type Provider } from './providers.ts';

const CLOCK_TOLERANCE_SECONDS = 30;

interface PlatformCredential {
  provider: Provider;
  identityToken: string;
  nonce?: string;
}

export interface VerifiedNonce {
  value: string;
  tokenExpiresAt: Date;
}

export interface Identity {
  provider: Provider;
  subject: string;
  email: string | null;
  /** Set when the provider requires a nonce. The caller must consume it. */
  nonce?: VerifiedNonce;
}

export interface IdentityVerifier {
  /** Throws an ApiError unless the provider issued `identityToken` for this app. */
  verifyIdentity(credential: PlatformCredential): Promise<Identity>;
}

interface ProviderSettings {
  audience: string;
  jwksUrl: string;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

/** Returns a key resolver that reports a JWKS outage as 503, since the token may be valid. */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return (header, token) =>
    resolveKey(header, token).catch((cause) => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
        throw cause;
      }
      throw new ApiError('identity_provider_unavailable', 'The provider’s JWKS request failed.', { cause });
    });
}

function createProviderVerifier({ audience, jwksUrl }: ProviderSettings): IdentityVerifier {
  const resolveKey = createKeyResolver(jwksUrl);
  return {
    async verifyIdentity({ provider, identityToken, nonce }) {
      const { displayName, issuers, isNonceRequired } = providerDefinitions[provider];
      const rejectionMessage = `We couldn’t confirm your ${displayName} sign-in. Please try again.`;

      const { payload } = await jwtVerify(identityToken, resolveKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((cause) => {
        if (!(cause instanceof errors.JOSEError)) throw cause;
        throw new ApiError('invalid_credentials', rejectionMessage, { cause });
      });

      const { data: claims } = claimsSchema.safeParse(payload);
      if (!claims) throw new ApiError('invalid_credentials', rejectionMessage);

      const email = claims.email && claims.email_verified ? claims.email.toLowerCase() : null;
      const identity = { provider, subject: claims.sub, email };
      if (!isNonceRequired) return identity;

      if (!nonce || claims.nonce !== nonce) throw new ApiError('invalid_credentials', rejectionMessage);
      return { ...identity, nonce: { value: nonce, tokenExpiresAt: new Date(claims.exp * 1000) } };
    },
  };
}

/** A provider without settings is disabled: jose would accept any audience for it. */
export function createIdentityVerifier({
  apple,
  google,
}: Partial<Record<Provider, ProviderSettings>>): IdentityVerifier {
  const verifierByProvider = {
    apple: apple && createProviderVerifier(apple),
    google: google && createProviderVerifier(google),
  };
  return {
    async verifyIdentity(credential) {
      const verifier = verifierByProvider[credential.provider];
      if (verifier) return verifier.verifyIdentity(credential);
      const { displayName } = providerDefinitions[credential.provider];
      throw new ApiError(
        'feature_disabled',
        `Signing in with ${displayName} isn’t available. Use your e-mail instead.`,
      );
    },
  };
}
