import * as nodeCrypto from 'node:crypto';
import { createCryptography } from '../../src/native/cryptography';

type CryptoLibrary = Parameters<typeof createCryptography>[0];

/** The phone's adapter on node:crypto, which signs and verifies faster than the stand-in. */
export const nodeCryptography = createCryptography({
  ...nodeCrypto,
  Buffer,
} as unknown as CryptoLibrary);
