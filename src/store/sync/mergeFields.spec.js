import { buildFirearm, buildRun, buildSession } from '../../../test/fakes/index.js'
import { PUSH_ROUTE, dropResponse } from '../../../test/msw/index.js'
import { ARRIVAL_ORDERS, createDevicePair } from '../../../test/sync/devicePair.js'
import { syncDevices } from '../../../test/sync/index.js'
import { applyShots, getCountedShots } from '../../domain/shots.js'
import { runTransaction } from '../db/index.js'
import {
  addShot, deleteRun, restoreRun, saveManualRun, setRunScore, setShotLabel, setShotRemoved, updateManualTimes
} from '../runs/index.js'
import { deleteSession, discardProvisionalSession, startQuickSession, updateSession } from '../sessions/index.js'

const SCORE = { powerFactor: 'minor', alpha: 3 }

let pair, server, first, second

beforeEach(async () => {
  pair = await createDevicePair()
  ;({ server, first, second } = pair)
})

async function advanceAndDispatch (device, action) {
  await server.clock.advanceTime(1000)
  return device.dispatch(action)
}

const saveRecord = (entity, fields) => runTransaction(transaction => transaction.saveRecord(entity, fields))
const applyDrill = (session, drillType) => updateSession(session.id, { drillType }, { shouldApplyDrill: true })
const getShotTimes = run => getCountedShots(run).map(shot => shot.timeMs)

function buildSheet () {
  const firearm = buildFirearm()
  const sessions = [buildSession({ firearmId: firearm.id }), buildSession()]
  return { firearm: [firearm], session: sessions, run: sessions.map(({ id }) => buildRun({ sessionId: id })) }
}

const importSheet = sheet => runTransaction(async transaction => {
  for (const [entity, records] of Object.entries(sheet)) await transaction.importRecords(entity, records)
})

const undoImport = sheet =>
  runTransaction(transaction => transaction.deleteRecordsIndirectly('run', sheet.run.map(run => run.id)))

describe.each(ARRIVAL_ORDERS)('concurrent writes when %s', (title, deliverChanges) => {
  async function readMergedLog () {
    await deliverChanges(pair)
    return pair.readConvergedLog()
  }

  it('keeps each field and setup key that one device changed, and the newer of a field that both changed', async () => {
    const { session: { id } } = await pair.shareSession()
    await advanceAndDispatch(first, updateSession(id, { notes: 'Grip', location: 'Bay 1', setup: { parMs: 2500 } }))
    await advanceAndDispatch(second, updateSession(id, { location: 'Bay 2', setup: { shotMode: 'single' } }))
    expect((await readMergedLog()).session)
      .toMatchObject([{ notes: 'Grip', location: 'Bay 2', setup: { parMs: 2500, shotMode: 'single' } }])
  })

  it('merges shots and their labels by shot id, and recomputes the splits and times', async () => {
    const { runs: [{ id, shots }] } = await pair.shareSession()
    await advanceAndDispatch(first, setRunScore(id, SCORE))
    await advanceAndDispatch(first, addShot(id, { timeMs: 2000 }))
    await advanceAndDispatch(first, saveRecord('run', { id, shotLabels: { [shots[1].id]: 'reload' } }))
    await advanceAndDispatch(second, setShotRemoved(id, shots[0].id, true))
    await advanceAndDispatch(second, saveRecord('run', { id, shotLabels: { [shots[2].id]: 'makeUp' } }))

    const [run] = (await readMergedLog()).run
    expect(run).toMatchObject({ score: SCORE, firstShotMs: 1450, totalMs: 2000 })
    expect(run.shotLabels).toEqual({ [shots[1].id]: 'reload', [shots[2].id]: 'makeUp' })
    expect(getCountedShots(run).map(shot => shot.splitMs)).toEqual([0, 250, 300])
  })

  it('a later relabel does not override a score, correction or delete', async () => {
    const { session, runs } = await pair.shareSession({ runCount: 3 })
    await advanceAndDispatch(first, setRunScore(runs[0].id, SCORE))
    await advanceAndDispatch(first, saveRecord('run', { id: runs[0].id, expectedShotCount: 3 }))
    await advanceAndDispatch(first, setShotRemoved(runs[1].id, runs[1].shots[0].id, true))
    await advanceAndDispatch(first, deleteRun(runs[2].id))
    await advanceAndDispatch(second, applyDrill(session, 'Four Aces'))

    await readMergedLog()
    expect(await Promise.all(runs.map(run => second.getRecord('run', run.id)))).toMatchObject([
      { reloadShots: [3], expectedShotCount: 3, score: SCORE },
      { reloadShots: [3], expectedShotCount: 4, firstShotMs: 1450 },
      null
    ])
  })

  it('applies every field of the newer of two drills to a session and its runs', async () => {
    const { session } = await pair.shareSession()
    await advanceAndDispatch(first, applyDrill(session, 'Four Aces'))
    await advanceAndDispatch(second, applyDrill(session, 'Blake Drill'))
    const structure = { expectedShotCount: 6, reloadShots: [], transitionShots: [3, 5] }
    expect(await readMergedLog())
      .toMatchObject({ session: [{ drillType: 'Blake Drill', setup: structure }], run: [structure] })
  })

  it('an import before the first pull overrides no edit and restores no deleted record', async () => {
    const sheet = buildSheet()
    await first.dispatch(importSheet(sheet))
    await first.syncNow()
    await advanceAndDispatch(first, setRunScore(sheet.run[0].id, SCORE))
    await advanceAndDispatch(first, updateSession(sheet.session[0].id, { notes: 'Grip' }))
    await advanceAndDispatch(first, deleteSession(sheet.session[1].id))
    await advanceAndDispatch(second, importSheet(sheet))
    await advanceAndDispatch(second, updateSession(sheet.session[0].id, { location: 'Bay 2' }))
    expect(await readMergedLog())
      .toMatchObject({ session: [{ notes: 'Grip', location: 'Bay 2' }], run: [{ score: SCORE }] })
  })

  it('keeps a run that one device scored before the other undid its import', async () => {
    const sheet = buildSheet()
    await first.dispatch(importSheet(sheet))
    await syncDevices(first, second)
    await advanceAndDispatch(second, setRunScore(sheet.run[0].id, SCORE))
    await advanceAndDispatch(first, undoImport(sheet))
    expect((await readMergedLog()).run).toMatchObject([{ score: SCORE }])
  })
})

test('an empty Quick Start session that another device has edited is not discarded', async () => {
  const { id } = await first.dispatch(startQuickSession())
  await syncDevices(first, second)
  await advanceAndDispatch(second, updateSession(id, { location: 'Bay 2' }))
  await syncDevices(second, first)
  await advanceAndDispatch(first, discardProvisionalSession())
  expect((await pair.readConvergedLog()).session).toMatchObject([{ location: 'Bay 2' }])
})

describe('times that both devices changed', () => {
  it('counts a missed shot once, with its label, if both added it', async () => {
    const { runs: [{ id }] } = await pair.shareSession()
    await advanceAndDispatch(first, addShot(id, { timeMs: 2000 }))
    await first.syncNow()
    const { shots } = await advanceAndDispatch(second, addShot(id, { timeMs: 2000 }))
    await advanceAndDispatch(second, setShotLabel(id, shots[3].id, 'makeUp'))

    const [run] = (await pair.readConvergedLog()).run
    expect(getShotTimes(run)).toEqual([1200, 1450, 1700, 2000])
    expect(run.shotLabels).toEqual({ [run.shots[3].id]: 'makeUp' })
  })

  it.each([
    [3, [3000, 4000], []],
    [99, [4000], [3000]]
  ])('with %i shots, two counted sounds give the shots %j and the ignored sounds %j', async (length, ...expected) => {
    const { runs: [{ id }] } = await pair.shareSession()
    const { shots } = buildRun({ timesMs: Array.from({ length }, (_, index) => 500 + 20 * index) })
    const ignoredSounds = [{ timeMs: 3000 }, { timeMs: 4000 }]
    await advanceAndDispatch(first, saveRecord('run', applyShots({ id, ignoredSounds }, shots)))
    await syncDevices(first, second)
    await advanceAndDispatch(first, addShot(id, ignoredSounds[0]))
    await advanceAndDispatch(second, addShot(id, ignoredSounds[1]))

    const [run] = (await pair.readConvergedLog()).run
    expect([getShotTimes(run).slice(length), run.ignoredSounds.map(sound => sound.timeMs)]).toEqual(expected)
  })

  it('takes both typed times from the newer edit if the merged first shot would follow the total', async () => {
    const { session } = await first.addSession({ runCount: 0 })
    const run = await first.dispatch(saveManualRun({ session, times: { firstShotMs: 1000, totalMs: 3000 } }))
    await syncDevices(first, second)
    await advanceAndDispatch(first, updateManualTimes(run, { firstShotMs: 2500 }))
    await advanceAndDispatch(second, updateManualTimes(run, { totalMs: 2000 }))
    expect((await pair.readConvergedLog()).run).toMatchObject([{ firstShotMs: 1000, totalMs: 2000 }])
  })
})

describe('an outbox item', () => {
  it('holds only the changed fields once the server has confirmed the record', async () => {
    const { session } = await pair.shareSession()
    await first.saveRecord('session', session)
    expect(await first.readTable('outbox')).toEqual([])

    await first.saveRecord('session', { ...session, notes: 'Grip' })
    await first.saveRecord('session', { id: session.id, location: 'Bay 2' })
    await first.syncNow()
    const [item] = JSON.parse(server.getRequests(PUSH_ROUTE).at(-1).body)
    expect([item.payload, item.baseUpdatedAt]).toEqual([{ notes: 'Grip', location: 'Bay 2' }, session.updatedAt])
  })

  it('distinguishes its own unacknowledged value from a newer edit by another device', async () => {
    const { session: { id } } = await pair.shareSession()
    server.addFault(PUSH_ROUTE, dropResponse, 1)
    await advanceAndDispatch(first, updateSession(id, { notes: 'Grip' }))
    await first.syncNow()
    await advanceAndDispatch(first, updateSession(id, { notes: 'Grip harder' }))
    await advanceAndDispatch(second, updateSession(id, { location: 'Bay 2' }))
    await second.syncNow()
    expect((await pair.readConvergedLog()).session).toMatchObject([{ notes: 'Grip harder', location: 'Bay 2' }])
  })

  it('keeps its edits through a delete and an Undo', async () => {
    const { runs: [{ id, shots }] } = await pair.shareSession()
    await advanceAndDispatch(first, setRunScore(id, SCORE))
    await advanceAndDispatch(second, setShotRemoved(id, shots[0].id, true))
    await second.syncNow()
    await advanceAndDispatch(first, restoreRun(await first.dispatch(deleteRun(id))))
    expect((await pair.readConvergedLog()).run).toMatchObject([{ score: SCORE, firstShotMs: 1450 }])
  })

  it('deletes a relabeled run although the clock of its device has stepped back', async () => {
    const { session, runs } = await pair.shareSession()
    first.clockSkewMs = -3600_000
    await advanceAndDispatch(first, deleteRun(runs[0].id))
    await advanceAndDispatch(second, applyDrill(session, 'Four Aces'))
    await second.syncNow()
    expect((await pair.readConvergedLog()).run).toEqual([])
  })
})

test('a repeated import on any device skips a deleted id, and adds one whose import was undone', async () => {
  const sheet = buildSheet()
  const [deletedRun, revertedRun] = sheet.run
  await first.dispatch(importSheet(sheet))
  await first.dispatch(deleteRun(deletedRun.id))
  await first.dispatch(undoImport(sheet))
  await syncDevices(first, second)
  expect(await second.getDatabase().findIdStates('run'))
    .toEqual(new Map([[deletedRun.id, 'deleted'], [revertedRun.id, 'reverted']]))

  await second.dispatch(importSheet(sheet))
  expect((await pair.readConvergedLog()).run).toMatchObject([{ id: revertedRun.id }])
})
