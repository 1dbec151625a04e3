import type { SaltedHash } from '../../repositories/pinRepository';
import type { CryptoProvider } from '../../types/services';

const SALT_BYTE_COUNT = 16;

export async function createSaltedHash(crypto: CryptoProvider, secret: string): Promise<SaltedHash> {
  const saltBytes = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { salt, hash: await crypto.hashSha256(salt + secret) };
}

export async function matchesSaltedHash(
  crypto: CryptoProvider,
  secret: string,
  { salt, hash }: SaltedHash,
): Promise<boolean> {
  return (await crypto.hashSha256(salt + secret)) === hash;
}
