export type ReadinessCheckId =
  | 'guides'
  | 'map'
  /** Replaces `map` in a build without a tile address. */
  | 'resources'
  | 'models'
  | 'bluetooth'
  | 'notifications'
  | 'profile';

/** In order of precedence when several downloads are described as one. */
export const PENDING_STATUSES = [
  'downloading',
  'waitingForNetwork',
  'waitingForBattery',
] as const;

export type PendingStatus = (typeof PENDING_STATUSES)[number];

export interface ReadinessCheck {
  id: ReadinessCheckId;
  status: 'ready' | 'missing' | 'failed' | PendingStatus;
  /** 0 when there is nothing to download, as is `remainingBytes`. */
  totalBytes: number;
  remainingBytes: number;
}

export function isRegionCheck(id: ReadinessCheckId): boolean {
  return id === 'map' || id === 'resources';
}

export function needsAction({ status }: ReadinessCheck): boolean {
  return status === 'missing' || status === 'failed';
}

export function findPendingStatus(states: string[]): PendingStatus | undefined {
  return PENDING_STATUSES.find(status => states.includes(status));
}
