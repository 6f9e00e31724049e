import type { Migration } from '../migrateDatabase';
import { initialMigration } from './001-initial';
import { mapsMigration } from './002-maps';
import { alertsMigration } from './003-alerts';

/** Append only: a released migration never changes. The database version is the length. */
export const MIGRATIONS: readonly Migration[] = [
  initialMigration,
  mapsMigration,
  alertsMigration,
];
