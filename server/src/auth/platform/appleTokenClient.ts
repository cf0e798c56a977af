import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { StartupError, type AppleConfig } from '../../config.ts';
import { APPLE_ORIGIN } from './providers.ts';

const REQUEST_TIMEOUT_MS = 5000;
const SIGNING_ALGORITHM = 'ES256';

/** The Sign in with Apple REST API. Apple requires an app to revoke its grant on account deletion. */
export interface AppleTokenClient {
  /** Returns the refresh token for a single-use `authorizationCode`. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

class AppleResponseError extends Error {
  readonly statusCode: number;
  /** The OAuth error code, such as `invalid_client`. */
  readonly code?: string;

  constructor(statusCode: number, body: unknown) {
    super(`Apple answered with status ${statusCode}`);
    this.statusCode = statusCode;
    this.code = errorResponseSchema.safeParse(body).data?.error;
  }
}

export async function createAppleTokenClient(
  config: AppleConfig,
  baseUrl: string,
): Promise<AppleTokenClient> {
  const privateKey = await importPKCS8(config.APPLE_PRIVATE_KEY, SIGNING_ALGORITHM).catch(() => {
    throw new StartupError(
      'APPLE_PRIVATE_KEY must be the contents of a .p8 file: a P-256 key in PKCS #8 PEM.',
    );
  });

  function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: SIGNING_ALGORITHM, kid: config.APPLE_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<unknown> {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.APPLE_BUNDLE_ID,
        client_secret: await createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A successful revocation and a gateway error have no JSON body.
    const body = await response.json().catch(() => undefined);
    if (!response.ok) throw new AppleResponseError(response.status, body);
    return body;
  }

  return {
    async exchangeCode(authorizationCode) {
      const body = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      return tokenResponseSchema.parse(body).refresh_token;
    },
    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
