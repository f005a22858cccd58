import { createTestTimer } from '../../../../test/fakes/testTimer.js'
import { getRunSounds } from '../../../domain/shots.js'
import { TONE_PREROLL_MS, summarizeSeries } from '../../../timer/index.js'
import { formatSeconds } from '../../../tools/time.js'
import { updateSettings } from '../../settings/index.js'

test('one Start runs 20 dry-fire repetitions, and ignores impulses during restMs', async () => {
  const setup = { repetitionCount: 20, restMs: 2000, parMs: 1500, parStepMs: -20 }
  const timer = await createTestTimer({ mode: 'dry', setup, shotTimesMs: [1200, 2800, 3100] })
  timer.pressStart({ sensitivity: 10 })
  const runs = await timer.waitForRuns()

  expect(runs.map(run => run.shots.map(shot => formatSeconds(shot.timeMs)))).toEqual(Array(20).fill(['1.20']))
  expect(runs.map(run => run.parMs)).toEqual(runs.map((run, index) => 1500 - 20 * index))
  expect(runs.filter(run => run.result.par.isMade)).toHaveLength(16)
  expect(new Set(runs.map(run => run.startDelayMs)).size).toBeGreaterThan(10)
  expect(timer.failures).toEqual([])
  expect(timer.audio.loadedPlayerCount).toBe(1)
})

test.each([null, 1500])('a repetition with parMs=%s times out without a shot', async parMs => {
  const timer = await createTestTimer({ mode: 'dry', setup: { repetitionCount: 2, restMs: 1000, parMs } })
  timer.pressStart()
  expect(await timer.waitForRuns()).toMatchObject([{ status: 'noShots' }, { status: 'noShots' }])
  expect(timer.platform.clock.getMonotonicTime()).toBeLessThan(20_000)
})

test.each([
  [{ shotMode: 'single', expectedShotCount: 1, parMs: 1500 }, 2400],
  [{ expectedShotCount: 1, repetitionCount: 2, parMs: 900 }, 4500],
  [{ repetitionCount: 2 }, 2200]
])('an uncalibrated dry run with %j detects the holster and a click at %i ms', async (setup, clickTimeMs) => {
  const timer = await createTestTimer({ mode: 'dry', setup })
  timer.audio.queueScripts([
    [{ timeMs: 600, part: 'holster', peakDb: -21 }, { timeMs: clickTimeMs, part: 'hammer', peakDb: -22 }]
  ])
  timer.pressStart({ sensitivity: 10 })
  const [run] = await timer.waitForRuns()
  expect(getRunSounds(run).map(sound => formatSeconds(sound.timeMs))).toEqual([600, clickTimeMs].map(formatSeconds))
  if (setup.expectedShotCount) expect(run.needsShotConfirmation).toBe(true)
})

test('par-only repetitions are saved without times, regardless of the audio input', async () => {
  const setup = { repetitionCount: 2, restMs: 1000, parMs: 2000, isParOnly: true }
  const timer = await createTestTimer({ mode: 'dry', setup, shotTimesMs: [900], isSpeakerAudible: false })
  timer.pressStart({ sensitivity: 10 })
  expect(await timer.waitForRuns()).toMatchObject(
    Array(2).fill({ status: 'noShots', parMs: 2000, shots: [], isStartEstimated: false })
  )
})

test('restMs starts at the par tone if the shot precedes it', async () => {
  const timer = await createTestTimer({
    setup: { shotMode: 'single', repetitionCount: 2, restMs: 1000, parMs: 4000 },
    shotTimesMs: [800]
  })
  timer.pressStart()
  const [, secondRun] = await timer.waitForRuns()
  const [firstPlayMs, secondPlayMs] = timer.audio.playTimesMs
  expect(secondPlayMs - secondRun.startDelayMs - firstPlayMs - timer.audio.speakerLatencyMs).toBeCloseTo(5000, -1)
})

test.each([
  ['Stop', [], timer => timer.controller.stopTimer()],
  ['an interruption', ['restInterrupted'], timer => timer.platform.appState.setActive(false)]
])('%s during the rest starts no more repetitions and keeps the finished ones', async (name, failures, endSet) => {
  const timer = await createTestTimer({ setup: { shotMode: 'single', repetitionCount: 5 }, shotTimesMs: [800] })
  timer.pressStart()
  await timer.advanceUntil(state => state.phase === 'resting' && state.set.runIds.length === 2)
  endSet(timer)
  await timer.advanceTime(10_000)
  expect(await timer.waitForRuns()).toMatchObject([{ status: 'complete' }, { status: 'complete' }])
  expect(timer.failures).toEqual(failures)
  expect(timer.audio.playTimesMs).toHaveLength(2)
})

test.each(['stalled', 'zeros'])(
  'a call (%s input) aborts its repetition, keeps the earlier ones and cancels the tones',
  async inputState => {
    const timer = await createTestTimer({
      setup: { shotMode: 'single', repetitionCount: 5, parMs: 5000 },
      shotTimesMs: [2500]
    })
    timer.pressStart()
    await timer.advanceUntil(state => state.phase === 'running' && state.set.runIds.length === 2)
    timer.audio.inputState = inputState
    await timer.advanceTime(20_000)
    expect(await timer.waitForRuns()).toMatchObject([{ status: 'complete' }, { status: 'aborted' }])
    expect(timer.failures).toEqual(['interrupted'])
    expect([timer.audio.playTimesMs.length, timer.audio.loadedPlayerCount]).toEqual([2, 0])
  }
)

test('a dry repetition records a click after parMs, so 2 of 5 pars are made', async () => {
  const setup = { repetitionCount: 5, parMs: 3500, expectedShotCount: 2, reloadShots: [2] }
  const timer = await createTestTimer({ mode: 'dry', setup })
  const secondClickTimesMs = [3300, 4100, 3200, 4300, 4050]
  timer.audio.onBeep = delayMs =>
    [1200, secondClickTimesMs.shift()].forEach(timeMs => timer.audio.addImpulse(delayMs + timeMs))
  timer.pressStart()
  const runs = await timer.waitForRuns()
  expect(runs.map(run => formatSeconds(run.totalMs))).toEqual(['3.30', '4.10', '3.20', '4.30', '4.05'])
  expect(summarizeSeries(runs)).toMatchObject({ parMadeCount: 2, parRunCount: 5 })
})

test.each([[1, 0], [2, 8000]])('with repetitionCount=%i the lead-in lasts %i ms', async (repetitionCount, delayMs) => {
  const timer = await createTestTimer({ setup: { repetitionCount, parMs: 500, isParOnly: true } })
  timer.dispatch(updateSettings({ leadInMs: 8000 }))
  timer.pressStart()
  const [run] = await timer.waitForRuns()
  expect(timer.audio.playTimesMs[0] + TONE_PREROLL_MS - run.startDelayMs).toBe(delayMs)
})

describe('Pause', () => {
  test.each(['resting', 'standby', 'running'])('while %s resumes at the first unfinished repetition', async phase => {
    const setup = { repetitionCount: 4, parMs: 2000, parStepMs: -100, isParOnly: true }
    const timer = await createTestTimer({ setup })
    timer.pressStart()
    await timer.advanceUntil(state => state.phase === phase && state.set.runIds.length === 3)
    timer.controller.pauseTimer()
    await timer.waitForRuns()
    timer.pressStart()
    expect((await timer.waitForRuns()).map(run => run.parMs)).toEqual([2000, 1900, 1800, 1700])
  })

  test('in mid-string saves the shots as an aborted run, and repeats the repetition', async () => {
    const setup = { repetitionCount: 2, expectedShotCount: 2 }
    const timer = await createTestTimer({ setup, shotTimesMs: [800, 2000] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 1)
    await timer.advanceTime(200)
    timer.controller.pauseTimer()
    await timer.waitForRuns()
    timer.pressStart()
    expect((await timer.waitForRuns()).map(run => run.status)).toEqual(['aborted', 'complete', 'complete'])
  })
})

test('the end tones follow a set, and are not detected as shots in an overlapping set', async () => {
  const timer = await createTestTimer({ mode: 'dry', setup: { repetitionCount: 2, restMs: 1000 } })
  timer.dispatch(updateSettings({ delayMaxMs: 0 }))
  timer.pressStart({ sensitivity: 10 })
  await timer.waitForRuns()
  await timer.advanceTime(800)
  expect(timer.audio.playTimesMs).toHaveLength(3)
  timer.pressStart({ sensitivity: 10 })
  expect(await timer.waitForRuns()).toMatchObject(Array(4).fill({ status: 'noShots', isStartEstimated: false }))
})
