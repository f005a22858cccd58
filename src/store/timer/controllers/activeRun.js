import { TONE_PREROLL_MS, createRunEngine, isStringOver } from '../../../timer/index.js'

// The maximum time by which a tap's sound precedes the timestamp of its touch event.
const STOP_CUT_MS = 50
// The time without a shot after which the display shows the result, and after which leaving the app counts as Stop.
const RESULT_SILENCE_MS = 1500
const COMPLETE_SILENCE_MS = 2000

/**
 * Runs one engine against the clock: waits for the start delay, plays the tones and maps Stop to a sample index.
 *
 * From the beep on, `onProgress` receives each change of the engine's progress with `isResultShown`, `isComplete`,
 * `zeroTimeMs` and `beepAt`. `onEnd({ result, isComplete, zeroTimeMs, beepAt, failure })` is called once; `result` is
 * the engine's, `isComplete` is false if the string was cut, and `failure` is null, 'interrupted' or 'toneFailed'.
 */
export function startActiveRun ({ clock, timers }, { options, loadTones, onProgress, onEnd }) {
  let engine = null
  let streamClock = null
  // The stream's index of the engine's first sample.
  let baseIndex = 0
  let request = null
  let reportedProgress = null
  let stopTimeMs = null
  let hasEnded = false
  let resolveFirstBuffer
  let timerId

  const getEngineIndex = timeMs => streamClock.getSampleIndex(timeMs) - baseIndex

  function getZeroTimeMs () {
    const { zeroIndex } = engine.getProgress()
    return zeroIndex === null ? request.timeMs + options.latencyMs : streamClock.getTime(baseIndex + zeroIndex)
  }

  function getBeepTimes () {
    if (!request) return { zeroTimeMs: null, beepAt: new Date(clock.getTime()).toISOString() }
    const zeroTimeMs = getZeroTimeMs()
    return { zeroTimeMs, beepAt: new Date(request.epochMs + zeroTimeMs - request.timeMs).toISOString() }
  }

  function isOverAfter (silenceMs) {
    if (!request) return false
    const elapsedMs = (stopTimeMs ?? clock.getMonotonicTime()) - getZeroTimeMs()
    return isStringOver(options, engine.getProgress().shots, { elapsedMs, silenceMs })
  }

  function endRun (failure = null) {
    if (hasEnded) return
    hasEnded = true
    timers.clearTimeout(timerId)
    const result = request && failure !== 'toneFailed' ? engine.getResult() : null
    const isComplete = !failure && (stopTimeMs === null || isOverAfter(COMPLETE_SILENCE_MS))
    onEnd({ result, isComplete, failure, ...getBeepTimes() })
  }

  function reportProgress () {
    const progress = {
      ...engine.getProgress(),
      isResultShown: isOverAfter(RESULT_SILENCE_MS),
      isComplete: isOverAfter(COMPLETE_SILENCE_MS)
    }
    if (Object.keys(progress).every(name => progress[name] === reportedProgress?.[name])) return
    reportedProgress = progress
    onProgress({ ...progress, ...getBeepTimes() })
  }

  async function playTones () {
    // The preroll is part of startDelayMs.
    const prerollMs = Math.min(TONE_PREROLL_MS, options.startDelayMs)
    const [player] = await Promise.all([
      // The beep needs a live stream. Generating its WAV only then also lets the screen render first.
      new Promise(resolve => { resolveFirstBuffer = resolve })
        .then(() => loadTones({ parMs: options.parMs, prerollMs })),
      new Promise(resolve => { timerId = timers.setTimeout(resolve, options.startDelayMs - prerollMs) })
    ])
    if (hasEnded) return
    request = { timeMs: clock.getMonotonicTime() + prerollMs, epochMs: clock.getTime() + prerollMs }
    engine.setBeepRequest(getEngineIndex(request.timeMs))
    // The display must not start before the beep is audible.
    timerId = timers.setTimeout(reportProgress, prerollMs + options.latencyMs)
    await player.play(options.beepVolume)
  }

  function hasLostAudio () {
    const { zeroIndex } = engine.getProgress()
    return zeroIndex !== null && streamClock.getGapIndex() > baseIndex + zeroIndex
  }

  function processBuffer (buffer) {
    if (!engine) {
      engine = createRunEngine({ ...options, sampleRate: buffer.sampleRate })
      streamClock = buffer.streamClock
      baseIndex = streamClock.getSampleCount() - buffer.samples.length
      resolveFirstBuffer()
    }
    engine.processSamples(buffer.samples)
    if (hasLostAudio()) interruptRun('noAudio')
    // The run ends only after an on-time buffer, because an undetected gap would shorten its shot times.
    else if (engine.hasEnded() && streamClock.isLastBufferOnTime()) endRun()
    else if (engine.getProgress().zeroIndex !== null) reportProgress()
  }

  /** Stops at the monotonic `touchTimeMs`. After the beep request, the run ends once the stream has reached it. */
  function stopRun (touchTimeMs = clock.getMonotonicTime()) {
    stopTimeMs = touchTimeMs - STOP_CUT_MS
    if (!request) return endRun()
    engine.setStop(getEngineIndex(stopTimeMs))
    if (stopTimeMs >= request.timeMs) reportProgress()
  }

  function interruptRun (reason) {
    const isFinishing = engine?.getProgress().isFinishing
    engine?.endStream()
    const isStop = reason === 'background' && (isFinishing || isOverAfter(COMPLETE_SILENCE_MS))
    endRun(isStop ? null : 'interrupted')
  }

  playTones().catch(() => endRun('toneFailed'))
  return { processBuffer, stopRun, interruptRun }
}
