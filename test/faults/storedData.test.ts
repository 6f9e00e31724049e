import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { MIGRATIONS } from '../../src/storage/migrations';
import { readUserData } from './readUserData';
import { createInstallation, OFFLINE_NETWORK } from './support';

const DIRECTORY = 'test/faults/storedData';
const DUMP_NAMES = readdirSync(DIRECTORY)
  .filter(fileName => fileName.endsWith('.sql'))
  .map(fileName => basename(fileName, '.sql'));

const readFixture = fileName =>
  readFileSync(`${DIRECTORY}/${fileName}`, 'utf8');

async function launchOnStoredData(sql, { savedAt, secrets, files }) {
  const { world, phone, disk, launchApp } = createInstallation();
  const connection = await disk.databaseDriver.openDatabase(
    secrets.databaseKey,
  );
  await connection.executeSql(sql);
  await connection.close();
  for (const { path, base64 } of files) {
    await disk.files.writeFile(path, Buffer.from(base64, 'base64'));
  }
  phone.setState({ secrets });
  world.clock.setTime(savedAt);
  return launchApp({ network: OFFLINE_NETWORK });
}

test('writeStoredData.ts has been run for the current database version', () => {
  expect(DUMP_NAMES).toContain(`version-${MIGRATIONS.length}`);
});

test.each(DUMP_NAMES)(
  'data stored at %s opens with its values intact',
  async dumpName => {
    const snapshot = JSON.parse(readFixture(`${dumpName}.json`));
    const app = await launchOnStoredData(
      readFixture(`${dumpName}.sql`),
      snapshot,
    );

    expect(await readUserData(app)).toMatchObject(snapshot.expectedData);
  },
);
