import { wrap } from 'comlink';
import type { Disk } from '../standIns/disk';
import type { DiskApi } from './diskWorker';

export function createBrowserDisk(phoneId: string): Disk {
  const worker = new Worker(new URL('./diskWorker.ts', import.meta.url), {
    name: `phone-${phoneId}`,
    type: 'module',
  });
  // Every method of DiskApi is async already, so the proxy has the same type.
  const api = wrap(worker) as unknown as DiskApi;
  return {
    databaseDriver: {
      hasDatabase: () => api.hasDatabase(),
      openDatabase: keyHex => api.openDatabase(keyHex),
      deleteDatabase: () => api.deleteDatabase(),
    },
    files: {
      readFile: path => api.files.readFile(path),
      writeFile: (path, bytes) => api.files.writeFile(path, bytes),
      appendFile: (path, bytes) => api.files.appendFile(path, bytes),
      moveFile: (sourcePath, targetPath) =>
        api.files.moveFile(sourcePath, targetPath),
      deletePath: path => api.files.deletePath(path),
      getFileSize: path => api.files.getFileSize(path),
      hashFile: path => api.files.hashFile(path),
      getAbsolutePath: path => `/${path}`,
    },
  };
}
