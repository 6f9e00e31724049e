import initializeSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createSqliteConnection } from '../standIns/sqliteConnection';
import { createOpfsFiles } from './opfsFiles';
import { waitUntilFilesReleased } from './waitUntilFilesReleased';

const DATABASE_PATH = '/holdfast.db';
const poolName = `${self.name}-database`;
const poolDirectory = `.${poolName}`;

/** Holds a lock until this worker terminates, so only one worker uses the pool. */
async function acquirePool(): Promise<void> {
  await new Promise<void>(resolve =>
    navigator.locks.request(poolName, () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  // The pool deletes its directory when it cannot open every file.
  await waitUntilFilesReleased(poolDirectory);
}

async function openPool() {
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePool()]);
  return {
    sqlite,
    pool: await sqlite.installOpfsSAHPoolVfs({
      name: poolName,
      directory: poolDirectory,
    }),
  };
}

const poolPromise = openPool();

const diskApi = {
  files: createOpfsFiles(`${self.name}-files`),
  hasDatabase: async () =>
    (await poolPromise).pool.getFileNames().includes(DATABASE_PATH),
  async openDatabase(keyHex: string) {
    const { sqlite } = await poolPromise;
    const database = new sqlite.oo1.DB(
      DATABASE_PATH,
      'c',
      `multipleciphers-${poolName}`,
    );
    return proxy(createSqliteConnection(database, keyHex));
  },
  async deleteDatabase() {
    const { pool } = await poolPromise;
    pool
      .getFileNames()
      .sort()
      .forEach(name => pool.unlink(name));
  },
};

export type DiskApi = typeof diskApi;

expose(diskApi);
