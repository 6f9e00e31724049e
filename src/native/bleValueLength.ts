const MIN_VALUE_LENGTH = 20;
// Android 14 negotiates an MTU of 517, yet values above 512 bytes fail.
const MAX_VALUE_LENGTH = 512;

export function clampValueLength(length: number): number {
  return Math.min(MAX_VALUE_LENGTH, Math.max(MIN_VALUE_LENGTH, length));
}
