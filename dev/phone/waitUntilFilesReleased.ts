import { retry } from 'es-toolkit';

const RETRY_DELAY_MS = 50;

async function assertFilesReleased(
  directory: FileSystemDirectoryHandle,
): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await assertFilesReleased(entry);
    } else if (entry instanceof FileSystemFileHandle) {
      (await entry.createSyncAccessHandle()).close();
    }
  }
}

/** After a restart, the terminated worker's exclusive file handles stay open for a moment. */
export async function waitUntilFilesReleased(
  directoryName: string,
): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(directoryName, {
    create: true,
  });
  await retry(() => assertFilesReleased(directory), { delay: RETRY_DELAY_MS });
}
