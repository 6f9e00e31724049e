export const GENERAL_PERMISSION_NAMES = [
  'location',
  'bluetooth',
  'notifications',
  'microphone',
] as const;

/** Only a paired stick needs `backgroundLocation`, because its SOS can start on a locked phone. */
export const PERMISSION_NAMES = [
  ...GENERAL_PERMISSION_NAMES,
  'backgroundLocation',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
