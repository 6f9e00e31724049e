import type { RemoteFile } from '../../models/download';
import { isDiskFull } from '../../storage/isDiskFull';
import type { Dependencies } from '../app/services';
import { NetworkError } from '../network/NetworkError';
import { waitBeforeRetry } from '../network/waitBeforeRetry';
import { assertChecksum, DownloadError } from './DownloadError';
import { fetchRange, IDENTITY_ENCODING } from './fetchRange';
import type { PartFile } from './partFile';

const MIN_CHUNK_BYTES = 16 * 1024;
export const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const TARGET_CHUNK_DURATION_MS = 1000;
const MAX_CHUNK_GROWTH = 4;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Transfer {
  file: RemoteFile;
  partFile: PartFile;
  signal: AbortSignal;
  onProgress(
    receivedBytes: number,
    status: 'running' | 'waitingForNetwork',
  ): void;
}

/** Sizes chunks to the connection, so a dropped one loses about a second of transfer. */
function getNextChunkSize(chunkBytes: number, durationMs: number): number {
  const growth = Math.min(
    MAX_CHUNK_GROWTH,
    TARGET_CHUNK_DURATION_MS / durationMs,
  );
  return Math.min(
    MAX_CHUNK_BYTES,
    Math.max(MIN_CHUNK_BYTES, Math.round(chunkBytes * growth)),
  );
}

/** Resolves to false after a transient failure. */
async function transferUnranged({
  file,
  partFile,
  signal,
  onProgress,
}: Transfer): Promise<boolean> {
  try {
    const status = await partFile.replaceFromNetwork({
      url: file.url,
      headers: IDENTITY_ENCODING,
      maxBytes: file.sizeBytes,
      signal,
      onProgress: receivedBytes => onProgress(receivedBytes, 'running'),
    });
    if (status !== 200) {
      // The next ranged request detects a permanent failure.
      return false;
    }
  } catch (error) {
    if (!(error instanceof NetworkError)) {
      throw error;
    }
    if (error.failure !== 'tooLarge') {
      return false;
    }
  }
  if ((await partFile.getSize()) !== file.sizeBytes) {
    throw new DownloadError(
      'fileChanged',
      `Response is not the expected ${file.sizeBytes} bytes`,
    );
  }
  return true;
}

/** Completes `partFile` and verifies it, retrying transient failures until `signal` aborts. */
export async function transferFile(
  dependencies: Dependencies<'device' | 'scope' | 'network' | 'storage'>,
  transfer: Transfer,
): Promise<void> {
  const { device, network, storage } = dependencies;
  const { file, partFile, signal, onProgress } = transfer;
  let offset = await partFile.getSize();
  let chunkBytes = MIN_CHUNK_BYTES;
  let failureCount = 0;

  if (await isDiskFull(storage.plaintextFiles, file.sizeBytes - offset)) {
    throw new DownloadError(
      'diskFull',
      `No space for the remaining ${file.sizeBytes - offset} bytes`,
    );
  }
  while (offset < file.sizeBytes) {
    if (signal.aborted) {
      throw new NetworkError('aborted');
    }
    const startedAt = device.clock.getMonotonicTime();
    const range = {
      start: offset,
      length: Math.min(chunkBytes, file.sizeBytes - offset),
    };
    const result = await fetchRange(network, file, range, signal);
    if (result.kind === 'received') {
      await partFile.appendBytes(result.bytes);
      offset += result.bytes.length;
      chunkBytes = getNextChunkSize(
        chunkBytes,
        device.clock.getMonotonicTime() - startedAt,
      );
      failureCount = 0;
      onProgress(offset, 'running');
    } else if (
      result.kind === 'rangeIgnored' &&
      (await transferUnranged(transfer))
    ) {
      offset = file.sizeBytes;
    } else {
      onProgress(offset, 'waitingForNetwork');
      await waitBeforeRetry(
        dependencies,
        Math.min(MAX_RETRY_DELAY_MS, 1000 * 2 ** failureCount),
        signal,
      );
      chunkBytes = MIN_CHUNK_BYTES;
      failureCount += 1;
    }
  }
  assertChecksum(await partFile.computeSha256(), file.sha256);
}
