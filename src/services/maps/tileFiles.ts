import { getTileKey, type Tile } from '../../models/tile';
import { CorruptFileError } from '../../storage/EncryptedFiles';
import type { Storage } from '../../storage/openStorage';
import { convertToString } from '../../utils/bytes';

const SIGNATURE_LENGTH = 12;
const IMAGE_SIGNATURES = [
  { mediaType: 'image/png', hexPattern: /^89504e470d0a1a0a/ },
  { mediaType: 'image/jpeg', hexPattern: /^ffd8ff/ },
  { mediaType: 'image/webp', hexPattern: /^52494646.{8}57454250/ },
];

/** Reads the file signature, because error pages can arrive with an image Content-Type. */
export function findImageMediaType(bytes: Uint8Array): string | undefined {
  const hex = convertToString(bytes.subarray(0, SIGNATURE_LENGTH), 'hex');
  return IMAGE_SIGNATURES.find(({ hexPattern }) => hexPattern.test(hex))
    ?.mediaType;
}

/** The logical name in EncryptedFiles, which never appears on disk. */
export function getTileFileName(tile: Tile): string {
  return `tiles/${getTileKey(tile)}`;
}

/** Resolves to null for a missing or corrupt file. */
export async function readTileFile(
  storage: Storage,
  tile: Tile,
): Promise<Uint8Array | null> {
  try {
    return await storage.encryptedFiles.readFile(getTileFileName(tile));
  } catch (error) {
    if (error instanceof CorruptFileError) {
      return null;
    }
    throw error;
  }
}
