import nodeCrypto from 'node:crypto';
import { cryptography as standIn } from '../../dev/standIns/cryptography';
import { createCryptography } from '../../src/native/cryptography';

const adapter = createCryptography({ ...nodeCrypto, Buffer });
const KEY = new Uint8Array(32).fill(7);
const MESSAGE = Uint8Array.of(0, 1, 2, 3, 4).subarray(1);
const AEAD_PARAMETERS = {
  key: KEY,
  nonce: new Uint8Array(12),
  associatedData: Uint8Array.of(9),
};

test.each([
  ['computeSha256', [MESSAGE]],
  ['computeHmacSha256', [KEY, MESSAGE]],
  ['encryptBytes', [AEAD_PARAMETERS, MESSAGE]],
  [
    'decryptBytes',
    [AEAD_PARAMETERS, standIn.encryptBytes(AEAD_PARAMETERS, MESSAGE)],
  ],
  ['derivePublicKey', [KEY]],
  ['signMessage', [KEY, MESSAGE]],
  [
    'verifySignature',
    [standIn.derivePublicKey(KEY), MESSAGE, standIn.signMessage(KEY, MESSAGE)],
  ],
])('%s agrees with an independent implementation', (method, parameters) => {
  expect(adapter[method](...parameters)).toEqual(
    standIn[method](...parameters),
  );
});

test('verifySignature returns false for a malformed key', () => {
  expect(
    adapter.verifySignature(Uint8Array.of(1), MESSAGE, new Uint8Array(64)),
  ).toBe(false);
});
