import { clampNumber } from '../tools/numbers.js'
import { convertAmplitudeToDb } from './detection/units.js'

const LEVEL_FLOOR_DB = -60

/** Returns the largest magnitude in `samples` from `startIndex` on. */
export function getPeakAmplitude (samples, startIndex = 0) {
  const { length } = samples
  let max = 0
  let min = 0
  for (let index = startIndex; index < length; index++) {
    const sample = samples[index]
    if (sample > max) max = sample
    else if (sample < min) min = sample
  }
  return Math.max(max, -min)
}

/** Maps dBFS to the scale of the meter and the envelope: 0 at -60 dBFS or less, 1 at full scale. */
export function convertDbToLevel (db) {
  return clampNumber(1 - db / LEVEL_FLOOR_DB, 0, 1)
}

export function convertAmplitudeToLevel (amplitude) {
  return convertDbToLevel(convertAmplitudeToDb(amplitude))
}
