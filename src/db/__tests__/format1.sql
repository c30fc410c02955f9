-- A database as format 1 wrote it. Never edit this: later versions must open it as it is.
PRAGMA user_version = 1;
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
INSERT INTO scans VALUES ('salt', '2027-01-07T20:45:07.120Z', '2027-01-07T20:45:07.317Z', 'advanced', 'confirmed', NULL, 'Sodium chloride', 'Sigma-Aldrich', 'S9888-500G', 'SLCD1234', '2026-03-31', '2026-03', 500, 'g', '["lotNumber"]', 'v1', NULL, '{"readingId":"d0b888b1-f3b8-4193-8408-7d2b08f82fcd","notes":{"reagentName":{"confirmed":true},"manufacturer":{"confirmed":true},"catalogNumber":{"confirmed":true},"lotNumber":{"doubt":"readerUnsure","alternatives":[]},"expirationDate":{"confirmed":true},"quantity":{"confirmed":true}},"dismissedMetadata":[]}', 'SIGMA-ALDRICH
Sodium chloride
S9888  500 g
Lot SLCD1234
Exp 2026-03
QC Passed', 'sodium chloride
sigmaaldrich
s9888500g
slcd1234
lotslcd1234
exp202603
qc passed');
INSERT INTO scan_images VALUES ('salt-0', 'salt', 'photos/salt-0.jpg', 'thumbnails/salt-0.jpg', 0, 4, 3, 1);
INSERT INTO scan_images VALUES ('salt-1', 'salt', 'photos/salt-1.jpg', 'thumbnails/salt-1.jpg', 1, 4, 3, 1);
INSERT INTO scan_images VALUES ('salt-2', 'salt', 'photos/salt-2.jpg', 'thumbnails/salt-2.jpg', 2, 4, 3, 1);
INSERT INTO metadata_items VALUES ('c5916e83-b522-4930-ac32-47c3f7c37498', 'salt', 0, 'qc_stamp', 'QC', 'Passed', 'confirmed');
INSERT INTO readings VALUES (1, 'd0b888b1-f3b8-4193-8408-7d2b08f82fcd', 'salt', '2027-01-07T20:45:07.160Z', 3, '{"rawText":"SIGMA-ALDRICH\nSodium chloride\nS9888  500 g\nLot SLCD1234\nExp 2026-03\nQC Passed","reagentName":"Sodium chloride","manufacturer":"Sigma-Aldrich","catalogNumber":"S9888","lotNumber":"SLCD1234","expirationRaw":"2026-03","quantity":500,"unit":"g","metadata":[{"kind":"qc_stamp","label":"QC","value":"Passed"}],"uncertain":["lotNumber"],"modelVersion":"v1"}');
INSERT INTO changes VALUES (1, 'salt', '2027-01-07T20:45:07.317Z', 'edit', 'catalogNumber', 'S9888', 'S9888-500G');
INSERT INTO changes VALUES (2, 'salt', '2027-01-07T20:45:07.317Z', 'edit', 'status', 'extracted', 'confirmed');
INSERT INTO unsaved_edits VALUES ('salt', '{"values":{"reagentName":"Sodium chloride","manufacturer":"Sigma-Aldrich","catalogNumber":"S9888-500G","lotNumber":"SLCD1234","expirationDate":"2026-03-31","expirationRaw":"2026-03","quantity":500,"unit":"g"},"entries":{"quantity":"250"},"notes":{"reagentName":{"confirmed":true},"manufacturer":{"confirmed":true},"catalogNumber":{"confirmed":true},"lotNumber":{"doubt":"readerUnsure","alternatives":[]},"expirationDate":{"confirmed":true},"quantity":{"confirmed":true}},"metadata":[],"dismissedMetadata":[{"kind":"qc_stamp","label":"QC","value":"Passed"}],"readingId":"d0b888b1-f3b8-4193-8408-7d2b08f82fcd","rawText":"SIGMA-ALDRICH\nSodium chloride\nS9888  500 g\nLot SLCD1234\nExp 2026-03\nQC Passed","modelVersion":"v1"}');
INSERT INTO export_jobs VALUES ('3a568ca2-3806-439f-a0d9-83d2d27a423a', '2027-01-07T20:45:07.329Z', 'json', 'exports/3a568ca2-3806-439f-a0d9-83d2d27a423a/reagents_20270107_2045.json', 1, '["salt"]');
INSERT INTO settings VALUES ('defaultMode', '"advanced"');
INSERT INTO settings VALUES ('dateFormat', '"dmy"');
INSERT INTO settings VALUES ('keepImages', 'false');
