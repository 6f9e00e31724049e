import type { Device } from '../../device';
import {
  MAX_NOTE_LENGTH,
  normalizeNote,
  type IncomingSos,
} from '../../models/sos';
import { convertToString } from '../../utils/bytes';
import type { Envelope } from '../mesh/meshTypes';
import { convertToWallTime } from '../mesh/storedMessages';
import { INITIAL_TTL } from '../mesh/wire/protocol';

const MAX_CLOCK_DIFFERENCE_MS = 10 * 60_000;

function decodeNote(note: Uint8Array): string {
  return Array.from(normalizeNote(convertToString(note)))
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
}

/** `previous` is the verified revision shown so far. Its position outlasts a revision without one. */
export function describeIncoming(
  device: Device,
  { record, note, ttl, signedTime }: Envelope,
  previous?: IncomingSos,
): IncomingSos {
  const { location } = record;
  const isCancel = record.type === 'safe';
  const updatedAt = convertToWallTime(device, signedTime);
  const position = location
    ? { ...location, locAt: updatedAt - location.ageSeconds * 1000 }
    : previous;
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
    isDismissed:
      previous !== undefined && previous.isDismissed && !previous.isExpired,
  };
}
