import type { BoundingBox } from '../../../src/models/geometry';
import type { SampleWarning } from './sampleWarnings';

const CAP_SEVERITIES = {
  green: 'Minor',
  yellow: 'Moderate',
  orange: 'Severe',
  red: 'Extreme',
};
const AWARENESS_LEVELS = { green: 1, yellow: 2, orange: 3, red: 4 };
// As in the real feeds, a message goes stale long before its hazard ends.
const MESSAGE_LIFETIME_MS = 30 * 60_000;

function formatTime(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z/, '+00:00');
}

function createRing([west, south, east, north]: BoundingBox): [
  lon: number,
  lat: number,
][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function formatCapPolygon(box: BoundingBox): string {
  return createRing(box)
    .map(([lon, lat]) => `${lat},${lon}`)
    .join(' ');
}

export function createFeatureCollection(features: object[]) {
  return { type: 'FeatureCollection', features };
}

export function createNwsFeature(
  warning: SampleWarning,
  propertyOverrides: object = {},
) {
  return {
    id: `https://api.weather.gov/alerts/${warning.id}`,
    type: 'Feature',
    geometry: null,
    properties: {
      id: warning.id,
      areaDesc: warning.area.name,
      geocode: { SAME: [warning.area.geocode] },
      references: [],
      sent: formatTime(warning.sentAt),
      effective: formatTime(warning.sentAt),
      onset: formatTime(warning.sentAt),
      expires: formatTime(warning.sentAt + MESSAGE_LIFETIME_MS),
      ends: formatTime(warning.endsAt),
      status: 'Actual',
      scope: 'Public',
      messageType: 'Alert',
      severity: CAP_SEVERITIES[warning.color],
      event: warning.event,
      senderName: 'NWS Baltimore MD/Washington DC',
      headline: `${warning.event} issued for ${warning.area.name}`,
      description: warning.description,
      instruction: warning.instruction,
      response: 'Prepare',
      parameters: {},
      web: 'http://www.weather.gov',
      ...propertyOverrides,
    },
  };
}

export function createEcccFeature(
  warning: SampleWarning,
  propertyOverrides: object = {},
) {
  return {
    id: warning.id,
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [createRing(warning.area.box)] },
    properties: {
      alert_code: warning.event.replace(/[^A-Z]/g, ''),
      alert_type: 'warning',
      alert_name_en: warning.event.toLowerCase(),
      alert_text_en: `${warning.description}\n\n${warning.instruction}`,
      publication_datetime: formatTime(warning.sentAt),
      expiration_datetime: formatTime(warning.sentAt + MESSAGE_LIFETIME_MS),
      validity_datetime: formatTime(warning.sentAt),
      event_end_datetime: formatTime(warning.endsAt),
      risk_colour_en: warning.color,
      feature_name_en: warning.area.name,
      feature_id: warning.area.geocode,
      status_en: 'issued',
      ...propertyOverrides,
    },
  };
}

export function createCapInfo(warning: SampleWarning, overrides: object = {}) {
  return {
    language: 'en-GB',
    category: ['Met'],
    event: warning.event,
    responseType: ['Prepare'],
    urgency: 'Expected',
    severity: CAP_SEVERITIES[warning.color],
    certainty: 'Likely',
    onset: formatTime(warning.sentAt),
    expires: formatTime(warning.endsAt),
    senderName: 'National weather service',
    headline: warning.event,
    description: warning.description,
    instruction: warning.instruction,
    web: 'https://weather.holdfast.test/warnings',
    parameter: [],
    area: [
      {
        areaDesc: warning.area.name,
        polygon: [formatCapPolygon(warning.area.box)],
      },
    ],
    ...overrides,
  };
}

export function createCapMessage(
  warning: SampleWarning,
  overrides: object = {},
) {
  return {
    identifier: warning.id,
    sender: 'warnings@holdfast.test',
    sent: formatTime(warning.sentAt),
    status: 'Actual',
    msgType: 'Alert',
    scope: 'Public',
    info: [createCapInfo(warning)],
    ...overrides,
  };
}

/** Like most of MeteoAlarm's countries, it gives each area a name and a geocode but no shape. */
export function createMeteoAlarmFeed(warnings: SampleWarning[]) {
  return {
    warnings: warnings.map(warning => {
      const { color, area } = warning;
      const info = createCapInfo(warning, {
        parameter: [
          {
            valueName: 'awareness_level',
            value: `${AWARENESS_LEVELS[color]}; ${color}; ${CAP_SEVERITIES[color]}`,
          },
        ],
        area: [
          {
            areaDesc: area.name,
            geocode: [{ valueName: 'EMMA_ID', value: area.geocode }],
          },
        ],
      });
      return {
        uuid: warning.id,
        alert: createCapMessage(warning, { info: [info] }),
      };
    }),
  };
}
