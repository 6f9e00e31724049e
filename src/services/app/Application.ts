import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device';
import type { StorageFailure } from '../../models/storageFailure';
import { isDiskFull } from '../../storage/isDiskFull';
import { openStorage, type Storage } from '../../storage/openStorage';
import { StorageError } from '../../storage/StorageError';
import { writeWipeMarker } from '../../storage/wipeMarker';
import { subscribeToValue } from '../../utils/subscribeToValue';
import { deleteOverlayFiles } from '../maps/OverlayCache';
import {
  attachStorage,
  createCoreServices,
  type CoreServices,
} from './coreServices';
import { Scope } from './Scope';
import { createServices, type Services } from './services';

/** The longest that the launch screen waits for storage before SOS is shown without it. */
const LAUNCH_TIMEOUT_MS = 1000;

export interface ApplicationState {
  /** Increases on every wipe, which replaces all services. */
  generation: number;
  isLaunching: boolean;
  core: CoreServices;
  services: Services | null;
  storageFailure: StorageFailure | null;
}

/** Starts the services in two stages, without React, and restarts them after a wipe. */
export class Application {
  readonly store: StoreApi<ApplicationState>;
  private readonly storageMutex = new Mutex();

  constructor(private readonly device: Device) {
    this.store = createStore(() => this.createInitialState(0));
  }

  /** Opens storage and starts stage two. Never rejects; call it again to retry after a failure. */
  openStorage(): Promise<void> {
    return this.storageMutex.runExclusive(() => this.startServices());
  }

  /** Erases the stick and deletes the database; opening storage then erases the rest. */
  wipeAllData(): Promise<{ isStickErased: boolean }> {
    return this.storageMutex.runExclusive(async () => {
      // A failed write must not stop the wipe; deleting the database also commits it.
      await writeWipeMarker(this.device.fileSystem).catch(
        this.device.diagnostics.logError,
      );
      // Early, because stopping the services closes the stick's connection.
      const isStickErased = await this.store
        .getState()
        .core.stick.unpairStick();
      try {
        // A database that fails to close must still be deleted.
        await this.stopServices().catch(this.device.diagnostics.logError);
        await this.device.databaseDriver.deleteDatabase();
      } finally {
        this.store.setState(
          this.createInitialState(this.store.getState().generation + 1),
        );
        await this.startServices();
      }
      const { storageFailure } = this.store.getState();
      if (storageFailure) {
        throw new Error(`Wipe is incomplete: storageFailure=${storageFailure}`);
      }
      return { isStickErased };
    });
  }

  async stopServices(): Promise<void> {
    const { core, services } = this.store.getState();
    core.scope.close();
    await services?.storage.close();
  }

  private createInitialState(generation: number): ApplicationState {
    const scope = new Scope(this.device.clock, error => {
      this.device.diagnostics.logError(error);
      core.crashReports.recordError(error);
    });
    const core = createCoreServices(this.device, scope, {
      isAfterWipe: generation > 0,
    });
    scope.setTimer(
      () => this.store.setState({ isLaunching: false }),
      LAUNCH_TIMEOUT_MS,
    );
    return {
      generation,
      isLaunching: true,
      core,
      services: null,
      storageFailure: null,
    };
  }

  private async startServices(): Promise<void> {
    const { core, services } = this.store.getState();
    if (services) {
      return;
    }
    this.store.setState({ storageFailure: null });
    let storage: Storage | undefined;
    try {
      storage = await openStorage(this.device);
      await attachStorage(core, storage);
      this.store.setState({
        services: createServices(core, storage),
        isLaunching: false,
      });
      this.subscribeToReadFailure(core.scope, storage);
    } catch (error) {
      await Promise.allSettled([
        storage?.close(),
        // OverlayCache, which deletes these plaintext files at launch, did not start.
        deleteOverlayFiles(this.device.fileSystem),
      ]);
      this.store.setState({
        storageFailure: await this.classifyFailure(error),
        isLaunching: false,
      });
    }
  }

  /** The services keep running, because the rest of the database is still readable. */
  private subscribeToReadFailure(scope: Scope, { database }: Storage): void {
    scope.addCleanup(
      subscribeToValue(
        database.store,
        state => state.hasReadFailed,
        hasReadFailed => {
          if (hasReadFailed) {
            this.store.setState({ storageFailure: 'databaseDamaged' });
          }
        },
      ),
    );
  }

  private async classifyFailure(error: unknown): Promise<StorageFailure> {
    if (error instanceof StorageError) {
      return error.failure;
    }
    const isFull = await isDiskFull(this.device.fileSystem).catch(() => false);
    return isFull ? 'diskFull' : 'databaseUnreadable';
  }
}
