import { compact } from 'es-toolkit';
import { z } from 'zod';
import { getDistanceMeters } from '../../models/geometry';
import type { LocationFix } from '../../models/location';
import { sosDetailsSchema } from '../../models/sos';
import { convertToBytes } from '../../utils/bytes';
import type { RecordDraft } from '../mesh/sosRecord';

export const REPEAT_INTERVAL_MS = 30_000;
export const BROADCAST_DURATION_MS = 10 * 60_000;
const MAX_FIX_AGE_MS = 15 * 60_000;
const COARSE_FIX_MARGIN_METERS = 100;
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

/** `fix` is far less accurate than `sentFix` and shows no movement, as a network fix indoors. */
function isCoarserCopy(fix: LocationFix, sentFix: LocationFix): boolean {
  return (
    fix.accuracyMeters > sentFix.accuracyMeters + COARSE_FIX_MARGIN_METERS &&
    getDistanceMeters(sentFix, fix) <= fix.accuracyMeters
  );
}

/** Returns null when neither fix is within MAX_FIX_AGE_MS of `now`. */
export function selectFixToSend(
  latestFix: LocationFix | null,
  sentFix: LocationFix | null,
  now: number,
): LocationFix | null {
  const [fix = null, olderFix] = compact([latestFix, sentFix]).filter(
    ({ measuredAt }) => Math.abs(now - measuredAt) <= MAX_FIX_AGE_MS,
  );
  return fix && olderFix && isCoarserCopy(fix, olderFix) ? olderFix : fix;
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
