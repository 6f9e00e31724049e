import initializeSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createSqliteConnection } from '../standIns/sqliteConnection';
import { createOpfsFiles } from './opfsFiles';

const DATABASE_PATH = '/holdfast.db';
const poolName = `${self.name}-database`;

async function openPool() {
  const sqlite = await initializeSqlite();
  // After a restart, the previous worker holds the pool's files until it has terminated.
  await new Promise<void>(resolve =>
    navigator.locks.request(poolName, () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  return {
    sqlite,
    pool: await sqlite.installOpfsSAHPoolVfs({ name: poolName }),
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
