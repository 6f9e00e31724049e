import type { DownloadFailure } from '../../models/download';
import { isDiskFull } from '../../storage/isDiskFull';
import type { Storage } from '../../storage/openStorage';

/** A failure that an automatic retry would not fix. */
export class DownloadError extends Error {
  override name = 'DownloadError';

  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

export function assertChecksum(
  actualSha256: string,
  expectedSha256: string,
): void {
  if (actualSha256 !== expectedSha256) {
    throw new DownloadError(
      'checksumMismatch',
      `SHA-256 is ${actualSha256}, expected ${expectedSha256}`,
    );
  }
}

export async function classifyDownloadFailure(
  error: unknown,
  storage: Storage,
): Promise<DownloadFailure> {
  if (error instanceof DownloadError) {
    return error.failure;
  }
  return (await isDiskFull(storage.plaintextFiles))
    ? 'diskFull'
    : 'installFailed';
}
