import type { ZodType } from 'zod';
import type { Storage } from './openStorage';
import { readDocument, writeDocument } from './queries/documents';

interface DocumentOptions<Value> {
  key: string;
  schema: ZodType<Value>;
  getValue(): Value;
  onError(error: unknown): void;
  onWriteFinished?(isSaved: boolean): void;
}

/** A best-effort copy of in-memory state, for services that must keep working without storage. */
export class PersistedDocument<Value extends object> {
  private storage: Storage | null = null;
  private isDirty = false;
  private isWriting = false;

  constructor(private readonly options: DocumentOptions<Value>) {}

  /** Passes the stored value, if readable, to `restoreValue` before any write can replace it. */
  async attachStorage(
    storage: Storage,
    restoreValue: (value: Value) => void,
  ): Promise<void> {
    const { key, schema, onError } = this.options;
    const value = await readDocument(storage.database.orm, key, schema).catch(
      onError,
    );
    if (value) {
      restoreValue(value);
    }
    this.storage = storage;
    this.writeChanges();
  }

  /** Returns at once. Calls made during a write are coalesced into one more write. */
  saveValue(): void {
    this.isDirty = true;
    this.writeChanges();
  }

  private async writeChanges(): Promise<void> {
    const { key, getValue, onError, onWriteFinished } = this.options;
    if (!this.storage || this.isWriting) {
      return;
    }
    this.isWriting = true;
    while (this.isDirty) {
      this.isDirty = false;
      try {
        await writeDocument(this.storage.database.orm, key, getValue());
        onWriteFinished?.(true);
      } catch (error) {
        onError(error);
        onWriteFinished?.(false);
      }
    }
    this.isWriting = false;
  }
}
