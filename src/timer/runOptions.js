import { LIMITS } from '@beepmark/protocol'

import { clampNumber } from '../tools/numbers.js'
import { DEFAULT_LATENCY_MS } from './timeZero.js'

/** Returns the par of the 0-based repetition `repetitionIndex`, or null if `setup` has none. */
export function getRepetitionParMs ({ parMs, parStepMs }, repetitionIndex) {
  return parMs === null ? null : clampNumber(parMs + repetitionIndex * parStepMs, LIMITS.minParMs, LIMITS.maxParMs)
}

/** Returns the options of one run of `session`, with a newly drawn start delay. */
export function createRunOptions ({ session: { mode, setup }, settings, sensitivity, repetitionIndex }) {
  return {
    ...setup,
    mode,
    sensitivity,
    parMs: getRepetitionParMs(setup, repetitionIndex),
    isParOnly: setup.isParOnly && setup.parMs !== null,
    isRepetition: setup.repetitionCount > 1,
    latencyMs: settings.beepLatencyMs ?? DEFAULT_LATENCY_MS,
    startDelayMs: settings.delayMinMs + Math.floor(Math.random() * (settings.delayMaxMs - settings.delayMinMs + 1)),
    beepVolume: settings.beepVolume
  }
}
