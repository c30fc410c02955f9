/** Append-only once released. A migration's position, counted from 1, is its format version. */
export const MIGRATIONS = [
  `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    errorMessage TEXT,
    reagentName TEXT,
    manufacturer TEXT,
    catalogNumber TEXT,
    lotNumber TEXT,
    expirationDate TEXT,
    expirationRaw TEXT,
    quantity REAL,
    unit TEXT,
    uncertainFields TEXT NOT NULL DEFAULT '[]',
    modelVersion TEXT,
    photosRemovedAt TEXT,
    review TEXT NOT NULL DEFAULT '{}',
    rawText TEXT NOT NULL DEFAULT '',
    searchText TEXT NOT NULL DEFAULT ''
  );
  -- Holds the search text, so that a search reads no row but those that it lists.
  CREATE INDEX scans_by_age ON scans (createdAt, id, searchText);
  CREATE INDEX scans_by_status ON scans (status);
  CREATE INDEX scans_by_lot ON scans (upper(replace(lotNumber, ' ', '')));

  CREATE TABLE scan_images (
    id TEXT PRIMARY KEY NOT NULL,
    scanId TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    localUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    "order" INTEGER NOT NULL CHECK ("order" BETWEEN 0 AND 4),
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL
  );
  CREATE INDEX scan_images_by_scan ON scan_images (scanId, "order");

  CREATE TABLE metadata_items (
    id TEXT PRIMARY KEY NOT NULL,
    scanId TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    position INTEGER NOT NULL,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    value TEXT NOT NULL,
    standing TEXT NOT NULL
  );
  CREATE INDEX metadata_items_by_scan ON metadata_items (scanId, position);

  CREATE TABLE readings (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    scanId TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    photoCount INTEGER NOT NULL,
    reply TEXT NOT NULL
  );
  CREATE INDEX readings_by_scan ON readings (scanId);
  CREATE TRIGGER readings_are_final BEFORE UPDATE ON readings
    BEGIN SELECT RAISE(ABORT, 'History cannot be edited'); END;

  CREATE TABLE changes (
    sequence INTEGER PRIMARY KEY,
    scanId TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    cause TEXT NOT NULL,
    subject TEXT NOT NULL,
    oldValue TEXT,
    newValue TEXT
  );
  CREATE INDEX changes_by_scan ON changes (scanId);
  CREATE TRIGGER changes_are_final BEFORE UPDATE ON changes
    BEGIN SELECT RAISE(ABORT, 'History cannot be edited'); END;

  CREATE TABLE unsaved_edits (
    scanId TEXT PRIMARY KEY NOT NULL REFERENCES scans ON DELETE CASCADE,
    worksheet TEXT NOT NULL
  );

  CREATE TABLE export_jobs (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    format TEXT NOT NULL,
    fileUri TEXT NOT NULL,
    includeRaw INTEGER NOT NULL,
    scanIds TEXT NOT NULL
  );

  CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
];
