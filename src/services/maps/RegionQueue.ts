import { Mutex } from 'async-mutex';
import {
  isRegionPending,
  type MapRegion,
  type PauseReason,
} from '../../models/mapRegion';
import { readRegions } from '../../storage/queries/maps';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import {
  classifyRegionFailure,
  downloadRegionTiles,
  purgeRegion,
} from './regionJobs';
import type { RegionService } from './RegionService';

export type RegionDependencies = Dependencies<
  'device' | 'scope' | 'settings' | 'network' | 'storage'
>;

/** Runs purges and downloads one at a time, so that they never race over a shared tile. */
export class RegionQueue {
  private readonly mutex = new Mutex();
  private controller = new AbortController();

  constructor(
    private readonly dependencies: RegionDependencies,
    private readonly regions: Pick<
      RegionService,
      'store' | 'updateRegion' | 'markFailed'
    >,
  ) {
    const { scope, settings, network } = dependencies;
    const restartJobs = () => this.restartJobs();
    scope.addCleanup(() => this.controller.abort());
    scope.addCleanup(
      subscribeToValue(network.store, state => state.isOnline, restartJobs),
    );
    scope.addCleanup(
      subscribeToValue(
        settings.store,
        state => state.isLowBatteryMode,
        restartJobs,
      ),
    );
  }

  /** Runs every pending job after the current one. */
  scheduleJobs(): void {
    const { signal } = this.controller;
    this.dependencies.scope.runTask(() =>
      this.mutex.runExclusive(() => this.runJobs(signal)),
    );
  }

  /** Aborts the current download, which later resumes from its checkpoint. */
  restartJobs(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.publishPauseReason(null);
    this.scheduleJobs();
  }

  /** Purges a region that has no tombstone. The caller must then call `restartJobs`. */
  purgeImmediately(region: MapRegion): Promise<void> {
    this.controller.abort();
    return this.mutex.runExclusive(() =>
      purgeRegion(this.dependencies.storage, region),
    );
  }

  private findBlockingReason(): PauseReason | null {
    const { device, settings, network } = this.dependencies;
    if (!device.config.tiles) {
      return 'noTileSource';
    }
    if (settings.store.getState().isLowBatteryMode) {
      return 'lowBattery';
    }
    return network.isOnline ? null : 'offline';
  }

  private publishPauseReason(backoffReason: PauseReason | null): void {
    this.regions.store.setState({
      pauseReason: this.findBlockingReason() ?? backoffReason,
    });
  }

  private async runJobs(signal: AbortSignal): Promise<void> {
    const { scope, storage } = this.dependencies;
    for (const region of await readRegions(storage.database.orm, {
      isDeleted: true,
    })) {
      this.regions.store.setState({ isPurging: true });
      await purgeRegion(storage, region).catch(error =>
        scope.reportError(error),
      );
      this.regions.store.setState({ isPurging: false });
    }
    while (!signal.aborted && !this.findBlockingReason()) {
      const region = this.regions.store
        .getState()
        .regions.find(isRegionPending);
      if (!region) {
        return;
      }
      await this.runDownload(region, signal);
    }
  }

  private async runDownload(
    region: MapRegion,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await downloadRegionTiles(this.dependencies, region, {
        signal,
        onBackoff: reason => this.publishPauseReason(reason),
        saveChanges: changes => this.regions.updateRegion(region.id, changes),
      });
    } catch (error) {
      if (!signal.aborted) {
        const failure = await classifyRegionFailure(
          error,
          this.dependencies.storage,
        );
        await this.regions.markFailed(region.id, failure);
      }
    }
  }
}
