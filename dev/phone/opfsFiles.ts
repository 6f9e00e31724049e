import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// Chromium implements move(), which TypeScript's DOM types do not declare.
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

/** Files in the origin private file system. Synchronous access handles require a worker. */
export function createOpfsFiles(rootName: string) {
  async function resolveParent(path: string, create: boolean) {
    const directoryNames = [rootName, ...path.split('/').filter(Boolean)];
    const name = directoryNames.pop() ?? rootName;
    let directory = await navigator.storage.getDirectory();
    for (const directoryName of directoryNames) {
      directory = await directory.getDirectoryHandle(directoryName, { create });
    }
    return { directory, name };
  }

  async function getHandle(path: string, create = false) {
    const { directory, name } = await resolveParent(path, create);
    return (await directory.getFileHandle(name, {
      create,
    })) as MovableFileHandle;
  }

  async function getFile(path: string): Promise<File> {
    return (await getHandle(path)).getFile();
  }

  async function writeBytes(
    path: string,
    bytes: Uint8Array,
    mode: 'replace' | 'append',
  ) {
    const access = await (await getHandle(path, true)).createSyncAccessHandle();
    try {
      if (mode === 'replace') {
        access.truncate(0);
      }
      access.write(bytes, { at: access.getSize() });
    } finally {
      access.close();
    }
  }

  return {
    readFile: (path: string) =>
      getFile(path).then(
        async file => new Uint8Array(await file.arrayBuffer()),
        ignoreNotFound,
      ),
    writeFile: (path: string, bytes: Uint8Array) =>
      writeBytes(path, bytes, 'replace'),
    appendFile: (path: string, bytes: Uint8Array) =>
      writeBytes(path, bytes, 'append'),
    async moveFile(sourcePath: string, targetPath: string) {
      const { directory, name } = await resolveParent(targetPath, true);
      await (await getHandle(sourcePath)).move(directory, name);
    },
    async deletePath(path: string) {
      await resolveParent(path, false)
        .then(({ directory, name }) =>
          directory.removeEntry(name, { recursive: true }),
        )
        .catch(ignoreNotFound);
    },
    getFileSize: (path: string) =>
      getFile(path).then(file => file.size, ignoreNotFound),
    async hashFile(path: string) {
      const hash = sha256.create();
      for await (const chunk of (await getFile(path)).stream()) {
        hash.update(chunk);
      }
      return bytesToHex(hash.digest());
    },
  };
}
