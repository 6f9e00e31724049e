import type QuickCrypto from 'react-native-quick-crypto';
import type { Cryptography } from '../device/cryptography';
import { concatBytes, convertToBytes } from '../utils/bytes';

const TAG_LENGTH = 16;
// DER headers that wrap raw Ed25519 keys (RFC 8410).
const PKCS8_PREFIX = convertToBytes('302e020100300506032b657004220420', 'hex');
const SPKI_PREFIX = convertToBytes('302a300506032b6570032100', 'hex');

/** `crypto` follows the API of node:crypto, so tests run this adapter on that module. */
export function createCryptography(crypto: typeof QuickCrypto): Cryptography {
  const copyToBuffer = (...parts: Uint8Array[]) =>
    crypto.Buffer.from(concatBytes(...parts));
  const importPrivateKey = (privateKey: Uint8Array) =>
    crypto.createPrivateKey({
      key: copyToBuffer(PKCS8_PREFIX, privateKey),
      format: 'der',
      type: 'pkcs8',
    });

  return {
    getRandomBytes: length => new Uint8Array(crypto.randomBytes(length)),
    computeSha256: data =>
      new Uint8Array(
        crypto.createHash('sha256').update(copyToBuffer(data)).digest(),
      ),
    computeHmacSha256: (key, data) =>
      new Uint8Array(
        crypto
          .createHmac('sha256', copyToBuffer(key))
          .update(copyToBuffer(data))
          .digest(),
      ),
    encryptBytes({ key, nonce, associatedData }, plaintext) {
      const cipher = crypto.createCipheriv(
        'aes-256-gcm',
        copyToBuffer(key),
        copyToBuffer(nonce),
      );
      cipher.setAAD(copyToBuffer(associatedData));
      return concatBytes(
        cipher.update(copyToBuffer(plaintext)),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },
    decryptBytes({ key, nonce, associatedData }, ciphertext) {
      if (ciphertext.length < TAG_LENGTH) {
        throw new RangeError(
          `ciphertext.length ${ciphertext.length} is less than the ${TAG_LENGTH}-byte tag`,
        );
      }
      const decipher = crypto.createDecipheriv(
        'aes-256-gcm',
        copyToBuffer(key),
        copyToBuffer(nonce),
      );
      decipher.setAAD(copyToBuffer(associatedData));
      decipher.setAuthTag(copyToBuffer(ciphertext.subarray(-TAG_LENGTH)));
      return concatBytes(
        decipher.update(copyToBuffer(ciphertext.subarray(0, -TAG_LENGTH))),
        decipher.final(),
      );
    },
    derivePublicKey(privateKey) {
      const spki = crypto
        .createPublicKey(importPrivateKey(privateKey))
        .export({ format: 'der', type: 'spki' });
      return new Uint8Array(spki).slice(SPKI_PREFIX.length);
    },
    signMessage: (privateKey, message) =>
      new Uint8Array(
        crypto.sign(null, copyToBuffer(message), importPrivateKey(privateKey)),
      ),
    verifySignature(publicKey, message, signature) {
      try {
        const key = crypto.createPublicKey({
          key: copyToBuffer(SPKI_PREFIX, publicKey),
          format: 'der',
          type: 'spki',
        });
        return crypto.verify(
          null,
          copyToBuffer(message),
          key,
          copyToBuffer(signature),
        );
      } catch {
        return false;
      }
    },
  };
}
