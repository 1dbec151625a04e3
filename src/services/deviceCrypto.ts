import * as Crypto from 'expo-crypto';

import type { CryptoProvider } from '../types/services';

export function createDeviceCrypto(): CryptoProvider {
  return {
    createUuid: () => Crypto.randomUUID(),
    // `Crypto.getRandomBytes` can fall back to `Math.random` in development builds.
    getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
    hashSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  };
}
