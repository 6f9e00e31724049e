export const initialMigration = [
  `CREATE TABLE documents (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,
  `CREATE TABLE downloads (
    key TEXT PRIMARY KEY NOT NULL,
    job TEXT NOT NULL,
    status TEXT NOT NULL
  )`,
  `CREATE TABLE packs (
    id TEXT PRIMARY KEY NOT NULL,
    entry TEXT NOT NULL,
    installed_at INTEGER NOT NULL
  )`,
  `CREATE TABLE guides (
    id TEXT PRIMARY KEY NOT NULL,
    pack_id TEXT NOT NULL REFERENCES packs (id) ON DELETE CASCADE,
    guide TEXT NOT NULL
  )`,
  'CREATE INDEX guides_pack_id ON guides (pack_id)',
  `CREATE TABLE chunks (
    id TEXT PRIMARY KEY NOT NULL,
    guide_id TEXT NOT NULL REFERENCES guides (id) ON DELETE CASCADE,
    section_id TEXT NOT NULL,
    text TEXT NOT NULL,
    embedding BLOB,
    embedding_model_id TEXT
  )`,
  'CREATE INDEX chunks_guide_id ON chunks (guide_id)',
  `CREATE TABLE chat_messages (
    sequence INTEGER PRIMARY KEY NOT NULL,
    id TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    citations TEXT NOT NULL,
    details TEXT,
    created_at INTEGER NOT NULL
  )`,
];
