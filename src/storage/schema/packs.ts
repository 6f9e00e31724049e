import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Guide } from '../../models/guide';
import type { CatalogEntry } from '../../models/pack';
import { defineBytesColumn, defineJsonColumn } from './columns';

export const packsTable = sqliteTable('packs', {
  id: text('id').primaryKey(),
  entry: defineJsonColumn<CatalogEntry>('entry').notNull(),
  installedAt: integer('installed_at').notNull(),
});

export const guidesTable = sqliteTable('guides', {
  id: text('id').primaryKey(),
  packId: text('pack_id').notNull(),
  guide: defineJsonColumn<Guide>('guide').notNull(),
});

export const chunksTable = sqliteTable('chunks', {
  id: text('id').primaryKey(),
  guideId: text('guide_id').notNull(),
  sectionId: text('section_id').notNull(),
  text: text('text').notNull(),
  embedding: defineBytesColumn('embedding'),
  embeddingModelId: text('embedding_model_id'),
});
