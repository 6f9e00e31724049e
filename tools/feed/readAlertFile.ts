import { readFileSync, statSync } from 'node:fs';
import {
  compareAlerts,
  isAlertActive,
  type Alert,
} from '../../src/models/alert';
import { findCountryCode } from '../../src/models/country';
import type { Coordinates } from '../../src/models/location';
import { loadCountyAtlas } from '../../src/services/alerts/areas/CountyAtlas';
import { createAreaMatcher } from '../../src/services/alerts/areas/createAreaMatcher';
import { resolveWatchedArea } from '../../src/services/alerts/areas/resolveWatchedArea';
import { MAX_FEED_BYTES } from '../../src/services/alerts/fetchSource';
import {
  combineBatches,
  type AlertBatch,
  type ParseContext,
} from '../../src/services/alerts/formats/alertBatch';
import { parseIndexSummaries } from '../../src/services/alerts/formats/capIndex';
import { parseCapDocument } from '../../src/services/alerts/formats/capXml';
import { decodeText } from '../../src/services/alerts/formats/decodeBody';
import { parseEcccPage } from '../../src/services/alerts/formats/eccc';
import { parseGdacsFeed } from '../../src/services/alerts/formats/gdacs';
import { parseMeteoAlarmFeed } from '../../src/services/alerts/formats/meteoAlarm';
import { parseNwsFeed } from '../../src/services/alerts/formats/nws';
import { isRootClosed } from '../../src/services/alerts/formats/xml';
import { mergeAlerts } from '../../src/services/alerts/mergeAlerts';
import { ALERT_PROVIDERS } from '../../src/services/alerts/sources';

// A saved CAP message has no provider, so one without a link points to the register of alerting authorities.
const CAP_REGISTER_HOST = 'alertingauthority.wmo.int';

async function parseCapFile(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const { batch, entries } = await parseCapDocument(body, context);
  if (entries.length > 0 && !entries.some(entry => entry.fields.severity)) {
    throw new Error(
      'This index only links to CAP messages; pass one of those messages',
    );
  }
  return combineBatches([batch, await parseIndexSummaries(entries, context)]);
}

async function parseEcccFile(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const { batch, featureCount, matchedCount } = await parseEcccPage(
    body,
    context,
  );
  return {
    ...batch,
    isComplete: batch.isComplete && featureCount >= matchedCount,
  };
}

/** MeteoAlarm publishes JSON, Atom and CAP. */
async function parseMeteoAlarmFile(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const isXml = (await decodeText(body, context)).startsWith('<');
  return isXml
    ? parseCapFile(body, context)
    : parseMeteoAlarmFeed(body, context);
}

export const ALERT_FORMATS = [
  'nws',
  'eccc',
  'gdacs',
  'meteoalarm',
  'cap',
] as const;
const PARSERS = {
  nws: parseNwsFeed,
  eccc: parseEcccFile,
  gdacs: parseGdacsFeed,
  meteoalarm: parseMeteoAlarmFile,
  cap: parseCapFile,
};

async function filterByPosition(
  alerts: Alert[],
  position: Coordinates,
): Promise<Alert[]> {
  const atlas = await loadCountyAtlas();
  const area = resolveWatchedArea({
    countryCode: findCountryCode(position),
    fix: { ...position, accuracyMeters: 0 },
    atlas,
  });
  const matchAlert = createAreaMatcher(area, atlas);
  return alerts.filter(alert => matchAlert(alert) !== 'outside');
}

/** Reads a saved reply as if it had been fetched at `now`, and keeps the alerts that have not ended. */
export async function readAlertFile(
  format: (typeof ALERT_FORMATS)[number],
  path: string,
  now: number,
  position?: Coordinates,
): Promise<{ alerts: Alert[]; isComplete: boolean }> {
  if (statSync(path).size > MAX_FEED_BYTES) {
    throw new Error(`File exceeds the limit of ${MAX_FEED_BYTES} bytes`);
  }
  const body = readFileSync(path);
  const batch = await PARSERS[format](body, {
    provider: ALERT_PROVIDERS.find(({ code }) => code === format) ?? {
      code: format,
      host: CAP_REGISTER_HOST,
    },
    now,
    languageTags: ['en'],
    yieldIfDue: async () => {},
  });
  const text = body.toString().trim();
  if (text.startsWith('<') && !isRootClosed(text)) {
    throw new Error(
      'The XML document is truncated: its root element is not closed',
    );
  }
  if (!batch.isComplete && batch.alerts.length === 0) {
    throw new Error(`No item could be read in the ${format} format`);
  }
  const alerts = mergeAlerts([], batch, path, now)
    .filter(alert => isAlertActive(alert, now))
    .sort(compareAlerts);
  return {
    alerts: position ? await filterByPosition(alerts, position) : alerts,
    isComplete: batch.isComplete,
  };
}
