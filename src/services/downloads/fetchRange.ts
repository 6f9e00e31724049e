import type { HttpResponse } from '../../device/network';
import type { RemoteFile } from '../../models/download';
import { NetworkError } from '../network/NetworkError';
import type { NetworkService } from '../network/NetworkService';
import { DownloadError } from './DownloadError';

// Offsets refer to the stored file, so the transfer must not be compressed.
export const IDENTITY_ENCODING = { 'Accept-Encoding': 'identity' };

// Leaves room for a captive portal's page, which must not be mistaken for an ignored Range.
const MIN_RESPONSE_LIMIT_BYTES = 1_000_000;
const PERMANENT_FAILURE_STATUSES = [400, 401, 403, 404, 410];

export interface ByteRange {
  start: number;
  length: number;
}

export type RangeResult =
  | { kind: 'received'; bytes: Uint8Array }
  | { kind: 'rangeIgnored' | 'transientFailure' };

function interpretResponse(
  response: HttpResponse,
  file: RemoteFile,
  range: ByteRange,
): RangeResult {
  const { status, headers, body } = response;
  if (PERMANENT_FAILURE_STATUSES.includes(status)) {
    throw new DownloadError('unavailable', `HTTP status ${status}`);
  }
  const [, start, totalBytes] =
    /^bytes (\d+)-\d+\/(\d+)?/.exec(headers['content-range'] ?? '') ?? [];
  if (status === 416 || (totalBytes && Number(totalBytes) !== file.sizeBytes)) {
    throw new DownloadError(
      'fileChanged',
      `Content-Range is "${headers['content-range']}", expected a total of ${file.sizeBytes}`,
    );
  }
  if (
    status === 206 &&
    Number(start) === range.start &&
    body.length > 0 &&
    body.length <= range.length
  ) {
    return { kind: 'received', bytes: body };
  }
  const isCaptivePortal = headers['content-type']?.includes('text/html');
  return {
    kind:
      status === 200 && !isCaptivePortal ? 'rangeIgnored' : 'transientFailure',
  };
}

export async function fetchRange(
  network: NetworkService,
  file: RemoteFile,
  range: ByteRange,
  signal: AbortSignal,
): Promise<RangeResult> {
  try {
    const response = await network.sendRequest({
      url: file.url,
      headers: {
        ...IDENTITY_ENCODING,
        Range: `bytes=${range.start}-${range.start + range.length - 1}`,
      },
      maxBytes: Math.max(range.length, MIN_RESPONSE_LIMIT_BYTES),
      signal,
    });
    return interpretResponse(response, file, range);
  } catch (error) {
    if (error instanceof NetworkError) {
      return {
        kind:
          error.failure === 'tooLarge' ? 'rangeIgnored' : 'transientFailure',
      };
    }
    throw error;
  }
}
