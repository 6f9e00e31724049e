import { z } from 'zod';
import type { AlertArea, Severity } from '../../../models/alert';
import {
  combineBatches,
  createBatch,
  type AlertBatch,
  type ParseContext,
} from './alertBatch';
import { parseCapElement } from './capXml';
import {
  identifierSchema,
  optionalTimeSchema,
  parseColorSeverity,
  resolveSourceUrl,
  textSchema,
  timeSchema,
} from './fields';
import { getLocalName, readFields, readXmlItems, type XmlElement } from './xml';

// GDACS gives no end time: an event lasts while it is listed, and this long after the last poll.
const LISTED_LIFETIME_MS = 24 * 3_600_000;

interface Hazard {
  guideId: string | null;
  radiusKm: { minor: number; severe: number; extreme: number };
}

const HAZARDS = new Map<string, Hazard>([
  [
    'EQ',
    {
      guideId: 'earthquake',
      radiusKm: { minor: 100, severe: 300, extreme: 500 },
    },
  ],
  [
    'TS',
    {
      guideId: 'tsunami',
      radiusKm: { minor: 300, severe: 1000, extreme: 2000 },
    },
  ],
  [
    'TC',
    {
      guideId: 'hurricane',
      radiusKm: { minor: 500, severe: 800, extreme: 1000 },
    },
  ],
  [
    'FL',
    { guideId: 'flood', radiusKm: { minor: 150, severe: 300, extreme: 500 } },
  ],
  [
    'VO',
    { guideId: 'volcano', radiusKm: { minor: 50, severe: 100, extreme: 200 } },
  ],
  [
    'WF',
    { guideId: 'wildfire', radiusKm: { minor: 30, severe: 60, extreme: 100 } },
  ],
  [
    'DR',
    {
      guideId: 'water-storage',
      radiusKm: { minor: 300, severe: 500, extreme: 800 },
    },
  ],
]);
const UNKNOWN_HAZARD: Hazard = {
  guideId: null,
  radiusKm: { minor: 100, severe: 300, extreme: 500 },
};

// `iso3` names only an event's first country, and country-coder does not recognize these names.
const COUNTRY_CODES_BY_NAME = new Map([
  ['China', 'CN'],
  ["Cote d'Ivoire", 'CI'],
  ['Denmark', 'DK'],
  ['Islamic Republic of Iran', 'IR'],
  ['Netherlands', 'NL'],
  ['Solomon Is.', 'SB'],
  ['Türkiye', 'TR'],
  ['United States', 'US'],
]);

const itemSchema = z.object({
  eventtype: identifierSchema.toUpperCase(),
  eventid: identifierSchema,
  alertlevel: textSchema,
  title: identifierSchema,
  description: textSchema,
  link: textSchema,
  country: textSchema,
  iso3: textSchema,
  fromdate: timeSchema,
  pubDate: optionalTimeSchema,
  point: identifierSchema
    .transform(text => text.split(/\s+/).map(Number))
    .pipe(z.tuple([z.number().min(-90).max(90), z.number()])),
});

function getRadiusKm({ radiusKm }: Hazard, severity: Severity): number {
  return severity === 'minor' || severity === 'extreme'
    ? radiusKm[severity]
    : radiusKm.severe;
}

function parseItem(element: XmlElement, context: ParseContext): AlertBatch {
  const item = itemSchema.parse(readFields(element));
  const id = item.eventtype + item.eventid;
  const hazard = HAZARDS.get(item.eventtype) ?? UNKNOWN_HAZARD;
  const severity = parseColorSeverity(item.alertlevel) ?? 'unknown';
  const [lat, lon] = item.point;
  const areaDesc = item.country || `${lat}, ${lon}`;
  const countryNames = item.country.split(/,\s*/);
  const countries = [item.iso3, ...countryNames]
    .filter(Boolean)
    .map(country => COUNTRY_CODES_BY_NAME.get(country) ?? country);
  const areas: AlertArea[] = [
    {
      name: areaDesc,
      circles: [{ lat, lon, radiusKm: getRadiusKm(hazard, severity) }],
      countries,
    },
  ];
  // One circle cannot cover a drought that spans several countries.
  if (
    item.eventtype === 'DR' &&
    severity !== 'minor' &&
    countryNames.length > 1
  ) {
    areas.push({ name: areaDesc, countries });
  }
  return createBatch({
    alerts: [
      {
        id,
        provider: context.provider.code,
        headline: item.title,
        description: item.description,
        instruction: null,
        severity,
        areaDesc,
        onset: item.fromdate,
        expires: context.now + LISTED_LIFETIME_MS,
        sourceUrl: resolveSourceUrl(item.link, context),
        fetchedAt: context.now,
        hasEndTime: false,
        title: item.title.replace(
          /( \d\d\/\d\d\/\d{4}|\. Population affected)[^]*/,
          '',
        ),
        senderName: null,
        sentAt: item.pubDate ?? item.fromdate,
        guideId: hazard.guideId,
        areas,
        messageId: id,
        replacedMessageIds: [],
        hazardType: item.eventtype,
        hazardKeys: [id],
      },
    ],
  });
}

/** Reads GDACS's RSS feed, or one of its CAP messages. */
export async function parseGdacsFeed(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const { items, isComplete } = await readXmlItems(body, context, element =>
    getLocalName(element) === 'alert'
      ? parseCapElement(element, context)
      : parseItem(element, context),
  );
  return { ...combineBatches(items), isComplete };
}
