import { buildFirearm, buildSession } from '../../../../test/fakes/recordBuilders.js'
import { createAudioTestStore } from '../../../../test/fakes/testTimer.js'
import { getThresholdDb } from '../../../timer/index.js'
import { databaseApi } from '../../db/index.js'
import { deleteCalibration, getCalibratedSensitivity, saveCalibration } from '../../calibrations/index.js'
import { openCalibration } from '../index.js'

async function runCalibration (mode, impulses) {
  const { advanceTime, audio, dispatch, platform } = await createAudioTestStore()
  const reports = []
  dispatch(
    openCalibration({ onStatusChange () {}, onLevel () {}, onProgress: progress => reports.push(progress) })
  ).startListening(mode)
  impulses.forEach(([delayMs, peakDb]) => audio.addImpulse(delayMs, peakDb))
  await advanceTime(12_000)
  return { reports, platform }
}

test('calibration finds a sensitivity that rejects a neighbor 15 dB quieter, even one who fires first', async () => {
  const neighborShots = [1000, 1500, 2000, 4500, 8000].map(delayMs => [delayMs, -19])
  const { reports } = await runCalibration('live', [...neighborShots, [3500, -4], [5500, -4], [7000, -4]])
  expect(getThresholdDb(reports.at(-1).sensitivity)).toBeGreaterThan(-19)
  expect(getThresholdDb(reports.at(-1).sensitivity)).toBeLessThan(-4)
})

test('dry-fire calibration measures the clicks, not the tap on Start or the slide', async () => {
  const clicksAndRacks = [1500, 5500, 9500].flatMap(delayMs => [
    [delayMs, -32],
    [delayMs + 1200, -8],
    [delayMs + 1500, -5]
  ])
  const { reports } = await runCalibration('dry', [[50, -10], ...clicksAndRacks])
  expect(reports.at(-1)).toMatchObject({ phase: 'ended', shotCount: 3, reason: null })
  expect(getThresholdDb(reports.at(-1).sensitivity)).toBeLessThan(-32)
})

test('an interruption cancels the calibration', async () => {
  const { reports, platform } = await runCalibration('live', [[1500, -4]])
  expect(reports.at(-1)).toMatchObject({ phase: 'listening', shotCount: 1 })
  platform.appState.setActive(false)
  expect(reports.at(-1)).toBeNull()
})

test('a calibration is remembered per firearm and mode, and never queued for sync', async () => {
  const { database, dispatch, saveRecord } = await createAudioTestStore()
  const { id: firearmId } = await saveRecord('firearm', buildFirearm())
  const keys = [{ firearmId: null, mode: 'live' }, { firearmId, mode: 'live' }, { firearmId, mode: 'dry' }]
  const sessions = await Promise.all(keys.map(key => saveRecord('session', buildSession(key))))
  const getSensitivities = () => Promise.all(sessions.map(session => getCalibratedSensitivity(database, session.id)))
  await dispatch(saveCalibration({ ...keys[0], sensitivity: 2 }))
  await dispatch(saveCalibration({ ...keys[1], sensitivity: 7 }))
  await dispatch(saveCalibration({ ...keys[1], sensitivity: 3 }))
  expect(await getSensitivities()).toEqual([2, 3, null])
  await dispatch(deleteCalibration(keys[0]))
  expect(await getSensitivities()).toEqual([null, 3, null])
  expect(await database.query("SELECT * FROM outbox WHERE entity NOT IN ('firearm', 'session')")).toEqual([])
})

test('an open screen follows a change of its session\'s mode to that mode\'s calibration', async () => {
  const { advanceTime, dispatch, saveRecord, store } = await createAudioTestStore()
  const { calibratedSensitivity } = databaseApi.endpoints
  const { id } = await saveRecord('session', buildSession({ mode: 'live' }))
  await dispatch(saveCalibration({ firearmId: null, mode: 'live', sensitivity: 2 }))
  await dispatch(saveCalibration({ firearmId: null, mode: 'dry', sensitivity: 9 }))
  expect(await dispatch(calibratedSensitivity.initiate(id)).unwrap()).toBe(2)
  await saveRecord('session', { id, mode: 'dry' })
  await advanceTime(0)
  expect(calibratedSensitivity.select(id)(store.getState()).data).toBe(9)
})
