export interface AeadParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Cryptography {
  getRandomBytes(length: number): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptBytes(parameters: AeadParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws when authentication fails. */
  decryptBytes(parameters: AeadParameters, ciphertext: Uint8Array): Uint8Array;
  /** Ed25519. `privateKey` is the 32-byte seed of RFC 8032. */
  derivePublicKey(privateKey: Uint8Array): Uint8Array;
  signMessage(privateKey: Uint8Array, message: Uint8Array): Uint8Array;
  /** Returns false, and does not throw, for a malformed key or signature. */
  verifySignature(
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ): boolean;
}
