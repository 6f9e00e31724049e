import {
  containsPosition,
  estimateRegion,
  getNearbyBounds,
  isRegionPending,
  type MapRegion,
} from '../../models/mapRegion';
import { needsAction, type ReadinessCheck } from '../../models/readiness';
import type { Dependencies } from '../app/services';

type MapDependencies = Dependencies<
  'device' | 'settings' | 'network' | 'location' | 'regions' | 'resources'
>;

/** Sizes the download while the position is unknown; the tile count depends on latitude. */
const MID_LATITUDE_POSITION = { lat: 45, lon: 0 };

/** The regions that contain the phone. Without a fix, any region may. */
export function listLocalRegions({
  location,
  regions,
}: MapDependencies): MapRegion[] {
  const { fix } = location.store.getState();
  return regions.store
    .getState()
    .regions.filter(region => !fix || containsPosition(region.bbox, fix));
}

function getRegionStatus(
  { device, settings, network, resources }: MapDependencies,
  region: MapRegion,
): ReadinessCheck['status'] {
  const needsTiles = Boolean(device.config.tiles) && isRegionPending(region);
  const needsResources = region.poiFetchedAt === null;
  const refreshStatus = resources.store.getState().refreshStatuses[region.id];
  if (region.state === 'failed') {
    return 'failed';
  }
  if (!needsTiles && !needsResources) {
    return 'ready';
  }
  if (needsTiles && settings.store.getState().isLowBatteryMode) {
    return 'waitingForBattery';
  }
  if (!network.isOnline) {
    return 'waitingForNetwork';
  }
  const hasRefreshFailed = refreshStatus && refreshStatus !== 'refreshing';
  return !needsTiles && hasRefreshFailed ? 'failed' : 'downloading';
}

function checkRegion(
  dependencies: MapDependencies,
  region: MapRegion,
): ReadinessCheck {
  const { sizeBytes } = estimateRegion(region.bbox, 0);
  return {
    id: 'map',
    status: getRegionStatus(dependencies, region),
    totalBytes: sizeBytes,
    remainingBytes:
      sizeBytes * (1 - region.completedTileCount / region.tileCount),
  };
}

function describeMissingRegion({ location }: MapDependencies): ReadinessCheck {
  const position = location.store.getState().fix ?? MID_LATITUDE_POSITION;
  const { sizeBytes } = estimateRegion(getNearbyBounds(position), 0);
  return {
    id: 'map',
    status: 'missing',
    totalBytes: sizeBytes,
    remainingBytes: sizeBytes,
  };
}

/** Describes the most complete region around the phone. */
export function checkMap(dependencies: MapDependencies): ReadinessCheck {
  const checks = listLocalRegions(dependencies).map(region =>
    checkRegion(dependencies, region),
  );
  const bestCheck =
    checks.find(check => check.status === 'ready') ??
    checks.find(check => !needsAction(check)) ??
    checks[0] ??
    describeMissingRegion(dependencies);
  return dependencies.device.config.tiles
    ? bestCheck
    : { ...bestCheck, id: 'resources', totalBytes: 0, remainingBytes: 0 };
}
