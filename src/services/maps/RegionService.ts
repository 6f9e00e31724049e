import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import type { BoundingBox } from '../../models/geometry';
import type { Coordinates } from '../../models/location';
import {
  estimateRegion,
  getNearbyBounds,
  isRegionPending,
  MAX_REGION_NAME_LENGTH,
  type MapRegion,
  type PauseReason,
  type RegionFailure,
  type RegionRefusal,
} from '../../models/mapRegion';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../models/tile';
import { isDiskFull } from '../../storage/isDiskFull';
import type { Orm } from '../../storage/Database';
import {
  markRegionDeleted,
  readRegions,
  sumTileBytes,
  writeRegion,
} from '../../storage/queries/maps';
import { sumResourceBytes } from '../../storage/queries/resources';
import { convertToString } from '../../utils/bytes';
import { RegionQueue, type RegionDependencies } from './RegionQueue';

const NO_PROGRESS = { completedTileCount: 0, blankTileCount: 0, sizeBytes: 0 };

export interface RegionState {
  isLoaded: boolean;
  /** Oldest first. */
  regions: MapRegion[];
  /** Why pending regions are not downloading. */
  pauseReason: PauseReason | null;
  /** True while the files of a deleted region are being removed. */
  isPurging: boolean;
}

export class RegionService {
  readonly store = createStore<RegionState>(() => ({
    isLoaded: false,
    regions: [],
    pauseReason: null,
    isPurging: false,
  }));
  private readonly mutex = new Mutex();
  private readonly orm: Orm;
  private readonly queue: RegionQueue;

  constructor(private readonly dependencies: RegionDependencies) {
    this.orm = dependencies.storage.database.orm;
    this.queue = new RegionQueue(dependencies, this);
    dependencies.scope.runTask(() =>
      this.mutex.runExclusive(async () => {
        const regions = await readRegions(this.orm, { isDeleted: false }).catch(
          error => dependencies.scope.reportError(error),
        );
        this.store.setState({ isLoaded: true, regions: regions ?? [] });
        this.queue.scheduleJobs();
      }),
    );
  }

  private get regions(): MapRegion[] {
    return this.store.getState().regions;
  }

  getRegion(regionId: string): MapRegion | undefined {
    return this.regions.find(region => region.id === regionId);
  }

  /** Queues the download. Resolves to the reason for a refusal, or to null. */
  addRegion(name: string, bbox: BoundingBox): Promise<RegionRefusal | null> {
    const { device, storage } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const { tileCount, sizeBytes, refusal } = estimateRegion(
        bbox,
        this.regions.length,
      );
      if (refusal) {
        return refusal;
      }
      if (
        await isDiskFull(
          storage.plaintextFiles,
          device.config.tiles ? sizeBytes : 0,
        )
      ) {
        return 'diskFull';
      }
      const region: MapRegion = {
        id: convertToString(device.cryptography.getRandomBytes(8), 'hex'),
        name: this.createUniqueName(name),
        bbox,
        zoomMin: MIN_TILE_ZOOM,
        zoomMax: MAX_TILE_ZOOM,
        tileCount,
        ...NO_PROGRESS,
        state: 'queued',
        failure: null,
        poiFetchedAt: null,
      };
      await writeRegion(this.orm, region);
      this.store.setState({ regions: [...this.regions, region] });
      this.queue.scheduleJobs();
      return null;
    });
  }

  /** Adds the region of `getNearbyBounds`, or retries it if it exists. */
  addNearbyRegion(position: Coordinates): Promise<RegionRefusal | null> {
    const bbox = getNearbyBounds(position);
    const existingRegion = this.regions.find(region =>
      isEqual(region.bbox, bbox),
    );
    return existingRegion
      ? this.retryRegion(existingRegion.id).then(() => null)
      : this.addRegion(t('regions.nearbyName'), bbox);
  }

  /** Resumes a failed download. For a complete one, verifies every tile and fetches the bad ones. */
  async retryRegion(regionId: string): Promise<void> {
    const region = this.getRegion(regionId);
    if (!region || isRegionPending(region)) {
      return;
    }
    const isComplete = region.completedTileCount === region.tileCount;
    await this.updateRegion(regionId, {
      state: 'queued',
      failure: null,
      ...(isComplete && NO_PROGRESS),
    });
    this.queue.scheduleJobs();
  }

  /** The tile files are purged in the background, or at the next launch. */
  async deleteRegion(regionId: string): Promise<void> {
    const region = this.getRegion(regionId);
    if (!region) {
      return;
    }
    try {
      // A full disk cannot store the tombstone until the files are gone.
      await markRegionDeleted(this.orm, regionId).catch(() =>
        this.queue.purgeImmediately(region),
      );
      this.store.setState({
        regions: this.regions.filter(({ id }) => id !== regionId),
      });
    } finally {
      this.queue.restartJobs();
    }
  }

  updateRegion(regionId: string, changes: Partial<MapRegion>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const region = this.getRegion(regionId);
      if (region) {
        await writeRegion(this.orm, { ...region, ...changes });
        this.publishChanges(regionId, changes);
      }
    });
  }

  /** Shows the failure even when a full disk cannot store it. */
  async markFailed(regionId: string, failure: RegionFailure): Promise<void> {
    const changes = { state: 'failed', failure } as const;
    await this.updateRegion(regionId, changes).catch(() =>
      this.publishChanges(regionId, changes),
    );
  }

  /** Tiles and resources. A shared tile counts once. */
  async readUsedBytes(): Promise<number> {
    return (await sumTileBytes(this.orm)) + (await sumResourceBytes(this.orm));
  }

  private publishChanges(regionId: string, changes: Partial<MapRegion>): void {
    this.store.setState({
      regions: this.regions.map(region =>
        region.id === regionId ? { ...region, ...changes } : region,
      ),
    });
  }

  private createUniqueName(requestedName: string): string {
    const baseName =
      requestedName
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, MAX_REGION_NAME_LENGTH) || t('regions.defaultName');
    const existingNames = new Set(this.regions.map(region => region.name));
    let name = baseName;
    for (let suffix = 2; existingNames.has(name); suffix += 1) {
      name = `${baseName} ${suffix}`;
    }
    return name;
  }
}
