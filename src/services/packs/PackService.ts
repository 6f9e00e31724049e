import { compareVersions } from 'compare-versions';
import { createStore } from 'zustand/vanilla';
import {
  getDownloadKey,
  type DownloadJob,
  type DownloadStatus,
} from '../../models/download';
import type { Guide } from '../../models/guide';
import {
  listMissingPacks,
  type CatalogEntry,
  type KnowledgePack,
} from '../../models/pack';
import {
  deletePack,
  readGuides,
  readInstalledPacks,
  type InstalledPack,
} from '../../storage/queries/packs';
import { convertToBytes } from '../../utils/bytes';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { classifyDownloadFailure } from '../downloads/DownloadError';
import { EncryptedPartFile } from '../downloads/partFile';
import { fetchCatalog, parseCatalog } from './catalog';
import { installPackFile } from './installPackFile';
import { listPacks, type PackTransfer } from './listPacks';

export interface PackLibraryState {
  isLoaded: boolean;
  packs: KnowledgePack[];
  /** A new array whenever the installed guides change. */
  installedPacks: InstalledPack[];
  hasCatalogFailed: boolean;
  isInstallingAll: boolean;
}

function getPackDownloadKey(packId: string): string {
  return getDownloadKey({ kind: 'pack', id: packId });
}

function getJobEntry(job: DownloadJob): CatalogEntry {
  return job.metadata as CatalogEntry;
}

export class PackService {
  readonly store = createStore<PackLibraryState>(() => ({
    isLoaded: false,
    packs: [],
    installedPacks: [],
    hasCatalogFailed: false,
    isInstallingAll: false,
  }));
  /** Resolves once the stored packs and downloads are in the store. */
  readonly initialLoad: Promise<void>;
  private readonly bundledEntries: CatalogEntry[];
  private readonly bundledInstalls = new Map<string, PackTransfer>();
  private remoteEntries: CatalogEntry[] = [];
  private catalogRefresh: Promise<void> | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'network' | 'storage' | 'downloads'
    >,
  ) {
    const { device, scope, downloads } = dependencies;
    this.bundledEntries = parseCatalog(device.bundledContent.catalogJson);
    scope.addCleanup(
      subscribeToValue(
        downloads.store,
        state => state.downloads,
        () => this.publishPacks(),
      ),
    );
    this.initialLoad = this.loadStoredState()
      .catch(error => scope.reportError(error))
      .then(() => this.store.setState({ isLoaded: true }));
  }

  /** Never rejects. Concurrent calls share one request. */
  refreshCatalog(): Promise<void> {
    const { device, network } = this.dependencies;
    if (!device.config.packCatalogUrl) {
      return Promise.resolve();
    }
    this.catalogRefresh ??= fetchCatalog(network, device.config.packCatalogUrl)
      .catch(() => null)
      .then(entries => {
        this.catalogRefresh = null;
        this.remoteEntries = entries ?? this.remoteEntries;
        this.store.setState({ hasCatalogFailed: !entries });
        this.publishPacks();
      });
    return this.catalogRefresh;
  }

  /** Installs, updates or retries a pack: from the catalog if it answers, else from the app. */
  async installPack(packId: string): Promise<void> {
    await Promise.all([this.initialLoad, this.refreshCatalog()]);
    await this.installNewestVersion(packId);
  }

  /** Installs every pack in `listMissingPacks`. Only packs that differ from the app's copy are downloaded. */
  async installAllPacks(): Promise<void> {
    this.store.setState({ isInstallingAll: true });
    try {
      await Promise.all([this.initialLoad, this.refreshCatalog()]);
      for (const { id, sha256 } of listMissingPacks(
        this.store.getState().packs,
      )) {
        const isBundled = this.bundledEntries.some(
          entry => entry.sha256 === sha256,
        );
        await (isBundled
          ? this.installBundledPack(id)
          : this.installNewestVersion(id));
      }
    } finally {
      this.store.setState({ isInstallingAll: false });
    }
  }

  async installBundledPack(packId: string): Promise<void> {
    const { device, downloads, storage } = this.dependencies;
    const entry = this.findInstallableEntry(this.bundledEntries, packId);
    if (!entry) {
      return;
    }
    this.setBundledInstallStatus(entry, { name: 'running' });
    try {
      await downloads.cancelDownload(getPackDownloadKey(packId));
      await this.installFile(
        entry,
        convertToBytes(device.bundledContent.packFiles[entry.file] ?? ''),
      );
    } catch (error) {
      const failure = await classifyDownloadFailure(error, storage);
      this.setBundledInstallStatus(entry, { name: 'failed', failure });
    }
  }

  pauseDownload(packId: string): Promise<void> {
    return this.dependencies.downloads.pauseDownload(
      getPackDownloadKey(packId),
    );
  }

  async resumeDownload(packId: string): Promise<void> {
    const { downloads } = this.dependencies;
    const download = downloads.getDownload(getPackDownloadKey(packId));
    if (download) {
      await downloads.startDownload(download.job);
    }
  }

  cancelDownload(packId: string): Promise<void> {
    return this.dependencies.downloads.cancelDownload(
      getPackDownloadKey(packId),
    );
  }

  async deletePack(packId: string): Promise<void> {
    await this.cancelDownload(packId);
    await deletePack(this.dependencies.storage.database.orm, packId);
    this.bundledInstalls.delete(packId);
    await this.loadInstalledPacks();
  }

  async getGuide(guideId: string): Promise<Guide | null> {
    return (await this.getGuides([guideId])).get(guideId) ?? null;
  }

  getGuides(guideIds: string[]): Promise<Map<string, Guide>> {
    return readGuides(this.dependencies.storage.database.orm, guideIds);
  }

  private async loadStoredState(): Promise<void> {
    await this.loadInstalledPacks();
    await this.dependencies.downloads.registerInstaller('pack', {
      openPartFile: job => new EncryptedPartFile(this.dependencies, job.sha256),
      installFile: async (job, file) =>
        this.installFile(getJobEntry(job), await file.readBytes()),
    });
  }

  private async installNewestVersion(packId: string): Promise<void> {
    const remoteEntry = this.findInstallableEntry(this.remoteEntries, packId);
    const bundledEntry = this.findInstallableEntry(this.bundledEntries, packId);
    const isRemotePreferred =
      remoteEntry &&
      (!bundledEntry ||
        (!this.store.getState().hasCatalogFailed &&
          compareVersions(remoteEntry.version, bundledEntry.version) >= 0));
    await (isRemotePreferred
      ? this.downloadPack(remoteEntry)
      : this.installBundledPack(packId));
  }

  /** Excludes versions that are not newer than the installed one. */
  private findInstallableEntry(
    entries: CatalogEntry[],
    packId: string,
  ): CatalogEntry | undefined {
    const installed = this.store
      .getState()
      .installedPacks.find(pack => pack.id === packId);
    return entries.find(
      entry =>
        entry.id === packId &&
        (!installed ||
          compareVersions(entry.version, installed.entry.version) > 0),
    );
  }

  private downloadPack(entry: CatalogEntry): Promise<void> {
    const { device, downloads } = this.dependencies;
    this.bundledInstalls.delete(entry.id);
    return downloads.startDownload({
      kind: 'pack',
      id: entry.id,
      url: new URL(entry.file, device.config.packCatalogUrl).href,
      sizeBytes: entry.sizeBytes,
      sha256: entry.sha256,
      metadata: entry,
    });
  }

  private async installFile(
    entry: CatalogEntry,
    bytes: Uint8Array,
  ): Promise<void> {
    await installPackFile(this.dependencies, entry, bytes);
    this.bundledInstalls.delete(entry.id);
    await this.loadInstalledPacks();
  }

  private async loadInstalledPacks(): Promise<void> {
    this.publishPacks(
      await readInstalledPacks(this.dependencies.storage.database.orm),
    );
  }

  private setBundledInstallStatus(
    entry: CatalogEntry,
    status: DownloadStatus,
  ): void {
    this.bundledInstalls.set(entry.id, { entry, status, receivedBytes: 0 });
    this.publishPacks();
  }

  private publishPacks(
    installedPacks = this.store.getState().installedPacks,
  ): void {
    const downloads = [
      ...this.dependencies.downloads.store.getState().downloads.values(),
    ]
      .filter(({ job }) => job.kind === 'pack')
      .map(download => ({ ...download, entry: getJobEntry(download.job) }));
    const packs = listPacks({
      bundledEntries: this.bundledEntries,
      remoteEntries: this.remoteEntries,
      installedPacks,
      transfers: [...this.bundledInstalls.values(), ...downloads],
    });
    this.store.setState({ installedPacks, packs });
  }
}
