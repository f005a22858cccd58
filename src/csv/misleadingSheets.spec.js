// Sheets in which a column assignment by header alone would give a wrong run, score or personal best.

import { parseRuns, parseText } from '../../test/transfer/parseText.js'
import { CSV_LIMITS } from './index.js'

test.each([
  'Date,Round #,Time,Diff⏎@,1,1.50,⏎@,2,1.80,0.30⏎@,3,2.10,0.30',
  'Date,Time,Gap⏎@,1.50,1.50⏎@,1.80,0.30⏎@,2.10,0.30',
  'Date,Shot seq,Time⏎@,1,1.50⏎@,2,1.80⏎@,3,2.10',
  'Date,Label,Time⏎@,Shot 1,1.50⏎@,Shot 2,1.80⏎@,Shot 3,2.10',
  'Date,Shot,Time⏎@,Draw,1.50⏎@,2,1.80⏎@,3,2.10',
  'Date,Shot,Time⏎@,1/3,1.50⏎@,2/3,1.80⏎@,3 of 3,2.10',
  'Date,Shot,Time⏎@,1,1.50⏎@,2,1.80⏎@,3,2.10⏎@,Total,2.10'
])('%s is one run of three shots', async text => {
  expect(await parseRuns(text)).toMatchObject({ errors: [], runs: [{ shotTimesMs: [1500, 1800, 2100] }] })
})

test.each([
  ['Date,Round,Time⏎@,1,1.50⏎@,2,1.80⏎@,3,2.10', 'ambiguousLayout'],
  ['Date,Shot ID,Time⏎@,1,1.50⏎@,2,1.80⏎@,3,2.10', 'ambiguousLayout'],
  ['Date,Index,Time⏎@,0,1.5⏎@,1,1.8⏎@,0,1.4⏎@,1,1.7', 'ambiguousLayout'],
  ['Timestamp,Time⏎@ 10:00:05,1.5⏎@ 10:00:05,1.8⏎@ 10:01:15,1.4⏎@ 10:01:15,1.7', 'ambiguousLayout'],
  ['Date,Draw,Split 1,Mag change,Split 2⏎@,1.20,0.25,1.50,0.30', 'extraInterval'],
  ['Date,Drill,Reps,Time⏎@,Draws,50,15⏎@,Reloads,30,20', 'wholeNumbers'],
  ['Date,Time,Draw⏎@,1:30,1.20⏎@,1:35,1.10', 'wholeNumbers'],
  ['Date,Type,Draw⏎@,Dry,0.90⏎@,Class,1.30⏎@,Class,1.35', 'unreadMode'],
  ['Date,Draw,Ammo⏎@,0.90,Dry fire⏎@,1.30,124gr', 'unreadMode'],
  ['Date,Draw (dry)⏎@,0.90', 'unreadMode'],
  ['Date,Shooter,Time⏎@,Ann,2.50⏎@,Bob,1.90', 'severalShooters'],
  ['Date,Time (goal),Result⏎@,2.00,2.40', 'missingTimeColumn'],
  ['Date,Time (1/100 s)⏎@,95', 'missingTimeColumn']
])('%s is the question %s', async (text, code) => {
  await expect(parseRuns(text)).rejects.toMatchObject({ code })
})

test.each([
  ['Date,Time,A,C,Missed⏎@,10.00,10,2,2', { hitFactor: '3.6000' }],
  ["Date,Time,A's,C's,M's⏎@,10.00,10,2,2", { hitFactor: '3.6000' }],
  ['Date,Time,A,C,M,Proc Err⏎@,10.00,10,2,1,1', { hitFactor: '3.6000' }],
  ['Date,Time,A,C,M,FTE⏎@,10.00,10,2,2,0', { hitFactor: '3.6000' }],
  ['Date,Time,A,C,M,FTE⏎@,10.00,10,2,2,1', { hitFactor: '2.6000' }],
  ['Date,Time,A,C,M,P⏎@,10.00,10,2,0,1', { hitFactor: null }],
  ['Date,Time,Points,Other pens⏎@,10.00,60,10', { hitFactor: null }],
  ['Date,Time,Points (down)⏎@,10.00,3', { hitFactor: null }],
  ['Date,Time,Points (max)⏎@,10.00,60', { hitFactor: null }],
  ['Date,Time,A,C,Scoring⏎@,2.00,4,2,Major', { hitFactor: '14.0000' }],
  ['Date,Time (goal),Actual time⏎@,2.00,2.40', { totalMs: 2400 }],
  ['Date,Time,Distance (ft)⏎@,2.10,21', { distance: null }],
  ['Date,Draw,Dry run⏎@,0.90,TRUE', { mode: 'dry' }],
  ['Date,Draw,Weather⏎@,1.20,Dry', { mode: 'live' }],
  ['Date,Shooter,Time⏎@,Ann,2.50', { totalMs: 2500 }],
  ['Date,Time,Result⏎@,1.10,DNF', { status: 'aborted' }],
  ['Date,Drill,Time,Shots⏎@,Bill Drill,1.40,3', { expectedShotCount: 3 }],
  ['Date,Drill,Time,Shots⏎@,Bill Drill,2.40,7', { expectedShotCount: 6 }],
  ['Date,Shot 1,Shot 2,Last shot,Shots⏎@,1.20,1.45,2.50,6', { firstShotMs: 1200, totalMs: 2500 }],
  ['Date,Drill,Draw,Second shot,Total⏎@,Bill Drill,1.20,1.45,2.50', { firstShotMs: 1200, totalMs: 2500 }],
  ['Date,Drill,Draw,Second shot,Total⏎@,Pair,1.20,1.45,2.50', { totalMs: 1450 }],
  ['Date,Shot 1,Shot 2,Shot 3,Time,A,C⏎@,1.20,1.45,1.80,6.50,10,2', { hitFactor: '8.6154' }]
])('%s gives %j', async (text, run) => {
  expect(await parseRuns(text)).toMatchObject({ errors: [], runs: [run] })
})

test.each([
  'Date,Drill,Time⏎@,Pair,2.1⏎,,2.4⏎,Best run,2.1⏎,Std dev,0.21',
  'Date,Drill,Time⏎@,Pair,2.1⏎@,Pair,2.4⏎@,Average,2.25',
  'Date,Rep,Time⏎@,1,2.1⏎@,2,2.4⏎@,Avg,2.25⏎@,SD,0.21',
  'Date,#,Time⏎@,1,2.1⏎@,2,2.4⏎@,Fastest,2.1',
  'Date,Time,Notes,PF⏎@,2.1,best,min⏎@,2.4,average,min',
  'Date,Time,⏎@,2.1,best⏎@,2.4,',
  'Date,Time,Change⏎@,2.1,⏎@,2.4,0.3'
])('%s is two runs', async text => {
  expect(await parseRuns(text)).toMatchObject({ errors: [], runs: [{ totalMs: 2100 }, { totalMs: 2400 }] })
})

test.each([
  'Date,Time,Delta⏎@,2.1,⏎@,2.4,0.3⏎@,2.2,-0.2⏎@,2.5,0.3',
  'Date,Yards,Time,Diff⏎@,7,2.1,⏎@,15,2.4,0.3⏎@,25,3.0,0.6',
  `Date,#,Drill,Time${'⏎@,1,Pair,1.5⏎@,2,Bill Drill,2.4⏎@,3,El Presidente,6.5'.repeat(3)}`
])('%s has a run in each row', async text => {
  const runs = text.split('⏎').slice(1).map(() => ({ shotTimesMs: [] }))
  expect(await parseRuns(text)).toMatchObject({ errors: [], runs })
})

test('shot ids that continue across runs are not shot numbers', async () => {
  expect(await parseRuns('Date,Run,Shot ID,Time⏎@,1,1,1.5⏎@,1,2,1.8⏎@,2,3,1.4⏎@,2,4,1.7'))
    .toMatchObject({ errors: [], runs: [{ totalMs: 1800 }, { totalMs: 1700 }] })
})

test('one string of a course is not compared with the whole course', async () => {
  const drills = [{ name: 'Standards', expectedShotCount: 10, course: { stringShotCounts: [6, 4] } }]
  expect(await parseRuns('Date,Drill,String,Time,C,D⏎@,Standards,1,4,1,0⏎@,Standards,2,2,0,0', { drills }))
    .toMatchObject({
      runs: [{ expectedShotCount: 6, hitFactor: '7.0000' }, { expectedShotCount: 4, hitFactor: '10.0000' }]
    })
})

test("a guest's rows form their own session", async () => {
  const { sessions } = await parseText('Date,Time,Guest shooter⏎2026-03-14,2.5,⏎2026-03-14,1.9,Yes')
  expect(sessions.map(({ isGuest, runs }) => [Boolean(isGuest), runs.length])).toEqual([[false, 1], [true, 1]])
})

test('a file is refused at the row that exceeds the shot limit', async () => {
  const { restore } = jest.replaceProperty(CSV_LIMITS, 'shotCount', 6)
  const createText = rowCount => `Date,Shot times${'⏎@,1 2 3'.repeat(rowCount)}`
  expect((await parseRuns(createText(2))).runs).toHaveLength(2)
  await expect(parseRuns(createText(3))).rejects.toMatchObject({ code: 'tooManyFileShots' })
  restore()
})
