import { median } from 'd3-array'

import { getMaxAttackPower } from './onsetFinder.js'

const BLOCK_MS = 100
const MAX_BLOCK_COUNT = 20
// The duration after an impulse or the beep that is excluded from noisePower.
const EXCLUDED_MS = 500

/** Estimates the background noise power, lagging the newest frame by `delayMs` to exclude the sound being measured. */
export function createNoiseTracker (history, { delayMs }) {
  const blockPowers = []
  let noisePower = 0
  let excludedFrame = -Infinity

  /** Call after each frame that is added to the history. */
  function trackFrame () {
    const endFrame = history.getFrameCount() - delayMs
    if (endFrame % BLOCK_MS !== 0 || endFrame <= 0) return
    const startFrame = endFrame - BLOCK_MS
    if (endFrame > excludedFrame && startFrame < excludedFrame + EXCLUDED_MS) return
    if (blockPowers.push(getMaxAttackPower(history, startFrame, endFrame)) > MAX_BLOCK_COUNT) blockPowers.shift()
    noisePower = median(blockPowers)
  }

  function excludeSound (onsetIndex) {
    excludedFrame = onsetIndex / history.frameLength
  }

  /** Returns the median of the maximum attack powers of the last MAX_BLOCK_COUNT blocks. */
  const getNoisePower = () => noisePower

  return { trackFrame, excludeSound, getNoisePower }
}
