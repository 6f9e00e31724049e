export type SqlValue = string | number | null | Uint8Array;

export interface DatabaseConnection {
  /** Runs one statement. Each row lists its values in column order. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The app's single SQLCipher database file. */
export interface DatabaseDriver {
  hasDatabase(): Promise<boolean>;
  /** Creates the file if needed. Rejects when the SQLite build cannot encrypt. */
  openDatabase(keyHex: string): Promise<DatabaseConnection>;
  /** Deletes the main file first, then its journals. Succeeds when there is none. */
  deleteDatabase(): Promise<void>;
}
