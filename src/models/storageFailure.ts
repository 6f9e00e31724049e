export type StorageFailure =
  | 'keystoreUnavailable'
  | 'keyMissing'
  | 'databaseUnreadable'
  | 'databaseTooNew'
  | 'diskFull';
