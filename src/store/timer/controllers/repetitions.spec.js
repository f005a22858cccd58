import { createTestTimer } from '../../../../test/fakes/testTimer.js'
import { getParResult } from '../../../domain/scoring.js'
import { formatSeconds } from '../../../tools/time.js'

test('one Start runs twenty dry-fire draws, and racking the slide in the rest is ignored', async () => {
  const setup = { repetitionCount: 20, restMs: 2000, parMs: 1500, parStepMs: -20 }
  const timer = await createTestTimer({ mode: 'dry', setup, shotTimesMs: [1200, 2800, 3100] })
  timer.pressStart(10)
  const runs = await timer.waitForRuns()

  expect(runs.map(run => run.shots.map(shot => formatSeconds(shot.timeMs)))).toEqual(Array(20).fill(['1.20']))
  expect(runs.map(run => run.parMs)).toEqual(runs.map((run, index) => 1500 - 20 * index))
  expect(runs.filter(run => getParResult(run).isMade)).toHaveLength(16)
  expect(new Set(runs.map(run => run.startDelayMs)).size).toBeGreaterThan(10)
  expect(timer.outcomes).toEqual([{ runIds: runs.map(run => run.id), failure: null }])
  expect(timer.audio.loadedPlayerCount).toBe(1)
})

test.each([null, 1500])('a repetition with parMs=%s ends by itself when nothing is heard', async parMs => {
  const timer = await createTestTimer({ mode: 'dry', setup: { repetitionCount: 2, restMs: 1000, parMs } })
  timer.pressStart()
  expect(await timer.waitForRuns()).toMatchObject([{ status: 'noShots' }, { status: 'noShots' }])
  expect(timer.platform.clock.getMonotonicTime()).toBeLessThan(20_000)
})

test('par-only repetitions are logged without times, whatever the microphone hears', async () => {
  const setup = { repetitionCount: 2, restMs: 1000, parMs: 2000, isParOnly: true }
  const timer = await createTestTimer({ mode: 'dry', setup, shotTimesMs: [900], isSpeakerAudible: false })
  timer.pressStart(10)
  expect(await timer.waitForRuns()).toMatchObject(
    Array(2).fill({ status: 'noShots', parMs: 2000, shots: [], isStartEstimated: false })
  )
})

test('the rest starts at the par tone when the shot comes earlier', async () => {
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
  ['Stop', null, timer => timer.controller.stopSeries()],
  ['an interruption', 'restInterrupted', timer => timer.platform.appState.setActive(false)]
])('%s during the rest ends the series and keeps the finished repetitions', async (name, failure, endSeries) => {
  const timer = await createTestTimer({ setup: { shotMode: 'single', repetitionCount: 5 }, shotTimesMs: [800] })
  timer.pressStart()
  await timer.advanceUntil(state => state.phase === 'resting' && state.repetitionIndex === 1)
  endSeries(timer)
  await timer.advanceTime(10_000)
  expect(await timer.waitForRuns()).toMatchObject([{ status: 'complete' }, { status: 'complete' }])
  expect(timer.outcomes).toMatchObject([{ failure }])
  expect(timer.audio.playTimesMs).toHaveLength(2)
})

test.each(['stalled', 'zeros'])(
  'a call (%s input) aborts its repetition, keeps the earlier ones and plays no more tones',
  async inputState => {
    const timer = await createTestTimer({
      setup: { shotMode: 'single', repetitionCount: 5, parMs: 5000 },
      shotTimesMs: [2500]
    })
    timer.pressStart()
    await timer.advanceUntil(state => state.phase === 'running' && state.repetitionIndex === 1)
    timer.audio.inputState = inputState
    await timer.advanceTime(20_000)
    expect(await timer.waitForRuns()).toMatchObject([{ status: 'complete' }, { status: 'aborted' }])
    expect(timer.outcomes).toMatchObject([{ failure: 'interrupted' }])
    expect([timer.audio.playTimesMs.length, timer.audio.loadedPlayerCount]).toEqual([2, 0])
  }
)
