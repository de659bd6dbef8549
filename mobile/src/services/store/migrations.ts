/** The store's version is the number of these that it has run. A release adds to the end and edits none. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE visits (
     nurse_id TEXT NOT NULL, order_id TEXT NOT NULL, record TEXT NOT NULL, settled_at INTEGER,
     PRIMARY KEY (nurse_id, order_id)
   );
   CREATE TABLE outbox (
     id TEXT PRIMARY KEY, nurse_id TEXT NOT NULL, order_id TEXT NOT NULL, position INTEGER NOT NULL,
     item TEXT NOT NULL, synced INTEGER NOT NULL, refusal TEXT
   );
   CREATE TABLE drafts (
     nurse_id TEXT NOT NULL, order_id TEXT NOT NULL, name TEXT NOT NULL, value TEXT NOT NULL, saved_at INTEGER NOT NULL,
     PRIMARY KEY (nurse_id, order_id, name)
   );
   CREATE TABLE saved_copies (
     nurse_id TEXT NOT NULL, key TEXT NOT NULL, data TEXT NOT NULL, saved_at INTEGER NOT NULL,
     PRIMARY KEY (nurse_id, key)
   );
   CREATE TABLE images (
     name TEXT PRIMARY KEY, nurse_id TEXT NOT NULL, order_id TEXT NOT NULL, saved_at INTEGER NOT NULL
   );
   CREATE TABLE blobs (name TEXT PRIMARY KEY, bytes BLOB NOT NULL);`,
];
