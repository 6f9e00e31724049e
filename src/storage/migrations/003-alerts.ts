export const alertsMigration = [
  `CREATE TABLE alerts (
    key TEXT PRIMARY KEY NOT NULL,
    provider TEXT NOT NULL,
    alert TEXT NOT NULL
  )`,
  `CREATE TABLE alert_providers (
    code TEXT PRIMARY KEY NOT NULL,
    last_ok INTEGER,
    last_error TEXT,
    request_key TEXT NOT NULL
  )`,
  `CREATE TABLE alert_responses (
    provider TEXT NOT NULL,
    url TEXT NOT NULL,
    revision TEXT,
    etag TEXT,
    last_modified TEXT,
    body BLOB NOT NULL,
    PRIMARY KEY (provider, url)
  )`,
];
