import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../device/clock';
import type { MapRegion } from '../../models/mapRegion';
import type { RefreshStatus, Resource } from '../../models/resource';
import {
  listResourcePageIds,
  readResourcePage,
  replaceResources,
} from '../../storage/queries/resources';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { fetchResources } from './fetchResources';
import { OverpassError } from './OverpassError';
import { ResourceIndex } from './ResourceIndex';

export const REFRESH_AGE_MS = 7 * 24 * 3_600_000;
// Overpass asks clients to wait 30 s after a 429.
export const FIRST_RETRY_DELAY_MS = 30_000;
const CHECK_INTERVAL_MS = 3_600_000;

export interface ResourceState {
  /** Null until the stored resources have loaded. */
  index: ResourceIndex | null;
  /** By region id, as is `refreshStatuses`. */
  resourceCounts: Partial<Record<string, number>>;
  refreshStatuses: Partial<Record<string, RefreshStatus>>;
}

/** Keeps each region's resources fresh, one Overpass request at a time, and indexes them. */
export class ResourceService {
  readonly store = createStore<ResourceState>(() => ({
    index: null,
    resourceCounts: {},
    refreshStatuses: {},
  }));
  private readonly requestMutex = new Mutex();
  private readonly indexMutex = new Mutex();
  private readonly attemptTimes = new Map<string, number>();
  private cancelCheck: CancelTimer | null = null;
  private failureCount = 0;
  private isBackingOff = false;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'network' | 'storage' | 'regions'
    >,
  ) {
    const { scope, system, network, regions } = dependencies;
    const checkRegions = () => this.checkRegions();
    scope.addCleanup(
      subscribeToValue(
        regions.store,
        state => state.isLoaded && state.regions.map(({ id }) => id).join(),
        () => {
          if (regions.store.getState().isLoaded) {
            scope.runTask(() => this.rebuildIndex());
            checkRegions();
          }
        },
      ),
    );
    scope.addCleanup(
      subscribeToValue(network.store, state => state.isOnline, checkRegions),
    );
    scope.addCleanup(
      subscribeToValue(system.store, state => state.isForeground, checkRegions),
    );
  }

  /** Refreshes regardless of age. A failure appears in the store. */
  refreshRegion(regionId: string): Promise<void> {
    this.setStatus(regionId, 'refreshing');
    return this.requestMutex.runExclusive(() => this.runRefresh(regionId));
  }

  private checkRegions(): void {
    const { scope, network, regions } = this.dependencies;
    scope.runTask(() =>
      this.requestMutex.runExclusive(async () => {
        for (const region of this.sortByLastAttempt(
          regions.store.getState().regions,
        )) {
          if (network.isOnline && !this.isBackingOff && this.isStale(region)) {
            await this.runRefresh(region.id);
          }
        }
        if (!this.cancelCheck) {
          this.scheduleCheck(CHECK_INTERVAL_MS);
        }
      }),
    );
  }

  /** A region whose query always fails must not starve the others. */
  private sortByLastAttempt(regions: MapRegion[]): MapRegion[] {
    return sortBy(regions, [region => this.attemptTimes.get(region.id) ?? -1]);
  }

  private scheduleCheck(delayMs: number): void {
    this.cancelCheck?.();
    this.cancelCheck = this.dependencies.scope.setTimer(() => {
      this.cancelCheck = null;
      this.isBackingOff = false;
      this.checkRegions();
    }, delayMs);
  }

  private isStale({ poiFetchedAt }: MapRegion): boolean {
    const now = this.dependencies.device.clock.getTime();
    // The absolute value covers a fetch recorded while the clock was set in the future.
    return (
      poiFetchedAt === null || Math.abs(now - poiFetchedAt) > REFRESH_AGE_MS
    );
  }

  private async runRefresh(regionId: string): Promise<void> {
    const { device, regions, storage } = this.dependencies;
    const region = regions.getRegion(regionId);
    if (!region) {
      return;
    }
    this.attemptTimes.set(regionId, device.clock.getMonotonicTime());
    this.setStatus(regionId, 'refreshing');
    try {
      const resources = await fetchResources(this.dependencies, region);
      await replaceResources(storage.database, regionId, resources);
      await this.rebuildIndex();
      await regions.updateRegion(regionId, {
        poiFetchedAt: device.clock.getTime(),
      });
      this.failureCount = 0;
      this.setStatus(regionId, undefined);
    } catch (error) {
      this.recordFailure(regionId, error);
    }
  }

  private recordFailure(regionId: string, error: unknown): void {
    const failure =
      error instanceof OverpassError ? error.failure : 'saveFailed';
    // An unreachable server is tried again as soon as connectivity returns.
    this.isBackingOff = failure !== 'unreachable';
    this.scheduleCheck(
      Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
        CHECK_INTERVAL_MS,
      ),
    );
    this.failureCount += 1;
    this.setStatus(regionId, failure);
  }

  private setStatus(regionId: string, status: RefreshStatus | undefined): void {
    this.store.setState(({ refreshStatuses }) => ({
      refreshStatuses: { ...refreshStatuses, [regionId]: status },
    }));
  }

  private rebuildIndex(): Promise<void> {
    const { device, scope, storage } = this.dependencies;
    const { orm } = storage.database;
    // A corrupt row must not hide the resources in the others.
    const skipFailedRead = (error: unknown) => {
      scope.reportError(error);
      return [];
    };
    return this.indexMutex.runExclusive(async () => {
      const resourcesById = new Map<string, Resource>();
      const resourceCounts: ResourceState['resourceCounts'] = {};
      // Pages are read oldest first, so the newest copy of a shared resource wins.
      const pageIds = await listResourcePageIds(orm).catch(skipFailedRead);
      for (const pageId of pageIds) {
        const page = await readResourcePage(orm, pageId).catch(skipFailedRead);
        for (const resource of page) {
          resourcesById.set(resource.id, resource);
          resourceCounts[resource.regionId] =
            (resourceCounts[resource.regionId] ?? 0) + 1;
        }
        await device.clock.yieldThread();
      }
      const index = await ResourceIndex.buildIndex(
        [...resourcesById.values()],
        device.clock,
      );
      this.store.setState({ index, resourceCounts });
      scope.runTask(() => index.prepareSearch(device.clock));
    });
  }
}
