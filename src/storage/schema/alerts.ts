import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { StoredAlert } from '../../models/alert';
import type { ProviderFailure } from '../../models/alertProvider';
import { defineBytesColumn, defineJsonColumn } from './columns';

export const alertsTable = sqliteTable('alerts', {
  key: text('key').primaryKey(),
  provider: text('provider').notNull(),
  alert: defineJsonColumn<StoredAlert>('alert').notNull(),
});

export const alertProvidersTable = sqliteTable('alert_providers', {
  code: text('code').primaryKey(),
  lastOk: integer('last_ok'),
  lastError: text('last_error').$type<ProviderFailure>(),
  requestKey: text('request_key').notNull(),
});

export const alertResponsesTable = sqliteTable(
  'alert_responses',
  {
    provider: text('provider').notNull(),
    url: text('url').notNull(),
    revision: text('revision'),
    etag: text('etag'),
    lastModified: text('last_modified'),
    body: defineBytesColumn('body').notNull(),
  },
  table => [primaryKey({ columns: [table.provider, table.url] })],
);
