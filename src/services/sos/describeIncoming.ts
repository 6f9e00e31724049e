import type { Device } from '../../device';
import {
  MAX_NOTE_LENGTH,
  normalizeNote,
  type IncomingSos,
} from '../../models/sos';
import { convertToString } from '../../utils/bytes';
import { convertToWallTime } from '../../utils/wallClock';
import type { Envelope } from '../mesh/meshTypes';
import { INITIAL_TTL } from '../mesh/wire/protocol';

const MAX_CLOCK_DIFFERENCE_MS = 10 * 60_000;

function decodeNote(note: Uint8Array): string {
  return Array.from(normalizeNote(convertToString(note)))
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
}

/**
 * `previous` is the verified revision shown so far. Until it expires, its position outlasts a
 * revision without one.
 */
export function describeIncoming(
  device: Device,
  { record, note, ttl, signedTime }: Envelope,
  previous?: IncomingSos,
): IncomingSos {
  const { location } = record;
  const isCancel = record.type === 'safe';
  const updatedAt = convertToWallTime(device.clock, signedTime);
  const unexpiredPrevious = previous?.isExpired ? undefined : previous;
  const position = location
    ? { ...location, locAt: updatedAt - location.ageSeconds * 1000 }
    : unexpiredPrevious;
  return {
    id: record.id,
    senderId: record.senderId,
    direction: 'in',
    type: record.type,
    note: isCancel ? (previous?.note ?? null) : note && decodeNote(note),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyMeters: position?.accuracyMeters ?? null,
    locAt: position?.locAt ?? null,
    sentAt:
      updatedAt -
      Math.max(0, record.signedAtSeconds - record.sentAtSeconds) * 1000,
    updatedAt,
    ttl,
    hops: INITIAL_TTL - ttl,
    status: isCancel ? 'cancelled' : (previous?.status ?? 'sending'),
    revision: record.revision,
    signature: convertToString(record.signature, 'base64'),
    isVerified: true,
    hasClockMismatch:
      Math.abs(record.signedAtSeconds * 1000 - updatedAt) >
      MAX_CLOCK_DIFFERENCE_MS,
    isExpired: false,
    isDismissed: unexpiredPrevious?.isDismissed ?? false,
  };
}

export function shiftTimes(sos: IncomingSos, shiftMs: number): IncomingSos {
  return {
    ...sos,
    sentAt: sos.sentAt + shiftMs,
    updatedAt: sos.updatedAt + shiftMs,
    locAt: sos.locAt === null ? null : sos.locAt + shiftMs,
  };
}
