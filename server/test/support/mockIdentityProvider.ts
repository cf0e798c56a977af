import { Hono } from 'hono';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { listenOnLoopback } from './listenOnLoopback.ts';

const KEY_ID = 'key-1';
const keyPair = await generateKeyPair('RS256');
const jwks = { keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig' }] };

export const createJwksResponse = () => Response.json(jwks);

/** Serves the public key for `signIdentityToken`, and returns the JWKS URL. */
export async function startMockJwks(createResponse = createJwksResponse) {
  return `${await listenOnLoopback(new Hono().get('/keys', () => createResponse()))}/keys`;
}

export function signIdentityToken(
  claims: JWTPayload,
  { privateKey = keyPair.privateKey, keyId = KEY_ID } = {},
) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: keyId }).sign(privateKey);
}
