import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../device/fileSystem';
import { createDirectory, deleteIfExists, FILE_DIRECTORY } from './directories';

function getAbsolutePath(path: string): string {
  return `${FILE_DIRECTORY}/${path}`;
}

/** Creates the parent directory of `path` and returns its absolute path. */
export async function prepareWritablePath(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await createDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export const fileSystem: FileSystem = {
  async readFile(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fs.exists(absolutePath))
      ? toByteArray(await fs.readFile(absolutePath, 'base64'))
      : null;
  },
  async writeFile(path, bytes) {
    await fs.writeFile(
      await prepareWritablePath(path),
      fromByteArray(bytes),
      'base64',
    );
  },
  async appendFile(path, bytes) {
    await fs.appendFile(
      await prepareWritablePath(path),
      fromByteArray(bytes),
      'base64',
    );
  },
  async moveFile(sourcePath, targetPath) {
    const absoluteTargetPath = await prepareWritablePath(targetPath);
    // iOS refuses to move onto an existing file.
    await deleteIfExists(absoluteTargetPath);
    await fs.moveFile(getAbsolutePath(sourcePath), absoluteTargetPath);
  },
  deletePath: path => deleteIfExists(getAbsolutePath(path)),
  async getFileSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fs.exists(absolutePath))
      ? (await fs.stat(absolutePath)).size
      : null;
  },
  hashFile: path => fs.hash(getAbsolutePath(path), 'sha256'),
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  getAbsolutePath,
};
