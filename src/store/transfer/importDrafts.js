import { buildRuns, processItems, scaleProgress } from '../../csv/index.js'
import { getDrills } from '../drills/index.js'
import { createContextFingerprint, formatIdPrefix } from './fingerprints.js'
import { clearRepeatedIds } from './importIds.js'

// The latest `{ options, drafts }` of each table. The drafts of a large file take over 100 MB, so no screen holds them,
// and they are released before those of other options are built.
const cachesByTable = new WeakMap()

/** The result of `buildRuns`, in which each run has a unique `exportedId`, or else a `fingerprint` and `idPrefix`. */
export async function loadDrafts ({ database, platform }, table, options, onProgress) {
  if (cachesByTable.get(table)?.options === options) return cachesByTable.get(table).drafts
  cachesByTable.delete(table)

  const buildOptions = { ...options, nowMs: platform.clock.getTime(), drills: await getDrills(database) }
  const drafts = await buildRuns(table, buildOptions, scaleProgress(onProgress, 0, 0.9))
  const runs = drafts.sessions.flatMap(session => session.runs)
  clearRepeatedIds([...drafts.sessions, ...runs])
  await processItems(runs.filter(run => !run.exportedId), run => {
    run.fingerprint = createContextFingerprint(run.context, run.minuteOfDay)
    run.idPrefix = formatIdPrefix(run.fingerprint, run)
  }, scaleProgress(onProgress, 0.9, 1))

  cachesByTable.set(table, { options, drafts })
  return drafts
}
