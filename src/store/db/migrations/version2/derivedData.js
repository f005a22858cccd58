import { updateDerivedColumns } from '../../derivedData.js'
import { REFRESH_TOTALS_STATEMENTS } from '../../derivedDataSql.js'
import { decodeRecord } from '../../recordTables.js'

const PAGE_ROW_COUNT = 1000

const VERSION_1_OBJECTS = {
  TRIGGER: ['markStaleOnRunInsert', 'markStaleOnRunUpdate', 'markStaleOnRunDelete', 'refreshSessionTotals'],
  INDEX: ['sessionsByFirearm', 'sessionsByDrill', 'comparableSessions', 'runMetricsBySession'],
  TABLE: ['sessionTotals']
}

// This step calls current code, which writes the current schema's columns. A later version that adds a derived column
// must therefore move REBUILD_STEPS to the end of its own steps.
async function rebuildDerivedColumns (transaction) {
  for (const entity of ['session', 'run']) {
    // In rowid order, each database page is read and written once.
    const sql = `SELECT rowid, * FROM ${entity}s WHERE rowid > ? AND NOT deleted ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`
    let rows = []
    do {
      rows = await transaction.query(sql, [rows.at(-1)?.rowid ?? 0])
      for (const row of rows) updateDerivedColumns(transaction, entity, decodeRecord(entity, row))
    } while (rows.length === PAGE_ROW_COUNT)
  }
}

const REBUILD_STEPS = [
  rebuildDerivedColumns,
  'INSERT OR IGNORE INTO staleSessions SELECT sessionId FROM runs',
  ...REFRESH_TOTALS_STATEMENTS
]

export const DERIVED_DATA_STEPS = [
  ...Object.entries(VERSION_1_OBJECTS).flatMap(([type, names]) => names.map(name => `DROP ${type} ${name}`)),
  'ALTER TABLE sessions ADD COLUMN day TEXT',
  'ALTER TABLE sessions ADD COLUMN dayOffsetMinutes INTEGER',
  ...['resultKind TEXT', 'validFirstShotMs INTEGER', 'isBestEligible INTEGER', 'comparedShotCount INTEGER',
    'comparedDistance TEXT'].map(column => `ALTER TABLE runs ADD COLUMN ${column}`),
  `CREATE TABLE sessionTotals (
    sessionId TEXT PRIMARY KEY NOT NULL, lastBeepAt TEXT, savedRunCount INTEGER, runCount INTEGER, roundCount INTEGER,
    firstShotCount INTEGER, firstShotSumMs INTEGER, minFirstShotMs INTEGER, minMeasuredFirstShotMs INTEGER,
    minSplitMs INTEGER, maxHitFactor REAL, splitCount INTEGER, splitSumMs INTEGER,
    sameTargetCount INTEGER, sameTargetSumMs INTEGER, transitionCount INTEGER, transitionSumMs INTEGER,
    reloadCount INTEGER, reloadSumMs INTEGER, minParMs INTEGER, parRunCount INTEGER, parMadeCount INTEGER,
    parOnlyRunCount INTEGER, reportedRunCount INTEGER, reportedMadeCount INTEGER, maxParMs INTEGER,
    sameTargetRunCount INTEGER, transitionRunCount INTEGER, reloadRunCount INTEGER, unconfirmedRunCount INTEGER,
    comparedShotCount INTEGER, comparedDistance TEXT, totalCount INTEGER, totalSumMs INTEGER, bestTotalMs INTEGER
  ) WITHOUT ROWID`,
  `CREATE TABLE comparisonTotals (
    sessionId TEXT NOT NULL, comparedShotCount INTEGER NOT NULL, comparedDistance TEXT NOT NULL,
    totalCount INTEGER, totalSumMs INTEGER, hitFactorCount INTEGER, hitFactorSum REAL,
    bestFirstShotMs INTEGER, bestTotalMs INTEGER, bestHitFactor REAL,
    runCount INTEGER, firstShotCount INTEGER, firstShotSumMs INTEGER,
    sameTargetCount INTEGER, sameTargetSumMs INTEGER, sameTargetRunCount INTEGER,
    transitionCount INTEGER, transitionSumMs INTEGER, transitionRunCount INTEGER,
    reloadCount INTEGER, reloadSumMs INTEGER, reloadRunCount INTEGER,
    minParOnlyMs INTEGER, parOnlyRunCount INTEGER, reportedRunCount INTEGER, reportedMadeCount INTEGER,
    PRIMARY KEY (sessionId, comparedShotCount, comparedDistance)
  )`,
  `CREATE TABLE comparisonValues (
    sessionId TEXT NOT NULL, comparedShotCount INTEGER NOT NULL, comparedDistance TEXT NOT NULL,
    firstShotValues TEXT, totalValues TEXT, hitFactorValues TEXT,
    sameTargetValues TEXT, transitionValues TEXT, reloadValues TEXT,
    PRIMARY KEY (sessionId, comparedShotCount, comparedDistance)
  )`,
  ...REBUILD_STEPS,
  'CREATE INDEX sessionTotalsByLastBeep ON sessionTotals (lastBeepAt)',
  // The columns after `id` cover the filters and results of Stats.
  'CREATE INDEX sessionsByDay ON sessions (deleted, day, date, id, isGuest, mode, firearmId, drillKey)',
  'CREATE INDEX sessionsByFirearm ON sessions (deleted, firearmId, day, date, id, isGuest, mode, drillKey)',
  'CREATE INDEX sessionsByDrill ON sessions (deleted, drillKey, day, date, id, isGuest, mode, firearmId)',
  `CREATE INDEX comparableSessions ON sessions (
    deleted, drillKey, firearmId, mode, day, date, id, isGuest, drillType
  )`
]
