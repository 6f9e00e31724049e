import type initializeSqlite from '@evolu/sqlite-wasm';
import { createHash, randomUUID } from 'node:crypto';
import type { Disk } from '../standIns/disk';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { createSqliteConnection } from '../standIns/sqliteConnection';

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

function loadSqlite() {
  // Jest's module loader cannot evaluate this package, so Node's own loads it.
  const requireNatively = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  const initialize: typeof initializeSqlite =
    requireNatively('@evolu/sqlite-wasm').default;
  sqlitePromise ??= initialize().then(sqlite => {
    // Each warning repeats an error that is also thrown.
    sqlite.config.warn = () => {};
    return sqlite;
  });
  return sqlitePromise;
}

/** Calls the VFS's xWrite, the only access to a file in the module's in-memory file system. */
async function writeZeroBytes(
  path: string,
  offset: number,
  byteCount: number,
): Promise<void> {
  const { capi, oo1, wasm } = await loadSqlite();
  const database = new oo1.DB(path, 'w');
  wasm.scopedAllocCall(() => {
    const outputPointer = wasm.scopedAlloc(wasm.ptrSizeof);
    capi.sqlite3_file_control(
      database,
      'main',
      capi.SQLITE_FCNTL_FILE_POINTER,
      outputPointer,
    );
    const filePointer = wasm.peekPtr(outputPointer);
    const methods = new capi.sqlite3_io_methods(wasm.peekPtr(filePointer));
    // The package's types omit the `$`-prefixed struct members.
    const writeBytes = wasm.functionEntry(Reflect.get(methods, '$xWrite'))!;
    const bytesPointer = wasm.scopedAlloc(byteCount);
    wasm.heap8u().fill(0, bytesPointer, bytesPointer + byteCount);
    database.checkRc(
      writeBytes(filePointer, bytesPointer, byteCount, BigInt(offset)),
    );
  });
  database.close();
}

export interface MemoryDisk extends Disk {
  fileContents: Map<string, Uint8Array>;
  /** Zeroes a range of the encrypted database file. */
  corruptDatabase(offset: number, byteCount: number): Promise<void>;
}

/** The database is an encrypted file in the WebAssembly module's in-memory file system. */
export function createMemoryDisk(): MemoryDisk {
  const fileContents = new Map<string, Uint8Array>();
  let databasePath: string | null = null;
  const getDatabasePath = () => (databasePath ??= `/${randomUUID()}.db`);
  return {
    databaseDriver: {
      hasDatabase: async () => databasePath !== null,
      async openDatabase(keyHex) {
        const { oo1 } = await loadSqlite();
        return createSqliteConnection(
          new oo1.DB(getDatabasePath(), 'c'),
          keyHex,
        );
      },
      async deleteDatabase() {
        databasePath = null;
      },
    },
    files: createMemoryFiles(fileContents, bytes =>
      createHash('sha256').update(bytes).digest(),
    ),
    fileContents,
    corruptDatabase: (offset, byteCount) =>
      writeZeroBytes(getDatabasePath(), offset, byteCount),
  };
}
