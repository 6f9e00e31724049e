import type { BoundingBox } from '../../../models/geometry';
import {
  combineBatches,
  createBatch,
  type AlertBatch,
} from '../formats/alertBatch';
import { parseEcccPage } from '../formats/eccc';
import { createAlertSource, type FetchContext } from './AlertSource';
import { resolveLink } from './resolveLink';

const FEED_URL =
  'https://api.weather.gc.ca/collections/weather-alerts/items?f=json';
const MAX_PAGE_COUNT = 10;

/** Rounds outward to whole degrees, so the request does not reveal the position. */
function formatCoarseBox([
  minLon,
  minLat,
  maxLon,
  maxLat,
]: BoundingBox): string {
  return [
    Math.floor(minLon),
    Math.floor(minLat),
    Math.ceil(maxLon),
    Math.ceil(maxLat),
  ].join(',');
}

async function fetchAllPages(
  firstUrl: string,
  context: FetchContext,
): Promise<AlertBatch> {
  const fetchPage = (link: string) =>
    context.fetchDocument(resolveLink(link, firstUrl), parseEcccPage);
  let page = await fetchPage(firstUrl);
  let featureCount = page.featureCount;
  const batches = [page.batch];
  while (
    page.nextLink &&
    featureCount < page.matchedCount &&
    batches.length < MAX_PAGE_COUNT
  ) {
    try {
      page = await fetchPage(page.nextLink);
    } catch {
      // The earlier pages are kept, and `featureCount` marks the batch incomplete.
      break;
    }
    featureCount += page.featureCount;
    batches.push(page.batch);
  }
  return combineBatches([
    ...batches,
    createBatch({ isComplete: featureCount >= page.matchedCount }),
  ]);
}

export const ecccSource = createAlertSource({
  provider: {
    code: 'eccc',
    name: 'Environment and Climate Change Canada',
    countries: ['CA'],
    host: 'api.weather.gc.ca',
    disclosure: 'coarseBox',
  },
  // A selected zone has no box, so it needs the national feed.
  listUrls: ({ boxes, selectedNames }) =>
    boxes.length > 0 && selectedNames.length === 0
      ? boxes.map(box => `${FEED_URL}&bbox=${formatCoarseBox(box)}`)
      : [FEED_URL],
  fetchUrl: fetchAllPages,
});
