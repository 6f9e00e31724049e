import { concatBytes, convertToString } from '../../src/utils/bytes';
import type { Disk } from './disk';

export function createMemoryFiles(
  contents: Map<string, Uint8Array>,
  computeSha256: (bytes: Uint8Array) => Uint8Array,
): Disk['files'] {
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
      convertToString(computeSha256(getContent(path)), 'hex'),
    getAbsolutePath: path => `/${path}`,
  };
}
