import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../storage/openStorage';
import { readDocument, writeDocument } from '../../storage/queries/documents';
import type { Dependencies } from '../app/services';

const DOCUMENT_KEY = 'tourniquet';
const stateSchema = z.object({ appliedAt: z.number().nullable() });

/** Records when a tourniquet was applied: in memory at once, and in storage when it is open. */
export class TourniquetService {
  readonly store = createStore<z.infer<typeof stateSchema>>(() => ({
    appliedAt: null,
  }));
  private storage: Storage | null = null;

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope'>,
  ) {}

  /** A time recorded before storage opened replaces the stored one. */
  async attachStorage(storage: Storage): Promise<void> {
    const storedState = await readDocument(
      storage.database.orm,
      DOCUMENT_KEY,
      stateSchema,
    );
    this.storage = storage;
    const { appliedAt } = this.store.getState();
    if (appliedAt !== null) {
      this.dependencies.scope.runTask(() => this.saveTime(appliedAt));
    } else if (storedState) {
      this.store.setState(storedState);
    }
  }

  /** Rejects if the time cannot be saved; it then lasts until exit. */
  recordTime(): Promise<void> {
    return this.saveTime(this.dependencies.device.clock.getTime());
  }

  clearTime(): Promise<void> {
    return this.saveTime(null);
  }

  private async saveTime(appliedAt: number | null): Promise<void> {
    this.store.setState({ appliedAt });
    if (this.storage) {
      await writeDocument(this.storage.database.orm, DOCUMENT_KEY, {
        appliedAt,
      });
    }
  }
}
