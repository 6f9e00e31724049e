/** Paths are relative to a private directory that backups exclude. */
export interface FileSystem {
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates missing parent directories, as do `appendFile` and `moveFile`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `targetPath` if it exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree; '' is the root. Succeeds when `path` is missing. */
  deletePath(path: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Streams the file through SHA-256 and returns lowercase hex. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** For native libraries that open files themselves. */
  getAbsolutePath(path: string): string;
}
