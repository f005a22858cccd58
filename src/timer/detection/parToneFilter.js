import { PAR_TONE } from '../tones.js'
import { createFrameMeter } from './frameMeter.js'
import { measureTreblePower } from './waveform.js'

// The comb filter takes a few periods to converge at each tone edge. Notch filters attenuate these harmonics meanwhile.
const NOTCHED_HARMONICS = [1, 3]
const NOTCH_WIDTH_HZ = 1000
const COMB_UPDATE_RATE = 0.3
// A frame contains the tone if the filtered slopeEnergy or peak is below this fraction of the unfiltered value.
const MAX_RESIDUAL_RATIO = 0.5
// The time for which the tone is assumed to continue while a louder sound masks it.
const TONE_HOLD_MS = 40

function createNotchFilter (frequencyHz, sampleRate) {
  const radius = Math.exp(-Math.PI * NOTCH_WIDTH_HZ / sampleRate)
  const cosine = Math.cos(2 * Math.PI * frequencyHz / sampleRate)
  const state = [0, 0]

  return function applyNotch (samples) {
    const feedback2 = radius ** 2
    const feedback1 = (1 + feedback2) * cosine
    const gain = (1 - feedback2) / 2
    let state1 = state[0]
    let state2 = state[1]
    for (let index = 0, { length } = samples; index < length; index++) {
      const sample = samples[index]
      const state0 = sample + feedback1 * state1 - feedback2 * state2
      samples[index] = sample - gain * (state0 - state2)
      state2 = state1
      state1 = state0
    }
    state[0] = state1
    state[1] = state2
  }
}

/**
 * Subtracts a running mean of the preceding periods, which removes every harmonic that a loudspeaker or clipping adds.
 */
function createCombFilter (frequencyHz, sampleRate) {
  const periodLength = sampleRate / frequencyHz
  const delayLine = new Float32Array(Math.floor(periodLength))
  const fraction = periodLength % 1
  let position = 0
  let previousDelayed = 0

  return function applyComb (samples) {
    for (let index = 0; index < samples.length; index++) {
      const delayed = delayLine[position]
      const prediction = delayed + fraction * (previousDelayed - delayed)
      const residual = samples[index] - prediction
      samples[index] = residual
      delayLine[position] = prediction + COMB_UPDATE_RATE * residual
      previousDelayed = delayed
      position = (position + 1) % delayLine.length
    }
  }
}

/**
 * Returns a function that takes consecutive results of `measureFrame` and returns each without the par tone, whose
 * slope and treble power it adds as `tone`. It returns a frame unchanged where no tone sounds, so the tone's exact
 * position need not be known.
 */
export function createParToneFilter ({ sampleRate }) {
  const measureFrame = createFrameMeter()
  const filters = [
    createCombFilter(PAR_TONE.frequencyHz, sampleRate),
    ...NOTCHED_HARMONICS
      .map(harmonic => harmonic * PAR_TONE.frequencyHz)
      .filter(frequencyHz => frequencyHz < sampleRate / 2)
      .map(frequencyHz => createNotchFilter(frequencyHz, sampleRate))
  ]
  let timeSinceToneMs = Infinity

  return function removeParTone (frame) {
    const samples = frame.samples.slice()
    filters.forEach(applyFilter => applyFilter(samples))
    const filtered = measureFrame(samples)
    const peak = Math.min(frame.peak, filtered.peak)
    if (
      filtered.slopeEnergy < MAX_RESIDUAL_RATIO * frame.slopeEnergy ||
      filtered.peak < MAX_RESIDUAL_RATIO * frame.peak
    ) {
      timeSinceToneMs = 0
      return {
        ...filtered,
        peak,
        unclippedCount: frame.unclippedCount,
        tone: { power: frame.slopeEnergy / frame.unclippedCount, treblePower: measureTreblePower(frame.samples) }
      }
    }
    return ++timeSinceToneMs <= TONE_HOLD_MS ? { ...frame, peak } : frame
  }
}
