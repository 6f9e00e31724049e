import type { Database } from '@evolu/sqlite-wasm';
import type { DatabaseConnection, SqlValue } from '../../src/device/database';

/** Keys a SQLite3 Multiple Ciphers database in the SQLCipher 4 file format. */
export function createSqliteConnection(
  database: Database,
  keyHex: string,
): DatabaseConnection {
  // This build runs PBKDF2 even on a raw key, which is random and needs no stretching.
  database.exec(
    `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA kdf_iter = 1; PRAGMA key = "x'${keyHex}'"`,
  );
  return {
    async executeSql(sql, parameters = []) {
      const bind = parameters.length > 0 ? parameters : undefined;
      return database.exec({
        sql,
        bind,
        rowMode: 'array',
        returnValue: 'resultRows',
      }) as SqlValue[][];
    },
    close: async () => database.close(),
  };
}
