import { createHash } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';

export function hashWithSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Hashes with argon2id. NFKC makes an accented password match on keyboards that encode it differently. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'));
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
