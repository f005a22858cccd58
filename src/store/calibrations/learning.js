import { LIMITS } from '@beepmark/protocol'
import { min, range } from 'd3-array'

import { getRunResult } from '../../domain/runResult.js'
import { applyConfirmedShots, getCountedShots } from '../../domain/shots.js'
import { classifySounds, getThresholdDb, hasRejectedShots, updateProfile } from '../../timer/index.js'
import { runTransaction } from '../db/index.js'
import { overrideSensitivity } from '../timer/timerSlice.js'
import { deleteCalibrationRows, getCalibration, writeCalibration, writeLearnedProfile } from './calibrationQueries.js'
import { findReclassifiableRuns, getDetection, markReclassified, selectSoundsByTime } from './runSounds.js'

/** Returns `run` with the shots that `profile` classifies in `sounds`, or null if that result is implausible. */
function reclassifyRun (run, { sounds, options }, profile, createId) {
  const { shots } = classifySounds(sounds, { ...options, profile })
  if (shots.length === 0 || hasRejectedShots({ sounds, shots }, { ...options, profile })) return null
  const confirmedRun = applyConfirmedShots(run, shots, createId)
  const isPlausible = getRunResult(confirmedRun).extraShotCount === 0 && confirmedRun.shots.length <= LIMITS.shotsPerRun
  return isPlausible ? confirmedRun : null
}

/** Confirms each of findReclassifiableRuns whose shots `profile` finds. Returns the ids of the others. */
async function reclassifyRuns (transaction, session, { profile, createId, includesReclassified }) {
  const unresolvedRunIds = []
  for (const { run, detection } of await findReclassifiableRuns(transaction, session, { includesReclassified })) {
    const confirmedRun = reclassifyRun(run, detection, profile, createId)
    if (confirmedRun) markReclassified(transaction, await transaction.saveRecord('run', confirmedRun))
    else unresolvedRunIds.push(run.id)
  }
  return unresolvedRunIds
}

/** Returns the arguments of updateProfile for the correction from `previousRun` to `run`, or null. */
function selectExamples ({ previousRun, run, sounds, hasProfile }) {
  const previousSounds = selectSoundsByTime(sounds, getCountedShots(previousRun))
  const shotSounds = selectSoundsByTime(sounds, getCountedShots(run))
  const selectOtherSounds = shots => selectSoundsByTime(sounds, shots).filter(sound => !shotSounds.includes(sound))
  if (previousRun.needsShotConfirmation && !run.needsShotConfirmation) {
    // Confirming zero shots is also how the prompt is dismissed, so it gives no examples.
    if (shotSounds.length === 0) return null
    return { countedSounds: shotSounds, removedSounds: selectOtherSounds([...run.shots, ...run.ignoredSounds]) }
  }

  const countedSounds = shotSounds.filter(sound => !previousSounds.includes(sound))
  const removedSounds = selectOtherSounds(previousSounds)
  if (countedSounds.length + removedSounds.length === 0) return null
  if (hasProfile) return { countedSounds, removedSounds }
  // The first profile stores all of the run's shots, so the run must be confirmed and have no extra shot.
  const isAmbiguous = run.needsShotConfirmation || getRunResult(run).extraShotCount > 0
  return isAmbiguous ? null : { countedSounds: shotSounds, removedSounds: selectOtherSounds(run.shots) }
}

/** Raises `calibratedSensitivity`, if `run` was timed with it, until every shot of `run` is above the threshold. */
async function learnShotLevel (transaction, session, run, calibratedSensitivity) {
  if (calibratedSensitivity !== run.sensitivity) return
  const peakDb = min(getCountedShots(run), shot => shot.peakDb)
  const sensitivity =
    range(calibratedSensitivity, LIMITS.maxSensitivity + 1).find(value => getThresholdDb(value) <= peakDb)
  if (sensitivity > calibratedSensitivity) await writeCalibration(transaction, session, { sensitivity })
}

/** Updates the calibration from the saved correction of `previousRun` to `run`, and resolves other runs with it. */
export async function learnFromCorrection (transaction, previousRun, run, createId) {
  const session = await transaction.getRecord('session', run.sessionId)
  const detection = await getDetection(transaction, run.id)
  if (!detection || detection.options.mode !== session?.mode) return
  const { sensitivity, profile: previousProfile } = await getCalibration(transaction, session)
  await learnShotLevel(transaction, session, run, sensitivity)
  const examples = selectExamples({ previousRun, run, sounds: detection.sounds, hasProfile: previousProfile !== null })
  if (!examples) return
  const profile = updateProfile(previousProfile, examples)
  await writeLearnedProfile(transaction, session, profile)
  if (!profile || run.needsShotConfirmation) return
  // Correcting a wrong confirmation removes a sound, before or after the correct one is counted.
  const includesReclassified = !previousProfile || examples.countedSounds.length === 0
  await reclassifyRuns(transaction, session, { profile, createId, includesReclassified })
}

/** Replaces the calibration for `session` and a value set with the slider, and resolves its unconfirmed runs. */
export const saveCalibration = (session, { sensitivity, profile }) => async dispatch => {
  await dispatch(runTransaction(async (transaction, { platform: { createId } }) => {
    deleteCalibrationRows(transaction, session)
    await writeCalibration(transaction, session, { sensitivity, profile })
    const runIds = await reclassifyRuns(transaction, session, { profile, createId, includesReclassified: true })
    transaction.executeByIds('UPDATE runSounds SET isCalibrationMismatch = 0 WHERE runId', runIds)
  }))
  dispatch(overrideSensitivity({ firearmId: session.firearmId, mode: session.mode, sensitivity: null }))
}

export const deleteCalibration = session => runTransaction(transaction => deleteCalibrationRows(transaction, session))
