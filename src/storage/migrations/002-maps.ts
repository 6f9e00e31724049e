export const mapsMigration = [
  `CREATE TABLE map_regions (
    id TEXT PRIMARY KEY NOT NULL,
    region TEXT NOT NULL,
    is_deleted INTEGER NOT NULL
  )`,
  `CREATE TABLE map_tiles (
    key TEXT PRIMARY KEY NOT NULL,
    size_bytes INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE resource_pages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    region_id TEXT NOT NULL REFERENCES map_regions (id) ON DELETE CASCADE,
    resources TEXT NOT NULL
  )`,
  'CREATE INDEX resource_pages_region_id ON resource_pages (region_id)',
];
