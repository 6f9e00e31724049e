import type { FileSystem } from '../device/fileSystem';

const MARKER_PATH = 'wipe-requested';

/** From this write on, the next launch finishes an interrupted wipe. */
export function writeWipeMarker(fileSystem: FileSystem): Promise<void> {
  return fileSystem.writeFile(MARKER_PATH, new Uint8Array());
}

export async function hasWipeMarker(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.getFileSize(MARKER_PATH)) !== null;
}
