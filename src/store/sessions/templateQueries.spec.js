import { buildFirearm, buildRun, buildSession } from '../../../test/fakes/index.js'
import { createPracticeStore } from '../../../test/fakes/practiceStore.js'
import { deleteDrill, saveDrill } from '../drills/index.js'
import { getLastPracticedSession, startDrill, startQuickSession, startSession } from './index.js'

const DOUBLES = { name: 'Doubles', expectedShotCount: 4, parMs: 3000, distance: 7 }

describe('a remembered set-up', () => {
  it('is separate for each mode', async () => {
    const { dispatch, shootSession } = await createPracticeStore()
    const drySetup = { parMs: 900, repetitionCount: 10, restMs: 3000, parStepMs: -10, isParOnly: true, distance: 3 }
    const liveSetup = { parMs: 1200, repetitionCount: 1, isParOnly: false, isAutoStopEnabled: true }
    await shootSession({ drillType: 'Draw', mode: 'dry', setup: drySetup })
    await shootSession({ drillType: 'Draw', mode: 'live', setup: liveSetup })

    expect((await dispatch(startSession({ drillType: ' draw', mode: 'dry' }))).setup).toMatchObject(drySetup)
    expect((await dispatch(startSession({ drillType: 'Draw', mode: 'live' }))).setup).toMatchObject(liveSetup)
  })

  it('passes only the flash option to the next drill', async () => {
    const { dispatch, shootSession } = await createPracticeStore()
    await shootSession({ setup: { minFirstShotMs: 1500, shotMode: 'single', isParOnly: true, isFlashEnabled: true } })
    const expectedSetup = { minFirstShotMs: null, shotMode: 'multi', isParOnly: false, isFlashEnabled: true }

    for (const [drillType, parMs] of [['Four Aces', 4000], ['Stage 2', null]]) {
      const { setup } = await dispatch(startSession({ drillType, mode: 'live' }))
      expect(setup).toMatchObject({ ...expectedSetup, parMs })
    }
  })

  it('ignores guest sessions and imported ones', async () => {
    const { dispatch, platform, saveRecord, shootSession } = await createPracticeStore()
    await shootSession({ setup: { parMs: 2000 } })
    await shootSession({ isGuest: true, setup: { parMs: 6000 } })
    const { id } = await saveRecord('session', buildSession({ date: new Date(platform.clock.getTime()).toISOString() }))
    await saveRecord('run', buildRun({ sessionId: id, source: 'import' }))

    expect((await dispatch(startQuickSession())).setup.parMs).toBe(2000)
  })

  it('is used by startDrill, with the mode and firearm of the last session of that drill', async () => {
    const { dispatch, saveRecord, shootSession } = await createPracticeStore()
    const { id: firearmId } = await saveRecord('firearm', buildFirearm())
    const fields = { drillType: 'Draw', mode: 'dry', firearmId, setup: { parMs: 900 } }
    await shootSession(fields)
    await shootSession()

    expect(await dispatch(startDrill({ drillType: 'Draw' }))).toMatchObject(fields)
    expect((await dispatch(startDrill({ drillType: 'Draw', mode: 'live' }))).setup.parMs).toBe(1500)
  })
})

describe('Quick Start after a change to its drill', () => {
  async function shootCustomDrill (drillFields = DOUBLES) {
    const store = await createPracticeStore()
    const { id } = await store.dispatch(saveDrill(drillFields))
    await store.shootSession({ drillType: drillFields.name, setup: { parMs: 2500, restMs: 2000 } })
    return { ...store, id }
  }

  it('takes the edited fields and keeps the other remembered ones, also in a reused session', async () => {
    const { dispatch, id } = await shootCustomDrill()
    await dispatch(saveDrill({ id, expectedShotCount: 8, distance: 10, course: { steelCount: 2 } }))
    expect(await dispatch(startQuickSession())).toMatchObject({
      setup: { expectedShotCount: 8, distance: 10, parMs: 2500, restMs: 2000 },
      course: { steelCount: 2 }
    })

    await dispatch(saveDrill({ id, parMs: 5000 }))
    expect((await dispatch(startQuickSession())).setup).toMatchObject({ parMs: 5000, restMs: 2000 })
  })

  it.each([[true, 'Hammers'], [false, 'Doubles']])(
    'takes the new name, and with shouldRenameSessions %s the earlier session is named %s',
    async (shouldRenameSessions, expectedName) => {
      const { database, dispatch, id } = await shootCustomDrill()
      await dispatch(saveDrill({ id, name: 'Hammers' }, { shouldRenameSessions }))
      expect(await database.findRecords('session')).toMatchObject([{ drillType: expectedName }])
      expect(await dispatch(startQuickSession())).toMatchObject({ drillType: 'Hammers', setup: { parMs: 2500 } })
    }
  )

  it('starts Practice once the drill is deleted', async () => {
    const { dispatch, id } = await shootCustomDrill()
    await dispatch(deleteDrill(id))
    expect(await dispatch(startQuickSession()))
      .toMatchObject({ drillType: 'Practice', setup: { expectedShotCount: null, parMs: null } })
  })

  it('starts the built-in drill once its replacement is deleted', async () => {
    const { dispatch, id } = await shootCustomDrill({ ...DOUBLES, name: 'Pair' })
    await dispatch(deleteDrill(id))
    expect(await dispatch(startQuickSession()))
      .toMatchObject({ drillType: 'Pair', setup: { expectedShotCount: 2, parMs: 1800 } })
  })
})

describe('the session that Quick Start repeats', () => {
  it('is the one that was shot last, after More runs on an older session', async () => {
    const { dispatch, shootRun, shootSession } = await createPracticeStore()
    const olderSession = await shootSession({ drillType: 'Draw' })
    await shootSession()
    await shootRun(olderSession)
    expect((await dispatch(startQuickSession())).drillType).toBe('Draw')
  })

  it("is not an earlier day's session without runs", async () => {
    const { dispatch, shootSession, advanceHours } = await createPracticeStore()
    await shootSession()
    await dispatch(startSession({ drillType: 'Draw', mode: 'dry' }))
    advanceHours(24)
    expect((await dispatch(startQuickSession())).drillType).toBe('Bill Drill')
  })

  it("is not a guest's", async () => {
    const { database, dispatch, platform, shootSession } = await createPracticeStore()
    const { id } = await shootSession()
    await shootSession({ drillType: 'Draw', isGuest: true })
    expect((await getLastPracticedSession(database, platform.clock.getTime())).id).toBe(id)
    expect(await dispatch(startQuickSession())).toMatchObject({ drillType: 'Bill Drill', isGuest: false })
  })

  it("is not one dated in the future, which does not replace Home's last session either", async () => {
    const { database, dispatch, platform, saveRecord, shootSession } = await createPracticeStore()
    const futureSession = await saveRecord('session', buildSession({ drillType: 'Draw', date: '2031-01-01T00:00:00Z' }))
    await saveRecord('run', buildRun({ sessionId: futureSession.id }))
    const { id } = await shootSession()

    const quickSession = await dispatch(startQuickSession())
    expect(await dispatch(startQuickSession())).toMatchObject({ id: quickSession.id, drillType: 'Bill Drill' })
    expect((await getLastPracticedSession(database, platform.clock.getTime())).id).toBe(id)
  })
})
