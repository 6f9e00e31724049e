export const PERMISSION_NAMES = [
  'location',
  'bluetooth',
  'notifications',
  'microphone',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
