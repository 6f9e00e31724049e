export interface Keystore {
  /** Resolves to null only when the secret does not exist; rejects when it cannot be read. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteAllSecrets(): Promise<void>;
}
