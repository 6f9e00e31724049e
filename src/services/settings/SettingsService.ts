import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../../models/settings';
import type { Storage } from '../../storage/openStorage';
import type { Scope } from '../app/Scope';
import type { Dependencies } from '../app/services';
import { readSettings, writeSettings } from './storedSettings';

const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export class SettingsService {
  readonly store: StoreApi<Settings>;
  private storage: Storage | null = null;
  private changesBeforeStorage: Partial<Settings> = {};
  private readonly writeMutex = new Mutex();
  private readonly scope: Scope;

  constructor({ device, scope }: Dependencies<'device' | 'scope'>) {
    this.scope = scope;
    const isImperial = IMPERIAL_REGION_CODES.includes(
      device.system.getRegionCode() ?? '',
    );
    this.store = createStore(() =>
      settingsSchema.parse({ units: isImperial ? 'imperial' : 'metric' }),
    );
  }

  async attachStorage(storage: Storage): Promise<void> {
    const storedSettings = await readSettings(storage);
    this.storage = storage;
    this.store.setState({ ...storedSettings, ...this.changesBeforeStorage });
    if (Object.keys(this.changesBeforeStorage).length > 0) {
      this.scope.runTask(() => this.updateSettings(this.changesBeforeStorage));
    }
  }

  /** Applies `changes` at once. Rejects if they cannot be saved; they then last until exit. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const { storage } = this;
    this.store.setState(changes);
    if (storage) {
      await this.writeMutex.runExclusive(() =>
        writeSettings(storage, this.store.getState(), changes),
      );
    } else {
      Object.assign(this.changesBeforeStorage, changes);
    }
  }
}
