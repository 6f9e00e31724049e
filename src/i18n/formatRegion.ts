import { t } from '.';
import {
  MAX_REGION_COUNT,
  MAX_REGION_TILE_COUNT,
  type MapRegion,
  type PauseReason,
  type RegionEstimate,
  type RegionRefusal,
} from '../models/mapRegion';
import { formatBytes } from './format';

export function formatEstimate(
  { sizeBytes }: RegionEstimate,
  pauseReason: PauseReason | null,
): string {
  return pauseReason === 'noTileSource'
    ? t('regions.placesOnly')
    : t('regions.estimate', { size: formatBytes(sizeBytes) });
}

export function formatRefusal(refusal: RegionRefusal): string {
  return t(`regions.refusal.${refusal}`, {
    regionLimit: MAX_REGION_COUNT,
    tileLimit: MAX_REGION_TILE_COUNT.toLocaleString('en-GB'),
  });
}

export function formatRegionStatus(
  region: MapRegion,
  pauseReason: PauseReason | null,
): string {
  if (region.state === 'ready') {
    return t(
      region.poiFetchedAt === null
        ? 'regions.status.mapOnly'
        : 'regions.status.ready',
    );
  }
  if (region.state === 'failed') {
    return t(
      region.failure === 'damaged'
        ? 'regions.status.damaged'
        : 'regions.status.failed',
    );
  }
  const percent = Math.floor(
    (100 * region.completedTileCount) / region.tileCount,
  );
  switch (pauseReason) {
    case 'noTileSource':
      return t('regions.placesOnly');
    case 'offline':
      return t('downloads.waitingForNetwork', { percent });
    case 'lowBattery':
    case 'serverBusy':
      return t('downloads.paused', { percent });
    case null:
      return region.state === 'queued'
        ? t('regions.status.queued')
        : t('downloads.downloading', { percent });
  }
}
