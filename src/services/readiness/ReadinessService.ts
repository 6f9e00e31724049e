import { isEqual, sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { MapRegion, RegionRefusal } from '../../models/mapRegion';
import {
  findPendingStatus,
  isRegionCheck,
  needsAction,
  type ReadinessCheck,
  type ReadinessCheckId,
} from '../../models/readiness';
import { listLocalRegions } from './checkMap';
import {
  CHECKED_SERVICES,
  listChecks,
  type ReadinessDependencies,
} from './listChecks';

export interface ReadinessState {
  checks: ReadinessCheck[];
  /** Of the current batch of downloads, from 0 to 1. */
  progress: number;
  /** Why the requested region has not been added. */
  regionRequestStatus: 'locating' | 'noPosition' | RegionRefusal | null;
}

// Resources have no known size, so a pending batch can have all of its counted bytes.
const MAX_PENDING_PROGRESS = 0.99;

/** Derives what is missing for offline use from the other services. Stores nothing. */
export class ReadinessService {
  readonly store = createStore<ReadinessState>(() => ({
    checks: [],
    progress: 0,
    regionRequestStatus: null,
  }));
  /** Finished downloads stay here until all have finished, so progress never decreases. */
  private readonly batchIds = new Set<ReadinessCheckId>();

  constructor(private readonly dependencies: ReadinessDependencies) {
    for (const name of CHECKED_SERVICES) {
      dependencies.scope.addCleanup(
        dependencies[name].store.subscribe(() => this.updateChecks()),
      );
    }
    this.updateChecks();
  }

  /** Prompts for each missing permission in turn, then starts every missing download. */
  async resolveAllChecks(): Promise<void> {
    const { permissions, bluetooth } = this.dependencies;
    const ids = this.store
      .getState()
      .checks.filter(needsAction)
      .map(check => check.id);
    if (ids.includes('notifications')) {
      await permissions.requestPermission('notifications');
    }
    if (ids.some(isRegionCheck)) {
      await permissions.requestPermission('location');
    }
    // Last, because this does not wait for the answer to "Turn on Bluetooth?".
    if (ids.includes('bluetooth')) {
      await bluetooth.requestEnable();
    }
    await Promise.all([
      ids.includes('guides') && this.resolveCheck('guides'),
      ids.includes('models') && this.resolveCheck('models'),
      ids.some(isRegionCheck) && this.downloadLocalRegion(),
    ]);
  }

  async resolveCheck(id: Exclude<ReadinessCheckId, 'profile'>): Promise<void> {
    const { permissions, bluetooth, packs, languageModels } = this.dependencies;
    switch (id) {
      case 'guides':
        return packs.installAllPacks();
      case 'map':
      case 'resources':
        await permissions.requestPermission('location');
        return this.downloadLocalRegion();
      case 'models':
        return languageModels.downloadMissingModels();
      case 'bluetooth':
        return permissions.isGranted('bluetooth')
          ? bluetooth.requestEnable()
          : permissions.enablePermission('bluetooth');
      case 'notifications':
        return permissions.enablePermission('notifications');
    }
  }

  private async downloadLocalRegion(): Promise<void> {
    const [region] = listLocalRegions(this.dependencies);
    if (region) {
      await this.retryRegion(region);
    } else if (this.store.getState().regionRequestStatus !== 'locating') {
      await this.addLocalRegion();
    }
  }

  private async retryRegion(region: MapRegion): Promise<void> {
    const { regions, resources } = this.dependencies;
    if (region.state === 'failed') {
      await regions.retryRegion(region.id);
    }
    if (region.poiFetchedAt === null) {
      await resources.refreshRegion(region.id);
    }
  }

  private async addLocalRegion(): Promise<void> {
    const { location, regions } = this.dependencies;
    let regionRequestStatus: ReadinessState['regionRequestStatus'] = null;
    this.store.setState({ regionRequestStatus: 'locating' });
    try {
      const fix =
        location.store.getState().fix ?? (await location.requestFix());
      regionRequestStatus = fix
        ? await regions.addNearbyRegion(fix)
        : 'noPosition';
    } finally {
      this.store.setState({ regionRequestStatus });
    }
  }

  private updateChecks(): void {
    const checks = listChecks(this.dependencies);
    if (isEqual(checks, this.store.getState().checks)) {
      return;
    }
    const pendingChecks = checks.filter(({ status }) =>
      findPendingStatus([status]),
    );
    if (pendingChecks.length === 0) {
      this.batchIds.clear();
    }
    pendingChecks.forEach(({ id }) => this.batchIds.add(id));
    this.store.setState({ checks, progress: this.computeProgress(checks) });
  }

  private computeProgress(checks: ReadinessCheck[]): number {
    const batch = checks.filter(({ id }) => this.batchIds.has(id));
    const totalBytes = sumBy(batch, check => check.totalBytes);
    const remainingBytes = sumBy(batch, check => check.remainingBytes);
    return totalBytes === 0
      ? 0
      : Math.min(MAX_PENDING_PROGRESS, 1 - remainingBytes / totalBytes);
  }
}
