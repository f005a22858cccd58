import { PAR_TONE } from '../tones.js'
import { MAX_ECHO_DELAY_MS, isEcho } from './echoRules.js'
import { createFrameHistory } from './frameHistory.js'
import { createFrameMeter } from './frameMeter.js'
import { createFrameSplitter } from './frameSplitter.js'
import { isImpulse } from './impulseRules.js'
import { createNoiseTracker } from './noiseTracker.js'
import { ATTACK_MS, ONSET_SEARCH_AFTER_MS, RISE_SEPARATION_MS, createRiseFinder } from './onsetFinder.js'
import { createParToneFilter } from './parToneFilter.js'
import { LOOKAHEAD_MS, measureSound } from './soundMeter.js'
import { REFRACTORY_MS, getThresholdDb } from './thresholds.js'
import { convertDbToAmplitude, convertMsToSamples } from './units.js'

/** The most audio that must follow an onset before it is reported. */
export const MAX_DETECTION_LATENCY_MS = 60

// An impulse up to this far below the threshold is reported as a near miss.
const NEAR_MISS_DB = 6
// So is an apparent echo up to this far below its shot.
const NEAR_MISS_ECHO_DROP_DB = 15

// The par tone's filter triples the CPU time, so it runs only from just before the tone until its reverberation has
// faded.
const PAR_FILTER_LEAD_MS = 50
const PAR_REVERBERATION_MS = 500
// With no beep heard, a wireless speaker may play the tones this much later than estimated.
const MAX_START_ERROR_MS = 1000

/**
 * Finds shots in a stream; docs/detection.md explains how. `processSamples` returns `[{ onsetIndex, peakDb, isShot }]`,
 * where `isShot` is false for a near miss. Nothing is reported before `setStart`. `thresholdDb` overrides
 * `sensitivity`. `onFramePeak(startIndex, peak)` receives each millisecond's peak amplitude.
 */
export function createShotDetector ({
  sampleRate,
  mode,
  sensitivity,
  thresholdDb = getThresholdDb(sensitivity),
  onFramePeak
}) {
  const getSampleCount = durationMs => convertMsToSamples(durationMs, sampleRate)
  const refractoryLength = getSampleCount(REFRACTORY_MS[mode])
  const minPeak = convertDbToAmplitude(thresholdDb - NEAR_MISS_DB)
  const measureFrame = createFrameMeter()
  const removeParTone = createParToneFilter({ sampleRate })
  const history = createFrameHistory({ sampleRate })
  const findRise = createRiseFinder(history)
  const noiseTracker = createNoiseTracker(history, { thresholdDb, delayMs: LOOKAHEAD_MS + ATTACK_MS })
  const reports = []
  let minReportIndex = Infinity
  let minNearMissIndex = 0
  let parFilterStartIndex = 0
  let parFilterEndIndex = 0
  let lastShot = null

  const getProcessedCount = () => history.getFrameCount() * history.frameLength
  const getMinOnsetIndex = () => (lastShot ? lastShot.onsetIndex + refractoryLength : minReportIndex)

  function getContext ({ onsetFrame }) {
    const previousShot = lastShot && onsetFrame - lastShot.onsetFrame < MAX_ECHO_DELAY_MS[mode] ? lastShot : null
    return {
      mode,
      previousShot,
      isAfterQuiet: noiseTracker.isQuietBefore(onsetFrame),
      noiseDb: noiseTracker.getNoiseDb()
    }
  }

  function reportShot (sound, previousShot) {
    lastShot = {
      ...sound,
      timbre: sound.getTimbre(),
      maxStringRiseDb: Math.max(sound.riseDb, previousShot?.maxStringRiseDb ?? 0)
    }
    noiseTracker.excludeSound(sound.onsetIndex)
    reports.push({ onsetIndex: sound.onsetIndex, peakDb: sound.peakDb, isShot: true })
  }

  function reportNearMiss ({ onsetIndex, peakDb }) {
    if (onsetIndex < minNearMissIndex || peakDb <= thresholdDb - NEAR_MISS_DB) return
    minNearMissIndex = onsetIndex + refractoryLength
    reports.push({ onsetIndex, peakDb, isShot: false })
  }

  function classifyRise (riseFrame) {
    // Measuring is costly, and most rises are in the tail of a shot, where their onset cannot be late enough.
    if ((riseFrame + ONSET_SEARCH_AFTER_MS) * history.frameLength <= getMinOnsetIndex()) return
    const sound = measureSound(history, riseFrame)
    if (sound.onsetIndex < getMinOnsetIndex()) return
    const context = getContext(sound)
    if (!isImpulse(sound, context)) return

    const { previousShot, isAfterQuiet } = context
    if (previousShot && !isAfterQuiet && isEcho(sound, previousShot)) {
      if (previousShot.levelDb - sound.levelDb < NEAR_MISS_ECHO_DROP_DB) reportNearMiss(sound)
    } else if (sound.peakDb > thresholdDb) {
      reportShot(sound, previousShot)
    } else {
      reportNearMiss(sound)
    }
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
    if (riseFrame !== null && history.getPeak(riseFrame - ATTACK_MS, frameCount) > minPeak) classifyRise(riseFrame)
  })

  function processSamples (samples) {
    splitIntoFrames(samples)
    return reports.splice(0)
  }

  /**
   * Counts impulses from `countFromIndex`. Call it before the samples at time zero are processed. With `beepIndex`
   * null, time zero is only known to lie between those processed so far and about `countFromIndex`.
   */
  function setStart ({ beepIndex = null, countFromIndex, parMs = null }) {
    minReportIndex = countFromIndex
    if (beepIndex !== null) noiseTracker.excludeSound(beepIndex)
    if (parMs === null) return
    const minZeroIndex = beepIndex ?? getProcessedCount()
    const maxZeroIndex = beepIndex ?? countFromIndex + getSampleCount(MAX_START_ERROR_MS)
    parFilterStartIndex = minZeroIndex + getSampleCount(parMs - PAR_FILTER_LEAD_MS)
    parFilterEndIndex = maxZeroIndex + getSampleCount(parMs + PAR_TONE.durationMs + PAR_REVERBERATION_MS)
  }

  return { processSamples, setStart }
}
