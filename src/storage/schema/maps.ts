import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MapRegion } from '../../models/mapRegion';
import type { Resource } from '../../models/resource';
import { defineJsonColumn } from './columns';

export const mapRegionsTable = sqliteTable('map_regions', {
  id: text('id').primaryKey(),
  region: defineJsonColumn<MapRegion>('region').notNull(),
  /** A tombstone: the row remains until the region's tile files are gone. */
  isDeleted: integer('is_deleted', { mode: 'boolean' }).notNull(),
});

export const mapTilesTable = sqliteTable('map_tiles', {
  key: text('key').primaryKey(),
  /** 0 when the server has no such tile; there is then no file. */
  sizeBytes: integer('size_bytes').notNull(),
});

export const resourcePagesTable = sqliteTable('resource_pages', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  regionId: text('region_id').notNull(),
  resources: defineJsonColumn<Resource[]>('resources').notNull(),
});
