import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  getDownloadKey,
  type Download,
  type DownloadJob,
  type DownloadKind,
  type DownloadStatus,
} from '../../models/download';
import {
  deleteDownload,
  readDownloads,
  writeDownload,
} from '../../storage/queries/downloads';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { classifyDownloadFailure } from './DownloadError';
import type { PartFile } from './partFile';
import { transferFile } from './transferFile';

const LOW_SPACE_BYTES = 500_000_000;
/** Low battery mode suspends larger files. No pack is this large. */
const LARGE_FILE_BYTES = 5_000_000;

export interface Installer<File extends PartFile = PartFile> {
  openPartFile(job: DownloadJob): File;
  /** Receives the complete, verified file. Must be idempotent: a crash can repeat it. */
  installFile(job: DownloadJob, file: File): Promise<void>;
}

export interface DownloadState {
  /** By download key. A download leaves the map once it is installed or cancelled. */
  downloads: ReadonlyMap<string, Download>;
  isSpaceLow: boolean;
}

interface ActiveTransfer {
  controller: AbortController;
  completion: Promise<void>;
}

/** Persists download jobs and resumes them after lost connectivity or a restart. */
export class DownloadService {
  readonly store = createStore<DownloadState>(() => ({
    downloads: new Map(),
    isSpaceLow: false,
  }));
  private readonly installers = new Map<DownloadKind, Installer>();
  private readonly activeTransfers = new Map<string, ActiveTransfer>();
  private readonly commandMutex = new Mutex();

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'settings' | 'network' | 'storage'
    >,
  ) {
    const { scope, system, settings } = dependencies;
    scope.addCleanup(() =>
      this.activeTransfers.forEach(({ controller }) => controller.abort()),
    );
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        () => this.checkFreeSpace(),
      ),
    );
    scope.addCleanup(
      subscribeToValue(
        settings.store,
        state => state.isLowBatteryMode,
        () => this.restartLargeTransfers(),
      ),
    );
  }

  /** Also restores the stored jobs of `kind` and resumes those that were running. */
  registerInstaller<File extends PartFile>(
    kind: DownloadKind,
    installer: Installer<File>,
  ): Promise<void> {
    this.installers.set(kind, installer);
    return this.commandMutex.runExclusive(async () => {
      const rows = await readDownloads(this.dependencies.storage.database.orm);
      for (const { job, status } of rows.filter(row => row.job.kind === kind)) {
        this.publishStatus(
          job,
          status,
          await installer.openPartFile(job).getSize(),
        );
        if (status.name === 'running') {
          this.startTransfer(job);
        }
      }
    });
  }

  /** Starts, resumes or retries `job`. Failures appear in the store. */
  startDownload(job: DownloadJob): Promise<void> {
    const key = getDownloadKey(job);
    return this.commandMutex.runExclusive(async () => {
      if (this.activeTransfers.has(key)) {
        return;
      }
      const previousJob = this.getDownload(key)?.job;
      if (previousJob && previousJob.sha256 !== job.sha256) {
        await this.removeJob(previousJob);
      }
      this.startTransfer(job);
    });
  }

  pauseDownload(key: string): Promise<void> {
    return this.stopTransfer(key, job =>
      this.saveStatus(job, { name: 'paused' }),
    );
  }

  cancelDownload(key: string): Promise<void> {
    return this.stopTransfer(key, job => this.removeJob(job));
  }

  getDownload(key: string): Download | undefined {
    return this.store.getState().downloads.get(key);
  }

  checkFreeSpace(): void {
    const { scope, storage } = this.dependencies;
    scope.runTask(async () => {
      const freeBytes = await storage.plaintextFiles.getFreeBytes();
      this.store.setState({ isSpaceLow: freeBytes < LOW_SPACE_BYTES });
    });
  }

  /** `runTransfer` then suspends or resumes each one. */
  private restartLargeTransfers(): void {
    const restartUnlessStopped = async (job: DownloadJob) => {
      const status = this.getDownload(getDownloadKey(job))?.status.name;
      if (status !== 'paused' && status !== 'failed') {
        this.startTransfer(job);
      }
    };
    for (const [key, { job }] of this.store.getState().downloads) {
      if (job.sizeBytes > LARGE_FILE_BYTES) {
        this.dependencies.scope.runTask(() =>
          this.stopTransfer(key, restartUnlessStopped),
        );
      }
    }
  }

  private startTransfer(job: DownloadJob): void {
    const key = getDownloadKey(job);
    const controller = new AbortController();
    const completion = this.runTransfer(job, controller.signal)
      .catch(error =>
        controller.signal.aborted ? undefined : this.recordFailure(job, error),
      )
      .catch(error => this.dependencies.scope.reportError(error))
      .finally(() => {
        this.activeTransfers.delete(key);
        this.checkFreeSpace();
      });
    this.activeTransfers.set(key, { controller, completion });
  }

  private stopTransfer(
    key: string,
    onStopped: (job: DownloadJob) => Promise<void>,
  ): Promise<void> {
    return this.commandMutex.runExclusive(async () => {
      const transfer = this.activeTransfers.get(key);
      transfer?.controller.abort();
      await transfer?.completion;
      const download = this.getDownload(key);
      if (download) {
        await onStopped(download.job);
      }
    });
  }

  private async runTransfer(
    job: DownloadJob,
    signal: AbortSignal,
  ): Promise<void> {
    this.publishStatus(job, { name: 'running' });
    await writeDownload(this.dependencies.storage.database.orm, job, {
      name: 'running',
    });
    const { isLowBatteryMode } = this.dependencies.settings.store.getState();
    if (isLowBatteryMode && job.sizeBytes > LARGE_FILE_BYTES) {
      this.publishStatus(job, { name: 'waitingForBattery' });
      return;
    }
    const installer = this.getInstaller(job);
    const partFile = installer.openPartFile(job);
    await transferFile(this.dependencies, {
      file: job,
      partFile,
      signal,
      onProgress: (receivedBytes, name) =>
        this.publishStatus(job, { name }, receivedBytes),
    });
    await installer.installFile(job, partFile);
    await this.removeJob(job);
  }

  private async recordFailure(job: DownloadJob, error: unknown): Promise<void> {
    const { storage } = this.dependencies;
    const failure = await classifyDownloadFailure(error, storage);
    const status = { name: 'failed', failure } as const;
    if (failure === 'diskFull') {
      // The received bytes stay valid, and a full disk cannot store the status.
      this.publishStatus(job, status);
      return;
    }
    if (failure === 'unavailable') {
      // The received bytes stay valid, and the host may serve the file again.
      await this.saveStatus(job, status);
      return;
    }
    try {
      await this.getInstaller(job).openPartFile(job).deleteFile();
      await writeDownload(storage.database.orm, job, status);
    } finally {
      this.publishStatus(job, status, 0);
    }
  }

  private getInstaller({ kind }: DownloadJob): Installer {
    const installer = this.installers.get(kind);
    if (!installer) {
      throw new Error(`No installer is registered for kind "${kind}"`);
    }
    return installer;
  }

  private async removeJob(job: DownloadJob): Promise<void> {
    const key = getDownloadKey(job);
    await this.getInstaller(job).openPartFile(job).deleteFile();
    await deleteDownload(this.dependencies.storage.database.orm, key);
    const downloads = new Map(this.store.getState().downloads);
    downloads.delete(key);
    this.store.setState({ downloads });
  }

  /** Publishes after the write settles, so that a restart does not revert a published status. */
  private saveStatus(job: DownloadJob, status: DownloadStatus): Promise<void> {
    const { orm } = this.dependencies.storage.database;
    return writeDownload(orm, job, status).finally(() =>
      this.publishStatus(job, status),
    );
  }

  private publishStatus(
    job: DownloadJob,
    status: DownloadStatus,
    receivedBytes = this.getDownload(getDownloadKey(job))?.receivedBytes ?? 0,
  ): void {
    const downloads = new Map(this.store.getState().downloads);
    downloads.set(getDownloadKey(job), { job, status, receivedBytes });
    this.store.setState({ downloads });
  }
}
