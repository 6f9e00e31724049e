import type { FileSystem } from '../device/fileSystem';

const MIN_FREE_BYTES = 5_000_000;

/** The platforms word ENOSPC differently, so a failed write is classified by the free space. */
export async function isDiskFull(
  fileSystem: FileSystem,
  requiredBytes = 0,
): Promise<boolean> {
  return (await fileSystem.getFreeBytes()) < requiredBytes + MIN_FREE_BYTES;
}
