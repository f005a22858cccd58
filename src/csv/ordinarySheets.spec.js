// Layouts and columns that shooters' spreadsheets and other timers commonly have.

import { parseRuns, parseText } from '../../test/transfer/parseText.js'
import { reassignColumn } from './index.js'

const expectRuns = async (text, runs, options) =>
  expect(await parseRuns(text, options)).toMatchObject({ errors: [], runs })

describe('timer events', () => {
  test.each([
    'Date,Event,Time⏎@,Start,0⏎@,Shot,1.5⏎@,Shot,1.8⏎@,Stop,4⏎@,Start,0⏎@,Shot,1.9⏎@,Stop,3',
    'Date,Type,Elapsed (ms)⏎@,BEEP,⏎,SHOT_DETECTED,1500⏎,PAR,1600⏎,SHOT_DETECTED,1800⏎@,BEEP,⏎,SHOT_DETECTED,1900',
    'Date,Shot,Time⏎@,Start,0⏎@,1,1.5⏎@,2,1.8⏎@,Stop,4⏎@,Start,0⏎@,1,1.9⏎@,Stop,3',
    'Date,Event,Shot #,Time⏎@,shot,1,1.5⏎@,shot,2,1.8⏎@,end,,4⏎@,shot,1,1.9⏎@,end,,3'
  ])('%s is two runs', text => expectRuns(text, [{ shotTimesMs: [1500, 1800] }, { shotTimesMs: [1900] }]))

  test('a run whose start row has a time other than 0 is an error', async () => {
    expect(await parseRuns('Date,Event,Time⏎@,Start,2.5⏎@,Shot,4.0⏎@,Start,0⏎@,Shot,1.9'))
      .toMatchObject({ errors: [{ row: 3, code: 'startNotZero' }], runs: [{ totalMs: 1900 }] })
  })
})

describe('several runs per row', () => {
  const RUNS = [2400, 2500, 2700].map(totalMs => ({ totalMs, shotTimesMs: [], hitFactor: null }))

  test.each([
    'Date,Run 1,Run 2,Run 3,Total⏎@,2.4,2.5,2.7,7.6',
    'Date,1st try,2nd try,3rd try,Best,Avg⏎@,2.4,,2.5,2.4,2.45⏎@,2.7,,,2.7,2.7',
    'Date,String 1,String 2,String 3,Time,A,C⏎@,2.4,2.5,2.7,7.6,16,2'
  ])('%s is three runs', text => expectRuns(text, RUNS))

  test('a list is split into runs once the user confirms it', () =>
    expectRuns('Date,Times⏎@,"2.4, 2.5, 2.7"', RUNS, { columnKeys: ['date', 'totalMs'] }))

  test.each([
    ['Date,Draw 1,Draw 2,Average⏎@,1.3,1.2,1.25', [{ firstShotMs: 1300 }, { firstShotMs: 1200 }]],
    [
      'Date,Draw 1,Time 1,Draw 2,Time 2⏎@,1.3,2.5,1.2,2.4',
      [{ firstShotMs: 1300, totalMs: 2500 }, { firstShotMs: 1200, totalMs: 2400 }]
    ],
    [
      'Date,Bill Drill,El Presidente⏎@,2.5,7.1',
      [{ drillType: 'Bill Drill', totalMs: 2500 }, { drillType: 'El Presidente', totalMs: 7100 }]
    ],
    ['Date,String 1,String 2,Time,Points,HF⏎@,4.5,3.5,8,56,7', [{ totalMs: 8000, hitFactor: '7.0000' }]],
    ['Date,Time,String 1,String 2⏎@,12.4,28,30', [{ totalMs: 12_400 }]],
    ['Date,Draw,T1,T2,Total⏎@,1.2,0.3,0.35,2.8', [{ firstShotMs: 1200, totalMs: 2800 }]],
    ['Date,Draw,Time 1,Time 2⏎@,1.2,1.2,1.5', [{ shotTimesMs: [1200, 1500] }]],
    ['Date,Draw 1,Time 1,Time 2⏎@,1.2,2.5,2.4', [{ firstShotMs: 1200 }, { firstShotMs: null }]],
    ['Date,Times,Total⏎@,1.2 1.5 1.8,1.8', [{ shotTimesMs: [1200, 1500, 1800] }]],
    ['Date,Times,Shots⏎@,1.2 1.5 1.8,3', [{ shotTimesMs: [1200, 1500, 1800] }]]
  ])('%s gives %j', (text, runs) => expectRuns(text, runs))

  test('an invalid time excludes only its own run', async () => {
    expect(await parseRuns('Date,Run 1,Run 2⏎@,jam,2.5'))
      .toMatchObject({ errors: [{ details: { column: 'Run 1' } }], runs: [{ totalMs: 2500 }] })
  })

  test('several columns can be assigned Total', () => {
    expect(reassignColumn(['totalMs', null], 1, 'totalMs', 'series')).toEqual(['totalMs', 'totalMs'])
  })
})

test.each([
  ['Date,Shot count,Time⏎@,1,1.5⏎@,2,1.8⏎@,3,2.1', 'ambiguousLayout'],
  [`Date,Shots,Time${'⏎@,1,1.5⏎@,2,1.8⏎@,3,2.1'.repeat(3)}`, 'ambiguousLayout'],
  ['Date,Ereignis,Time⏎@,Beginn,0⏎@,Knall,1.5⏎@,Knall,1.8⏎@,Ende,4', 'ambiguousLayout'],
  ['Date,Times⏎@,"2.41, 2.55, 2.72"', 'runsOrShots'],
  [`Date,Times${'⏎@,2.41 2.45 2.52'.repeat(6)}`, 'runsOrShots'],
  ['Date,T1,T2,T3,Total⏎@,2.5,2.4,2.7,7.6', 'runsOrShots'],
  ['Date,Cold,Warm,Total⏎@,2.5,2.4,4.9', 'runsOrShots'],
  ['Date,1st,2nd,3rd,Total⏎@,2.5,2.4,2.7,7.6', 'runsOrShots'],
  ['Date,Time,Shooter⏎@,1.9,Guest⏎@,2.5,', 'severalShooters'],
  ['Date,Time,Draw⏎@,10.30,1.2⏎@,10.35,1.1', 'clockOrSeconds'],
  ['Date,Time,Draw⏎@,18.32,1.2⏎@,18.32,1.1⏎@,18.33,1.3⏎@,18.34,1.2', 'clockOrSeconds'],
  ['Date,Session,Draw⏎@,Tuesday dry fire,0.9', 'unreadMode']
])('%s is the question %s', async (text, code) => {
  await expect(parseRuns(text)).rejects.toMatchObject({ code })
})

test('10.3 under Time of day is 10:30', async () => {
  const columnKeys = ['date', 'timeOfDay', 'firstShotMs']
  const { sessions } = await parseText('Date,Time,Draw⏎2026-03-14,10.3,1.2', { columnKeys })
  expect(sessions[0].timeMs).toBe(new Date(2026, 2, 14, 10, 30).getTime())
})

test.each([
  ['Date,Time⏎@,10.30⏎@,9.85', 'totalMs', [10_300, 9850]],
  ['Date,Time⏎@,7.12⏎@,7.31⏎@,7.08', 'totalMs', [7120, 7310, 7080]],
  ['Date,Time,Valid⏎@,1.1,no⏎@,2.5,yes⏎@,2.6,', 'status', ['aborted', 'complete', 'complete']],
  ['Date,Time,DNF?⏎@,1.1,x⏎@,2.5,⏎@,1.2,DNF', 'status', ['aborted', 'complete', 'aborted']],
  ['Date,Time,Valid,DQ⏎@,1.1,yes,yes⏎@,2.5,yes,no', 'status', ['aborted', 'complete']],
  ['Drill,Date,Time⏎Pistol,@,⏎,,2.3', 'firearmName', [null]],
  ['Date,Time,A,C,Major?⏎@,2,4,2,Y⏎@,2,4,2,N', 'hitFactor', ['14.0000', '13.0000']],
  ['Date,Time,A,C,Major⏎@,2,4,2,x⏎@,2,4,2,', 'hitFactor', ['14.0000', '13.0000']],
  ['Date,Time,A,C,isMinor⏎@,2,4,2,false', 'hitFactor', ['14.0000']],
  ['Date,Drill,Time⏎@,Dry draw,0.9⏎@,Pair (dryfire),1.1⏎@,Laundry Day,9', 'mode', ['dry', 'dry', 'live']],
  ['Date,Location,Time⏎@,Home (dry fire),0.9⏎@,Dry Creek,1.3', 'mode', ['dry', 'live']],
  ['Date,Time,Notes⏎@,0.9,dry fire⏎@,1.3,needs more dry fire', 'mode', ['dry', 'live']],
  ['Date,Drill,Mode,Time⏎@,Dry run,Live,1.3', 'mode', ['live']],
  ['Dry fire log⏎Date,Time⏎@,0.9', 'mode', ['dry']],
  ['Live and dry fire⏎Date,Time⏎@,0.9', 'mode', ['live']],
  ['Date,Time⏎Dry fire,⏎@,0.9⏎Live fire,⏎@,1.3', 'mode', ['dry', 'live']],
  ['Date:,@⏎Drill: Pair⏎Shot,Time⏎1,1.3⏎2,1.5', 'drillType', ['Pair']],
  ['Name,Date,Time⏎Bill Drill,@,2.4', 'drillType', ['Bill Drill']],
  ['Timestamp,What drill did you run?,Time⏎@,Mine,2.4', 'drillType', ['Mine']],
  ['Date,Time,Points,HF⏎@,2.5,28,11.2⏎,,0,#DIV/0!⏎,,0,#DIV/0!', 'hitFactor', ['11.2000']]
])('%s gives %s %j', (text, key, values) => expectRuns(text, values.map(value => ({ [key]: value }))))

test('a row with only a date sets the date of the rows below it', async () => {
  const { sessions } = await parseText('Drill,Time⏎3/14/2026,⏎Pair,1.5⏎Pair,1.6⏎"March 21, 2026",⏎Pair,1.4')
  expect(sessions.map(({ timeMs, runs }) => [new Date(timeMs).getDate(), runs.length])).toEqual([[14, 2], [21, 1]])
})

test.each(['yes', 'Bob'])('%s under Guest creates a guest session', async cell => {
  const { sessions } = await parseText(`Date,Time,Guest⏎2026-03-14,2.5,no⏎2026-03-14,1.9,${cell}`)
  expect(sessions.map(session => session.isGuest)).toEqual([false, true])
})
