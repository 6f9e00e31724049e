import { z } from 'zod';
import { normalizeNote } from './sos';

export const MAX_STICK_NAME_LENGTH = 30;
const LOW_BATTERY_PERCENT = 20;
const MIN_STRONG_RSSI = -70;
const MIN_FAIR_RSSI = -85;

export const stickNameSchema = z
  .string()
  .overwrite(normalizeNote)
  .min(1)
  .max(MAX_STICK_NAME_LENGTH);

export const stickSchema = z.object({
  /** The radio's `deviceId`. */
  id: z.string(),
  name: z.string(),
  /** In percent. Null until the first status, as is `rssi`. */
  battery: z.number().nullable(),
  rssi: z.number().nullable(),
  firmware: z.string(),
  pairedAt: z.number(),
  lastSeen: z.number(),
  /** The secret that both sides prove on every connection. */
  key: z.array(z.number()),
  /** The newest press that has started an SOS, or 0. */
  lastPressId: z.number(),
  /** The profile has changed since the stick last confirmed it. */
  isProfileOutdated: z.boolean(),
});

export type Stick = z.infer<typeof stickSchema>;

/** `connecting` is the first attempt after launch. `unrecognized`: the device lacks the key. */
export type StickConnection =
  'connecting' | 'connected' | 'disconnected' | 'unrecognized';

export type StickFailure =
  | 'unreachable'
  | 'declined'
  | 'alreadyPaired'
  | 'incompatible'
  | 'unrecognized';

export function isBatteryLow({ battery }: Stick): boolean {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}

export function getSignalStrength(rssi: number): 'strong' | 'fair' | 'weak' {
  if (rssi >= MIN_STRONG_RSSI) {
    return 'strong';
  }
  return rssi >= MIN_FAIR_RSSI ? 'fair' : 'weak';
}
