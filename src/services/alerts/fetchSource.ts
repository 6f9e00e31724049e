import type { WatchedArea } from '../../models/watchedArea';
import {
  pruneCachedResponses,
  readCachedResponse,
  writeCachedResponse,
} from '../../storage/queries/alerts';
import type { Dependencies } from '../app/services';
import { FeedError } from './FeedError';
import type { AlertBatch } from './formats/alertBatch';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import type {
  AlertSource,
  BodyParser,
  FetchContext,
  FetchOptions,
} from './sources/AlertSource';

export const MAX_FEED_BYTES = 16e6;

type FetchDependencies = Dependencies<
  'device' | 'network' | 'storage' | 'system'
>;

/** Android suspends JS timers in the background, where a timer-based yield would never resume. */
function yieldWhileForeground({
  device,
  system,
}: FetchDependencies): Promise<void> {
  if (!system.store.getState().isForeground) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const resume = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = system.store.subscribe(resume);
    device.clock.yieldThread().then(resume);
  });
}

/** Runs one poll of `source`, with conditional requests against the stored responses. */
export async function fetchSource(
  dependencies: FetchDependencies,
  source: AlertSource,
  area: WatchedArea,
  signal: AbortSignal,
): Promise<AlertBatch> {
  const { device, network, storage } = dependencies;
  const { orm } = storage.database;
  const provider = source.provider.code;
  const usedUrls: string[] = [];

  async function fetchDocument<Result>(
    url: string,
    parseBody: BodyParser<Result>,
    { accept, revision }: FetchOptions = {},
  ): Promise<Result> {
    usedUrls.push(url);
    // An unreadable cache entry is a cache miss, not the provider's failure.
    const cached = await readCachedResponse(orm, provider, url).catch(
      () => undefined,
    );
    if (cached && cached.revision === revision) {
      return parseBody(cached.body, context);
    }
    const { status, headers, body } = await network.sendRequest({
      url,
      signal,
      maxBytes: MAX_FEED_BYTES,
      headers: {
        ...(accept && { Accept: accept }),
        ...(cached?.etag && { 'If-None-Match': cached.etag }),
        ...(cached?.lastModified && {
          'If-Modified-Since': cached.lastModified,
        }),
      },
    });
    if (status === 304 && cached) {
      return parseBody(cached.body, context);
    }
    if (status !== 200) {
      throw new FeedError('httpError', `Expected HTTP 200, received ${status}`);
    }
    // Parsing precedes caching, so an error page served with status 200 is requested again.
    const result = await parseBody(body, context);
    // A full disk must cost only the cache, not the alerts.
    await Promise.allSettled([
      writeCachedResponse(orm, {
        provider,
        url,
        body,
        revision: revision ?? null,
        etag: headers.etag ?? null,
        lastModified: headers['last-modified'] ?? null,
      }),
    ]);
    return result;
  }

  const context: FetchContext = {
    provider: source.provider,
    now: device.clock.getTime(),
    languageTags: device.system.getLanguageTags(),
    yieldIfDue: createTimeSlicer({
      getMonotonicTime: () => device.clock.getMonotonicTime(),
      yieldThread: () => yieldWhileForeground(dependencies),
    }),
    fetchDocument,
  };
  const batch = await source.fetch(area, context);
  await Promise.allSettled([pruneCachedResponses(orm, provider, usedUrls)]);
  return batch;
}
