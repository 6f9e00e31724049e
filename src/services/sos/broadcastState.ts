import { z } from 'zod';
import { getDistanceMeters } from '../../models/geometry';
import type { LocationFix } from '../../models/location';
import { sosDetailsSchema } from '../../models/sos';
import { convertToBytes } from '../../utils/bytes';
import type { RecordDraft } from '../mesh/sosRecord';

export const REPEAT_INTERVAL_MS = 30_000;
export const BROADCAST_DURATION_MS = 10 * 60_000;
const MAX_FIX_AGE_MS = 15 * 60_000;
const SIGNIFICANT_DISTANCE_METERS = 20;
const SIGNIFICANT_FIX_AGE_MS = 2 * 60_000;

/** Everything needed to resume an outgoing SOS after a restart. */
export const broadcastStateSchema = sosDetailsSchema.extend({
  nonce: z.hex(),
  /** Set when the SOS began before the per-install key was readable. */
  temporaryKey: z.hex().nullable(),
  sentAt: z.number(),
  /** 0, as is `signedAt`, until Bluetooth has been on. */
  revision: z.number(),
  signedAt: z.number(),
  fix: z
    .object({
      lat: z.number(),
      lon: z.number(),
      accuracyMeters: z.number(),
      measuredAt: z.number(),
    })
    .nullable(),
  /** Counts down only while Bluetooth is on. */
  remainingBroadcastMs: z.number(),
  shouldKeepSending: z.boolean(),
  isCancelled: z.boolean(),
  isCancelAcknowledged: z.boolean(),
  /** Whether each receipt's signer has relayed, by `signerId`. */
  receipts: z.record(z.string(), z.boolean()),
});

export type BroadcastState = z.infer<typeof broadcastStateSchema>;

/** Of an SOS that has not left the phone. */
export const INITIAL_PROGRESS = {
  revision: 0,
  signedAt: 0,
  fix: null,
  remainingBroadcastMs: BROADCAST_DURATION_MS,
  shouldKeepSending: false,
  isCancelled: false,
  isCancelAcknowledged: false,
  receipts: {},
} satisfies Partial<BroadcastState>;

/** The first candidate that is recent enough to send. */
export function selectUsableFix(
  candidates: (LocationFix | null)[],
  now: number,
): LocationFix | null {
  return (
    candidates.find(
      fix => fix && Math.abs(now - fix.measuredAt) <= MAX_FIX_AGE_MS,
    ) ?? null
  );
}

export function needsFreshFix({ fix }: BroadcastState, now: number): boolean {
  return !fix || Math.abs(now - fix.measuredAt) >= SIGNIFICANT_FIX_AGE_MS;
}

export function isSignificantFix(
  fix: LocationFix,
  sentFix: LocationFix | null,
): boolean {
  return (
    !sentFix ||
    getDistanceMeters(sentFix, fix) >=
      Math.max(SIGNIFICANT_DISTANCE_METERS, fix.accuracyMeters) ||
    Math.abs(fix.measuredAt - sentFix.measuredAt) >= SIGNIFICANT_FIX_AGE_MS ||
    fix.accuracyMeters < sentFix.accuracyMeters / 2
  );
}

/** A cancel carries neither the position nor the note. */
export function createRecordDraft(state: BroadcastState): RecordDraft {
  const { fix, note, isCancelled } = state;
  return {
    type: isCancelled ? 'safe' : state.type,
    revision: state.revision,
    nonce: convertToBytes(state.nonce, 'hex'),
    sentAtSeconds: Math.floor(state.sentAt / 1000),
    signedAtSeconds: Math.floor(state.signedAt / 1000),
    location:
      fix && !isCancelled
        ? { ...fix, ageSeconds: (state.signedAt - fix.measuredAt) / 1000 }
        : null,
    note: note && !isCancelled ? convertToBytes(note) : null,
  };
}
