import { createCodedError } from '../../../tools/errors.js'
import { getRunResult } from '../../../domain/runResult.js'
import { applyShots, getCountedShots } from '../../../domain/shots.js'
import { toCentiseconds } from '../../../tools/time.js'
import { createPlaceholders, runTransaction } from '../../db/index.js'

/**
 * Adds `shot`, or merges it over the shot with its id. Rejects with code 'duplicate_shot_time' if another counted shot
 * has that time.
 */
const saveShot = (runId, shot) => runTransaction(async (transaction, { platform }) => {
  const run = await transaction.getRecord('run', runId)
  const savedShot = { id: platform.createId(), ...run.shots.find(({ id }) => id === shot.id), ...shot }
  const otherShots = run.shots.filter(({ id }) => id !== savedShot.id)

  const isAtSameTime = ({ timeMs }) => toCentiseconds(timeMs) === toCentiseconds(savedShot.timeMs)
  if (!savedShot.removed && getCountedShots({ shots: otherShots }).some(isAtSameTime)) {
    throw createCodedError('duplicate_shot_time', `Run ${runId} already has a shot at timeMs ${savedShot.timeMs}`)
  }
  return transaction.saveRecord('run', applyShots(run, [...otherShots, savedShot]))
})

export const addShot = (runId, { timeMs, peakDb }) => saveShot(runId, { timeMs, peakDb })
export const setShotTime = (runId, shotId, timeMs) => saveShot(runId, { id: shotId, timeMs })
export const setShotRemoved = (runId, shotId, removed) => saveShot(runId, { id: shotId, removed })

/** A null `score` removes the run's score. */
export const setRunScore = (runId, score) =>
  runTransaction(transaction => transaction.saveRecord('run', { id: runId, score }))

/**
 * Records that the shooter made `madeCount` of the par-only repetitions among `runIds`; null withdraws the answer.
 * Which ones is unknown, so the longest pars count as made.
 */
export const reportParMadeCount = (runIds, madeCount) => runTransaction(async transaction => {
  const clause = `id IN (${createPlaceholders(runIds)}) ORDER BY parMs DESC, beepAt, id`
  const runs = (await transaction.findRecords('run', clause, runIds)).filter(
    run => getRunResult(run).kind === 'parOnly'
  )
  for (const [index, run] of runs.entries()) {
    const parResult = index < madeCount ? 'made' : 'missed'
    const reportedParResult = madeCount === null ? null : parResult
    if (reportedParResult !== run.reportedParResult)
      await transaction.saveRecord('run', { id: run.id, reportedParResult })
  }
})
