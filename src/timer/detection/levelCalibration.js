import { LIMITS } from '@beepmark/protocol'

import { createImpulseDetector } from './impulseDetector.js'
import { getThresholdDb } from './thresholds.js'

export const CALIBRATION_SHOT_COUNT = 3

// Below every sensitivity's threshold, so that a click too faint to be timed is still noticed.
const LISTENING_THRESHOLD_DB = -50
// The least distance of a proposed threshold from the weakest shot and from the loudest other impulse.
const MIN_MARGIN_DB = 2
// Room for later shots to be quieter, where the surroundings allow it.
const PREFERRED_MARGIN_DB = 10
// In live fire, an impulse this far below the loudest is a neighbor's shot or handling noise. Clicks vary more.
const MAX_SHOT_SPREAD_DB = { live: 10, dry: Infinity }

function findSensitivity (weakestShotDb, loudestOtherDb) {
  const idealThresholdDb = Math.max(weakestShotDb - PREFERRED_MARGIN_DB, (weakestShotDb + loudestOtherDb) / 2)
  const getDistanceDb = sensitivity => Math.abs(getThresholdDb(sensitivity) - idealThresholdDb)
  let bestSensitivity = null
  for (let sensitivity = LIMITS.minSensitivity; sensitivity <= LIMITS.maxSensitivity; sensitivity++) {
    const thresholdDb = getThresholdDb(sensitivity)
    if (Math.min(weakestShotDb - thresholdDb, thresholdDb - loudestOtherDb) < MIN_MARGIN_DB) continue
    if (bestSensitivity === null || getDistanceDb(sensitivity) < getDistanceDb(bestSensitivity))
      bestSensitivity = sensitivity
  }
  return bestSensitivity
}

/**
 * Listens to three shots and proposes the sensitivity that separates them from the surroundings.
 * The loudest impulses are taken to be the shots, so `shotCount` falls when a much louder one arrives.
 *
 * `getResult()` may be called at any time and returns `{ shotCount, sensitivity, reason }`:
 * `sensitivity` is 1 to 10 with `reason` null, or null with `reason` 'tooFewShots' or 'noSeparation'.
 */
export function createCalibration ({ sampleRate, mode }) {
  const detector = createImpulseDetector({ sampleRate, mode, minPeakDb: LISTENING_THRESHOLD_DB })
  detector.setStart({ countFromIndex: 0 })
  let loudestPeaksDb = []

  function processSamples (samples) {
    const peaksDb = detector.processSamples(samples).map(impulse => impulse.peakDb)
    loudestPeaksDb = [...loudestPeaksDb, ...peaksDb].sort((a, b) => b - a).slice(0, CALIBRATION_SHOT_COUNT + 1)
  }

  function getResult () {
    const shotPeaksDb = loudestPeaksDb
      .slice(0, CALIBRATION_SHOT_COUNT)
      .filter(peakDb => loudestPeaksDb[0] - peakDb <= MAX_SHOT_SPREAD_DB[mode])
    const shotCount = shotPeaksDb.length
    if (shotCount < CALIBRATION_SHOT_COUNT) return { shotCount, sensitivity: null, reason: 'tooFewShots' }
    const sensitivity = findSensitivity(shotPeaksDb.at(-1), loudestPeaksDb[CALIBRATION_SHOT_COUNT] ?? -Infinity)
    return { shotCount, sensitivity, reason: sensitivity === null ? 'noSeparation' : null }
  }

  return { processSamples, getResult }
}
