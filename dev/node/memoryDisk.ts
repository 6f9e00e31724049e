import type initializeSqlite from '@evolu/sqlite-wasm';
import { createHash, randomUUID } from 'node:crypto';
import type { DatabaseDriver } from '../../src/device/database';
import { concatBytes } from '../../src/utils/bytes';
import type { Disk } from '../standIns/disk';
import { createSqliteConnection } from '../standIns/sqliteConnection';

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

function loadSqlite() {
  // Jest's module loader cannot evaluate this package, so Node's own loads it.
  const requireNatively = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  const initialize: typeof initializeSqlite =
    requireNatively('@evolu/sqlite-wasm').default;
  sqlitePromise ??= initialize();
  return sqlitePromise;
}

/** The database is an encrypted file in the WebAssembly module's in-memory file system. */
function createMemoryDatabaseDriver(): DatabaseDriver {
  let path: string | null = null;
  return {
    hasDatabase: async () => path !== null,
    async openDatabase(keyHex) {
      const sqlite = await loadSqlite();
      path ??= `/${randomUUID()}.db`;
      return createSqliteConnection(new sqlite.oo1.DB(path, 'c'), keyHex);
    },
    async deleteDatabase() {
      path = null;
    },
  };
}

function createMemoryFiles(contents: Map<string, Uint8Array>): Disk['files'] {
  const getContent = (path: string) => {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return content;
  };
  return {
    readFile: async path => contents.get(path)?.slice() ?? null,
    async writeFile(path, bytes) {
      contents.set(path, bytes.slice());
    },
    async appendFile(path, bytes) {
      contents.set(
        path,
        concatBytes(contents.get(path) ?? new Uint8Array(), bytes),
      );
    },
    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, getContent(sourcePath));
      contents.delete(sourcePath);
    },
    async deletePath(path) {
      if (contents.delete(path)) {
        return;
      }
      for (const filePath of contents.keys()) {
        if (path === '' || filePath.startsWith(`${path}/`)) {
          contents.delete(filePath);
        }
      }
    },
    getFileSize: async path => contents.get(path)?.length ?? null,
    hashFile: async path =>
      createHash('sha256').update(getContent(path)).digest('hex'),
    getAbsolutePath: path => `/${path}`,
  };
}

export function createMemoryDisk(): Disk & {
  fileContents: Map<string, Uint8Array>;
} {
  const fileContents = new Map<string, Uint8Array>();
  return {
    databaseDriver: createMemoryDatabaseDriver(),
    files: createMemoryFiles(fileContents),
    fileContents,
  };
}
