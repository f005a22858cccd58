import { createRunEngine } from '../../../timer/index.js'

// The finger is heard on the screen before its touch event reaches JavaScript.
const STOP_CUT_MS = 50

/**
 * Runs one engine against the clock: waits for the start delay, plays the tones and maps Stop to a sample index.
 *
 * `onProgress({ zeroTimeMs, shots, isFinishing })` follows each change from the beep on. `onEnd({ result, beepAt,
 * zeroTimeMs, failure })` is called once; `result` is the engine's, and `failure` is null, 'interrupted' or
 * 'toneFailed'.
 */
export function startActiveRun ({ clock, timers }, { options, loadPlayer, onProgress, onEnd }) {
  let engine = null
  let streamClock = null
  // The stream's index of the engine's first sample.
  let baseIndex = 0
  let request = null
  let reportedProgress = null
  let hasEnded = false
  let resolveFirstBuffer
  let timerId

  const getEngineIndex = timeMs => streamClock.getSampleIndex(timeMs) - baseIndex

  function getZeroTimeMs () {
    const { zeroIndex } = engine.getProgress()
    return zeroIndex === null ? request.timeMs + options.latencyMs : streamClock.getTime(baseIndex + zeroIndex)
  }

  function endRun (failure = null) {
    if (hasEnded) return
    hasEnded = true
    timers.clearTimeout(timerId)
    const result = request && failure !== 'toneFailed' ? engine.getResult() : null
    const beepEpochMs = request ? request.epochMs + (result?.latencyMs ?? options.latencyMs) : clock.getTime()
    onEnd({ result, beepAt: new Date(beepEpochMs).toISOString(), zeroTimeMs: request && getZeroTimeMs(), failure })
  }

  function reportProgress () {
    const progress = engine.getProgress()
    if (Object.keys(progress).every(name => progress[name] === reportedProgress?.[name])) return
    reportedProgress = progress
    onProgress({ zeroTimeMs: getZeroTimeMs(), shots: progress.shots, isFinishing: progress.isFinishing })
  }

  async function playTones () {
    const [player] = await Promise.all([
      // The beep needs a live stream. Generating its WAV only then also lets the screen answer Start first.
      new Promise(resolve => { resolveFirstBuffer = resolve }).then(loadPlayer),
      new Promise(resolve => { timerId = timers.setTimeout(resolve, options.startDelayMs) })
    ])
    if (hasEnded) return
    request = { timeMs: clock.getMonotonicTime(), epochMs: clock.getTime() }
    engine.setBeepRequest(getEngineIndex(request.timeMs))
    // The display must not announce the beep before the speaker does.
    timerId = timers.setTimeout(reportProgress, options.latencyMs)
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
    // After a late buffer the run waits: lost audio would have made its times too short.
    else if (engine.hasEnded() && streamClock.isLastBufferOnTime()) endRun()
    else if (engine.getProgress().zeroIndex !== null) reportProgress()
  }

  /** Stops at a touch that lands now. After the beep request, the run ends once the stream has reached that moment. */
  function stopRun () {
    if (!request) return endRun()
    engine.setStop(getEngineIndex(clock.getMonotonicTime() - STOP_CUT_MS))
    reportProgress()
  }

  function interruptRun (reason) {
    // Leaving the app right after Stop or the final shot takes nothing from the run.
    const isComplete = reason === 'background' && engine?.getProgress().isFinishing
    engine?.endStream()
    endRun(isComplete ? null : 'interrupted')
  }

  playTones().catch(() => endRun('toneFailed'))
  return { processBuffer, stopRun, interruptRun }
}
