import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { generateDataset } from '../../bench/dataset.js'
import { getStats } from '../../src/store/stats/index.js'
import { createTestStore } from '../../test/fakes/index.js'
import { loadDemoData } from './index.js'

const readOutbox = database => database.query('SELECT id, entityId FROM outbox ORDER BY id')

describe('loadDemoData', () => {
  it('adds half a year of improving times that ends just before now', async () => {
    const { dispatch, database, platform } = await createTestStore()
    await dispatch(loadDemoData())

    const sessions = await database.findRecords('session', '1 ORDER BY date')
    const nowMs = platform.clock.getTime()
    expect(differenceInCalendarDays(nowMs, sessions[0].date)).toBeGreaterThan(180)
    expect(nowMs - Date.parse(sessions.at(-1).date)).toBe(20 * 60_000)

    const middleDate = sessions[sessions.length / 2].date
    const [earlyStats, lateStats] = await Promise.all(
      [{ toDate: middleDate }, { fromDate: middleDate }].map(filter => getStats(database, filter))
    )
    expect(lateStats.averageFirstShotMs).toBeLessThan(earlyStats.averageFirstShotMs - 100)
  })

  it('adds nothing when it is called again on a later day', async () => {
    const { dispatch, database, platform } = await createTestStore()
    await dispatch(loadDemoData())
    const outboxRows = await readOutbox(database)

    platform.clock.setTime(platform.clock.getTime() + 3 * 86_400_000)
    await dispatch(loadDemoData())
    expect(await readOutbox(database)).toEqual(outboxRows)
  })
})

describe('generateDataset', () => {
  it('gives the small log exactly 200 sessions, 4,000 runs and 24,000 shots, all with distinct ids', () => {
    const { sessions, runs } = generateDataset('small')
    const idCounts = [sessions, runs, runs.flatMap(run => run.shots)].map(
      records => new Set(records.map(record => record.id)).size
    )
    expect(idCounts).toEqual([200, 4000, 24_000])
  })
})
