import { LIMITS } from '@beepmark/protocol'

import { createRunFields } from '../domain/runFields.js'
import { clampNumber } from '../tools/numbers.js'
import { DEFAULT_LATENCY_MS } from './timeZero.js'

/** Returns the par of the 0-based repetition `repetitionIndex`, or null if `setup` has none. */
export function getRepetitionParMs ({ parMs, parStepMs }, repetitionIndex) {
  return parMs === null ? null : clampNumber(parMs + repetitionIndex * parStepMs, LIMITS.minParMs, LIMITS.maxParMs)
}

/** Returns the options of startActiveRun that the device settings give. */
export function getBeepOptions ({ beepLatencyMs, beepVolume }) {
  return { latencyMs: beepLatencyMs ?? DEFAULT_LATENCY_MS, beepVolume }
}

/**
 * Returns the `fields` of the next run of `session`, with a new random start delay, and the engine's `options`.
 * `string` is the result of `getNextString`.
 */
export function planRun ({ session, string, settings, sensitivity, repetitionIndex, isRepetition }) {
  const { delayMinMs, delayMaxMs } = settings
  const fields = {
    ...createRunFields(session, string),
    sensitivity,
    parMs: getRepetitionParMs(session.setup, repetitionIndex),
    startDelayMs: delayMinMs + Math.floor(Math.random() * (delayMaxMs - delayMinMs + 1))
  }
  const options = { ...session.setup, ...fields, ...getBeepOptions(settings), mode: session.mode, isRepetition }
  return { fields, options }
}
