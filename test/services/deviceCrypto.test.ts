import * as Crypto from 'expo-crypto';

import { createDeviceCrypto } from '../../src/services/deviceCrypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  getRandomValues: (bytes) => bytes.fill(7),
}));

it('fills byteCount bytes from the secure generator', () => {
  expect([...createDeviceCrypto().getRandomBytes(3)]).toEqual([7, 7, 7]);
});

it('hashes with SHA-256', async () => {
  await createDeviceCrypto().hashSha256('text');
  expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});
