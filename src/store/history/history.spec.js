import { buildFirearm, buildRun, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { saveSessions } from '../../../test/stats/sessionBuilders.js'
import { NO_FIREARM } from '../sessions/index.js'
import { HISTORY_PAGE_SIZE, getHistoryPage, getSessionChange } from './index.js'

it('pages newest first through sessions that share a date, without a gap or a repeat', async () => {
  const { database } = await createTestStore()
  const sessions = Array.from({ length: HISTORY_PAGE_SIZE * 2 + 3 }, (_, index) =>
    buildSession({ date: new Date(index % 4).toISOString() })
  )
  await database.runTransaction(transaction => transaction.insertRecords('session', sessions))

  const rows = []
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) rows.push(...await getHistoryPage(database, {}, rows.at(-1)))
  const getSortKey = ({ date, id }) => date + id
  expect(rows.map(getSortKey)).toEqual(sessions.map(getSortKey).sort().reverse())
})

it("gives both pages of a day that day's totals within the filter, without guests", async () => {
  const { database } = await createTestStore()
  const liveSessions = Array.from({ length: HISTORY_PAGE_SIZE + 2 }, () => ({ runs: [[1000, 1200]] }))
  await saveSessions(database, [...liveSessions, { mode: 'dry', runs: [[900]] }, { isGuest: true, runs: [[900]] }])

  for (const [filter, runCount] of [[{}, HISTORY_PAGE_SIZE + 3], [{ mode: 'live' }, HISTORY_PAGE_SIZE + 2]]) {
    const firstPage = await getHistoryPage(database, filter)
    const secondPage = await getHistoryPage(database, filter, firstPage.at(-1))
    for (const [{ dayTotals }] of [firstPage, secondPage]) {
      expect(dayTotals).toMatchObject({ runCount, liveRoundCount: 2 * liveSessions.length })
    }
  }
})

it('filters by firearm, by no firearm and by drill in any letter case', async () => {
  const { database, saveRecord } = await createTestStore()
  const { id: firearmId } = await saveRecord('firearm', buildFirearm())
  for (const fields of [{ firearmId, drillType: 'Draw' }, { firearmId, drillType: 'Pair' }, { drillType: 'DRAW' }]) {
    await saveRecord('session', buildSession(fields))
  }
  const findDrillTypes = async filter => (await getHistoryPage(database, filter)).map(row => row.drillType).sort()

  expect(await findDrillTypes({ firearmId })).toEqual(['Draw', 'Pair'])
  expect(await findDrillTypes({ firearmId: NO_FIREARM })).toEqual(['DRAW'])
  expect(await findDrillTypes({ drillKey: 'draw' })).toEqual(['DRAW', 'Draw'])
  expect(await findDrillTypes({ firearmId, drillKey: 'draw' })).toEqual(['Draw'])
})

it("shows a synced session as pending while one of its runs is, and as that run's error", async () => {
  const { database, saveRecord } = await createTestStore()
  const executeSql = sql => database.runTransaction(transaction => transaction.executeSql(sql))
  const getSyncStatus = async () => (await getHistoryPage(database, {}))[0].syncStatus
  const session = await saveRecord('session', buildSession())
  await executeSql('DELETE FROM outbox')
  expect(await getSyncStatus()).toMatchObject({ syncState: 'synced' })

  await saveRecord('run', buildRun({ sessionId: session.id }))
  expect(await getSyncStatus()).toMatchObject({ syncState: 'pending' })

  await executeSql("UPDATE outbox SET state = 'error', errorCode = 'invalid_item'")
  await saveRecord('run', buildRun({ sessionId: session.id }))
  expect(await getSyncStatus()).toMatchObject({ syncState: 'error', errorCode: 'invalid_item' })
})

it.each([[1700, 'faster', -300], [1990, 'unchanged', -10]])(
  'compares a total of %d ms with the noise of earlier days: %s',
  async (totalMs, status, difference) => {
    const { database } = await createTestStore()
    const { sessions } = await saveSessions(database, [totalMs, 1960, 2040, 2000, 1970, 2030, 1980, 2020, 2000]
      .map((timeMs, ageInDays) => ({ ageInDays, runs: Array(5).fill([1000, timeMs]) })))
    expect(await getSessionChange(database, { sessionId: sessions[0].id, metric: 'total' }))
      .toMatchObject({ status, difference })
  }
)
