import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;
export const FILE_DIRECTORY = `${DocumentDirectoryPath}/files`;

export function createDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
