import { parseRuns } from '../../../test/transfer/parseText.js'
import { findLayout } from '../findLayout.js'
import { readTable } from '../table/readTable.js'
import { assignColumns, reassignColumn } from './assignColumns.js'

test.each([
  [' DATE ,first_shot (s),Total Time [sec],shotTimesMs', '2026-03-25,1,2,', 'date firstShotMs totalMs shotTimesMs'],
  ['Day,Gun used,Exercise,Time,Weather', '2026-03-25,P320,Pair,2,wet', 'date firearmName drillType totalMs null'],
  ['Date (m/d/y),Name of drill,Time (draw),Time (total)', '3/25/26,Pair,1,2', 'date drillType firstShotMs totalMs'],
  ['Date,Time,Total', '2026-03-25,14:30,2', 'date timeOfDay totalMs'],
  ['Date,Time,Draw', '2026-03-25,1:30,1\n2026-03-26,10:15,1', 'date timeOfDay firstShotMs'],
  ['Date,Time (s)', '2026-03-25,2.5', 'date totalMs'],
  ['Date,Time', '2026-03-25,0:02.50', 'date totalMs'],
  ['Time,Total', '2026-03-25 10:00,2', 'date totalMs'],
  ['timestamp,duration_ms', '1774463400000,2100', 'date totalMs'],
  ['Date,Draw,Type,Time', '2026-03-25,Surrender,Match,2', 'date null null totalMs'],
  ['Date,Time (min),Range (yd),Draw,Duration', '2026-03-25,45,7,1,45', 'date null distance firstShotMs null'],
  ['Date,Time,Reload time,Avg split,A %', '2026-03-25,4,1.5,.2,80', 'date totalMs null null null'],
  ['Date,Time,A-zone hits,c_count,No shoot count', '2026-03-25,2,5,1,0', 'date totalMs alpha charlie noShoot'],
  ['Date,Shot 1,Shot 2,Shots', '2026-03-25,1,2,2', 'date shotTimesMs shotTimesMs shotCount'],
  ['Log\nPäivä;Aika', '25.3.2026;1,5', 'date null']
])('%j above %j is assigned as %s', async (header, lines, expectedKeys) => {
  const table = await readTable(Buffer.from(`${header}\n${lines}`))
  const { columnKeys, question } = assignColumns(table, findLayout(table))
  expect([columnKeys.map(String).join(' '), question]).toEqual([expectedKeys, null])
})

test.each([
  ['Date,Time,A,C,Total,HF⏎@,6.50,10,2,56,8.6154', { totalMs: 6500, hitFactor: '8.6154' }, []],
  ['Date,Time,A,C,Total⏎@,6.50,10,2,56', { totalMs: 6500, hitFactor: '8.6154' }, []],
  ['Date,Total,Time,HF⏎@,56,6.50,8.62', { totalMs: 6500, hitFactor: '8.6154' }, []],
  ['Date,Total,Score,HF⏎@,6.50,56,8.61', { totalMs: 6500, hitFactor: '8.6154' }, []],
  ['Date,Time,A,C,HF⏎@,6.50,10,2,8.9231', { score: { powerFactor: 'major' }, hitFactor: '8.9231' }, []],
  ['Date,Time,A,C,PF⏎@,6.50,10,2,172.4', { hitFactor: '8.9231' }, []],
  ['Date,Time,A,C,PF⏎@,6.50,10,2,131', { hitFactor: '8.6154' }, []],
  ['Date,Time,A,C,M⏎@,6.50,2,0,4', { hitFactor: '0.0000' }, []],
  ['Date,Drill,Time,C,D⏎@,Blake Drill,2.50,2,1', { score: { alpha: 3 }, hitFactor: '8.8000' }, []],
  ['Date,Time,Shots,C,D⏎@,2.50,6,2,1', { hitFactor: '8.8000' }, ['Shots']],
  ['Date,Stage,Time,Points,Hit Factor⏎@,Bay 2,7.50,54,7.2', { score: null, hitFactor: '7.2000' }, []],
  ['Date,Time,Points⏎@,7.50,54', { hitFactor: '7.2000' }, []],
  ['Date,Time,HF⏎@,7.50,7.2', { reportedPoints: 54 }, []],
  ['Date,Time,Points,Penalties,HF⏎@,7.50,64,10,7.2', { hitFactor: '7.2000' }, ['Penalties']],
  ['Date,Time,A,C,Penalties,HF⏎@,6.50,10,2,1,7.0769', { score: null, hitFactor: '7.0769' }, ['A', 'C', 'Penalties']],
  [
    'Date,Time,Raw Points,Total Points,HF,Stage Points⏎@,7.5,64,54,7.2,60',
    { reportedPoints: 54 },
    ['Raw Points', 'Stage Points']
  ],
  ['Date,Draw,Dry fire?⏎@,0.90,Yes', { mode: 'dry' }, []],
  ['Date,Draw,is_dry⏎@,0.90,0', { mode: 'live' }, []],
  ['Date,Draw,Live?⏎@,0.90,FALSE', { mode: 'dry' }, []],
  ['Date,Draw,Mode,Kind⏎@,0.90,Par,Dry fire', { mode: 'dry' }, ['Mode']],
  ['Date,Mode,Total⏎@,Comstock,2.10', { mode: 'live', totalMs: 2100 }, ['Mode']],
  ['started_at,drillName,total_millis⏎@T10:00:00.123456,Triple,2100', { drillType: 'Triple', totalMs: 2100 }, []],
  ['Date,time_s,time_ms,Par⏎@,2.10,2103,0', { totalMs: 2100, parMs: undefined }, ['time_ms', 'Par']],
  ['Date,Drill,Total⏎@,Bill Drill,2.5', { distance: 7, distanceUnit: 'yd' }, []],
  ['Date,Drill,Total,Distance⏎@,Bill Drill,2.5,15 m', { distance: 15, distanceUnit: 'm' }, []],
  ['Date,Total,Distance⏎@,2.5,7-15', { distance: null }, ['Distance']]
])('%s gives %j without the columns %j', async (text, run, skippedHeaders) => {
  expect(await parseRuns(text)).toMatchObject({ errors: [], runs: [run], skippedHeaders })
})

test.each([
  ['Date,Drill,Total,Misses⏎@,Triple,2.10,0', ['Misses']],
  ['Date,Drill,Total,Misses,NS⏎@,Bill Drill,2.10,1,0', ['Misses', 'NS']],
  ['Date,Drill,Total,m⏎@,Bill Drill,2.50,7', ['m']],
  ['Date,Drill,Total,D⏎@,Bill Drill,2.50,5', ['D']],
  ['Date,Drill,Total,A⏎@,Bill Drill,2.50,4', ['A']],
  ['Date,Drill,Total,C,D⏎@,Triple,2.50,2,1', ['C', 'D']],
  ['Date,Total,A,C,D⏎@,2.50,0,0,0', ['A', 'C', 'D']],
  ['Date,Time,Points,HF⏎@,2.50,0,0', ['Points', 'HF']],
  ['Date,Time,A,B,C⏎@,5,8,2,2', ['A', 'B', 'C']],
  ['Date,Time,A,C,Miss⏎@,6.5,10,1,-10', ['A', 'C', 'Miss']],
  ['Date,Time,Score⏎@,9.50,95', ['Score']],
  ['Date,Time,A,C,Penalties⏎@,6.50,10,2,1', ['A', 'C', 'Penalties']]
])('%s gives no score, and names %j', async (text, skippedHeaders) => {
  expect(await parseRuns(text))
    .toMatchObject({ errors: [], runs: [{ score: null, reportedPoints: null }], skippedHeaders })
})

test.each([
  ['Date,Time,Points,HF⏎@,7.50,54,9.2', 'hitFactorMismatch'],
  ['Date,Time,A,C,Points⏎@,2,5,1,28⏎@,2,6,0,30⏎@,2,6,0,25', 'pointsMismatch'],
  ['Date,Drill,Total,A,C,m⏎@,Bill Drill,2.5,5,1,7', 'tooManyMisses'],
  ['Date,Total⏎@,0.000578704', 'timeTooShort']
])('skips the last row of %s with error %s', async (text, code) => {
  expect(await parseRuns(text)).toMatchObject({ errors: [{ row: text.split('⏎').length, code }] })
})

test.each([
  ['Date,Time,Time⏎@,1,2', 'competingColumns'],
  ['Date,Time,Total⏎@,6.50,56', 'competingColumns'],
  ['Date,Raw time,Final time⏎@,6.50,8.50', 'competingColumns'],
  ['Date,Total,HF⏎@,56,8.6154', 'timeOrPoints'],
  ['Date,Date,Time⏎@,2026-03-15,2', 'duplicateColumn'],
  ['Date,Time,A,C,M,m⏎@,2,5,1,0,7', 'duplicateColumn']
])('%s returns the question code %s', async (text, code) => {
  await expect(parseRuns(text)).rejects.toMatchObject({ code })
})

test('assigning a key moves it from its previous column, except shot times, which can span columns', () => {
  expect(reassignColumn(['date', 'totalMs', null], 2, 'totalMs')).toEqual(['date', null, 'totalMs'])
  expect(reassignColumn(['date', 'shotTimesMs', null], 2, 'shotTimesMs'))
    .toEqual(['date', 'shotTimesMs', 'shotTimesMs'])
})
