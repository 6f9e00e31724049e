import {
  END_TIME_MS,
  PAUSE_SECONDS,
  RANGE_METERS,
  WALKING_METERS_PER_SECOND,
  type Scenario,
} from './model';
import type { Random } from './Random';

const DURATION_SECONDS = END_TIME_MS / 1000;
const MAX_CLOSING_SPEED = 2 * WALKING_METERS_PER_SECOND[1];

interface Point {
  x: number;
  y: number;
}

/** A period during which two phones, given by index, are in range. */
export interface Contact {
  first: number;
  second: number;
  startMs: number;
  endMs: number;
}

/** Stationary phones have the lowest indexes. */
export interface Layout {
  phoneCount: number;
  /** In order of `startMs`. */
  contacts: Contact[];
}

/** One position for each second, by the random-waypoint model. */
function createTrack(
  sideMeters: number,
  isWalking: boolean,
  random: Random,
): Point[] {
  const drawPoint = () => ({
    x: random.drawNumber([0, sideMeters]),
    y: random.drawNumber([0, sideMeters]),
  });
  if (!isWalking) {
    return Array(DURATION_SECONDS).fill(drawPoint());
  }
  const track = [drawPoint()];
  while (track.length < DURATION_SECONDS) {
    const from = track.at(-1)!;
    const to = drawPoint();
    const seconds =
      Math.hypot(to.x - from.x, to.y - from.y) /
      random.drawNumber(WALKING_METERS_PER_SECOND);
    for (let second = 1; second < seconds; second += 1) {
      const progress = second / seconds;
      track.push({
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      });
    }
    track.push(...Array(Math.ceil(random.drawNumber(PAUSE_SECONDS))).fill(to));
  }
  return track;
}

function findContacts(
  tracks: Point[][],
  first: number,
  second: number,
  rangeMeters: number,
): Contact[] {
  const contacts: Contact[] = [];
  let openContact: Contact | null = null;
  for (let time = 0; time < DURATION_SECONDS;) {
    const from = tracks[first]![time]!;
    const to = tracks[second]![time]!;
    const gapMeters =
      Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2) - rangeMeters;
    if (gapMeters <= 0 && !openContact) {
      openContact = { first, second, startMs: time * 1000, endMs: Infinity };
      contacts.push(openContact);
    } else if (gapMeters > 0 && openContact) {
      openContact.endMs = time * 1000;
      openContact = null;
    }
    // The pair cannot cross the limit of range any sooner than this.
    time += Math.max(1, Math.floor(Math.abs(gapMeters) / MAX_CLOSING_SPEED));
  }
  return contacts;
}

export function createLayout(
  { phoneCount, sideMeters, walkingShare }: Scenario,
  random: Random,
): Layout {
  const stationaryCount = Math.round(phoneCount * (1 - walkingShare));
  const tracks = Array.from({ length: phoneCount }, (_, index) =>
    createTrack(sideMeters, index >= stationaryCount, random),
  );
  const contacts: Contact[] = [];
  for (let first = 0; first < phoneCount; first += 1) {
    for (let second = first + 1; second < phoneCount; second += 1) {
      contacts.push(
        ...findContacts(tracks, first, second, random.drawNumber(RANGE_METERS)),
      );
    }
  }
  return {
    phoneCount,
    contacts: contacts.sort((left, right) => left.startMs - right.startMs),
  };
}
