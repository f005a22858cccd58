import { createAimedClicks } from '../../../../test/fakes/dryFireScripts.js'
import { buildSession } from '../../../../test/fakes/recordBuilders.js'
import { createAudioTestStore } from '../../../../test/fakes/testTimer.js'
import { getThresholdDb } from '../../../timer/index.js'
import { getCalibration, saveCalibration } from '../../calibrations/index.js'
import { openCalibration } from '../index.js'

const MAX_DURATION_MS = 29_000

/** Starts a calibration for a firearm that has a calibrated sensitivity of 4. Each beep plays the next of `scripts`. */
async function startCalibration (mode, scripts) {
  const testStore = await createAudioTestStore()
  const { audio, database, dispatch } = testStore
  const session = await testStore.saveRecord('session', buildSession({ mode }))
  await dispatch(saveCalibration(session, { sensitivity: 4 }))
  const reports = []
  const onProgress = progress => reports.push(progress)
  const controller = dispatch(openCalibration({ onStatusChange () {}, onLevel () {}, onProgress }))
  audio.queueScripts(scripts)
  controller.startCalibration(session)
  return { ...testStore, controller, reports, getStoredCalibration: () => getCalibration(database, session) }
}

test('one start plays three beeps and stores a profile within 30 s, without runs or synced data', async () => {
  const { advanceTime, database, getStoredCalibration, reports } =
    await startCalibration('dry', [700, 900, 800].map(createAimedClicks))
  await advanceTime(MAX_DURATION_MS)

  expect(reports.at(-1)).toMatchObject({ phase: 'saved', runStates: ['detected', 'detected', 'detected'] })
  expect(await getStoredCalibration()).toEqual({ sensitivity: reports.at(-1).sensitivity, profile: expect.anything() })
  expect(await database.query('SELECT entity FROM outbox')).toEqual([{ entity: 'session' }])
})

test('a live calibration tolerates an extra shot and a run without shots, and rejects a weaker source', async () => {
  const [neighbor, shot] = [{ timeMs: 600, peakDb: -19 }, { timeMs: 1200, peakDb: -4 }]
  const { advanceTime, reports } =
    await startCalibration('live', [[neighbor, shot], [], [neighbor, shot, { ...shot, timeMs: 1600 }]])
  await advanceTime(MAX_DURATION_MS)

  const { runStates, sensitivity } = reports.at(-1)
  expect(runStates).toEqual(['detected', 'undetected', 'detected'])
  expect(getThresholdDb(sensitivity)).toBeGreaterThan(neighbor.peakDb)
  expect(getThresholdDb(sensitivity)).toBeLessThan(shot.peakDb)
})

test.each([
  ['tooFewShots', 'dry', [createAimedClicks()]],
  ['tooQuiet', 'dry', Array(3).fill([{ timeMs: 800, part: 'hammer', peakDb: -41.5 }])],
  ['inconsistent', 'live', [-2, -20, -36].map(peakDb => [{ timeMs: 800, peakDb }])]
])('the failure %s keeps the previous calibration', async (reason, mode, scripts) => {
  const { advanceTime, getStoredCalibration, reports } = await startCalibration(mode, scripts)
  await advanceTime(MAX_DURATION_MS)
  expect(reports.at(-1)).toMatchObject({ phase: 'failed', reason })
  expect(await getStoredCalibration()).toEqual({ sensitivity: 4, profile: null })
})

test.each([
  ['cancelCalibration', ({ controller }) => controller.cancelCalibration(), null],
  ['close', ({ controller }) => controller.close(), null],
  ['backgrounding', ({ platform }) => platform.appState.setActive(false), 'interrupted']
])('%s during a run plays no further beep and releases the player', async (name, endCalibration, reason) => {
  const calibration = await startCalibration('dry', [createAimedClicks()])
  const { advanceTime, audio, reports } = calibration
  await advanceTime(6000)
  endCalibration(calibration)
  await advanceTime(10_000)
  expect(reports.at(-1)).toEqual(reason && { phase: 'failed', runStates: [], reason })
  expect([audio.playTimesMs.length, audio.loadedPlayerCount]).toEqual([1, 0])
})
