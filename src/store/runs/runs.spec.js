import fc from 'fast-check'

import { buildFirearm, buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { getCountedShots } from '../../domain/shots.js'
import { deleteSession } from '../sessions/index.js'
import {
  addShot,
  confirmShots,
  countAbortedRun,
  deleteRun,
  getDefaultPowerFactor,
  getRunEnvelope,
  getSessionRuns,
  keepFirstShots,
  reportParMadeCount,
  restoreRun,
  saveManualRun,
  saveRun,
  setShotLabel,
  setShotRemoved,
  setShotTime,
  updateManualTimes
} from './index.js'

const getSplitsMs = run => getCountedShots(run).map(shot => shot.splitMs)

async function createStoreWithRun (runFields) {
  const testStore = await createTestStore()
  const session = await testStore.saveRecord('session', buildSession())
  const run = await testStore.saveRecord(
    'run',
    buildRun({ sessionId: session.id, timesMs: [1200, 1450, 1800], ...runFields })
  )
  return { ...testStore, session, run }
}

describe('correcting a run', () => {
  it('recomputes the splits without a removed shot, and gives the original ones when it is restored', async () => {
    const { dispatch, run } = await createStoreWithRun()
    expect(getSplitsMs(await dispatch(setShotRemoved(run.id, run.shots[1].id, true)))).toEqual([0, 600])
    expect((await dispatch(setShotRemoved(run.id, run.shots[1].id, false))).shots).toEqual(run.shots)
  })

  it('sets the status to noShots when the only shot is removed', async () => {
    const { dispatch, run } = await createStoreWithRun({ timesMs: [1200] })
    expect(await dispatch(setShotRemoved(run.id, run.shots[0].id, true))).toMatchObject({
      status: 'noShots',
      firstShotMs: null,
      totalMs: null
    })
  })

  it('keeps the status aborted until countAbortedRun', async () => {
    const { dispatch, run } = await createStoreWithRun({ status: 'aborted' })
    expect((await dispatch(addShot(run.id, { timeMs: 2000 }))).status).toBe('aborted')
    expect(await dispatch(countAbortedRun(run.id))).toMatchObject({ status: 'complete', totalMs: 2000 })
  })

  it('writes nothing for a time that equals the displayed one', async () => {
    const { database, dispatch, run } = await createStoreWithRun({ timesMs: [2376, 2634] })
    await dispatch(setShotTime(run.id, run.shots[1].id, 2630))
    await dispatch(updateManualTimes(run, { firstShotMs: 2380, totalMs: 2630 }))
    expect(await database.getRecord('run', run.id)).toEqual(run)
  })

  it('keeps the first shots and the make-up shots between them', async () => {
    const { dispatch, run } = await createStoreWithRun({ timesMs: [1000, 1200, 1400, 5000], expectedShotCount: 2 })
    await dispatch(setShotLabel(run.id, run.shots[1].id, 'makeUp'))
    expect(await dispatch(keepFirstShots(run.id, 2))).toMatchObject({ totalMs: 1400, shots: { length: 4 } })
  })

  it('moves a counted sound from ignoredSounds to shots', async () => {
    const ignoredSounds = [{ timeMs: 800, peakDb: -18 }, { timeMs: 2100, peakDb: -15 }]
    const { dispatch, run } = await createStoreWithRun({ ignoredSounds })
    expect(await dispatch(addShot(run.id, ignoredSounds[1])))
      .toMatchObject({ totalMs: 2100, ignoredSounds: [ignoredSounds[0]] })
  })

  it('counts exactly the confirmed sounds', async () => {
    const { dispatch, run } = await createStoreWithRun({
      timesMs: [600], ignoredSounds: [{ timeMs: 1300 }], needsShotConfirmation: true
    })
    expect(await dispatch(confirmShots(run.id, [1300])))
      .toMatchObject({ firstShotMs: 1300, totalMs: 1300, ignoredSounds: [], needsShotConfirmation: false })
  })

  it('rejects a second shot with the same displayed time', async () => {
    const { dispatch, run } = await createStoreWithRun({ timesMs: [1203] })
    await expect(dispatch(addShot(run.id, { timeMs: 1200 }))).rejects.toMatchObject({ code: 'duplicate_shot_time' })
  })

  it('keeps the order, splits, first shot and total consistent through any sequence of corrections', async () => {
    const { dispatch, saveRecord, session } = await createStoreWithRun()
    const correctionArbitrary = fc.record({
      type: fc.constantFrom('add', 'move', 'toggle'),
      shotIndex: fc.nat(),
      timeMs: fc.integer({ min: 1, max: 5000 }).map(stepCount => stepCount * 20)
    })

    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(correctionArbitrary, { selector: ({ timeMs }) => timeMs }),
        async corrections => {
          let run = await saveRecord('run', buildRun({ sessionId: session.id, timesMs: [1210, 1450] }))
          for (const { type, shotIndex, timeMs } of corrections) {
            const { id, removed } = run.shots[shotIndex % run.shots.length]
            const actions = {
              add: addShot(run.id, { timeMs }),
              move: setShotTime(run.id, id, timeMs),
              toggle: setShotRemoved(run.id, id, !removed)
            }
            run = await dispatch(actions[type])
          }

          const timesMs = getCountedShots(run)
            .map(shot => shot.timeMs)
            .sort((a, b) => a - b)
          expect(getCountedShots(run)).toMatchObject(
            timesMs.map((timeMs, index) => ({ index, timeMs, splitMs: timeMs - (timesMs[index - 1] ?? timeMs) }))
          )
          expect(run).toMatchObject({ firstShotMs: timesMs[0] ?? null, totalMs: timesMs.at(-1) ?? null })
        }
      ),
      { seed: 1, numRuns: 25 }
    )
  })
})

describe('saving and deleting a run', () => {
  it('keeps the envelope on the device, out of the outbox', async () => {
    const { database, dispatch, session } = await createStoreWithRun()
    const envelope = { binMs: 10, levels: Uint8Array.of(0, 200, 40), candidates: [{ timeMs: 900, peakDb: -25 }] }
    const run = await dispatch(saveRun(buildRun({ sessionId: session.id }), { envelope }))

    expect(await getRunEnvelope(database, run.id)).toEqual({ ...envelope, levels: [0, 200, 40] })
    expect(await database.query('SELECT payload FROM outbox WHERE entityId = ?', [run.id])).toEqual([
      { payload: JSON.stringify(run) }
    ])
  })

  it('restores a session that was deleted during the run, so that the run stays visible', async () => {
    const { database, dispatch, session } = await createStoreWithRun()
    await dispatch(deleteSession(session.id))
    const run = await dispatch(saveRun(buildRun({ sessionId: session.id }), { session }))

    expect(await database.getRecord('session', session.id)).toMatchObject({ drillType: session.drillType })
    expect(await getSessionRuns(database, session.id)).toMatchObject([{ id: run.id, number: 1 }])
  })

  it('undoes a deletion with a newer timestamp, which wins over the tombstone on the server', async () => {
    const { database, dispatch, run } = await createStoreWithRun()
    const deletedRun = await dispatch(deleteRun(run.id))
    const [tombstone] = await database.query('SELECT updatedAt FROM runs WHERE deleted = 1')

    const restoredRun = await dispatch(restoreRun(deletedRun))
    expect(restoredRun.shots).toEqual(run.shots)
    expect(restoredRun.updatedAt > tombstone.updatedAt).toBe(true)
  })

  it('leaves firstShotMs null for a typed total', async () => {
    const { dispatch, session } = await createStoreWithRun()
    expect(await dispatch(saveManualRun({ session, times: { firstShotMs: null, totalMs: 6500 } }))).toMatchObject({
      source: 'manual',
      status: 'complete',
      firstShotMs: null,
      totalMs: 6500,
      shots: [],
      sensitivity: null,
      startDelayMs: null
    })
  })
})

it.each([
  ['Limited', 'major'],
  ['Production', 'minor']
])('after a run scored major, a firearm in %s defaults to %s', async (division, expected) => {
  const { database, saveRecord, session, run } = await createStoreWithRun({ score: { powerFactor: 'major', alpha: 3 } })
  const firearm = await saveRecord('firearm', buildFirearm({ division }))
  await saveRecord('session', { id: session.id, firearmId: firearm.id })
  expect(await getDefaultPowerFactor(database, run.id)).toBe(expected)
})

it('reports the longest pars of a par-only set as made, and withdraws the report for null', async () => {
  const { database, dispatch, saveRecord, session, run } = await createStoreWithRun({ parMs: 2000 })
  const runIds = [run.id]
  for (const parMs of [1000, 1200, 1100]) {
    runIds.push((await saveRecord('run', buildRun({ sessionId: session.id, timesMs: [], isParOnly: true, parMs }))).id)
  }
  const getReports = () => Promise.all(runIds.map(async id => (await database.getRecord('run', id)).reportedParResult))

  await dispatch(reportParMadeCount(runIds, 2))
  expect(await getReports()).toEqual([null, 'missed', 'made', 'made'])
  await dispatch(reportParMadeCount(runIds, null))
  expect(await getReports()).toEqual([null, null, null, null])
})
