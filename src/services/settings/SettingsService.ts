import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../../models/settings';
import type { Storage } from '../../storage/openStorage';
import { readDocument, writeDocument } from '../../storage/queries/documents';
import type { Scope } from '../app/Scope';
import type { Dependencies } from '../app/services';

const DOCUMENT_KEY = 'settings';
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export class SettingsService {
  readonly store: StoreApi<Settings>;
  private storage: Storage | null = null;
  private changesBeforeStorage: Partial<Settings> = {};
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
    const storedSettings = await readDocument(
      storage.database.orm,
      DOCUMENT_KEY,
      settingsSchema,
    );
    this.storage = storage;
    this.store.setState({ ...storedSettings, ...this.changesBeforeStorage });
    if (Object.keys(this.changesBeforeStorage).length > 0) {
      this.scope.runTask(() => this.updateSettings(this.changesBeforeStorage));
    }
  }

  /** Applies `changes` at once. Rejects if they cannot be saved; they then last until exit. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.store.setState(changes);
    if (this.storage) {
      await writeDocument(
        this.storage.database.orm,
        DOCUMENT_KEY,
        this.store.getState(),
      );
    } else {
      Object.assign(this.changesBeforeStorage, changes);
    }
  }
}
