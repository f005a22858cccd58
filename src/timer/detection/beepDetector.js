import { least, range, sum } from 'd3-array'

import { clampNumber } from '../../tools/numbers.js'
import { START_TONE } from '../tones.js'
import { createFrameSplitter, getFrameLength } from './frameSplitter.js'
import { createToneDemodulator } from './toneDemodulator.js'

/** Two tones whose powers differ by less than this ratio (12 dB) can come from the same speaker. */
export const SAME_SOURCE_POWER_RATIO = 16
/** The maximum latency from a tone's onset until `getTones` returns it. */
export const TONE_CONFIRMATION_MS = 90

// Over one block, the phasor of a tone that is 25 Hz off rotates far enough to fail MIN_COHERENCE.
const BLOCK_MS = 20
const CHECK_INTERVAL_MS = 10
const MIN_TONE_MS = TONE_CONFIRMATION_MS - CHECK_INTERVAL_MS
// tonePower / nearbyPower, in every block.
const MIN_COHERENCE = 0.5
// tonePower / totalPower, in the best block. It is lower for a harmonic of another tone or of a vowel.
const MIN_PURITY = 0.4
// The limit of the highest block power / the lowest. A steel target's resonance decays by more.
const MAX_POWER_RATIO = 4
// nearbyPower outside an edge / tonePower, above which the edge's position is unreliable.
const MAX_EDGE_INTERFERENCE = 0.25
const EDGE_HALF_WIDTH_MS = 2
// Time from the onset until the fade-in reaches half amplitude.
const HALF_FADE_MS = 1
// The offsets from an edge at which its step response is sampled.
const STEP_OFFSETS_MS = [-6, -3, 0, 3, 8, 14]
const STEP_WINDOW_MS = 3
// Normalized squared difference between two step responses, below which they belong to one tone.
const MAX_STEP_ERROR = 0.15
const MIN_TRUNCATION_MS = 6

const getPower = ({ real, imaginary }) => real * real + imaginary * imaginary

/**
 * Detects tones of START_TONE.frequencyHz in a short stream. Each has a `power` and an `onsetIndex`. Once `isMeasured`,
 * `onsetIndex` is corrected for samples that the speaker dropped from the tone's start, and `isOnsetUncertain` marks a
 * tone that is truncated by an unknown duration.
 */
export function createBeepDetector ({ sampleRate }) {
  const frameLength = getFrameLength(sampleRate)
  const edgeDistance = (START_TONE.durationMs - 2 * HALF_FADE_MS) * sampleRate / 1000 / frameLength
  const demodulateFrame = createToneDemodulator({ sampleRate, frequencyHz: START_TONE.frequencyHz })
  const prefixSums = [{ real: 0, imaginary: 0, nearbyPower: 0, totalPower: 0 }]
  const tones = []

  const getOnsetIndex = edgeFrame => Math.round((edgeFrame - HALF_FADE_MS) * frameLength)

  function measureBlock (startFrame, length = BLOCK_MS) {
    const first = prefixSums[Math.max(0, startFrame)]
    const last = prefixSums[Math.max(0, startFrame + length)]
    return {
      real: (last.real - first.real) / length,
      imaginary: (last.imaginary - first.imaginary) / length,
      nearbyPower: (last.nearbyPower - first.nearbyPower) / length,
      totalPower: (last.totalPower - first.totalPower) / length
    }
  }

  /** Returns the power of a steady tone that fills the MIN_TONE_MS before `endFrame`, or 0. */
  function measureSteadyTone (endFrame) {
    const blocks = range(endFrame - MIN_TONE_MS, endFrame, BLOCK_MS).map(startFrame => measureBlock(startFrame))
    const powers = blocks.map(getPower)
    const maxPower = Math.max(...powers)
    const isTone = maxPower < MAX_POWER_RATIO * Math.min(...powers) &&
      blocks.every((block, index) => powers[index] > MIN_COHERENCE * block.nearbyPower) &&
      blocks.some((block, index) => powers[index] > MIN_PURITY * block.totalPower)
    return isTone ? maxPower : 0
  }

  /** Searches from `innerFrame` toward `limitFrame` for the fractional frame at which the amplitude is halved. */
  function findEdge (innerFrame, limitFrame) {
    const step = Math.sign(limitFrame - innerFrame)
    const tone = measureBlock(innerFrame - BLOCK_MS / 2)
    const tonePower = getPower(tone)

    function getRelativeAmplitude (frame) {
      const { real, imaginary } = measureBlock(frame, 1)
      return clampNumber((real * tone.real + imaginary * tone.imaginary) / tonePower, 0, 1)
    }

    let lastToneFrame = innerFrame
    for (let frame = innerFrame, score = 0, maxScore = 0; frame !== limitFrame; frame += step) {
      score += getRelativeAmplitude(frame) - 0.5
      if (score <= maxScore) continue
      maxScore = score
      lastToneFrame = frame
    }
    const edgeFrames = range(lastToneFrame - EDGE_HALF_WIDTH_MS, lastToneFrame + EDGE_HALF_WIDTH_MS + 1)
    const toneLength = sum(edgeFrames, getRelativeAmplitude) - EDGE_HALF_WIDTH_MS - 0.5
    const outside = measureBlock(lastToneFrame + step * (EDGE_HALF_WIDTH_MS + BLOCK_MS / 2) - BLOCK_MS / 2)
    return { frame: lastToneFrame + 0.5 + step * toneLength, interference: outside.nearbyPower / tonePower }
  }

  function measureStepResponse (frame) {
    const baseline = measureBlock(frame - BLOCK_MS, BLOCK_MS / 2)
    return STEP_OFFSETS_MS.map(offset => {
      const { real, imaginary } = measureBlock(frame + offset, STEP_WINDOW_MS)
      return { real: real - baseline.real, imaginary: imaginary - baseline.imaginary }
    })
  }

  /**
   * Returns the frame count that the speaker dropped before `startFrame`, or null if no end is found. Reverberation
   * hides a tone's end from `findEdge`, but the step response at the end is the negative of that at the start.
   */
  function measureTruncation (startFrame) {
    const startResponse = measureStepResponse(startFrame)
    const maxError = MAX_STEP_ERROR * sum(startResponse, getPower)
    const getError = truncation => sum(
      measureStepResponse(Math.round(startFrame + edgeDistance - truncation)),
      ({ real, imaginary }, index) =>
        (real + startResponse[index].real) ** 2 + (imaginary + startResponse[index].imaginary) ** 2
    )
    if (getError(0) < maxError) return 0
    const truncation = least(range(START_TONE.durationMs - MIN_TONE_MS + BLOCK_MS), getError)
    if (getError(truncation) >= maxError) return null
    return truncation >= MIN_TRUNCATION_MS ? truncation : 0
  }

  function measureOnset ({ start, innerFrame, power }, frameCount) {
    if (start.interference > MAX_EDGE_INTERFERENCE) {
      const end = findEdge(innerFrame, frameCount - BLOCK_MS - EDGE_HALF_WIDTH_MS)
      const startFrame = end.interference < start.interference ? end.frame - edgeDistance : start.frame
      return { onsetIndex: getOnsetIndex(startFrame) }
    }
    const truncation = measureTruncation(Math.round(start.frame))
    const lastBlock = measureBlock(Math.round(start.frame + edgeDistance) - BLOCK_MS, BLOCK_MS - MIN_TRUNCATION_MS)
    return {
      onsetIndex: getOnsetIndex(start.frame - (truncation ?? 0)),
      isOnsetUncertain: truncation === null && lastBlock.nearbyPower < power / 2
    }
  }

  function updateTones (frameCount) {
    const power = measureSteadyTone(frameCount)
    const lastTone = tones.at(-1)
    const isLouder = power > SAME_SOURCE_POWER_RATIO * (lastTone?.power ?? 0)
    if (isLouder || (power > 0 && lastTone.isMeasured)) {
      const innerFrame = frameCount - MIN_TONE_MS + 1.5 * BLOCK_MS
      const start = findEdge(innerFrame, frameCount - START_TONE.durationMs - BLOCK_MS)
      // The reverberation of lastTone is steady too, but has no start edge of its own.
      if (isLouder || (start.interference <= MAX_EDGE_INTERFERENCE && start.frame > lastTone.endFrame)) {
        const latestStartFrame = start.interference <= MAX_EDGE_INTERFERENCE ? start.frame : innerFrame
        tones.push({
          power,
          start,
          innerFrame: frameCount - BLOCK_MS,
          endFrame: latestStartFrame + edgeDistance + BLOCK_MS + EDGE_HALF_WIDTH_MS,
          onsetIndex: getOnsetIndex(start.frame),
          isMeasured: false
        })
      }
    }
    for (const tone of tones) {
      if (!tone.isMeasured && frameCount > tone.endFrame) {
        Object.assign(tone, measureOnset(tone, frameCount), { isMeasured: true })
      }
    }
  }

  const processSamples = createFrameSplitter(frameLength, samples => {
    const frame = demodulateFrame(samples)
    const frameCount = prefixSums.length
    const previous = prefixSums[frameCount - 1]
    prefixSums.push({
      real: previous.real + frame.real,
      imaginary: previous.imaginary + frame.imaginary,
      nearbyPower: previous.nearbyPower + getPower(frame),
      totalPower: previous.totalPower + frame.totalPower
    })
    if (frameCount % CHECK_INTERVAL_MS === 0) updateTones(frameCount)
  })

  return { processSamples, getTones: () => tones }
}
