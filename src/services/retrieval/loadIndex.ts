import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { APP_VERSION } from '../../models/appVersion';
import type { CatalogEntry } from '../../models/pack';
import { readPackGuides } from '../../storage/queries/chunks';
import { readDocument, writeDocument } from '../../storage/queries/documents';
import { convertToBytes, convertToString } from '../../utils/bytes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import type { Dependencies } from '../app/services';
import { parseCatalog } from '../packs/catalog';
import type { IndexableGuide } from './analyzeGuide';
import { buildIndex } from './buildIndex';
import { INDEXING_LISTS } from './lexicon';
import { SearchIndex, type IndexData } from './SearchIndex';

const DOCUMENT_KEY = 'searchIndex';
// A yield costs up to a frame on a phone, so short steps share one.
const TIME_SLICE_MS = 24;

// `data` is trusted once the fingerprint matches; validating it would cost as much as building it.
const storedIndexSchema = z.object({
  fingerprint: z.string(),
  data: z.custom<IndexData>(),
});

type IndexDependencies = Dependencies<'device' | 'scope' | 'storage' | 'packs'>;

/** One version of every known pack: the installed one, else the app's copy, else the catalog's. */
function listIndexedEntries({ device, packs }: IndexDependencies) {
  const { installedPacks, packs: listedPacks } = packs.store.getState();
  const entries: CatalogEntry[] = [
    ...installedPacks.map(pack => pack.entry),
    ...parseCatalog(device.bundledContent.catalogJson),
    ...listedPacks,
  ];
  return sortBy(
    uniqBy(entries, entry => entry.id),
    ['id'],
  );
}

/** The app's copy of the pack, or else only its titles. */
function listFallbackGuides(
  { device }: IndexDependencies,
  entry: CatalogEntry,
): IndexableGuide[] {
  const bundledJson = device.bundledContent.packFiles[entry.file];
  if (bundledJson) {
    return JSON.parse(bundledJson).guides;
  }
  return entry.guides.map(({ id, title }) => ({
    id,
    title,
    packId: entry.id,
    medical: false,
    lifeThreatening: false,
    searchTerms: [],
    sections: [{ id: 'steps', heading: title, body: '', searchTerms: [] }],
  }));
}

/** Changes with the pack's text, and when a pack known only by its titles is installed. */
export function getContentKey(
  { device, packs }: IndexDependencies,
  entry: CatalogEntry,
): string {
  const installedPack = packs.store
    .getState()
    .installedPacks.find(({ id }) => id === entry.id);
  if (installedPack) {
    return installedPack.entry.sha256;
  }
  return entry.file in device.bundledContent.packFiles
    ? entry.sha256
    : `${entry.sha256}:titles`;
}

function computeFingerprint(
  dependencies: IndexDependencies,
  entries: CatalogEntry[],
): string {
  const inputs = [
    APP_VERSION,
    ...INDEXING_LISTS,
    ...entries.map(entry => getContentKey(dependencies, entry)),
  ];
  return convertToString(
    dependencies.device.cryptography.computeSha256(
      convertToBytes(inputs.join('\n')),
    ),
    'hex',
  );
}

/** Reads the stored index, or builds and stores it when the packs or the app have changed. */
export async function loadIndex(
  dependencies: IndexDependencies,
): Promise<SearchIndex> {
  const { device, scope, storage } = dependencies;
  const { orm } = storage.database;
  const { englishWords } = device.bundledContent;
  const entries = listIndexedEntries(dependencies);
  const fingerprint = computeFingerprint(dependencies, entries);
  const stored = await readDocument(orm, DOCUMENT_KEY, storedIndexSchema).catch(
    error => scope.reportError(error),
  );
  if (stored?.fingerprint === fingerprint) {
    return new SearchIndex(stored.data, englishWords);
  }
  const guides: IndexableGuide[] = [];
  let hasReadFailed = false;
  for (const entry of entries) {
    const installedGuides = await readPackGuides(orm, entry.id).catch(error =>
      scope.reportError(error),
    );
    hasReadFailed ||= !installedGuides;
    guides.push(
      ...(installedGuides?.length
        ? installedGuides
        : listFallbackGuides(dependencies, entry)),
    );
  }
  const data = await buildIndex(
    guides,
    createTimeSlicer(device.clock, TIME_SLICE_MS),
  );
  if (!hasReadFailed) {
    // Not awaited, so that a full disk cannot withhold an answer.
    scope.runTask(() =>
      writeDocument(orm, DOCUMENT_KEY, { fingerprint, data }),
    );
  }
  return new SearchIndex(data, englishWords);
}
