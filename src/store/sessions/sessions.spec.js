import { buildFirearm, buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import {
  deleteSession,
  getDrillNames,
  getLastPracticedSession,
  startQuickSession,
  startSession,
  updateSession
} from './index.js'

const DAY_MS = 86_400_000

describe('Quick Start', () => {
  it('starts a Live, Multi Shot Practice session without a firearm when there is no history', async () => {
    const { dispatch } = await createTestStore()
    expect(await dispatch(startQuickSession())).toMatchObject({
      drillType: 'Practice',
      mode: 'live',
      firearmId: null,
      setup: { shotMode: 'multi', parMs: null, repetitionCount: 1 }
    })
  })

  it("reuses today's session until it has a run, and never yesterday's", async () => {
    const { dispatch, platform, saveRecord } = await createTestStore()
    const firstSession = await dispatch(startQuickSession())
    expect((await dispatch(startQuickSession())).id).toBe(firstSession.id)

    await saveRecord('run', buildRun({ sessionId: firstSession.id }))
    await platform.clock.advanceTime(1)
    const secondSession = await dispatch(startQuickSession())
    expect(secondSession.id).not.toBe(firstSession.id)

    await platform.clock.advanceTime(DAY_MS)
    expect((await dispatch(startQuickSession())).id).not.toBe(secondSession.id)
  })

  it('repeats the session that was started last, even a backdated one, after a restart', async () => {
    const { dispatch, platform, saveRecord } = await createTestStore()
    const firearm = await saveRecord('firearm', buildFirearm())
    const fields = { drillType: 'Draw', mode: 'dry', firearmId: firearm.id, setup: { shotMode: 'single' } }
    await dispatch(startQuickSession())
    await dispatch(startSession({ ...fields, date: '2026-06-01T10:00:00.000Z' }))

    expect(await (await createTestStore(platform)).dispatch(startQuickSession())).toMatchObject(fields)
  })

  it('keeps the location for the rest of the day only', async () => {
    const { dispatch, platform, saveRecord } = await createTestStore()
    const session = await dispatch(
      startSession(buildSession({ location: 'Bay 3', date: new Date(platform.clock.getTime()).toISOString() }))
    )
    await saveRecord('run', buildRun({ sessionId: session.id }))
    expect((await dispatch(startQuickSession())).location).toBe('Bay 3')

    await platform.clock.advanceTime(DAY_MS)
    expect((await dispatch(startQuickSession())).location).toBe('')
  })

  it("replaces Home's last session only once it has a run", async () => {
    const { database, dispatch, platform, saveRecord } = await createTestStore()
    const session = await saveRecord('session', buildSession())
    await saveRecord('run', buildRun({ sessionId: session.id }))
    const quickSession = await dispatch(startQuickSession())
    expect((await getLastPracticedSession(database, platform.clock.getTime())).id).toBe(session.id)

    await saveRecord('run', buildRun({ sessionId: quickSession.id }))
    expect((await getLastPracticedSession(database, platform.clock.getTime())).id).toBe(quickSession.id)
  })

  it('leaves out a firearm that has been archived', async () => {
    const { dispatch, saveRecord } = await createTestStore()
    const firearm = await saveRecord('firearm', buildFirearm({ archived: true }))
    await dispatch(startSession(buildSession({ firearmId: firearm.id })))
    expect(await dispatch(startQuickSession())).toMatchObject({ drillType: 'Bill Drill', firearmId: null })
  })
})

describe('editing a session', () => {
  it('labels its runs by the new drill, and keeps their times and the rest of the set-up', async () => {
    const { database, dispatch, saveRecord } = await createTestStore()
    const session = await saveRecord('session', buildSession({ drillType: 'Practice', setup: { parMs: 3300 } }))
    const run = await saveRecord('run', buildRun({ sessionId: session.id }))

    const { setup } = await dispatch(updateSession(session.id, { drillType: 'four aces' }))
    expect(setup).toMatchObject({ expectedShotCount: 4, reloadShots: [3], parMs: 3300 })
    expect(await database.getRecord('run', run.id)).toMatchObject({
      expectedShotCount: 4,
      reloadShots: [3],
      shots: run.shots
    })
  })

  it("replaces the previous drill's par with that of the new drill", async () => {
    const { dispatch, saveRecord } = await createTestStore()
    const session = await saveRecord('session', buildSession({ drillType: 'El Presidente', setup: { parMs: 10_000 } }))
    expect((await dispatch(updateSession(session.id, { drillType: 'Pair' }))).setup.parMs).toBe(1800)
  })

  it('does not restore a deleted session', async () => {
    const { database, dispatch, saveRecord } = await createTestStore()
    const session = await saveRecord('session', buildSession())
    await dispatch(deleteSession(session.id))
    await dispatch(updateSession(session.id, { notes: 'Grip' }))
    expect(await database.findRecords('session')).toEqual([])
  })
})

it('queues the deletes of the runs and photos before that of their session, and deletes no others', async () => {
  const { database, dispatch, saveRecord } = await createTestStore()
  const [session, otherSession] = [
    await saveRecord('session', buildSession()),
    await saveRecord('session', buildSession())
  ]
  await saveRecord('run', buildRun({ sessionId: session.id }))
  await saveRecord('photo', { sessionId: session.id, width: 100, height: 100 })
  const otherRun = await saveRecord('run', buildRun({ sessionId: otherSession.id }))

  await dispatch(deleteSession(session.id))
  const items = await database.query("SELECT entity FROM outbox WHERE op = 'delete' ORDER BY pushOrder")
  expect(items.map(item => item.entity)).toEqual(['photo', 'run', 'session'])
  expect(await database.findRecords('run')).toEqual([otherRun])
})

it('suggests each drill once in its latest spelling, ignoring case beyond ASCII', async () => {
  const { database, saveRecord } = await createTestStore()
  for (const [index, drillType] of ['übung', 'Pair', ' Übung '].entries()) {
    await saveRecord('session', buildSession({ drillType, date: new Date(index * DAY_MS).toISOString() }))
  }
  expect((await getDrillNames(database)).map(drill => drill.drillType)).toEqual(['Übung', 'Pair'])
})
