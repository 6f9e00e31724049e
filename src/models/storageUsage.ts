export const STORAGE_KINDS = [
  'guides',
  'maps',
  'models',
  'chat',
  'alerts',
  'other',
] as const;

export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface StorageUsage {
  usedBytes: Record<StorageKind, number>;
  freeBytes: number;
}
