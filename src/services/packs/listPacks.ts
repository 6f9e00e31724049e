import { compareVersions } from 'compare-versions';
import type { Download } from '../../models/download';
import type { CatalogEntry, KnowledgePack, PackState } from '../../models/pack';
import type { InstalledPack } from '../../storage/queries/packs';

export interface PackTransfer extends Pick<
  Download,
  'status' | 'receivedBytes'
> {
  entry: CatalogEntry;
}

export interface PackSources {
  bundledEntries: CatalogEntry[];
  remoteEntries: CatalogEntry[];
  installedPacks: InstalledPack[];
  transfers: PackTransfer[];
}

function getPackState(
  entry: CatalogEntry,
  installed?: InstalledPack,
  transfer?: PackTransfer,
): PackState {
  if (transfer) {
    return transfer.status.name === 'running'
      ? 'downloading'
      : transfer.status.name;
  }
  if (!installed) {
    return 'available';
  }
  return entry.version === installed.entry.version
    ? 'installed'
    : 'updateAvailable';
}

/** Merges every source into one row per pack, described by its newest known version. */
export function listPacks(sources: PackSources): KnowledgePack[] {
  const { bundledEntries, remoteEntries, installedPacks, transfers } = sources;
  const localEntries = [...transfers, ...installedPacks].map(
    ({ entry }) => entry,
  );
  const newestEntries = new Map<string, CatalogEntry>();
  for (const entry of [...bundledEntries, ...remoteEntries, ...localEntries]) {
    const newestEntry = newestEntries.get(entry.id);
    if (
      !newestEntry ||
      compareVersions(entry.version, newestEntry.version) >= 0
    ) {
      newestEntries.set(entry.id, entry);
    }
  }
  return [...newestEntries.values()].map(entry => {
    const installed = installedPacks.find(pack => pack.id === entry.id);
    // A crash right after the install transaction leaves a job for the installed file.
    const transfer = transfers.find(
      candidate =>
        candidate.entry.id === entry.id &&
        candidate.entry.sha256 !== installed?.entry.sha256,
    );
    return {
      ...entry,
      guides: (installed?.entry ?? entry).guides,
      state: getPackState(entry, installed, transfer),
      progress: transfer
        ? transfer.receivedBytes / transfer.entry.sizeBytes
        : Number(Boolean(installed)),
      installedAt: installed?.installedAt ?? null,
      installedVersion: installed?.entry.version ?? null,
      failure:
        transfer?.status.name === 'failed' ? transfer.status.failure : null,
      hasBundledCopy: bundledEntries.some(({ id }) => id === entry.id),
    };
  });
}
