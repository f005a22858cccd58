import { createTestTimer } from '../../../../test/fakes/testTimer.js'
import { createTestStore } from '../../../../test/fakes/testStore.js'
import { TONE_PREROLL_MS } from '../../../timer/index.js'
import { formatSeconds } from '../../../tools/time.js'
import { selectUser, setSignedIn, setSignedOut } from '../../account/accountSlice.js'
import { deleteRun, getRunEnvelope, getSessionRuns } from '../../runs/index.js'
import { updateSession } from '../../sessions/index.js'
import { updateSettings } from '../../settings/index.js'
import { retryFailedSaves, selectFailedSaveCount, selectPendingSaves, selectTimer } from '../index.js'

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

  test('uses a new random startDelayMs within the configured range for each run', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [500] })
    const delaysMs = []
    for (let index = 0; index < 6; index++) {
      const startMs = timer.platform.clock.getMonotonicTime()
      timer.pressStart()
      const run = (await timer.waitForRuns()).at(-1)
      expect(timer.audio.playTimesMs.at(-1) + TONE_PREROLL_MS - startMs).toBe(run.startDelayMs)
      delaysMs.push(run.startDelayMs)
    }
    expect(new Set(delaysMs).size).toBeGreaterThan(3)
    expect(delaysMs.filter(delayMs => delayMs < 1500 || delayMs > 3000)).toEqual([])
  })

  test('with startDelayMs=0 plays the beep only after the first microphone buffer', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [900], openDelayMs: 600 })
    timer.dispatch(updateSettings({ delayMaxMs: 0 }))
    timer.pressStart()
    const [run] = await timer.waitForRuns()
    expect([run.isStartEstimated, ...formatShotTimes(run)]).toEqual([false, '0.90'])
  })

  test('without a detected beep uses the last measured latency and sets isStartEstimated', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [500], speakerLatencyMs: 240 })
    timer.pressStart()
    await timer.waitForRuns()
    timer.audio.isSpeakerAudible = false
    timer.pressStart()
    const [, run] = await timer.waitForRuns()
    expect([run.isStartEstimated, ...formatShotTimes(run)]).toEqual([true, '0.50'])
  })

  test.each([
    [2, 1300],
    [null, 2800]
  ])('with expectedShotCount=%s shows its result at %i ms and keeps listening', async (expectedShotCount, timeMs) => {
    const timer = await createTestTimer({ setup: { expectedShotCount }, shotTimesMs: [1000, 1300, 4000] })
    timer.pressStart()
    await timer.advanceUntil(state => state.isResultShown)
    const delayMs = timer.platform.clock.getMonotonicTime() - selectTimer(timer.store.getState()).zeroTimeMs - timeMs
    expect(delayMs).toBeGreaterThanOrEqual(0)
    expect(delayMs).toBeLessThan(250)
    expect((await timer.waitForRuns())[0].shots).toHaveLength(3)
  })

  test('of a two-string course is saved with its string, and the second string ends the attempt', async () => {
    const setup = { expectedShotCount: 3, isAutoStopEnabled: true, distance: 10, distanceUnit: 'm' }
    const timer = await createTestTimer({ setup, course: { stringShotCounts: [2, 1] }, shotTimesMs: [900, 1200] })
    let runs = []
    while (runs.length < 3) {
      timer.pressStart()
      runs = await timer.waitForRuns()
    }
    expect(runs.map(run => [run.stringIndex, run.shots.length, run.attemptId === runs[0].attemptId]))
      .toEqual([[0, 2, true], [1, 1, true], [0, 2, false]])
    expect(runs[1]).toMatchObject({ course: timer.session.course, distance: 10, distanceUnit: 'm', isParOnly: false })
  })

  test('uses a deletion and a set-up edit that the screen has not rendered yet', async () => {
    const setup = { expectedShotCount: 2, isAutoStopEnabled: true }
    const timer = await createTestTimer({ setup, course: { stringShotCounts: [1, 1] }, shotTimesMs: [900] })
    timer.pressStart()
    timer.dispatch(deleteRun((await timer.waitForRuns())[0].id))
    timer.dispatch(updateSession(timer.session.id, { setup: { parMs: 1100 } }))
    await timer.pressStart()
    expect(await timer.waitForRuns()).toMatchObject([{ stringIndex: 0, parMs: 1100 }])
  })

  test.each([[1, 1], [20, 2]])('%i h after the previous one is in session %i', async (hourCount, sessionCount) => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [900] })
    const { clock } = timer.platform
    timer.pressStart()
    await timer.waitForRuns()
    clock.setTime(clock.getTime() + hourCount * 3_600_000)
    timer.pressStart()
    expect(await timer.waitForRuns()).toHaveLength(3 - sessionCount)
    expect(timer.sessionIds).toHaveLength(sessionCount)
  })

  test('whose beep cannot be played is reported and not saved', async () => {
    const timer = await createTestTimer()
    timer.audio.onBeep = () => {
      throw new Error('Session activation failed')
    }
    timer.pressStart()
    expect(await timer.waitForRuns()).toEqual([])
    expect(timer.failures).toEqual(['toneFailed'])
  })
})

describe('Stop', () => {
  test('before the beep saves nothing and plays nothing', async () => {
    const timer = await createTestTimer()
    timer.pressStart()
    await timer.advanceTime(1000)
    timer.controller.stopTimer()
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
    timer.controller.stopTimer()
    const [run] = await timer.waitForRuns()
    expect(run.shots).toHaveLength(2)
  })

  test('cuts at touchTimeMs when the event is handled 300 ms late', async () => {
    const timer = await createTestTimer({ shotTimesMs: [600] })
    timer.pressStart()
    await timer.advanceUntil(state => state.isResultShown)
    const touchTimeMs = timer.platform.clock.getMonotonicTime()
    timer.audio.addImpulse(0)
    await timer.advanceTime(300)
    timer.controller.stopTimer(touchTimeMs)
    expect((await timer.waitForRuns()).map(formatShotTimes)).toEqual([['0.60']])
  })
})

describe('an interruption', () => {
  const dropBuffers = durationMs => async timer => {
    timer.audio.inputState = 'stalled'
    await timer.advanceTime(durationMs)
    timer.audio.inputState = 'normal'
  }

  test.each([
    ['backgrounding', timer => timer.platform.appState.setActive(false)],
    ['a stream that stops', timer => (timer.audio.inputState = 'stalled')],
    ['a stream of zeros', timer => (timer.audio.inputState = 'zeros')],
    ['one lost buffer', dropBuffers(100)]
  ])('by %s saves the run as aborted with its shots, and allows the next run', async (name, interruptRun) => {
    const timer = await createTestTimer({ shotTimesMs: [800, 1100] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 2)
    await interruptRun(timer)
    const [run] = await timer.waitForRuns()
    expect([run.status, ...formatShotTimes(run)]).toEqual(['aborted', '0.80', '1.10'])
    expect(timer.failures).toEqual(['interrupted'])

    timer.audio.inputState = 'normal'
    if (!timer.platform.appState.isActive()) timer.platform.appState.setActive(true)
    timer.pressStart()
    const [, nextRun] = await timer.waitForRuns()
    expect([nextRun.status, ...formatShotTimes(nextRun)]).toEqual(['complete', '0.80', '1.10'])
    expect(timer.audio.openStreamCount).toBe(1)
  })

  test('just before the only shot is detected, because the gap would shorten firstShotMs', async () => {
    const timer = await createTestTimer({ setup: SINGLE_SHOT, shotTimesMs: [1400] })
    timer.pressStart()
    await timer.advanceUntil(state => state.phase === 'running')
    await timer.advanceTime(600)
    await dropBuffers(400)(timer)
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

describe('an Android call', () => {
  test('disables the Timer if it began before the microphone opened', async () => {
    const timer = await createTestTimer({ inputState: 'zeros' })
    await timer.advanceTime(10_000)
    expect(new Set(timer.statuses.slice(1))).toEqual(new Set(['muted']))
    timer.audio.inputState = 'normal'
    await timer.advanceTime(200)
    expect([timer.statuses.at(-1), timer.audio.openStreamCount]).toEqual(['open', 1])
  })

  test('aborts a run also when it is the second within 30 s', async () => {
    const timer = await createTestTimer({ shotTimesMs: [800] })
    for (let callCount = 0; callCount < 2; callCount++) {
      timer.pressStart()
      await timer.advanceUntil(state => state.shots.length === 1)
      timer.audio.inputState = 'zeros'
      await timer.advanceTime(5000)
      timer.audio.inputState = 'normal'
      await timer.advanceTime(500)
    }
    expect(await timer.waitForRuns()).toMatchObject([{ status: 'aborted' }, { status: 'aborted' }])
    expect(timer.failures).toEqual(['interrupted', 'interrupted'])
  })
})

/** Starts a second store on the same device once the journal has `journalText`, and returns the session's runs. */
async function restartApp ({ platform, session, advanceTime }, journalText) {
  const readJournal = async () => (await platform.settingsStorage.getItem('persist:timer'))?.replaceAll('\\', '')
  while (!(await readJournal())?.includes(journalText)) await new Promise(resolve => setTimeout(resolve))
  const { database } = await createTestStore(platform)
  await advanceTime(0)
  return getSessionRuns(database, session.id)
}

describe.each([
  ['the expected count is reached', { expectedShotCount: 2 }, 0, 'complete'],
  ['6 s have passed since the last shot', {}, 6000, 'complete'],
  ['1 s has passed since the last shot', {}, 1000, 'aborted']
])('when %s', (description, setup, delayMs, status) => {
  async function fireString () {
    const timer = await createTestTimer({ setup, shotTimesMs: [800, 1100] })
    timer.pressStart()
    await timer.advanceUntil(state => state.shots.length === 2)
    await timer.advanceTime(delayMs)
    return timer
  }

  test(`locking the phone saves the run as ${status}`, async () => {
    const timer = await fireString()
    timer.platform.appState.setActive(false)
    const [run] = await timer.waitForRuns()
    expect([run.status, ...formatShotTimes(run)]).toEqual([status, '0.80', '1.10'])
  })

  test(`the next launch after a crash saves the run as ${status}`, async () => {
    const timer = await fireString()
    const [run] = await restartApp(timer, JSON.stringify(selectTimer(timer.store.getState()).checkpoint.fields))
    expect([run.status, ...formatShotTimes(run)]).toEqual([status, '0.80', '1.10'])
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

  test('permission is requested if it is undetermined', async () => {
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

  test('keeps the run for a retry, also after leaving the Timer', async () => {
    const timer = await createTimerWithFailedSave()
    timer.controller.close()
    await Promise.all([timer.dispatch(retryFailedSaves()), timer.dispatch(retryFailedSaves())])
    expect((await timer.waitForRuns()).map(formatShotTimes)).toEqual([['1.20']])
    expect(selectPendingSaves(timer.store.getState())).toEqual([])
  })

  test('is retried at the next launch', async () => {
    const timer = await createTimerWithFailedSave()
    expect((await restartApp(timer, '"pendingSaves":"[{')).map(formatShotTimes)).toEqual([['1.20']])
  })

  test('is kept after an expired sign-in, and is never saved to another account', async () => {
    const { dispatch, store } = await createTimerWithFailedSave()
    const owner = selectUser(store.getState())
    const failedSaveCounts = [owner, { ...owner, id: 'another-user' }].map(user => {
      dispatch(setSignedOut('sign_in_expired'))
      dispatch(setSignedIn(user))
      return selectFailedSaveCount(store.getState())
    })
    expect(failedSaveCounts).toEqual([1, 0])
  })

  test('is retried with the next run', async () => {
    const timer = await createTimerWithFailedSave()
    timer.pressStart()
    expect(await timer.waitForRuns()).toHaveLength(2)
  })
})
