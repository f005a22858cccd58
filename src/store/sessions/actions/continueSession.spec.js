import { createPracticeStore } from '../../../../test/fakes/practiceStore.js'
import { getSessionDay, getUtcOffsetMinutes } from '../../../domain/sessionDay.js'
import {
  changeSessionMode,
  continueSession,
  discardProvisionalSession,
  startQuickSession,
  startSession,
  updateSession
} from '../index.js'

async function createEveningStore () {
  const store = await createPracticeStore()
  store.platform.clock.setTime(new Date(2027, 0, 7, 23, 30).getTime())
  return store
}

describe('continueSession', () => {
  it('copies a session that was idle overnight to the current day', async () => {
    const { shootRun, shootSession, advanceHours } = await createEveningStore()
    const session = await shootSession({ notes: 'Grip', setup: { parMs: 2100 } })
    advanceHours(8)
    const nextSession = await shootRun(session)

    expect(nextSession.id).not.toBe(session.id)
    expect(nextSession).toMatchObject({ drillType: 'Bill Drill', setup: session.setup, notes: '' })
    expect(nextSession.utcOffsetMinutes).toBe(getUtcOffsetMinutes(nextSession.date))
    expect([session, nextSession].map(getSessionDay)).toEqual(['2027-01-07', '2027-01-08'])
  })

  it('keeps one session while a practice passes midnight', async () => {
    const { shootRun, shootSession, advanceHours } = await createEveningStore()
    const session = await shootSession()
    advanceHours(1)
    expect(await shootRun(session)).toEqual(session)
  })

  it('redates a session that was left open overnight without runs', async () => {
    const { dispatch, shootRun, advanceHours } = await createEveningStore()
    const session = await dispatch(startQuickSession())
    advanceHours(8)
    const redatedSession = await shootRun(session)
    expect([redatedSession.id, getSessionDay(redatedSession)]).toEqual([session.id, '2027-01-08'])
  })

  it('keeps the date of a session that was just backdated', async () => {
    const { shootRun, shootSession } = await createPracticeStore()
    const date = '2026-06-01T10:00:00.000Z'
    expect((await shootRun(await shootSession({ date }))).date).toBe(date)
  })

  it('resolves with the given session if the write fails', async () => {
    const { database, dispatch, shootSession, advanceHours } = await createPracticeStore()
    const session = await shootSession()
    advanceHours(24)
    await database.close()
    expect(await dispatch(continueSession(session))).toBe(session)
  })
})

describe('changeSessionMode', () => {
  it('changes a session without runs, and gives it the set-up of the new mode', async () => {
    const { dispatch, shootSession } = await createPracticeStore()
    await shootSession({ mode: 'dry', setup: { parMs: 1900 } })
    const session = await dispatch(startSession({ drillType: 'Bill Drill', mode: 'live' }))
    expect(await dispatch(changeSessionMode(session, 'dry')))
      .toMatchObject({ id: session.id, mode: 'dry', setup: { parMs: 1900 } })
  })

  it('leaves a session with runs unchanged and starts another', async () => {
    const { database, dispatch, shootSession } = await createPracticeStore()
    const session = await shootSession()
    const drySession = await dispatch(changeSessionMode(session, 'dry'))
    expect(await database.findRecords('session', '1 ORDER BY date')).toEqual([session, { ...drySession, mode: 'dry' }])
  })
})

describe('discardProvisionalSession', () => {
  it.each([
    ['is untouched', 0, () => {}],
    ['has a run', 1, (store, session) => store.shootRun(session)],
    ['has a photo', 1, (store, { id }) => store.saveRecord('photo', { sessionId: id, width: 1, height: 1 })],
    ['has an edited par', 1, (store, { id }) => store.dispatch(updateSession(id, { setup: { parMs: 900 } }))]
  ])('after a Quick Start session that %s, leaves %i sessions', async (description, expectedCount, editSession) => {
    const store = await createPracticeStore()
    await editSession(store, await store.dispatch(startQuickSession()))
    await store.dispatch(discardProvisionalSession())
    expect(await store.database.findRecords('session')).toHaveLength(expectedCount)
  })

  it('keeps an empty session from New Session, even after Quick Start has reused it', async () => {
    const { database, dispatch } = await createPracticeStore()
    const session = await dispatch(startSession({ drillType: 'Draw', mode: 'dry' }))
    await dispatch(startQuickSession())
    await dispatch(discardProvisionalSession())
    expect(await database.findRecords('session')).toEqual([session])
  })
})
