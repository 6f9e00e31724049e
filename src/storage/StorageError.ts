import type { StorageFailure } from '../models/storageFailure';

export class StorageError extends Error {
  override name = 'StorageError';

  constructor(
    readonly failure: StorageFailure,
    message: string,
  ) {
    super(message);
  }
}
