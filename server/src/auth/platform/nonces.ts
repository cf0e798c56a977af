import { lte } from 'drizzle-orm';
import { databaseNow } from '../../db/clock.ts';
import type { Database } from '../../db/connection.ts';
import { usedNonces } from '../../db/schema.ts';
import { ApiError } from '../../errors.ts';
import { hashWithSha256 } from '../hashes.ts';
import type { VerifiedNonce } from './identityVerifier.ts';

/** Covers the verifier's clock tolerance, and clock skew between an instance and the database. */
const EXPIRY_MARGIN_MS = 5 * 60 * 1000;

/** Records `nonce` until its token has expired. Throws `invalid_credentials` when it is already recorded. */
export async function consumeNonce(database: Database, nonce: VerifiedNonce): Promise<void> {
  const { rowCount } = await database
    .insert(usedNonces)
    .values({
      nonceHash: hashWithSha256(nonce.value),
      expiresAt: new Date(nonce.tokenExpiresAt.getTime() + EXPIRY_MARGIN_MS),
    })
    .onConflictDoNothing();
  if (rowCount !== 1)
    throw new ApiError('invalid_credentials', 'That sign-in has expired. Please try again.');
}

export async function deleteExpiredNonces(database: Database): Promise<void> {
  await database.delete(usedNonces).where(lte(usedNonces.expiresAt, databaseNow));
}
