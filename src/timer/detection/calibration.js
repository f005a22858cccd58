import { createShotDetector } from './shotDetector.js'
import { MAX_SENSITIVITY, MIN_SENSITIVITY, getThresholdDb } from './thresholds.js'

export const CALIBRATION_SHOT_COUNT = 3

/**
 * Listens to three shots and proposes the sensitivity that separates them from the surroundings.
 *
 * `getResult()` may be called at any time and returns `{ shotCount, sensitivity, reason }`:
 * `sensitivity` is 1 to 10 with `reason` null, or null with `reason` 'tooFewShots' or 'noSeparation'.
 */
export function createCalibration ({ sampleRate, mode }) {
  const detector = createShotDetector({ sampleRate, mode, sensitivity: MAX_SENSITIVITY })
  detector.setStart({ beepIndex: null, countFromIndex: 0, parMs: null })
  const peaksDb = []

  function processSamples (samples) {
    peaksDb.push(...detector.processSamples(samples).map(impulse => impulse.peakDb))
  }

  function getResult () {
    const shotCount = Math.min(peaksDb.length, CALIBRATION_SHOT_COUNT)
    if (shotCount < CALIBRATION_SHOT_COUNT) return { shotCount, sensitivity: null, reason: 'tooFewShots' }
    for (let sensitivity = MIN_SENSITIVITY; sensitivity <= MAX_SENSITIVITY; sensitivity++) {
      const count = peaksDb.filter(peakDb => peakDb > getThresholdDb(sensitivity)).length
      if (count === CALIBRATION_SHOT_COUNT) return { shotCount, sensitivity, reason: null }
    }
    return { shotCount, sensitivity: null, reason: 'noSeparation' }
  }

  return { processSamples, getResult }
}
