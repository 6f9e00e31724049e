import type { BoundingBox } from '../../../src/models/geometry';

const HOUR_MS = 3_600_000;

export interface SampleArea {
  name: string;
  box: BoundingBox;
  /** A SAME code for NWS, a zone id for ECCC, or an EMMA id for MeteoAlarm. */
  geocode: string;
}

/** A warning, independent of any wire format. */
export interface SampleWarning {
  id: string;
  event: string;
  color: 'green' | 'yellow' | 'orange' | 'red';
  description: string;
  instruction: string;
  area: SampleArea;
  sentAt: number;
  endsAt: number;
}

export const SAMPLE_AREAS = {
  baltimore: {
    name: 'Baltimore City',
    box: [-76.72, 39.19, -76.52, 39.38],
    geocode: '024510',
  },
  garrett: {
    name: 'Garrett',
    box: [-79.48, 39.2, -78.93, 39.72],
    geocode: '024023',
  },
  ottawa: {
    name: 'Ottawa North - Kanata - Orléans',
    box: [-76.1, 45.25, -75.35, 45.55],
    geocode: 'fea1-1301',
  },
  dublin: { name: 'Dublin', box: [-6.55, 53.17, -6, 53.64], geocode: 'IE006' },
  vienna: { name: 'Wien', box: [16.18, 48.11, 16.58, 48.33], geocode: 'AT010' },
  carinthia: {
    name: 'Kärnten',
    box: [12.65, 46.37, 15.07, 47.13],
    geocode: 'AT002',
  },
  wellington: {
    name: 'Wellington',
    box: [174.6, -41.4, 175.1, -41],
    geocode: 'WGN',
  },
  tokyo: { name: 'Japan', box: [139.4, 35.5, 140, 35.9], geocode: 'JPN' },
  beira: { name: 'Mozambique', box: [34.6, -20, 35, -19.6], geocode: 'MOZ' },
} satisfies Record<string, SampleArea>;

export function createSevereWarning(
  area: SampleArea,
  sentAt: number,
): SampleWarning {
  return {
    id: `flood.${area.geocode}.${sentAt}`,
    event: 'Flash Flood Warning',
    color: 'orange',
    description:
      'Very heavy rain is making streams and drains overflow. Low roads, underpasses and basements are flooding.',
    instruction:
      'Move to higher ground now. Do not walk or drive through flood water.',
    area,
    sentAt,
    endsAt: sentAt + 6 * HOUR_MS,
  };
}

/** One warning in force and one that has ended, neither severe enough to notify. */
export function createRoutineWarnings(
  area: SampleArea,
  now: number,
): SampleWarning[] {
  // Rounding keeps a feed unchanged for an hour, so conditional requests get a 304.
  const hourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
  return [
    {
      id: `wind.${area.geocode}`,
      event: 'Wind Advisory',
      color: 'yellow',
      description:
        'Strong westerly gusts may bring down branches and cut power in places.',
      instruction: 'Bring in or tie down loose objects.',
      area,
      sentAt: hourStart - HOUR_MS,
      endsAt: hourStart + 9 * HOUR_MS,
    },
    {
      id: `fog.${area.geocode}`,
      event: 'Dense Fog Advisory',
      color: 'yellow',
      description: 'Thick fog will make driving difficult.',
      instruction: 'Slow down and leave more room.',
      area,
      sentAt: hourStart - 9 * HOUR_MS,
      endsAt: hourStart - 2 * HOUR_MS,
    },
  ];
}
