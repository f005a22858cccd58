import { PAR_TONE } from '../tones.js'
import { NETWORKS } from './fittedNetworks.js'
import { createFrameHistory } from './frameHistory.js'
import { createFrameMeter } from './frameMeter.js'
import { createFrameSplitter } from './frameSplitter.js'
import { evaluateNetwork } from './network.js'
import { createNoiseTracker } from './noiseTracker.js'
import { ATTACK_MS, ONSET_SEARCH_AFTER_MS, RISE_SEPARATION_MS, createRiseFinder } from './onsetFinder.js'
import { createParToneFilter } from './parToneFilter.js'
import { LOOKAHEAD_MS, measureRise } from './riseMeter.js'
import { measureFeatures } from './soundFeatures.js'
import { isSustainedSound } from './sustainedSounds.js'
import { convertDbToAmplitude, convertMsToSamples, roundToTenth } from './units.js'

/** The maximum latency from an onset until `processSamples` returns it. */
export const MAX_DETECTION_LATENCY_MS = 60

/** In log-odds. The limit is low because the shot network classifies each impulse again, with the run as context. */
export const MIN_IMPULSE_SCORE = -4

// The par tone's filter triples the CPU time, so it runs only during the tone and its reverberation.
const PAR_FILTER_LEAD_MS = 50
const PAR_REVERBERATION_MS = 500
// With beepIndex null, the maximum delay of a wireless speaker beyond the estimated time zero.
const MAX_START_ERROR_MS = 1000

/** Returns the log-odds that a result of `measureRise` is an impulse. An abrupt rise is never rejected. */
export function getImpulseScore ({ inputs, isAbrupt }, network = NETWORKS.impulse) {
  return Math.max(evaluateNetwork(network, inputs), isAbrupt ? 0 : -Infinity)
}

/**
 * Finds the impulses in a stream whose peak exceeds `minPeakDb`. `processSamples` returns `[{ onsetIndex, peakDb,
 * features }]`, and nothing before `setStart`. `scoreRise` replaces `getImpulseScore` while the networks are fitted.
 * `onFramePeak(startIndex, peak)` receives each millisecond's peak amplitude.
 */
export function createImpulseDetector ({ sampleRate, mode, minPeakDb, scoreRise = getImpulseScore, onFramePeak }) {
  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)
  const minPeak = convertDbToAmplitude(minPeakDb)
  const measureFrame = createFrameMeter()
  const removeParTone = createParToneFilter({ sampleRate })
  const history = createFrameHistory({ sampleRate })
  const findRise = createRiseFinder(history)
  const noiseTracker = createNoiseTracker(history, { delayMs: LOOKAHEAD_MS + ATTACK_MS })
  const impulses = []
  let minOnsetIndex = Infinity
  let parFilterStartIndex = 0
  let parFilterEndIndex = 0

  const getProcessedCount = () => history.getFrameCount() * history.frameLength

  function processRise (riseFrame) {
    if ((riseFrame + ONSET_SEARCH_AFTER_MS) * history.frameLength <= minOnsetIndex) return
    const rise = measureRise(history, riseFrame, noiseTracker.getNoisePower())
    const { onsetFrame, onsetIndex, peakDb } = rise
    if (onsetIndex < minOnsetIndex || peakDb <= minPeakDb) return
    minOnsetIndex = onsetIndex + 1
    if (rise.isAbrupt) noiseTracker.excludeSound(onsetIndex)
    const impulseScore = roundToTenth(scoreRise(rise))
    if (impulseScore < MIN_IMPULSE_SCORE || isSustainedSound(history, onsetFrame)) return
    impulses.push({ onsetIndex, peakDb, features: { impulseScore, ...measureFeatures(history, onsetFrame, mode) } })
  }

  const splitIntoFrames = createFrameSplitter(history.frameLength, samples => {
    const frame = measureFrame(samples)
    const startIndex = getProcessedCount()
    onFramePeak?.(startIndex, frame.peak)
    history.addFrame(
      startIndex >= parFilterStartIndex && startIndex < parFilterEndIndex ? removeParTone(frame) : frame
    )
    noiseTracker.trackFrame()
    const frameCount = history.getFrameCount()
    const riseFrame = findRise(frameCount - LOOKAHEAD_MS + RISE_SEPARATION_MS)
    if (riseFrame !== null && history.getPeak(riseFrame - ATTACK_MS, frameCount) > minPeak) processRise(riseFrame)
  })

  function processSamples (samples) {
    splitIntoFrames(samples)
    return impulses.splice(0)
  }

  /**
   * Reports impulses from `countFromIndex`. Call it before the samples at time zero are processed. With `beepIndex`
   * null, time zero is only known to lie between those processed so far and about `countFromIndex`.
   */
  function setStart ({ beepIndex = null, countFromIndex, parMs = null }) {
    minOnsetIndex = countFromIndex
    if (beepIndex !== null) noiseTracker.excludeSound(beepIndex)
    if (parMs === null) return
    const minZeroIndex = beepIndex ?? getProcessedCount()
    const maxZeroIndex = beepIndex ?? countFromIndex + getSampleCount(MAX_START_ERROR_MS)
    parFilterStartIndex = minZeroIndex + getSampleCount(parMs - PAR_FILTER_LEAD_MS)
    parFilterEndIndex = maxZeroIndex + getSampleCount(parMs + PAR_TONE.durationMs + PAR_REVERBERATION_MS)
  }

  return { processSamples, setStart }
}
