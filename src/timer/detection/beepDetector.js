import { START_TONE } from '../tones.js'
import { createFrameSplitter, getFrameLength } from './frameSplitter.js'
import { createToneDemodulator } from './toneDemodulator.js'

const HISTORY_MS = 512
// Over one block, the phasor of a tone that is 25 Hz off turns far enough to fail MIN_COHERENCE.
const BLOCK_MS = 20
const CONFIRMATION_MS = 80
const CHECK_INTERVAL_MS = 10
// The tone's share of the power near its frequency, in every block.
const MIN_COHERENCE = 0.5
// Its share of all power, in the best block. A harmonic of a lower tone or of a vowel has less.
const MIN_PURITY = 0.4
// Between the strongest and the weakest block. A struck steel target decays faster.
const MAX_POWER_RATIO = 4
// Power near the tone's frequency, relative to the tone, above which an edge of the tone cannot be located reliably.
const MAX_EDGE_INTERFERENCE = 0.25
const EDGE_HALF_WIDTH_MS = 2
// Time from the onset until the fade-in reaches half amplitude.
const HALF_FADE_MS = 1

const SILENT_FRAME = Object.freeze({ real: 0, imaginary: 0, totalPower: 0 })

/** Finds the start beep. `processSamples` returns its onset index once it is confirmed, and null until then. */
export function createBeepDetector ({ sampleRate }) {
  const frameLength = getFrameLength(sampleRate)
  const edgeDistance = (START_TONE.durationMs - 2 * HALF_FADE_MS) * sampleRate / 1000 / frameLength
  const demodulateFrame = createToneDemodulator({ sampleRate, frequencyHz: START_TONE.frequencyHz })
  const frames = new Array(HISTORY_MS).fill(SILENT_FRAME)
  let frameCount = 0
  let obscuredStart = null
  let onsetIndex = null

  const getFrame = frame => frame < 0 ? SILENT_FRAME : frames[frame % HISTORY_MS]

  function measureBlock (startFrame) {
    const block = { real: 0, imaginary: 0, tonePower: 0, nearbyPower: 0, totalPower: 0 }
    for (let frame = startFrame; frame < startFrame + BLOCK_MS; frame++) {
      const { real, imaginary, totalPower } = getFrame(frame)
      block.real += real / BLOCK_MS
      block.imaginary += imaginary / BLOCK_MS
      block.nearbyPower += (real * real + imaginary * imaginary) / BLOCK_MS
      block.totalPower += totalPower / BLOCK_MS
    }
    block.tonePower = block.real ** 2 + block.imaginary ** 2
    return block
  }

  function isToneConfirmed () {
    const blocks = []
    for (let startFrame = frameCount - CONFIRMATION_MS; startFrame < frameCount; startFrame += BLOCK_MS) {
      const block = measureBlock(startFrame)
      if (block.tonePower <= MIN_COHERENCE * block.nearbyPower) return false
      blocks.push(block)
    }
    const tonePowers = blocks.map(block => block.tonePower)
    const isSteady = Math.max(...tonePowers) < MAX_POWER_RATIO * Math.min(...tonePowers)
    return isSteady && blocks.some(block => block.tonePower > MIN_PURITY * block.totalPower)
  }

  /**
   * Follows the tone from `innerFrame` toward `limitFrame` and returns the fractional frame at which its amplitude is
   * halved.
   */
  function findEdge (innerFrame, limitFrame) {
    const step = Math.sign(limitFrame - innerFrame)
    const tone = measureBlock(innerFrame - BLOCK_MS / 2)

    function getPresence (frame) {
      const { real, imaginary } = getFrame(frame)
      return Math.min(1, Math.max(0, (real * tone.real + imaginary * tone.imaginary) / tone.tonePower))
    }

    let lastToneFrame = innerFrame
    for (let frame = innerFrame, sum = 0, maxSum = 0; frame !== limitFrame; frame += step) {
      sum += getPresence(frame) - 0.5
      if (sum > maxSum) [maxSum, lastToneFrame] = [sum, frame]
    }
    let toneLength = -EDGE_HALF_WIDTH_MS - 0.5
    for (let offset = -EDGE_HALF_WIDTH_MS; offset <= EDGE_HALF_WIDTH_MS; offset++)
      toneLength += getPresence(lastToneFrame + offset)

    const outside = measureBlock(lastToneFrame + step * (EDGE_HALF_WIDTH_MS + BLOCK_MS / 2) - BLOCK_MS / 2)
    return { frame: lastToneFrame + 0.5 + step * toneLength, interference: outside.nearbyPower / tone.tonePower }
  }

  function setOnset (edgeFrame) {
    onsetIndex = Math.max(0, Math.round((edgeFrame - HALF_FADE_MS) * frameLength))
  }

  function locateStart () {
    const innerFrame = frameCount - CONFIRMATION_MS + 1.5 * BLOCK_MS
    const start = findEdge(innerFrame, frameCount - START_TONE.durationMs - BLOCK_MS)
    if (start.interference <= MAX_EDGE_INTERFERENCE) setOnset(start.frame)
    else
      obscuredStart = { ...start, innerFrame: frameCount - BLOCK_MS, maxEndFrame: innerFrame + START_TONE.durationMs }
  }

  // A shot or a shout has covered the tone's start. The tone's duration is known, so a clearer end gives the start too.
  function locateStartFromEnd () {
    const end = findEdge(obscuredStart.innerFrame, obscuredStart.maxEndFrame)
    setOnset(end.interference < obscuredStart.interference ? end.frame - edgeDistance : obscuredStart.frame)
  }

  const splitIntoFrames = createFrameSplitter(frameLength, samples => {
    if (onsetIndex !== null) return
    frames[frameCount++ % HISTORY_MS] = demodulateFrame(samples)
    if (obscuredStart) {
      if (frameCount > obscuredStart.maxEndFrame + EDGE_HALF_WIDTH_MS + BLOCK_MS) locateStartFromEnd()
    } else if (frameCount % CHECK_INTERVAL_MS === 0 && isToneConfirmed()) {
      locateStart()
    }
  })

  function processSamples (samples) {
    splitIntoFrames(samples)
    return onsetIndex
  }

  return { processSamples }
}
