import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { TileSource, TileSourceName } from '../device/mapView';
import type { BoundingBox } from '../models/geometry';
import { estimateRegion, type RegionEstimate } from '../models/mapRegion';
import type { RegionState } from '../services/maps/RegionService';
import type { ResourceState } from '../services/resources/ResourceService';
import { useServices } from './appStore';
import { useIsOnline } from './networkStore';

export function useRegionStore<Value>(
  selector: (state: RegionState) => Value,
): Value {
  return useStore(useServices().regions.store, selector);
}

export function useResourceStore<Value>(
  selector: (state: ResourceState) => Value,
): Value {
  return useStore(useServices().resources.store, selector);
}

export function useRegionEstimate(
  bbox: BoundingBox | null,
): RegionEstimate | null {
  const regionCount = useRegionStore(state => state.regions.length);
  return bbox && estimateRegion(bbox, regionCount);
}

/** Changes when a region changes state, and at each tenth of a download. */
function useRegionRevision(): string {
  return useRegionStore(({ regions }) =>
    regions
      .map(({ id, state, completedTileCount, tileCount }) => [
        id,
        state,
        Math.floor((10 * completedTileCount) / tileCount),
      ])
      .join(),
  );
}

export function useTileSource(name: TileSourceName): TileSource {
  const { tiles, system } = useServices();
  const regionRevision = useRegionRevision();
  const isOnline = useIsOnline();
  // Leaving the foreground purges the overlay cache, which the view must then fill again.
  const isForeground = useStore(system.store, state => state.isForeground);
  const revision = [regionRevision, isOnline, isForeground].join();
  return useMemo(
    () => ({ ...tiles.createTileSource(name), revision }),
    [tiles, name, revision],
  );
}

/** Bytes of tiles and resources; null while loading. */
export function useMapStorageBytes(): number | null {
  const { regions, scope } = useServices();
  const regionRevision = useRegionRevision();
  const isPurging = useRegionStore(state => state.isPurging);
  const resourceIndex = useResourceStore(state => state.index);
  const [byteCount, setByteCount] = useState<number | null>(null);
  useEffect(() => {
    scope.runTask(async () => setByteCount(await regions.readUsedBytes()));
  }, [regions, scope, regionRevision, isPurging, resourceIndex]);
  return byteCount;
}
