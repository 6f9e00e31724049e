export type DownloadKind = 'pack' | 'model';

export interface RemoteFile {
  url: string;
  sizeBytes: number;
  sha256: string;
}

export interface DownloadJob extends RemoteFile {
  kind: DownloadKind;
  /** Unique within `kind`. */
  id: string;
  /** JSON that the installer of `kind` needs once the file has arrived. */
  metadata: unknown;
}

export type DownloadFailure =
  | 'checksumMismatch'
  | 'fileChanged'
  | 'unavailable'
  | 'diskFull'
  | 'installFailed';

export type DownloadStatus =
  | { name: 'running' | 'waitingForNetwork' | 'waitingForBattery' | 'paused' }
  | { name: 'failed'; failure: DownloadFailure };

export interface Download {
  job: DownloadJob;
  status: DownloadStatus;
  receivedBytes: number;
}

export function getDownloadKey(job: Pick<DownloadJob, 'kind' | 'id'>): string {
  return `${job.kind}/${job.id}`;
}
