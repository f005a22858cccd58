import { createTestTimer } from '../../../../test/fakes/testTimer.js'
import { formatSeconds } from '../../../tools/time.js'
import { selectUser, setSignedIn, setSignedOut } from '../../account/accountSlice.js'
import { getRunEnvelope } from '../../runs/index.js'
import { updateSettings } from '../../settings/index.js'
import { retryFailedSaves, selectFailedSaveCount, selectPendingSaves } from '../index.js'

const formatShotTimes = run => run.shots.map(shot => formatSeconds(shot.timeMs))
const SINGLE_SHOT = { shotMode: 'single' }

describe('a run', () => {
  test.each([0, 35, 150, 400])(
    'has the same first-shot time when the speaker starts %i ms after the request',
    async speakerLatencyMs => {
      const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [1200, 1500], speakerLatencyMs })
      timer.pressStart()
      const [run] = await timer.waitForRuns()
      expect(formatShotTimes(run)).toEqual(['1.20'])
      expect(run).toMatchObject({ status: 'complete', isStartEstimated: false, sensitivity: 5, shotMode: 'single' })
    }
  )

  test('ends 10 s after the last shot, with that shot as its total, the drill structure and an envelope', async () => {
    const setup = { expectedShotCount: 4, reloadShots: [3], transitionShots: [2], parMs: 2500 }
    const timer = await createTestTimer({ setup, shotTimesMs: [1000, 1300, 1600] })
    timer.pressStart()
    const [run] = await timer.waitForRuns()
    expect(timer.platform.clock.getMonotonicTime() - timer.audio.playTimesMs[0]).toBeCloseTo(11_800, -3)
    expect(formatSeconds(run.totalMs)).toBe('1.60')
    expect(run).toMatchObject(setup)
    expect((await getRunEnvelope(timer.database, run.id)).levels[130]).toBeGreaterThan(200)
  })

  test('draws a new delay in the configured range each time, and waits that long', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [500] })
    const delaysMs = []
    for (let index = 0; index < 6; index++) {
      const startMs = timer.platform.clock.getMonotonicTime()
      timer.pressStart()
      const run = (await timer.waitForRuns()).at(-1)
      expect(timer.audio.playTimesMs.at(-1) - startMs).toBe(run.startDelayMs)
      delaysMs.push(run.startDelayMs)
    }
    expect(new Set(delaysMs).size).toBeGreaterThan(3)
    expect(delaysMs.filter(delayMs => delayMs < 1500 || delayMs > 3000)).toEqual([])
  })

  test('with no delay waits for the microphone, so that the beep is heard', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [900], openDelayMs: 600 })
    timer.dispatch(updateSettings({ delayMaxMs: 0 }))
    timer.pressStart()
    const [run] = await timer.waitForRuns()
    expect([run.isStartEstimated, ...formatShotTimes(run)]).toEqual([false, '0.90'])
  })

  test('whose beep is inaudible starts at the last measured latency and is marked', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [500], speakerLatencyMs: 240 })
    timer.pressStart()
    await timer.waitForRuns()
    timer.audio.isSpeakerAudible = false
    timer.pressStart()
    const [, run] = await timer.waitForRuns()
    expect([run.isStartEstimated, ...formatShotTimes(run)]).toEqual([true, '0.50'])
  })

  test('whose beep cannot be played is reported and not saved', async () => {
    const timer = await createTestTimer()
    timer.audio.onPlay = () => {
      throw new Error('Session activation failed')
    }
    timer.pressStart()
    expect(await timer.waitForRuns()).toEqual([])
    expect(timer.outcomes).toEqual([{ runIds: [], failure: 'toneFailed' }])
  })
})

describe('Stop', () => {
  test('before the beep saves nothing and plays nothing', async () => {
    const timer = await createTestTimer()
    timer.pressStart()
    await timer.advanceTime(1000)
    timer.controller.stopSeries()
    await timer.advanceTime(5000)
    expect(await timer.waitForRuns()).toEqual([])
    expect(timer.audio.playTimesMs).toEqual([])
  })

  test('keeps a shot that is still in the last buffer, and does not count the tap', async () => {
    const timer = await createTestTimer({ shotTimesMs: [600] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 1)
    await timer.advanceTime(1500)
    timer.audio.addImpulse(2)
    timer.audio.addImpulse(92)
    await timer.advanceTime(98)
    timer.controller.stopSeries()
    const [run] = await timer.waitForRuns()
    expect(run.shots).toHaveLength(2)
  })
})

describe('an interruption', () => {
  const loseAudio = durationMs => async timer => {
    timer.audio.inputState = 'stalled'
    await timer.advanceTime(durationMs)
    timer.audio.inputState = 'normal'
  }

  test.each([
    ['backgrounding', timer => timer.platform.appState.setActive(false)],
    ['a stream that stops', timer => (timer.audio.inputState = 'stalled')],
    ['a stream of zeros', timer => (timer.audio.inputState = 'zeros')],
    ['one lost buffer', loseAudio(100)]
  ])('by %s saves the run as aborted with its shots, and the next run works', async (name, interruptRun) => {
    const timer = await createTestTimer({ shotTimesMs: [800, 1100] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 2)
    await interruptRun(timer)
    const [run] = await timer.waitForRuns()
    expect([run.status, ...formatShotTimes(run)]).toEqual(['aborted', '0.80', '1.10'])
    expect(timer.outcomes).toEqual([{ runIds: [run.id], failure: 'interrupted' }])

    timer.audio.inputState = 'normal'
    if (!timer.platform.appState.isActive()) timer.platform.appState.setActive(true)
    timer.pressStart()
    const [, nextRun] = await timer.waitForRuns()
    expect([nextRun.status, ...formatShotTimes(nextRun)]).toEqual(['complete', '0.80', '1.10'])
    expect(timer.audio.openStreamCount).toBe(1)
  })

  test('just before the only shot is noticed, because the lost audio would shorten the draw', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [1400] })
    timer.pressStart()
    await timer.advanceUntil(state => state.phase === 'running')
    await timer.advanceTime(600)
    await loseAudio(400)(timer)
    expect(await timer.waitForRuns()).toMatchObject([{ status: 'aborted' }])
  })

  test('during the delay saves an aborted run without shots', async () => {
    const timer = await createTestTimer()
    timer.pressStart()
    await timer.advanceTime(500)
    timer.platform.appState.setActive(false)
    expect(await timer.waitForRuns()).toMatchObject([{ status: 'aborted', shots: [] }])
    expect(timer.audio.openStreamCount).toBe(0)
  })
})

describe('leaving the Timer', () => {
  test('while the microphone is still opening closes it', async () => {
    const timer = await createTestTimer({ openDelayMs: 300 })
    expect(timer.audio.isAwake).toBe(true)
    timer.controller.close()
    await timer.advanceTime(1000)
    expect(timer.audio).toMatchObject({ openStreamCount: 0, isAwake: false })
  })

  test('during a run saves it, then releases the devices', async () => {
    const timer = await createTestTimer({ shotTimesMs: [800, 1100] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 2)
    await timer.advanceTime(100)
    timer.controller.close()
    const [run] = await timer.waitForRuns()
    expect([run.status, ...formatShotTimes(run)]).toEqual(['complete', '0.80', '1.10'])
    expect(timer.audio).toMatchObject({ openStreamCount: 0, loadedPlayerCount: 0, isAwake: false })
  })
})

describe('the microphone', () => {
  test('is checked again on return from the system settings', async () => {
    const timer = await createTestTimer({ permission: 'denied' })
    timer.platform.appState.setActive(false)
    timer.audio.permission = 'granted'
    timer.platform.appState.setActive(true)
    await timer.advanceTime(0)
    expect(timer.statuses).toEqual(['denied', 'open'])
  })

  test('is requested if the shooter has not been asked yet', async () => {
    expect((await createTestTimer({ permission: 'undetermined' })).statuses).toEqual(['open'])
  })

  test('is reported while another app holds it, and reopened afterwards', async () => {
    const timer = await createTestTimer({ inputState: 'unavailable' })
    await timer.advanceTime(3000)
    expect(timer.statuses.at(-1)).toBe('failed')
    timer.audio.inputState = 'normal'
    await timer.advanceTime(1500)
    expect([timer.statuses.at(-1), timer.audio.openStreamCount]).toEqual(['open', 1])
  })
})

describe('a failed save', () => {
  async function createTimerWithFailedSave () {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [1200] })
    timer.platform.sqlite.onStatement = () => {
      throw new Error('database or disk is full')
    }
    timer.pressStart()
    expect(await timer.waitForRuns()).toEqual([])
    expect(await timer.dispatch(retryFailedSaves())).toBe(false)
    expect(selectFailedSaveCount(timer.store.getState())).toBe(1)
    timer.platform.sqlite.onStatement = null
    return timer
  }

  test('keeps the run for another try, also after leaving the Timer', async () => {
    const timer = await createTimerWithFailedSave()
    timer.controller.close()
    await Promise.all([timer.dispatch(retryFailedSaves()), timer.dispatch(retryFailedSaves())])
    expect((await timer.waitForRuns()).map(formatShotTimes)).toEqual([['1.20']])
    expect(selectPendingSaves(timer.store.getState())).toEqual([])
  })

  test('outlasts an expired sign-in, and never reaches another account', async () => {
    const { dispatch, store } = await createTimerWithFailedSave()
    const owner = selectUser(store.getState())
    const failedSaveCounts = [owner, { ...owner, id: 'another-user' }].map(user => {
      dispatch(setSignedOut('sign_in_expired'))
      dispatch(setSignedIn(user))
      return selectFailedSaveCount(store.getState())
    })
    expect(failedSaveCounts).toEqual([1, 0])
  })

  test('is tried again with the next run', async () => {
    const timer = await createTimerWithFailedSave()
    timer.pressStart()
    expect(await timer.waitForRuns()).toHaveLength(2)
  })
})
