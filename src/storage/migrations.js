// A released script never changes, so it holds literal values and refers to no constant.
const VERSION_1 = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  unit TEXT NOT NULL CHECK (unit IN ('ft', 'm')),
  altitudeFt INTEGER NOT NULL CHECK (altitudeFt BETWEEN 0 AND 10000),
  altitudeSource TEXT NOT NULL CHECK (altitudeSource IN ('manual', 'gps')),
  gauge TEXT CHECK (gauge IN ('dial', 'weighted')),
  dialErrorPsi INTEGER NOT NULL CHECK (dialErrorPsi BETWEEN -3 AND 3),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  locale TEXT,
  shelfLifeMonths INTEGER NOT NULL
    CHECK (shelfLifeMonths BETWEEN 1 AND 24),
  disclaimerAcceptedAt INTEGER,
  isLocationDenied INTEGER NOT NULL CHECK (isLocationDenied IN (0, 1)),
  needsAltitudeConfirmation INTEGER NOT NULL CHECK (needsAltitudeConfirmation IN (0, 1)),
  lastBackupAt INTEGER,
  pendingPhotoBatchId TEXT,
  labelSheetId TEXT
) STRICT;

CREATE TABLE session (
  id TEXT PRIMARY KEY,
  recipeId TEXT NOT NULL,
  pack TEXT CHECK (pack IN ('hot', 'raw')),
  jarSize TEXT CHECK (jarSize IN ('halfPint', 'pint', 'quart')),
  jarCount INTEGER NOT NULL CHECK (jarCount BETWEEN 1 AND 30),
  altitudeFt INTEGER NOT NULL CHECK (altitudeFt BETWEEN 0 AND 10000),
  gauge TEXT CHECK (gauge IN ('dial', 'weighted')),
  dialErrorPsi INTEGER NOT NULL DEFAULT 0 CHECK (dialErrorPsi BETWEEN -3 AND 3),
  method TEXT NOT NULL CHECK (method IN ('waterBath', 'pressure')),
  processMinutes INTEGER CHECK (processMinutes > 0),
  psi REAL CHECK (psi > 0),
  stepIndex INTEGER NOT NULL CHECK (stepIndex BETWEEN 0 AND 6),
  checklist TEXT NOT NULL CHECK (json_valid(checklist)),
  state TEXT NOT NULL CHECK (state IN ('active', 'finished', 'abandoned')),
  timerStartedAt INTEGER,
  timerEndsAt INTEGER,
  timerPausedRemainingSec INTEGER CHECK (timerPausedRemainingSec >= 0),
  idleSince INTEGER,
  alarmDismissedAt INTEGER,
  notificationId TEXT,
  processEndedAt INTEGER,
  lot TEXT CHECK (length(lot) <= 20),
  restartCount INTEGER NOT NULL DEFAULT 0 CHECK (restartCount >= 0),
  startedAt INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX activeSession ON session (state) WHERE state = 'active';

CREATE TABLE batch (
  id TEXT PRIMARY KEY,
  sessionId TEXT UNIQUE REFERENCES session (id) ON DELETE SET NULL,
  recipeId TEXT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  date TEXT NOT NULL CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
  pack TEXT CHECK (pack IN ('hot', 'raw')),
  jarSize TEXT CHECK (jarSize IN ('halfPint', 'pint', 'quart')),
  jarCount INTEGER NOT NULL CHECK (jarCount BETWEEN 1 AND 30),
  altitudeFt INTEGER CHECK (altitudeFt BETWEEN 0 AND 10000),
  gauge TEXT CHECK (gauge IN ('dial', 'weighted')),
  method TEXT CHECK (method IN ('waterBath', 'pressure')),
  processMinutes INTEGER CHECK (processMinutes > 0),
  psi REAL CHECK (psi > 0),
  restartCount INTEGER NOT NULL DEFAULT 0 CHECK (restartCount >= 0),
  sealState TEXT NOT NULL CHECK (sealState IN ('pending', 'checked')),
  processEndedAt INTEGER,
  finishedAt INTEGER NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('local', 'imported')),
  lot TEXT NOT NULL DEFAULT '' CHECK (length(lot) <= 20),
  notes TEXT NOT NULL DEFAULT '' CHECK (length(notes) <= 2000),
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX batchByDate ON batch (date, finishedAt, id);
CREATE INDEX pendingBatchByFinishedAt ON batch (finishedAt) WHERE sealState = 'pending';

CREATE TABLE jarSeal (
  batchId TEXT NOT NULL REFERENCES batch (id) ON DELETE CASCADE,
  jarIndex INTEGER NOT NULL CHECK (jarIndex >= 0 AND jarIndex < 30),
  sealed INTEGER CHECK (sealed IN (0, 1)),
  PRIMARY KEY (batchId, jarIndex)
) STRICT, WITHOUT ROWID;

CREATE TABLE photo (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batch (id) ON DELETE CASCADE,
  fileUri TEXT NOT NULL UNIQUE CHECK (fileUri NOT GLOB '*/*'),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photoByBatch ON photo (batchId, createdAt);

CREATE TABLE pantryItem (
  id TEXT PRIMARY KEY,
  batchId TEXT UNIQUE REFERENCES batch (id) ON DELETE SET NULL,
  recipeId TEXT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  jarSize TEXT CHECK (jarSize IN ('halfPint', 'pint', 'quart')),
  jarsLeft INTEGER NOT NULL CHECK (jarsLeft BETWEEN 0 AND 30),
  location TEXT NOT NULL DEFAULT '' CHECK (length(location) <= 40),
  bestBy TEXT NOT NULL CHECK (bestBy GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
  reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
  reminderNotificationId TEXT,
  locationKey TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX pantryItemByLocation ON pantryItem (locationKey, bestBy, id);
CREATE INDEX stockedPantryItemByBestBy ON pantryItem (bestBy, jarsLeft, reminderOn)
  WHERE jarsLeft > 0;
`;

// The script at index N upgrades schema version N to N + 1.
const MIGRATIONS = [VERSION_1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(`Database schema version ${schemaVersion} is newer than version ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

export async function getSchemaVersion(connection) {
  const row = await connection.getFirstAsync('PRAGMA user_version');
  return row.user_version;
}

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion > migrations.length) throw new NewerSchemaError(storedVersion);

  for (let version = storedVersion; version < migrations.length; version += 1) {
    const script = `${migrations[version]}; PRAGMA user_version = ${version + 1};`;
    await connection.withTransactionAsync(() => connection.execAsync(script));
  }
}
