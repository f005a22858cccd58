import { range } from 'd3-array'

import { createDrawClicks } from '../../../test/fakes/dryFireScripts.js'
import { buildFirearm, buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { createTestTimer } from '../../../test/fakes/testTimer.js'
import { getCountedShots, getRunSounds } from '../../domain/shots.js'
import { roundToCentiseconds } from '../../tools/time.js'
import { addShot, confirmShots, getSessionRuns, keepFirstShots, saveRun, setShotRemoved } from '../runs/index.js'
import { updateSettings } from '../settings/index.js'
import {
  MAX_STORED_RUN_COUNT,
  deleteCalibration,
  getCalibration,
  getCalibrationStatus,
  getDetectionStatus,
  getLastUnconfirmedRunId,
  getReferenceShots,
  saveCalibration
} from './index.js'

const DRAW_OPTIONS = { mode: 'dry', setup: { shotMode: 'single', expectedShotCount: 1 } }
const PAIR_OPTIONS = { setup: { expectedShotCount: 2 } }
const UNCALIBRATED = { sensitivity: null, profile: null }
const OTHER_FIREARM_CLICK = { timeMs: 900, part: 'slide', peakDb: -14 }

const createShots = (timesMs, peakDb = -2) => timesMs.map(timeMs => ({ timeMs, peakDb }))
const getTimes = sounds => sounds.map(sound => roundToCentiseconds(sound.timeMs))
const getShotTimes = run => getTimes(getCountedShots(run))
const findSound = (run, timeMs) => getRunSounds(run).find(sound => roundToCentiseconds(sound.timeMs) === timeMs)

async function createTimer (options) {
  const timer = await createTestTimer(options)
  timer.dispatch(updateSettings({ delayMinMs: 500, delayMaxMs: 500 }))
  return {
    ...timer,
    /** Times one run, or one set, of `scripts`, and returns the last run. */
    async timeScripts (scripts, session = timer.session, sensitivity = 10) {
      timer.audio.queueScripts(scripts)
      await timer.pressStart({ session, sensitivity })
      await timer.waitForRuns()
      return (await getSessionRuns(timer.database, session.id)).at(-1)
    },
    addSession: fields => timer.saveRecord('session', { ...timer.session, id: buildSession().id, ...fields }),
    confirmShot: (run, timeMs) => timer.dispatch(confirmShots(run.id, [findSound(run, timeMs).timeMs])),
    getCalibration: (session = timer.session) => getCalibration(timer.database, session)
  }
}

async function createTimerWithProfile () {
  const timer = await createTimer(DRAW_OPTIONS)
  await timer.confirmShot(await timer.timeScripts([createDrawClicks(1200)]), 1200)
  return timer
}

describe('an uncalibrated dry run with handling sounds', () => {
  it('is not a personal best until it is confirmed, and the next run uses the new profile', async () => {
    const timer = await createTimer(DRAW_OPTIONS)
    const run = await timer.timeScripts([createDrawClicks(1200)])
    expect(run).toMatchObject({ needsShotConfirmation: true, result: { isBestEligible: false } })
    expect(getShotTimes(await timer.confirmShot(run, 1200))).toEqual([1200])

    const nextRun = await timer.timeScripts([createDrawClicks(1100)])
    expect([getShotTimes(nextRun), nextRun.result.isBestEligible]).toEqual([[1100], true])
  })

  it('does not interrupt a set, and one confirmation resolves the other runs that contain the click', async () => {
    const timer = await createTimer({ mode: 'dry', setup: { expectedShotCount: 1, repetitionCount: 3, restMs: 1000 } })
    const handlingSounds = createDrawClicks().filter(click => click.part !== 'hammer')
    await timer.timeScripts([createDrawClicks(1000), handlingSounds, createDrawClicks(1300)])
    const nextSession = await timer.addSession(DRAW_OPTIONS)
    await timer.confirmShot(await timer.timeScripts([createDrawClicks(1200)], nextSession), 1200)

    const runs = await getSessionRuns(timer.database, timer.session.id)
    expect(runs.map(run => run.needsShotConfirmation || getShotTimes(run))).toEqual([[1000], true, [1300]])
    expect(await getLastUnconfirmedRunId(timer.database, nextSession.id)).toBe(runs[1].id)
  })

  it('creates a profile only once corrections have left expectedShotCount shots', async () => {
    const timer = await createTimer(DRAW_OPTIONS)
    const run = await timer.timeScripts([createDrawClicks(1200)])
    await timer.dispatch(addShot(run.id, findSound(run, 1200)))
    expect(await timer.getCalibration()).toEqual(UNCALIBRATED)

    expect(await timer.dispatch(setShotRemoved(run.id, run.shots[0].id, true)))
      .toMatchObject({ needsShotConfirmation: false })
    expect(getShotTimes(await timer.timeScripts([createDrawClicks(1100)]))).toEqual([1100])
  })

  it.each(['before', 'after'])(
    'reclassifies the other runs when a wrongly confirmed sound is removed %s the click',
    async order => {
      const timer = await createTimer(DRAW_OPTIONS)
      await timer.timeScripts([createDrawClicks(1100)])
      const run = await timer.confirmShot(await timer.timeScripts([createDrawClicks(1200)]), 600)
      const corrections = [setShotRemoved(run.id, run.shots[0].id, true), addShot(run.id, findSound(run, 1200))]
      for (const correction of order === 'before' ? corrections : corrections.reverse()) {
        await timer.dispatch(correction)
      }
      expect((await getSessionRuns(timer.database, timer.session.id)).map(getShotTimes)).toEqual([[1100], [1200]])
    }
  )

  it('creates no profile when zero shots are confirmed', async () => {
    const timer = await createTimer(DRAW_OPTIONS)
    const run = await timer.timeScripts([createDrawClicks()])
    expect(await timer.dispatch(confirmShots(run.id, [])))
      .toMatchObject({ status: 'noShots', needsShotConfirmation: false })
    expect(await timer.getCalibration()).toEqual(UNCALIBRATED)
  })

  it('is unconfirmed after a crash before its end, and can still create a profile', async () => {
    const timer = await createTimer({ mode: 'dry', setup: { expectedShotCount: 1 } })
    timer.audio.queueScripts([createDrawClicks(1200)])
    await timer.pressStart({ sensitivity: 10 })
    await timer.advanceUntil(state => state.checkpoint?.fields.needsShotConfirmation)
    const readJournal = () => timer.platform.settingsStorage.getItem('persist:timer')
    while (!(await readJournal())?.includes('detection')) await new Promise(resolve => setTimeout(resolve))

    const { database, dispatch } = await createTestStore(timer.platform)
    await timer.advanceTime(0)
    const [run] = await getSessionRuns(database, timer.session.id)
    expect(run).toMatchObject({ status: 'complete', needsShotConfirmation: true })
    await dispatch(confirmShots(run.id, [findSound(run, 1200).timeMs]))
    expect((await getCalibration(database, timer.session)).profile).not.toBeNull()
  })
})

describe('a calibration mismatch', () => {
  it('is reported when it rejects every sound, and learns the sound that the shooter counts', async () => {
    const timer = await createTimerWithProfile()
    const session = await timer.addSession({ setup: { expectedShotCount: 1, repetitionCount: 2, restMs: 1000 } })
    const run = await timer.timeScripts([[], [OTHER_FIREARM_CLICK]], session)
    expect(run).toMatchObject({ status: 'noShots', needsShotConfirmation: true })
    expect(await getDetectionStatus(timer.database, run.id)).toEqual({ hasSounds: true, isCalibrationMismatch: true })

    await timer.dispatch(addShot(run.id, run.ignoredSounds[0]))
    expect(getShotTimes(await timer.timeScripts([[], [OTHER_FIREARM_CLICK]], session))).toEqual([900])
  })

  it('is reported when the shots are just below its threshold, and counting them raises the sensitivity', async () => {
    const timer = await createTimerWithProfile()
    const session = await timer.addSession({ setup: { expectedShotCount: 1, repetitionCount: 2, restMs: 1000 } })
    await timer.dispatch(saveCalibration(session, { ...await timer.getCalibration(), sensitivity: 6 }))
    const run = await timer.timeScripts([[], [{ timeMs: 900, part: 'hammer', peakDb: -28 }]], session, 6)
    expect((await getDetectionStatus(timer.database, run.id)).isCalibrationMismatch).toBe(true)

    expect(getShotTimes(await timer.confirmShot(run, 900))).toEqual([900])
    expect((await timer.getCalibration()).sensitivity).toBe(7)
  })
})

test('a new calibration resolves the unconfirmed runs', async () => {
  const timer = await createTimerWithProfile()
  const { profile } = await timer.getCalibration()
  await timer.dispatch(deleteCalibration(timer.session))
  expect(await timer.timeScripts([createDrawClicks(1100)])).toMatchObject({ needsShotConfirmation: true })

  await timer.dispatch(saveCalibration(timer.session, { sensitivity: 9, profile }))
  const [, run] = await getSessionRuns(timer.database, timer.session.id)
  expect([getShotTimes(run), run.needsShotConfirmation]).toEqual([[1100], false])
})

test("a guest's confirmation and calibration apply to that day's guest sessions only", async () => {
  const timer = await createTimer(DRAW_OPTIONS)
  await timer.dispatch(saveCalibration(timer.session, { sensitivity: 8 }))
  const ownRun = await timer.timeScripts([createDrawClicks()])
  const guestSession = await timer.addSession({ isGuest: true })
  await timer.dispatch(saveCalibration(guestSession, { sensitivity: 10 }))
  await timer.confirmShot(await timer.timeScripts([createDrawClicks(1200)], guestSession), 1200)

  expect(getShotTimes(await timer.timeScripts([createDrawClicks(1100)], guestSession))).toEqual([1100])
  expect(await timer.getCalibration({ ...guestSession, date: '2040-01-01T12:00:00.000Z' })).toEqual(UNCALIBRATED)
  await timer.dispatch(deleteCalibration(guestSession))
  expect(await timer.getCalibration()).toEqual({ sensitivity: 8, profile: null })
  expect(await getLastUnconfirmedRunId(timer.database, timer.session.id)).toBe(ownRun.id)
})

describe('uncalibrated live fire', () => {
  it('uses the stored shots of earlier runs as the reference', async () => {
    const timer = await createTimer({ setup: { expectedShotCount: 1, repetitionCount: 2, restMs: 1000 } })
    await timer.timeScripts([createShots([1000]), createShots([1000])])
    await timer.timeScripts([[{ timeMs: 700, peakDb: -30 }], createShots([1000])])
    const runs = await getSessionRuns(timer.database, timer.session.id)
    expect(runs.map(getShotTimes)).toEqual([[1000], [1000], [], [1000]])
  })

  it('follows a correction after a restart, and keeps the learned profile for that day only', async () => {
    const timer = await createTimer(PAIR_OPTIONS)
    const run = await timer.timeScripts([createShots([700, 1000, 1300])])
    await timer.dispatch(setShotRemoved(run.id, run.shots[0].id, true))

    const { database } = await createTestStore(timer.platform)
    expect(getTimes(await getReferenceShots(database, timer.session.id))).toEqual([1000, 1300])
    expect((await getCalibration(database, timer.session)).profile).not.toBeNull()
    expect(await getCalibration(database, { ...timer.session, date: '2040-01-01T12:00:00.000Z' })).toEqual(UNCALIBRATED)
    expect(getShotTimes(await timer.timeScripts([createShots([800, 1100])]))).toEqual([800, 1100])
  })

  it('learns nothing from keepFirstShots, which removes real shots', async () => {
    const timer = await createTimer(PAIR_OPTIONS)
    const run = await timer.timeScripts([createShots([700, 1000, 1300])])
    await timer.dispatch(keepFirstShots(run.id, 2))
    expect(await timer.getCalibration()).toEqual(UNCALIBRATED)
  })
})

describe('without audio', () => {
  const DETECTION = { sounds: [], options: { mode: 'live' }, isCalibrationMismatch: false }

  async function createStoreWithSessions (fieldSets) {
    const testStore = await createTestStore()
    const { id: firearmId } = await testStore.saveRecord('firearm', buildFirearm())
    const saveSession = fields => testStore.saveRecord('session', buildSession({ firearmId, mode: 'live', ...fields }))
    const sessions = await Promise.all(fieldSets.map(saveSession))
    const getStatusValues = name =>
      Promise.all(sessions.map(async ({ id }) => (await getCalibrationStatus(testStore.database, id))[name]))
    return { ...testStore, sessions, getStatusValues }
  }

  it('keeps a calibration per firearm and mode, which a guest with that firearm reads', async () => {
    const { dispatch, sessions, getStatusValues } = await createStoreWithSessions([
      {}, { firearmId: null }, { mode: 'dry' }, { isGuest: true }, { isGuest: true, firearmId: null }
    ])
    await dispatch(saveCalibration(sessions[0], { sensitivity: 3 }))
    await dispatch(saveCalibration(sessions[1], { sensitivity: 2 }))
    expect(await getStatusValues('sensitivity')).toEqual([3, 2, null, 3, null])
  })

  it('offers a calibration in the first session of each firearm and mode', async () => {
    const { dispatch, sessions, getStatusValues } =
      await createStoreWithSessions([{ firearmId: null }, { firearmId: null }, { firearmId: null, mode: 'dry' }, {}])
    await dispatch(saveRun(buildRun({ sessionId: sessions[0].id }), { detection: DETECTION }))
    expect(await getStatusValues('shouldOffer')).toEqual([true, false, true, true])
  })

  it('keeps the sounds of the newest MAX_STORED_RUN_COUNT runs', async () => {
    const { database, dispatch, sessions: [session] } = await createStoreWithSessions([{}])
    const runs = range(MAX_STORED_RUN_COUNT + 2).map(() => buildRun({ sessionId: session.id }))
    for (const run of runs) await dispatch(saveRun(run, { detection: DETECTION }))
    expect(await database.query('SELECT runId FROM runSounds ORDER BY rowid'))
      .toEqual(runs.slice(2).map(run => ({ runId: run.id })))
  })
})
