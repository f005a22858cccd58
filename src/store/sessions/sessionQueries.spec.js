import { buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { getSessionDay } from '../../domain/sessionDay.js'
import { getHistoryPage } from '../history/index.js'
import { getPastPractices } from '../routines/index.js'
import { getLastPracticedSession, getSession, updateSession } from './index.js'

afterEach(() => jest.restoreAllMocks())

it('keeps the day of a session without utcOffsetMinutes after a time zone change and an edit', async () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480)
  const { database, dispatch, platform, saveRecord } = await createTestStore()
  const { id } = await saveRecord('session', buildSession({ date: '2026-12-02T03:00:00.000Z', utcOffsetMinutes: null }))
  await saveRecord('run', buildRun({ sessionId: id }))
  const readDays = async () => new Set([
    (await getHistoryPage(database, {}))[0].day,
    (await getPastPractices(database))[0].day,
    getSessionDay(await getSession(database, id)),
    getSessionDay(await getLastPracticedSession(database, platform.clock.getTime()))
  ])

  getTimezoneOffset.mockReturnValue(-60)
  expect(await readDays()).toEqual(new Set(['2026-12-01']))
  await dispatch(updateSession(id, { notes: 'Windy' }))
  expect(await readDays()).toEqual(new Set(['2026-12-01']))
})
