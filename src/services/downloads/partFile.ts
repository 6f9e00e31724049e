import { concatBytes, convertToString } from '../../utils/bytes';
import { CorruptFileError } from '../../storage/EncryptedFiles';
import type { Dependencies } from '../app/services';
import type { RequestOptions } from '../network/NetworkService';

/** The received prefix of a download. Its size is the offset to resume from. */
export interface PartFile {
  getSize(): Promise<number>;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /**
   * For servers without Range support. Keeps the prefix unless exactly `maxBytes` arrive.
   * Resolves to the HTTP status.
   */
  replaceFromNetwork(request: RequestOptions): Promise<number>;
  computeSha256(): Promise<string>;
  deleteFile(): Promise<void>;
}

type PartFileDependencies = Dependencies<'device' | 'storage' | 'network'>;

/** Re-encrypts the whole prefix on every append, so it suits files of a few megabytes. */
export class EncryptedPartFile implements PartFile {
  private readonly name: string;

  constructor(
    private readonly dependencies: PartFileDependencies,
    sha256: string,
  ) {
    this.name = `downloads/${sha256}`;
  }

  /** A missing or corrupt file reads as empty, which restarts the download. */
  async readBytes(): Promise<Uint8Array> {
    try {
      return (
        (await this.dependencies.storage.encryptedFiles.readFile(this.name)) ??
        new Uint8Array()
      );
    } catch (error) {
      if (error instanceof CorruptFileError) {
        return new Uint8Array();
      }
      throw error;
    }
  }

  async getSize(): Promise<number> {
    return (await this.readBytes()).length;
  }

  async appendBytes(bytes: Uint8Array): Promise<void> {
    const content = concatBytes(await this.readBytes(), bytes);
    await this.dependencies.storage.encryptedFiles.writeFile(
      this.name,
      content,
    );
  }

  async replaceFromNetwork(request: RequestOptions): Promise<number> {
    const { network, storage } = this.dependencies;
    const { status, body } = await network.sendRequest(request);
    if (status === 200 && body.length === request.maxBytes) {
      await storage.encryptedFiles.writeFile(this.name, body);
    }
    return status;
  }

  async computeSha256(): Promise<string> {
    const { cryptography } = this.dependencies.device;
    return convertToString(
      cryptography.computeSha256(await this.readBytes()),
      'hex',
    );
  }

  deleteFile(): Promise<void> {
    return this.dependencies.storage.encryptedFiles.deleteFile(this.name);
  }
}

/** Never holds more than one chunk in memory. For public files of any size. */
export class PlaintextPartFile implements PartFile {
  readonly path: string;
  private readonly directory: string;

  constructor(
    private readonly dependencies: PartFileDependencies,
    sha256: string,
  ) {
    this.directory = `downloads/${sha256}`;
    this.path = `${this.directory}/part`;
  }

  async getSize(): Promise<number> {
    return (
      (await this.dependencies.storage.plaintextFiles.getFileSize(this.path)) ??
      0
    );
  }

  appendBytes(bytes: Uint8Array): Promise<void> {
    return this.dependencies.storage.plaintextFiles.appendFile(
      this.path,
      bytes,
    );
  }

  async replaceFromNetwork(request: RequestOptions): Promise<number> {
    const { network, storage } = this.dependencies;
    const temporaryPath = `${this.directory}/unranged`;
    const status = await storage.fileWrites.runOperation(() =>
      network.downloadToFile(request, temporaryPath),
    );
    if (
      status === 200 &&
      (await storage.plaintextFiles.getFileSize(temporaryPath)) ===
        request.maxBytes
    ) {
      await storage.plaintextFiles.moveFile(temporaryPath, this.path);
    }
    return status;
  }

  computeSha256(): Promise<string> {
    return this.dependencies.storage.plaintextFiles.hashFile(this.path);
  }

  deleteFile(): Promise<void> {
    return this.dependencies.storage.plaintextFiles.deletePath(this.directory);
  }
}
