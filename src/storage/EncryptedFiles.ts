import type { Cryptography } from '../device/cryptography';
import type { FileSystem } from '../device/fileSystem';
import { concatBytes, convertToBytes, convertToString } from '../utils/bytes';

const NONCE_LENGTH = 12;

export class CorruptFileError extends Error {
  override name = 'CorruptFileError';
}

/**
 * Stores each file as nonce + AES-256-GCM ciphertext under an HMAC of its
 * logical name, so that paths reveal nothing. The name is authenticated too.
 */
export class EncryptedFiles {
  private readonly contentKey: Uint8Array;
  private readonly nameKey: Uint8Array;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly cryptography: Cryptography,
    fileKey: Uint8Array,
  ) {
    this.contentKey = cryptography.computeHmacSha256(
      fileKey,
      convertToBytes('content'),
    );
    this.nameKey = cryptography.computeHmacSha256(
      fileKey,
      convertToBytes('name'),
    );
  }

  /** An interrupted write never leaves a partial file under `name`. */
  async writeFile(name: string, plaintext: Uint8Array): Promise<void> {
    const nonce = this.cryptography.getRandomBytes(NONCE_LENGTH);
    const ciphertext = this.cryptography.encryptBytes(
      this.getAeadParameters(name, nonce),
      plaintext,
    );
    const path = this.getPath(name);
    await this.fileSystem.writeFile(
      `${path}.tmp`,
      concatBytes(nonce, ciphertext),
    );
    await this.fileSystem.moveFile(`${path}.tmp`, path);
  }

  /** Resolves to null for a missing file; rejects with CorruptFileError for a damaged one. */
  async readFile(name: string): Promise<Uint8Array | null> {
    const path = this.getPath(name);
    const bytes = await this.fileSystem.readFile(path);
    if (!bytes) {
      return null;
    }
    try {
      return this.cryptography.decryptBytes(
        this.getAeadParameters(name, bytes.subarray(0, NONCE_LENGTH)),
        bytes.subarray(NONCE_LENGTH),
      );
    } catch {
      throw new CorruptFileError(`Authentication failed for ${path}`);
    }
  }

  /** Also deletes the temporary file that an interrupted write leaves. */
  async deleteFile(name: string): Promise<void> {
    const path = this.getPath(name);
    await this.fileSystem.deletePath(`${path}.tmp`);
    await this.fileSystem.deletePath(path);
  }

  private getAeadParameters(name: string, nonce: Uint8Array) {
    return {
      key: this.contentKey,
      nonce,
      associatedData: convertToBytes(name),
    };
  }

  private getPath(name: string): string {
    const digest = this.cryptography.computeHmacSha256(
      this.nameKey,
      convertToBytes(name),
    );
    const hex = convertToString(digest.subarray(0, 16), 'hex');
    // 256 subdirectories keep each one small with a million map tiles.
    return `encrypted/${hex.slice(0, 2)}/${hex.slice(2)}`;
  }
}
