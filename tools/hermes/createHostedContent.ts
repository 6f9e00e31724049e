import {
  createCapMessage,
  createEcccFeature,
  createFeatureCollection,
  createMeteoAlarmFeed,
  createNwsFeature,
} from '../../dev/server/alerts/jsonFormats';
import {
  createSevereWarning,
  SAMPLE_AREAS,
} from '../../dev/server/alerts/sampleWarnings';
import {
  createGdacsItem,
  createMetServiceItem,
  formatCapMessage,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { SAMPLE_ELEMENTS } from '../../dev/server/maps/sampleElements';
import type { HostedContent } from '../../dev/standIns/memoryNetwork';
import type { BundledContent } from '../../src/device/bundledContent';
import { convertToBytes } from '../../src/utils/bytes';
import { mapKeys, mapValues } from 'es-toolkit';

/** The packs, tiles, resources, and one warning in each alert format. */
export function createHostedContent(
  { catalogJson, packFiles }: BundledContent,
  now: number,
): HostedContent {
  const warnings = mapValues(SAMPLE_AREAS, area =>
    createSevereWarning(area, now),
  );
  const elements = SAMPLE_ELEMENTS.map(([type, lat, lon, tags], id) => ({
    type,
    id,
    center: { lat, lon },
    tags,
  }));
  return {
    ...mapKeys(
      { ...packFiles, 'catalog.json': catalogJson },
      (_json, fileName) => `https://packs.holdfast.test/${fileName}`,
    ),
    'https://tiles.holdfast.test/': convertToBytes('89504e470d0a1a0a', 'hex'),
    'https://overpass.holdfast.test/': JSON.stringify({ elements }),
    'https://api.weather.gov/': JSON.stringify(
      createFeatureCollection([createNwsFeature(warnings.baltimore)]),
    ),
    'https://api.weather.gc.ca/': JSON.stringify(
      createFeatureCollection([createEcccFeature(warnings.ottawa)]),
    ),
    'https://feeds.meteoalarm.org/': JSON.stringify(
      createMeteoAlarmFeed([warnings.vienna]),
    ),
    'https://www.gdacs.org/': formatRssFeed([createGdacsItem(warnings.tokyo)]),
    'https://alerts.metservice.com/cap/rss': formatRssFeed([
      createMetServiceItem(warnings.wellington),
    ]),
    'https://alerts.metservice.com/cap/alert': formatCapMessage(
      createCapMessage(warnings.wellington),
    ),
  };
}
