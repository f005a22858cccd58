import { ATTACK_MS } from './onsetFinder.js'
import { convertDbToAmplitude, convertPowerToDb } from './units.js'

const QUIET_MS = 1000
const BLOCK_MS = 100
const MAX_BLOCK_COUNT = 20
// The tail of a shot or of the beep is not a part of the surroundings.
const EXCLUDED_MS = 500

/** Follows the surroundings, `delayMs` behind the newest frame so that the sound being judged is left out. */
export function createNoiseTracker (history, { thresholdDb, delayMs }) {
  const threshold = convertDbToAmplitude(thresholdDb)
  const blocks = []
  let maxAttackPower = 0
  let lastLoudFrame = -Infinity
  let excludedFrame = -Infinity

  function closeBlock (endFrame) {
    const startFrame = endFrame - BLOCK_MS
    const isExcluded = endFrame > excludedFrame && startFrame < excludedFrame + EXCLUDED_MS
    if (!isExcluded) blocks.push({ maxAttackPower, isLoud: lastLoudFrame >= startFrame })
    if (blocks.length > MAX_BLOCK_COUNT) blocks.shift()
    maxAttackPower = 0
  }

  /** Call after each frame that is added to the history. */
  function trackFrame () {
    const endFrame = history.getFrameCount() - delayMs
    if (endFrame % ATTACK_MS !== 0 || endFrame <= 0) return
    const startFrame = endFrame - ATTACK_MS
    if (history.getPeak(startFrame, endFrame) > threshold) lastLoudFrame = startFrame
    maxAttackPower = Math.max(maxAttackPower, history.getSlopePower(startFrame, endFrame))
    if (endFrame % BLOCK_MS === 0) closeBlock(endFrame)
  }

  function excludeSound (onsetIndex) {
    excludedFrame = onsetIndex / history.frameLength
  }

  /** Returns whether nothing crossed the threshold in the QUIET_MS before `frame`. */
  function isQuietBefore (frame) {
    return frame - lastLoudFrame >= QUIET_MS
  }

  /**
   * Returns the median over the recent blocks of their loudest attack, or null if none of them crossed the threshold.
   */
  function getNoiseDb () {
    if (!blocks.some(block => block.isLoud)) return null
    const powers = blocks.map(block => block.maxAttackPower).sort((a, b) => a - b)
    return convertPowerToDb(powers[Math.floor((powers.length - 1) / 2)])
  }

  return { trackFrame, excludeSound, isQuietBefore, getNoiseDb }
}
