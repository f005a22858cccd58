import { range, sort } from 'd3-array'

import { ATTACK_MS } from './onsetFinder.js'
import { DIRECT_MS } from './riseMeter.js'
import { SOUND_MS } from './soundFeatures.js'
import { convertDbToPower, convertPowerToDb } from './units.js'
import { measurePeriodicity, measureTreblePower } from './waveform.js'

const MAX_TONE_DECAY_DB = 5
const MIN_TONE_PERIODICITY = 0.7
// The residual of the par tone filter relative to tone.power: in the steady state, and at a tone edge.
const STEADY_TONE_RESIDUAL_DB = -28
const TONE_EDGE_RESIDUAL_DB = -10
const TONE_EDGE_STEP_DB = 5
// The treble residual of a tone edge is this level relative to tone.power, plus a multiple of tone.treblePower.
const TREBLE_RESIDUAL_DB = -18
const TREBLE_DISTORTION_GAIN = 3

function isParToneResidual ({ getSlopePower, getTone, getUnclippedRatio, getSamples }, onsetFrame) {
  const attackEndFrame = onsetFrame + ATTACK_MS
  const before = getTone(onsetFrame - DIRECT_MS, onsetFrame - ATTACK_MS)
  const after = getTone(onsetFrame + DIRECT_MS, attackEndFrame + DIRECT_MS)
  const tone = before.power > after.power ? before : after
  const attackDb = convertPowerToDb(getSlopePower(onsetFrame, attackEndFrame) / tone.power)
  if (attackDb < STEADY_TONE_RESIDUAL_DB) return true
  const isEdge = Math.abs(convertPowerToDb(before.power / after.power)) > TONE_EDGE_STEP_DB
  if (!isEdge || attackDb >= TONE_EDGE_RESIDUAL_DB) return false
  if (getUnclippedRatio(onsetFrame - DIRECT_MS, onsetFrame + DIRECT_MS) < 1) return true
  // With an unclipped tone, a weak click raises the treble power in several frames, and a tone edge in only one.
  const treblePowers = range(onsetFrame, attackEndFrame).map(frame => measureTreblePower(getSamples(frame, frame + 1)))
  const treblePower = sort(treblePowers).at(-2) - TREBLE_DISTORTION_GAIN * tone.treblePower
  return treblePower < tone.power * convertDbToPower(TREBLE_RESIDUAL_DB)
}

/** Returns whether the sound at `onsetFrame` is a tone, a vowel, or noise that precedes the stream's first sample. */
export function isSustainedSound (history, onsetFrame) {
  if (isParToneResidual(history, onsetFrame)) return true
  const endFrame = onsetFrame + SOUND_MS
  const getDecayDb = getPower =>
    convertPowerToDb(getPower(onsetFrame, onsetFrame + DIRECT_MS) / getPower(endFrame - SOUND_MS / 2, endFrame))
  if (Math.max(getDecayDb(history.getSlopePower), getDecayDb(history.getPeakPower)) >= MAX_TONE_DECAY_DB) return false
  const samples = history.getSamples(onsetFrame + DIRECT_MS, endFrame)
  return onsetFrame <= 0 || measurePeriodicity(samples, history.sampleRate) > MIN_TONE_PERIODICITY
}
