import { median } from 'd3-array'

import { getMaxAttackPower } from './onsetFinder.js'

const BLOCK_MS = 100
const MAX_BLOCK_COUNT = 20
// The tail of an impulse or of the beep is not a part of the noise.
const EXCLUDED_MS = 500

/** Tracks the background noise, `delayMs` behind the newest frame so that the sound being measured is left out. */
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

  /** Returns the median over the recent blocks of their strongest attack. */
  const getNoisePower = () => noisePower

  return { trackFrame, excludeSound, getNoisePower }
}
