export type StorageFailure =
  | 'keystoreUnavailable'
  | 'keyMissing'
  | 'databaseUnreadable'
  /** Storage is open, but a query could not read its rows. */
  | 'databaseDamaged'
  | 'databaseTooNew'
  | 'diskFull';
