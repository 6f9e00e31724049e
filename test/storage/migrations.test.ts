import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { readdirSync } from 'node:fs';
import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { MIGRATIONS } from '../../src/storage/migrations';

const TABLES = readdirSync('src/storage/schema')
  .flatMap(name => Object.values(require(`../../src/storage/schema/${name}`)))
  .filter(value => is(value, SQLiteTable))
  .map(table => getTableConfig(table));

async function openDatabaseAtVersion(version) {
  const connection = await createMemoryDisk().databaseDriver.openDatabase(
    'ab'.repeat(32),
  );
  await migrateDatabase(connection, MIGRATIONS.slice(0, version));
  return connection;
}

test.each(TABLES)(
  'the migrations create the declared columns of $name',
  async ({ name, columns }) => {
    const connection = await openDatabaseAtVersion(MIGRATIONS.length);
    // A sole INTEGER PRIMARY KEY is the rowid, which is never null even without NOT NULL.
    const rows = await connection.executeSql(
      `SELECT name, lower(type),
        "notnull" OR (pk = 1 AND type = 'INTEGER' AND max(pk) OVER () = 1)
      FROM pragma_table_info(?)`,
      [name],
    );

    expect([...rows].map(String).sort()).toEqual(
      columns
        .map(column =>
          String([column.name, column.getSQLType(), Number(column.notNull)]),
        )
        .sort(),
    );
  },
);

test.each(MIGRATIONS.map((_migration, index) => index + 1))(
  'rows stored at version %i survive an upgrade',
  async version => {
    const connection = await openDatabaseAtVersion(version);
    await connection.executeSql(
      `INSERT INTO documents VALUES ('settings', '{"theme":"dark"}')`,
    );
    await migrateDatabase(connection, MIGRATIONS);

    expect(
      String(await connection.executeSql('SELECT value FROM documents')),
    ).toBe('{"theme":"dark"}');
  },
);

test('a failed migration is rolled back', async () => {
  const connection = await openDatabaseAtVersion(MIGRATIONS.length);
  const failingMigration = ['DROP TABLE documents', 'INVALID SQL'];

  await expect(
    migrateDatabase(connection, [...MIGRATIONS, failingMigration]),
  ).rejects.toBeDefined();
  expect(
    String(await connection.executeSql('SELECT count(*) FROM documents')),
  ).toBe('0');
});

test('a database from a newer release is refused', async () => {
  const connection = await openDatabaseAtVersion(MIGRATIONS.length);

  await expect(migrateDatabase(connection, [])).rejects.toMatchObject({
    failure: 'databaseTooNew',
  });
});
