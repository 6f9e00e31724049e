import type { DatabaseDriver } from '../../src/device/database';
import type { FileSystem } from '../../src/device/fileSystem';
import type { SimulatedPhone } from './simulatedPhone';

/** The persistent part of a stand-in phone: OPFS in the browser, memory in Node. */
export interface Disk {
  databaseDriver: DatabaseDriver;
  files: Omit<FileSystem, 'getFreeBytes'>;
}

function assertFreeSpace(phone: SimulatedPhone, byteCount: number): void {
  if (byteCount > phone.getState().freeBytes) {
    throw new Error('ENOSPC: no space left on device');
  }
}

export function createFileSystem(
  phone: SimulatedPhone,
  { files }: Disk,
): FileSystem {
  return {
    ...files,
    async writeFile(path, bytes) {
      assertFreeSpace(phone, bytes.length);
      await files.writeFile(path, bytes);
    },
    async appendFile(path, bytes) {
      assertFreeSpace(phone, bytes.length);
      await files.appendFile(path, bytes);
    },
    getFreeBytes: async () => phone.getState().freeBytes,
  };
}

export function createDatabaseDriver(
  phone: SimulatedPhone,
  { databaseDriver }: Disk,
): DatabaseDriver {
  return {
    ...databaseDriver,
    async openDatabase(keyHex) {
      const connection = await databaseDriver.openDatabase(keyHex);
      return {
        async executeSql(sql, parameters) {
          if (/^(insert|update|create|commit)/i.test(sql)) {
            assertFreeSpace(phone, sql.length);
          }
          return connection.executeSql(sql, parameters);
        },
        close: () => connection.close(),
      };
    },
  };
}
