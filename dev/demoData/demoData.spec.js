import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { generateDataset } from '../../bench/dataset.js'
import { annotateRuns } from '../../src/domain/runResult.js'
import { getSessionDay } from '../../src/domain/sessionDay.js'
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

    const middleDay = getSessionDay(sessions[sessions.length / 2])
    const [earlyStats, lateStats] = await Promise.all(
      [{ lastDay: middleDay }, { firstDay: middleDay }].map(filter => getStats(database, filter))
    )
    expect(lateStats.averageFirstShotMs).toBeLessThan(earlyStats.averageFirstShotMs - 100)
  })

  it('contains routines, courses, a guest, make-up shots, two distances and a decreasing par', async () => {
    const { dispatch, database } = await createTestStore()
    await dispatch(loadDemoData())
    const findRuns = async condition => annotateRuns(
      await database.findRecords('run', `sessionId IN (SELECT id FROM sessions WHERE ${condition}) ORDER BY beepAt`)
    )

    expect((await database.findRecords('routine')).map(routine => routine.mode).sort()).toEqual(['dry', 'live'])
    expect(await database.findRecords('session', 'isGuest = 1')).toHaveLength(6)
    expect(new Set((await findRuns("drillType = 'Bill Drill'")).map(run => run.distance))).toEqual(new Set([7, 15]))

    const [firstString, lastString] = await findRuns("drillType = 'Club Classifier'")
    expect(firstString.result.score).toBeNull()
    expect(lastString.result.attempt).toMatchObject({ stringCount: 2, isFull: true, requiredShotCount: 16 })
    expect(lastString.result.score.percentage).toBeGreaterThan(30)

    const stageRuns = await findRuns("drillType = 'Bay 3 Stage'")
    expect(stageRuns.every(run => run.result.kind === 'full' && run.score.steel === 4)).toBe(true)
    expect(stageRuns.flatMap(run => run.result.intervals.map(interval => interval.type))).toContain('makeUp')

    const parOnlyRuns = await findRuns("drillType = 'Four Aces' AND mode = 'dry'")
    expect(new Set(parOnlyRuns.map(run => run.reportedParResult))).toEqual(new Set(['made', 'missed']))
    expect(parOnlyRuns[0].parMs - parOnlyRuns.at(-1).parMs).toBeGreaterThan(1500)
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
