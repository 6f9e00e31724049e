import type { DatabaseConnection } from '../device/database';
import { runInTransaction } from './Database';
import { StorageError } from './StorageError';

/** SQL statements that raise `user_version` by one. */
export type Migration = readonly string[];

export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const rows = await connection.executeSql('PRAGMA user_version');
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new StorageError(
      'databaseTooNew',
      `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.executeSql(statement);
    }
    await connection.executeSql(`PRAGMA user_version = ${migrations.length}`);
  });
}
