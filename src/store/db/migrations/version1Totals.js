// sessionTotals holds the sums of each session's runs, so that statistics read one row per session instead of every run.
// Triggers record the sessions whose runs changed, whichever statement changed them. Emptying that list before the
// commit recomputes each of them once, which keeps a bulk insert linear in its run count.

const SAVED_RUNS = 'runs WHERE sessionId = OLD.sessionId AND deleted = 0'
const COMPLETE_RUNS = `${SAVED_RUNS} AND status = 'complete'`

// A drill without an expected shot count is taken to have its session's most frequent one, usualShotCount.
const HAS_ALL_SHOTS = '(shotCount = 0 OR shotCount >= IFNULL(expectedShotCount, usualShotCount))'

/** By metric, a run's value if it can be a personal best, else NULL. The total of a single shot is only its first-shot time. */
export const BEST_CANDIDATE_SQL = {
  firstShot: 'CASE WHEN isStartEstimated = 0 THEN firstShotMs END',
  total: `CASE WHEN isStartEstimated = 0 AND ${HAS_ALL_SHOTS} AND shotCount <> 1 THEN totalMs END`,
  hitFactor: `CASE WHEN isStartEstimated = 0 AND ${HAS_ALL_SHOTS} THEN hitFactor END`
}

/** Part of schema version 1: a later change to a total needs a migration that also recomputes the table. */
export const SESSION_TOTALS_SCHEMA = [
  `CREATE TABLE sessionTotals (
    sessionId TEXT PRIMARY KEY NOT NULL, savedRunCount INTEGER, parOnlyRunCount INTEGER, roundCount INTEGER, runCount INTEGER,
    usualShotCount INTEGER, firstShotCount INTEGER, firstShotSumMs INTEGER, bestFirstShotMs INTEGER, bestMeasuredFirstShotMs INTEGER,
    totalCount INTEGER, totalSumMs INTEGER, bestTotalMs INTEGER,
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
      SELECT COUNT(*), usualShotCount,
        COUNT(firstShotMs), SUM(firstShotMs), MIN(firstShotMs), MIN(${BEST_CANDIDATE_SQL.firstShot}),
        COUNT(validTotalMs), SUM(validTotalMs), MIN(${BEST_CANDIDATE_SQL.total}),
        COUNT(hitFactor), SUM(hitFactor), MAX(${BEST_CANDIDATE_SQL.hitFactor}),
        SUM(splitCount), SUM(splitSumMs), MIN(bestSplitMs), SUM(sameTargetCount), SUM(sameTargetSumMs),
        SUM(transitionCount), SUM(transitionSumMs), SUM(reloadCount), SUM(reloadSumMs),
        COUNT(isParMade), SUM(isParMade)
      FROM (
        SELECT MAX(shotCount) AS usualShotCount FROM (
          SELECT shotCount FROM ${COMPLETE_RUNS} AND shotCount > 0 GROUP BY shotCount ORDER BY COUNT(*) DESC, shotCount DESC LIMIT 1
        )
      ) CROSS JOIN ${COMPLETE_RUNS}
    ) WHERE savedRunCount > 0;
  END`
]
