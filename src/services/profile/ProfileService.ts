import { createStore } from 'zustand/vanilla';
import {
  EMPTY_PROFILE,
  profileSchema,
  type Profile,
} from '../../models/profile';
import type { Storage } from '../../storage/openStorage';
import { readDocument, writeDocument } from '../../storage/queries/documents';

const DOCUMENT_KEY = 'profile';

/** The medical profile, which is kept in the encrypted database. */
export class ProfileService {
  readonly store = createStore<Profile>(() => EMPTY_PROFILE);
  private storage: Storage | null = null;

  async attachStorage(storage: Storage): Promise<void> {
    const profile = await readDocument(
      storage.database.orm,
      DOCUMENT_KEY,
      profileSchema,
    );
    this.storage = storage;
    this.store.setState(profile ?? EMPTY_PROFILE);
  }

  /** Rejects, and changes nothing, when `draft` is invalid or cannot be written. */
  async saveProfile(draft: Profile): Promise<void> {
    const profile = profileSchema.parse(draft);
    if (!this.storage) {
      throw new Error('saveProfile requires open storage');
    }
    await writeDocument(this.storage.database.orm, DOCUMENT_KEY, profile);
    this.store.setState(profile);
  }
}
