// sessionTotals holds the sums of each session's runs, so that statistics read one row per session instead of every run.
// Triggers record the sessions whose runs changed, whichever statement changed them. Emptying that list before the
// commit recomputes each of them once, which keeps a bulk insert linear in its run count.
export const REFRESH_SESSION_TOTALS = 'DELETE FROM staleSessions'

const SAVED_RUNS = 'runs WHERE sessionId = OLD.sessionId AND deleted = 0'

/** Part of schema version 1: a later change to a total needs a migration that also recomputes the table. */
export const SESSION_TOTALS_SCHEMA = [
  `CREATE TABLE sessionTotals (
    sessionId TEXT PRIMARY KEY NOT NULL, savedRunCount INTEGER, parOnlyRunCount INTEGER, roundCount INTEGER, runCount INTEGER,
    firstShotCount INTEGER, firstShotSumMs INTEGER, bestFirstShotMs INTEGER, isBestFirstShotEstimated INTEGER,
    totalCount INTEGER, totalSumMs INTEGER, bestTotalMs INTEGER, isBestTotalEstimated INTEGER,
    hitFactorCount INTEGER, hitFactorSum REAL, bestHitFactor REAL,
    splitCount INTEGER, splitSumMs INTEGER, bestSplitMs INTEGER, sameTargetCount INTEGER, sameTargetSumMs INTEGER,
    transitionCount INTEGER, transitionSumMs INTEGER, reloadCount INTEGER, reloadSumMs INTEGER,
    parRunCount INTEGER, parMadeCount INTEGER
  ) WITHOUT ROWID`,
  'CREATE TABLE staleSessions (sessionId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  // BEFORE, because INSERT OR REPLACE removes the previous row without firing the delete trigger.
  `CREATE TRIGGER markStaleOnRunInsert BEFORE INSERT ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions SELECT NEW.sessionId UNION ALL SELECT sessionId FROM runs WHERE id = NEW.id;
  END`,
  `CREATE TRIGGER markStaleOnRunUpdate AFTER UPDATE ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions VALUES (OLD.sessionId), (NEW.sessionId);
  END`,
  `CREATE TRIGGER markStaleOnRunDelete AFTER DELETE ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions VALUES (OLD.sessionId);
  END`,
  `CREATE TRIGGER refreshSessionTotals AFTER DELETE ON staleSessions BEGIN
    DELETE FROM sessionTotals WHERE sessionId = OLD.sessionId;
    INSERT INTO sessionTotals SELECT OLD.sessionId, * FROM (
      SELECT COUNT(*) AS savedRunCount, SUM(status = 'noShots' AND parMs IS NOT NULL),
        TOTAL(CASE WHEN shotCount = 0 AND status = 'complete' THEN expectedShotCount ELSE shotCount END)
      FROM ${SAVED_RUNS}
    ), (
      SELECT COUNT(*),
        COUNT(firstShotMs), SUM(firstShotMs), MIN(firstShotMs),
        MIN(firstShotMs) IS NOT MIN(CASE WHEN isStartEstimated = 0 THEN firstShotMs END),
        COUNT(validTotalMs), SUM(validTotalMs), MIN(validTotalMs),
        MIN(validTotalMs) IS NOT MIN(CASE WHEN isStartEstimated = 0 THEN validTotalMs END),
        COUNT(hitFactor), SUM(hitFactor), MAX(hitFactor),
        SUM(splitCount), SUM(splitSumMs), MIN(bestSplitMs), SUM(sameTargetCount), SUM(sameTargetSumMs),
        SUM(transitionCount), SUM(transitionSumMs), SUM(reloadCount), SUM(reloadSumMs),
        COUNT(isParMade), SUM(isParMade)
      FROM ${SAVED_RUNS} AND status = 'complete'
    ) WHERE savedRunCount > 0;
  END`
]
