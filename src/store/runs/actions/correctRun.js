import { getRunResult } from '../../../domain/runResult.js'
import {
  applyConfirmedShots,
  applyShots,
  getCountedShots,
  getExpectedShotCount,
  getRunSounds,
  hasShotAtTime
} from '../../../domain/shots.js'
import { createCodedError } from '../../../tools/errors.js'
import { isSameDisplayedTime } from '../../../tools/time.js'
import { learnFromCorrection } from '../../calibrations/index.js'
import { createPlaceholders, runTransaction } from '../../db/index.js'

/**
 * Saves the fields that `getChanges(run, createId)` returns, or nothing for null. Resolves with the run.
 * `shouldLearn` means that the change says which sounds are shots.
 */
const updateRun = (runId, getChanges, { shouldLearn } = {}) => runTransaction(async (transaction, { platform }) => {
  const previousRun = await transaction.getRecord('run', runId)
  const changes = getChanges(previousRun, platform.createId)
  if (!changes) return previousRun
  const run = await transaction.saveRecord('run', { ...changes, id: runId })
  if (shouldLearn) await learnFromCorrection(transaction, previousRun, run, platform.createId)
  return run
})

/** A correction that leaves exactly the expected shot count also clears needsShotConfirmation. */
function replaceShots (run, shots) {
  const correctedRun = applyShots(run, shots)
  const isCountExpected = getCountedShots(correctedRun).length === getExpectedShotCount(run)
  return { ...correctedRun, needsShotConfirmation: run.needsShotConfirmation && !isCountExpected }
}

/** Adds `shot`, or merges it over the shot with its id. Throws 'duplicate_shot_time' if its time is taken. */
function upsertShot (run, shot) {
  const savedShot = { ...run.shots.find(({ id }) => id === shot.id), ...shot }
  if (!savedShot.removed && hasShotAtTime(run, savedShot)) {
    throw createCodedError('duplicate_shot_time', `Run ${run.id} already has a shot at timeMs ${savedShot.timeMs}`)
  }
  return replaceShots(run, [...run.shots.filter(({ id }) => id !== shot.id), savedShot])
}

/** Adds a typed shot, or counts a sound, which then leaves `ignoredSounds`. */
export const addShot = (runId, { timeMs, peakDb }) => updateRun(runId, (run, createId) => ({
  ...upsertShot(run, { id: createId(), timeMs, peakDb }),
  ignoredSounds: run.ignoredSounds.filter(sound => !isSameDisplayedTime(sound.timeMs, timeMs))
}), { shouldLearn: true })

export const setShotRemoved = (runId, id, removed) =>
  updateRun(runId, run => upsertShot(run, { id, removed }), { shouldLearn: true })

/** Writes nothing if the shot is already displayed at `timeMs`. */
export const setShotTime = (runId, id, timeMs) => updateRun(runId, run =>
  isSameDisplayedTime(run.shots.find(shot => shot.id === id).timeMs, timeMs) ? null : upsertShot(run, { id, timeMs }))

/** Removes every shot after the first `count` that are not marked as make-up shots. */
export const keepFirstShots = (runId, count) => updateRun(runId, run => {
  const { intervals } = getRunResult(run)
  const lastShot = getCountedShots(run).filter(shot => intervals[shot.index].type !== 'makeUp')[count - 1]
  return replaceShots(run, run.shots.map(shot => ({ ...shot, removed: shot.removed || shot.index > lastShot?.index })))
})

/** Counts exactly those of the run's shots and ignored sounds whose time is in `shotTimesMs`. */
export const confirmShots = (runId, shotTimesMs) => updateRun(runId, (run, createId) => {
  const shotSounds = getRunSounds(run).filter(sound => shotTimesMs.includes(sound.timeMs))
  return applyConfirmedShots(run, shotSounds, createId)
}, { shouldLearn: true })

export const countAbortedRun = runId => updateRun(runId, run => applyShots({ ...run, status: 'complete' }, run.shots))

export const setHasUndetectedShots = (runId, hasUndetectedShots) => updateRun(runId, () => ({ hasUndetectedShots }))

/** `label` is one of SHOT_LABELS, for the interval that ends at the shot. */
export const setShotLabel = (runId, shotId, label) =>
  updateRun(runId, run => ({ shotLabels: { ...run.shotLabels, [shotId]: label } }))

/** A null `score` removes the run's hits or, if it has none, its reported points. */
export const setRunScore = (runId, score) =>
  updateRun(runId, run => score || run.score ? { score } : { reportedPoints: null })

/**
 * Records that the shooter made `madeCount` of the par-only repetitions among `runIds`; null withdraws the answer.
 * Which ones is unknown, so the longest pars count as made.
 */
export const reportParMadeCount = (runIds, madeCount) => runTransaction(async transaction => {
  const clause = `id IN (${createPlaceholders(runIds)}) AND resultKind = 'parOnly' ORDER BY parMs DESC, beepAt, id`
  for (const [index, { id }] of (await transaction.findRecords('run', clause, runIds)).entries()) {
    const parResult = index < madeCount ? 'made' : 'missed'
    await transaction.saveRecord('run', { id, reportedParResult: madeCount === null ? null : parResult })
  }
})
