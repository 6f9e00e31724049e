import { z } from 'zod';
import type { Coordinates, LocationFix } from './location';

export const SOS_TYPES = ['medical', 'trapped', 'fire', 'other'] as const;
export const HOLD_SECONDS = 3;
/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 140;
/** Per SOS. Further receipts are neither counted nor forwarded. */
export const MAX_RECEIPT_COUNT = 50;
// Just over the interval at which the foreground app refreshes its fix.
const MAX_ORIGIN_AGE_MS = 6 * 60_000;

export type SosType = (typeof SOS_TYPES)[number];

export const sosDetailsSchema = z.object({
  type: z.enum(SOS_TYPES),
  note: z.string(),
});

export type SosDetails = z.infer<typeof sosDetailsSchema>;

export const DEFAULT_SOS_DETAILS: SosDetails = { type: 'other', note: '' };

/** Times are epoch milliseconds on this phone's clock, whatever the sender's clock says. */
const sosMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  type: z.enum([...SOS_TYPES, 'safe']),
  note: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyMeters: z.number().nullable(),
  locAt: z.number().nullable(),
  sentAt: z.number(),
  ttl: z.number(),
  hops: z.number(),
  status: z.enum(['sending', 'relayed', 'cancelled']),
});

export type SosMessage = z.infer<typeof sosMessageSchema>;

export const incomingSosSchema = sosMessageSchema.extend({
  direction: z.literal('in'),
  /** When the sender signed the newest revision. */
  updatedAt: z.number(),
  revision: z.number(),
  signature: z.string(),
  isVerified: z.boolean(),
  /** The signed time disagrees with the carried age: a wrong clock, or a replay. */
  hasClockMismatch: z.boolean(),
  isExpired: z.boolean(),
  isDismissed: z.boolean(),
});

export type IncomingSos = z.infer<typeof incomingSosSchema>;

/**
 * `queued`: waiting for Bluetooth. `broadcasting`: repeated every 30 s. `offering`: the repeats
 * have ended, and it is still handed to each phone met. `expired`: over an hour old.
 */
export type OutgoingPhase =
  'queued' | 'broadcasting' | 'offering' | 'expired' | 'cancelled';

export interface OutgoingSos extends SosMessage {
  direction: 'out';
  type: SosType;
  phase: OutgoingPhase;
  remainingBroadcastMs: number;
  shouldKeepSending: boolean;
  /** Distinct signed receipts, as is `relayCount`. */
  peerCount: number;
  relayCount: number;
  /** A neighboring phone has confirmed that it holds the cancel. */
  isCancelAcknowledged: boolean;
  /** Storage is not open, or the latest write failed. */
  isUnsaved: boolean;
}

export function isIncomingSosActive(sos: IncomingSos): boolean {
  return sos.status !== 'cancelled' && !sos.isExpired;
}

export function isOutgoingSosActive(sos: OutgoingSos | null): boolean {
  return sos !== null && sos.phase !== 'cancelled' && sos.phase !== 'expired';
}

/** The SOS is active, or no phone has acknowledged its cancel yet. */
export function needsDelivery(sos: OutgoingSos | null): boolean {
  return (
    isOutgoingSosActive(sos) ||
    (sos?.phase === 'cancelled' && !sos.isCancelAcknowledged)
  );
}

export function getSosCoordinates({
  lat,
  lon,
}: SosMessage): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** The fix from which to measure the way to a sender. An old one would point the wrong way. */
export function selectOrigin(
  fix: LocationFix | null,
  now: number,
): LocationFix | null {
  return fix && now - fix.measuredAt <= MAX_ORIGIN_AGE_MS ? fix : null;
}

/** Collapses whitespace, control characters and bidirectional overrides to single spaces. */
export function normalizeNote(note: string): string {
  return note
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .trim();
}

export function getNoteLength(note: string): number {
  return Array.from(normalizeNote(note)).length;
}
