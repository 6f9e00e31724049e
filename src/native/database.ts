import { exists } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open, type Scalar } from '@op-engineering/op-sqlite';
import type { DatabaseDriver, SqlValue } from '../device/database';
import {
  createDirectory,
  DATABASE_DIRECTORY,
  deleteIfExists,
} from './directories';

const DATABASE_NAME = 'holdfast.db';
const DATABASE_PATH = `${DATABASE_DIRECTORY}/${DATABASE_NAME}`;

function convertToSqlValue(value: Scalar): SqlValue {
  return value instanceof ArrayBuffer
    ? new Uint8Array(value)
    : (value as SqlValue);
}

export const databaseDriver: DatabaseDriver = {
  hasDatabase: () => exists(DATABASE_PATH),
  async openDatabase(keyHex) {
    // Without SQLCipher, op-sqlite ignores the key and writes plaintext.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without the sqlcipher flag');
    }
    await createDirectory(DATABASE_DIRECTORY);
    // The raw-key form skips PBKDF2, which a random key does not need.
    const database = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
      encryptionKey: `x'${keyHex}'`,
    });
    if (database.executeRawSync('PRAGMA cipher_version').rawRows.length === 0) {
      database.close();
      throw new Error(
        'PRAGMA cipher_version is empty: the linked SQLite is not SQLCipher',
      );
    }
    return {
      async executeSql(sql, parameters = []) {
        const { rawRows } = await database.executeRaw(sql, parameters);
        return rawRows.map(row => row.map(convertToSqlValue));
      },
      close: async () => database.close(),
    };
  },
  async deleteDatabase() {
    await deleteIfExists(DATABASE_PATH);
    await deleteIfExists(DATABASE_DIRECTORY);
  },
};
