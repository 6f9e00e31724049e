import type { ProviderDescription } from '../../../models/alertProvider';
import type { WatchedArea } from '../../../models/watchedArea';
import {
  combineBatches,
  createBatch,
  type AlertBatch,
  type ParseContext,
} from '../formats/alertBatch';

export type BodyParser<Result> = (
  body: Uint8Array,
  context: ParseContext,
) => Promise<Result>;

export interface FetchOptions {
  /** The Accept header. */
  accept?: string;
  /** A cached body with the same revision is used without a request. */
  revision?: string;
}

export interface FetchContext extends ParseContext {
  fetchDocument<Result>(
    url: string,
    parseBody: BodyParser<Result>,
    options?: FetchOptions,
  ): Promise<Result>;
}

export interface AlertSource {
  provider: ProviderDescription;
  /** Two areas have the same key when they result in the same requests. */
  getRequestKey(area: WatchedArea): string;
  /** Resolves to the alerts of a region that contains `area`. */
  fetch(area: WatchedArea, context: FetchContext): Promise<AlertBatch>;
}

interface SourceDefinition {
  provider: ProviderDescription;
  /** Returns at least one URL. */
  listUrls(area: WatchedArea): string[];
  fetchUrl(url: string, context: FetchContext): Promise<AlertBatch>;
}

/** The source rejects only when all its URLs fail; if some fail, its batch is incomplete. */
export function createAlertSource({
  provider,
  listUrls,
  fetchUrl,
}: SourceDefinition): AlertSource {
  const listUniqueUrls = (area: WatchedArea) =>
    [...new Set(listUrls(area))].sort();
  return {
    provider,
    getRequestKey: area => listUniqueUrls(area).join(' '),
    async fetch(area, context) {
      const errors: unknown[] = [];
      const batches = await Promise.all(
        listUniqueUrls(area).map(url =>
          fetchUrl(url, context).catch(error => {
            errors.push(error);
            return createBatch({ isComplete: false });
          }),
        ),
      );
      if (errors.length === batches.length) {
        throw errors[0];
      }
      return combineBatches(batches);
    },
  };
}
