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

  it('omits an archived firearm', async () => {
    const { dispatch, saveRecord } = await createTestStore()
    const firearm = await saveRecord('firearm', buildFirearm({ archived: true }))
    await dispatch(startSession(buildSession({ firearmId: firearm.id })))
    expect(await dispatch(startQuickSession())).toMatchObject({ drillType: 'Bill Drill', firearmId: null })
  })
})

describe('editing a session', () => {
  const FOUR_ACES = { expectedShotCount: 4, reloadShots: [3], parMs: 4000 }

  async function createFourAcesSession (runFieldSets = [{}]) {
    const testStore = await createTestStore()
    const session = await testStore.dispatch(startSession({ drillType: 'Four Aces', mode: 'live' }))
    const runs = await Promise.all(runFieldSets.map((fields, index) => testStore.saveRecord('run',
      buildRun({ sessionId: session.id, beepAt: new Date(index).toISOString(), ...FOUR_ACES, ...fields }))))
    const findRuns = () => testStore.database.findRecords('run', '1 ORDER BY beepAt')
    return { ...testStore, session, runs, findRuns }
  }

  it.each(['Four Aces 10 yd', 'Bill Drill'])('changes only the name when it becomes %s', async drillType => {
    const { dispatch, session, runs, findRuns } = await createFourAcesSession()
    expect(await dispatch(updateSession(session.id, { drillType }))).toMatchObject({ drillType, setup: session.setup })
    expect(await findRuns()).toEqual(runs)
  })

  it('gives timed runs the shots and par of another drill with shouldApplyDrill', async () => {
    const { dispatch, session, runs, findRuns } = await createFourAcesSession([{}, { timesMs: [] }])
    const elPresidente = { expectedShotCount: 12, reloadShots: [7], distance: 10, parMs: 10_000 }
    const changes = { drillType: 'el presidente' }

    expect((await dispatch(updateSession(session.id, changes, { shouldApplyDrill: true }))).setup)
      .toMatchObject(elPresidente)
    expect(await findRuns()).toMatchObject([
      { ...elPresidente, shots: runs[0].shots },
      { expectedShotCount: 12, parMs: 4000, isParOnly: true }
    ])
  })

  it('groups the runs into attempts when the other drill has two strings', async () => {
    const { dispatch, saveRecord, session, runs, findRuns } = await createFourAcesSession([{}, {}, {}])
    await saveRecord('drill', { name: 'Classifier', expectedShotCount: 10, course: { stringShotCounts: [4, 6] } })
    await dispatch(updateSession(session.id, { drillType: 'Classifier' }, { shouldApplyDrill: true }))
    expect(await findRuns()).toMatchObject([
      { attemptId: runs[0].id, stringIndex: 0, expectedShotCount: 4 },
      { attemptId: runs[0].id, stringIndex: 1, expectedShotCount: 6 },
      { attemptId: runs[2].id, stringIndex: 0, expectedShotCount: 4 }
    ])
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
