import { gcm } from '@noble/ciphers/aes.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { Cryptography } from '../../src/device/cryptography';

export const cryptography: Cryptography = {
  getRandomBytes: length => randomBytes(length),
  computeSha256: data => sha256(data),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  encryptBytes: ({ key, nonce, associatedData }, plaintext) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptBytes: ({ key, nonce, associatedData }, ciphertext) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
  derivePublicKey: privateKey => ed25519.getPublicKey(privateKey),
  signMessage: (privateKey, message) => ed25519.sign(message, privateKey),
  verifySignature(publicKey, message, signature) {
    try {
      return ed25519.verify(signature, message, publicKey);
    } catch {
      return false;
    }
  },
};
