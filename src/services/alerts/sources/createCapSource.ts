import { Semaphore } from 'async-mutex';
import { groupBy } from 'es-toolkit/array';
import { FeedError } from '../FeedError';
import {
  combineBatches,
  createBatch,
  type AlertBatch,
} from '../formats/alertBatch';
import { parseIndexSummaries, type IndexEntry } from '../formats/capIndex';
import { parseCapDocument } from '../formats/capXml';
import {
  createAlertSource,
  type AlertSource,
  type FetchContext,
} from './AlertSource';
import type { CapFeed } from './capFeeds';
import { resolveLink } from './resolveLink';

// Some indexes list every message ever sent.
const MAX_ENTRY_AGE_MS = 30 * 24 * 3_600_000;
const MAX_MESSAGE_COUNT = 500;
const MAX_CONCURRENT_REQUESTS = 4;

async function fetchMessage(
  { link, updatedAt, fields }: IndexEntry,
  indexUrl: string,
  context: FetchContext,
): Promise<AlertBatch> {
  // Some providers reuse one URL for successive messages, so the URL alone is not a cache key.
  const revision =
    updatedAt === null
      ? undefined
      : `${updatedAt} ${fields.guid ?? fields.id} ${fields.title}`;
  const { batch, entries } = await context.fetchDocument(
    resolveLink(link, indexUrl),
    parseCapDocument,
    { revision },
  );
  if (entries.length > 0) {
    throw new FeedError(
      'invalidFormat',
      'Expected a CAP message, received an index',
    );
  }
  return batch;
}

async function fetchLinkedMessages(
  entries: IndexEntry[],
  indexUrl: string,
  context: FetchContext,
): Promise<AlertBatch> {
  const getAgeMs = (entry: IndexEntry) =>
    context.now - (entry.updatedAt ?? context.now);
  const recentEntries = entries
    .filter(entry => getAgeMs(entry) < MAX_ENTRY_AGE_MS)
    .sort((first, second) => getAgeMs(first) - getAgeMs(second));
  const entryGroups = Object.values(
    groupBy(recentEntries, entry => entry.link),
  );
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  const batches = await Promise.all(
    entryGroups.slice(0, MAX_MESSAGE_COUNT).map(async group => {
      try {
        return await semaphore.runExclusive(() =>
          fetchMessage(group[0]!, indexUrl, context),
        );
      } catch {
        return {
          ...(await parseIndexSummaries(group, context)),
          isComplete: false,
        };
      }
    }),
  );
  return combineBatches([
    ...batches,
    createBatch({ isComplete: entryGroups.length <= MAX_MESSAGE_COUNT }),
  ]);
}

export function createCapSource([
  countryCode,
  code,
  name,
  feedUrl,
  kind,
]: CapFeed): AlertSource {
  // This runs for every row at start-up, where the URL polyfill would be too slow.
  const [, , host = ''] = feedUrl.split('/');
  return createAlertSource({
    provider: {
      code,
      name,
      countries: [countryCode],
      host,
      disclosure: 'country',
    },
    listUrls: () => [feedUrl],
    async fetchUrl(url, context) {
      const { batch, entries } = await context.fetchDocument(url, body =>
        parseCapDocument(body, context, kind === 'incidents'),
      );
      return combineBatches([
        batch,
        await fetchLinkedMessages(entries, url, context),
      ]);
    },
  });
}
