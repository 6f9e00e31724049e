import type { Device } from '../device';
import type { FileSystem } from '../device/fileSystem';
import { convertToString } from '../utils/bytes';
import { Database } from './Database';
import { EncryptedFiles } from './EncryptedFiles';
import { eraseData } from './eraseData';
import { generateKeys, readKeys } from './keys';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { OperationTracker } from './OperationTracker';
import { trackFileWrites } from './trackFileWrites';
import { hasWipeMarker } from './wipeMarker';

export interface Storage {
  database: Database;
  encryptedFiles: EncryptedFiles;
  /** Only for files that a native library must read directly. */
  plaintextFiles: FileSystem;
  /** Wraps a file write made by other means, so that `close` waits for it. */
  fileWrites: OperationTracker;
  signingKey: Uint8Array;
  /** Once this resolves, nothing more can be written through this object. */
  close(): Promise<void>;
}

async function openDatabase(
  device: Device,
  key: Uint8Array,
): Promise<Database> {
  const connection = await device.databaseDriver.openDatabase(
    convertToString(key, 'hex'),
  );
  try {
    await connection.executeSql('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new Database(connection);
}

/**
 * A missing database means a new install or a wipe, complete or interrupted.
 * Only then are files deleted and keys replaced.
 */
export async function openStorage(device: Device): Promise<Storage> {
  if (await hasWipeMarker(device.fileSystem)) {
    await device.databaseDriver.deleteDatabase();
  }
  if (!(await device.databaseDriver.hasDatabase())) {
    await eraseData(device);
    await generateKeys(device);
  }
  const keys = await readKeys(device);
  const database = await openDatabase(device, keys.databaseKey);
  const fileWrites = new OperationTracker();
  const plaintextFiles = trackFileWrites(device.fileSystem, fileWrites);
  return {
    database,
    encryptedFiles: new EncryptedFiles(
      plaintextFiles,
      device.cryptography,
      keys.fileKey,
    ),
    plaintextFiles,
    fileWrites,
    signingKey: keys.signingKey,
    async close() {
      await Promise.all([fileWrites.close(), database.close()]);
    },
  };
}
