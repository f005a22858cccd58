import { assignColumn, matchHeaders } from './headers.js'
import { readTable } from './readTable.js'

const matchText = async text => matchHeaders(await readTable(Buffer.from(text)))

test.each([
  [
    ' DATE ,first_shot (s),Total Time [sec],shotTimesMs\n2026-03-25,1,2,',
    ['date', 'firstShotMs', 'totalMs', 'shotTimesMs']
  ],
  [
    'Day,Gun,Exercise,Draw,Time,Weather\n2026-03-25,P320,Pair,1,2,wet',
    ['date', 'firearmName', 'drillType', 'firstShotMs', 'totalMs', null]
  ],
  ['Date,Time,Total\n2026-03-25,14:30,2', ['date', 'timeOfDay', 'totalMs']],
  ['Date,Time,Draw\n2026-03-25,1:30,1\n2026-03-26,10:15,1', ['date', 'timeOfDay', 'firstShotMs']],
  ['Date,Time\n2026-03-25,0:02.50', ['date', 'totalMs']],
  ['Date,Draw,Type,Time\n2026-03-25,Surrender,Match,2', ['date', null, null, 'totalMs']],
  ['Date,Time (min),Range (yd),Draw\n2026-03-25,45,7,1', ['date', null, null, 'firstShotMs']],
  ['Date,Shot 1,Shot 2,Shots\n2026-03-25,1,2,2', ['date', 'shotTimesMs', 'shotTimesMs', null]],
  ['Log\nPäivä;Aika\n25.3.2026;1,5', [null, null]]
])('%j is assigned as %j', async (text, columnKeys) => {
  expect(await matchText(text)).toEqual({ columnKeys, duplicateHeader: null })
})

test('two time columns with one name are a question for the user', async () => {
  expect(await matchText('Date,Time,Time\n2026-03-25,1,2')).toMatchObject({ duplicateHeader: 'Time' })
})

test('assigning a field moves it from its previous column, except shot times, which can span columns', () => {
  expect(assignColumn(['date', 'totalMs', null], 2, 'totalMs')).toEqual(['date', null, 'totalMs'])
  expect(assignColumn(['date', 'shotTimesMs', null], 2, 'shotTimesMs')).toEqual(['date', 'shotTimesMs', 'shotTimesMs'])
})
