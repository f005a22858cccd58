import { createRunOptions } from '../../../timer/index.js'
import { selectSettings, updateSettings } from '../../settings/index.js'
import { startActiveRun } from './activeRun.js'
import { openMicrophoneStream } from './microphoneStream.js'
import { timerSlice } from '../timerSlice.js'
import { createToneCache } from './toneCache.js'
import { saveTimedRun } from '../actions/saveTimedRun.js'

const { enterIdle, enterRest, enterStandby, updateRunProgress } = timerSlice.actions

/**
 * Opens the microphone and returns the Timer's controller. A single run is a series of one repetition.
 *
 * `onSeriesEnd({ runIds, failure })` lists the runs that were kept; `failure` is null, 'interrupted',
 * 'restInterrupted' or 'toneFailed'. `onStatusChange` and `onLevel` are those of `openMicrophoneStream`.
 */
export const openTimer = ({ onStatusChange, onLevel, onSeriesEnd }) => (dispatch, getState, { platform }) => {
  const { clock, timers } = platform
  const toneCache = createToneCache(platform.tonePlayer)
  let series = null
  let activeRun = null
  let restTimerId = null
  let isClosed = false

  const stream = openMicrophoneStream(platform, {
    onStatusChange,
    onLevel,
    onBuffer: buffer => activeRun?.processBuffer(buffer),
    onInterruption (reason) {
      // A player that is paused by backgrounding would resume its tone in the foreground.
      toneCache.releaseTones()
      if (activeRun) activeRun.interruptRun(reason)
      else if (series) endSeries('restInterrupted')
    }
  })

  function releaseDevices () {
    toneCache.releaseTones()
    stream.close()
  }

  function endSeries (failure = null) {
    const { runIds } = series
    series = null
    timers.clearTimeout(restTimerId)
    if (failure) toneCache.releaseTones()
    if (isClosed) releaseDevices()
    dispatch(enterIdle())
    onSeriesEnd({ runIds, failure })
  }

  // A repetition can end on its last shot before the par tone, which the rest must not cut short.
  function startRest (parTimeMs) {
    const nowMs = clock.getMonotonicTime()
    const restEndTimeMs = Math.max(nowMs, parTimeMs) + series.session.setup.restMs
    restTimerId = timers.setTimeout(startRepetition, Math.round(restEndTimeMs - nowMs))
    dispatch(enterRest(restEndTimeMs))
  }

  function handleRunEnd (options, { result, beepAt, zeroTimeMs, failure }) {
    const { session, runIds, isStopped } = series
    const isAborted = failure === 'interrupted'
    activeRun = null
    if (result || isAborted) {
      runIds.push(platform.createId())
      dispatch(saveTimedRun({ runId: runIds.at(-1), session, options, result, beepAt, isAborted }))
    }
    if (result && result.latencyMs !== null) dispatch(updateSettings({ beepLatencyMs: result.latencyMs }))

    if (failure || isStopped || runIds.length >= session.setup.repetitionCount) endSeries(failure)
    else startRest(zeroTimeMs + (options.parMs ?? 0))
  }

  function startRepetition () {
    const { session, sensitivity, runIds: { length: repetitionIndex } } = series
    const options = createRunOptions({ session, settings: selectSettings(getState()), sensitivity, repetitionIndex })
    activeRun = startActiveRun(platform, {
      options,
      loadPlayer: () => toneCache.loadTones(options.parMs),
      onProgress: progress => dispatch(updateRunProgress(progress)),
      onEnd: outcome => handleRunEnd(options, outcome)
    })
    dispatch(enterStandby({ repetitionIndex, parMs: options.parMs }))
  }

  function startSeries ({ session, sensitivity }) {
    if (series || isClosed) return
    series = { session, sensitivity, runIds: [], isStopped: false }
    startRepetition()
  }

  /** Call it when the finger lands, not when it lifts. */
  function stopSeries () {
    if (!series || series.isStopped) return
    series.isStopped = true
    toneCache.stopTones()
    if (activeRun) activeRun.stopRun()
    else endSeries()
  }

  /** Closes the microphone; a run in progress is first stopped, drained and saved. */
  function closeTimer () {
    isClosed = true
    if (series) stopSeries()
    else releaseDevices()
  }

  return { startSeries, stopSeries, close: closeTimer }
}
