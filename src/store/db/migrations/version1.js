import { SESSION_TOTALS_SCHEMA } from './version1Totals.js'

// Released: these statements never change.
export const VERSION_1 = [
  `CREATE TABLE firearms (
      id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, caliber TEXT NOT NULL, division TEXT NOT NULL,
      archived INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    )`,
  `CREATE TABLE drills (
      id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, description TEXT NOT NULL, expectedShotCount INTEGER,
      reloadShots TEXT NOT NULL, transitionShots TEXT NOT NULL, parMs INTEGER, distance INTEGER, distanceUnit TEXT NOT NULL,
      repetitionCount INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    )`,
  `CREATE TABLE sessions (
      id TEXT PRIMARY KEY NOT NULL, deleted INTEGER NOT NULL, firearmId TEXT, drillType TEXT NOT NULL, drillKey TEXT NOT NULL,
      date TEXT NOT NULL, mode TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
      location TEXT NOT NULL, setup TEXT NOT NULL, notes TEXT NOT NULL
    )`,
  // Each starts with `deleted`: without statistics, the planner takes any index that does over one that only saves a sort.
  // The columns after `id` cover the filters and results of Stats.
  'CREATE INDEX sessionsByDate ON sessions (deleted, date, id, mode, firearmId, drillKey)',
  'CREATE INDEX sessionsByFirearm ON sessions (deleted, firearmId, date, id, mode, drillKey)',
  'CREATE INDEX sessionsByDrill ON sessions (deleted, drillKey, date, id, mode, firearmId)',
  'CREATE INDEX comparableSessions ON sessions (deleted, drillKey, firearmId, mode, date, id, drillType)',
  `CREATE TABLE runs (
      id TEXT PRIMARY KEY NOT NULL, deleted INTEGER NOT NULL, sessionId TEXT NOT NULL, shotMode TEXT NOT NULL,
      sensitivity INTEGER, startDelayMs INTEGER, beepAt TEXT NOT NULL, firstShotMs INTEGER, totalMs INTEGER,
      status TEXT NOT NULL, source TEXT NOT NULL, isStartEstimated INTEGER NOT NULL, expectedShotCount INTEGER, parMs INTEGER,
      shotCount INTEGER NOT NULL, validTotalMs INTEGER,
      splitCount INTEGER NOT NULL, splitSumMs INTEGER NOT NULL, bestSplitMs INTEGER,
      sameTargetCount INTEGER NOT NULL, sameTargetSumMs INTEGER NOT NULL,
      transitionCount INTEGER NOT NULL, transitionSumMs INTEGER NOT NULL,
      reloadCount INTEGER NOT NULL, reloadSumMs INTEGER NOT NULL, hitFactor REAL, isParMade INTEGER,
      updatedAt TEXT NOT NULL, reloadShots TEXT NOT NULL, transitionShots TEXT NOT NULL, score TEXT, shots TEXT NOT NULL
    )`,
  'CREATE INDEX runsBySession ON runs (sessionId, deleted, beepAt, id)',
  // Covers the per-run values of the quartiles, so that they never read the wide rows that hold the shots.
  `CREATE INDEX runMetricsBySession ON runs (
      sessionId, deleted, status, firstShotMs, validTotalMs, hitFactor,
      sameTargetCount, sameTargetSumMs, transitionCount, transitionSumMs, reloadCount, reloadSumMs
    )`,
  ...SESSION_TOTALS_SCHEMA,
  `CREATE TABLE photos (
      id TEXT PRIMARY KEY NOT NULL, sessionId TEXT NOT NULL, remoteKey TEXT, width INTEGER NOT NULL, height INTEGER NOT NULL,
      createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    )`,
  'CREATE INDEX photosBySession ON photos (sessionId)',

  // One item per record. sessionId is the session that the item counts against in History.
  // A null payload stands for the stored run.
  `CREATE TABLE outbox (
      id TEXT PRIMARY KEY NOT NULL, entity TEXT NOT NULL, entityId TEXT NOT NULL, sessionId TEXT, op TEXT NOT NULL,
      pushOrder INTEGER NOT NULL, updatedAt TEXT NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, nextTryAt TEXT,
      state TEXT NOT NULL DEFAULT 'pending', errorCode TEXT, errorMessage TEXT, payload TEXT,
      UNIQUE (entity, entityId)
    )`,
  'CREATE INDEX outboxBySession ON outbox (sessionId, state)',
  'CREATE INDEX outboxBySchedule ON outbox (state, nextTryAt, pushOrder)',

  // Device-only data has its own tables, so that replacing a synced record cannot overwrite it.
  'CREATE TABLE properties (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  `CREATE TABLE photoFiles (
      photoId TEXT PRIMARY KEY NOT NULL, localUri TEXT NOT NULL, uploadState TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0, nextTryAt TEXT,
      state TEXT NOT NULL DEFAULT 'pending', errorCode TEXT, errorMessage TEXT
    )`,
  'CREATE INDEX photoFilesBySchedule ON photoFiles (state, nextTryAt)',
  'CREATE TABLE runEnvelopes (runId TEXT PRIMARY KEY NOT NULL, binMs REAL NOT NULL, levels TEXT NOT NULL, candidates TEXT NOT NULL)',
  // firearmId is '' for sessions without a firearm.
  'CREATE TABLE calibrations (firearmId TEXT NOT NULL, mode TEXT NOT NULL, sensitivity INTEGER NOT NULL, PRIMARY KEY (firearmId, mode))'
]
