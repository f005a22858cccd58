import { parseText } from '../../../test/transfer/parseText.js'
import { CSV_LIMITS } from '../limits.js'

const getSessionDates = ({ sessions }) => sessions.map(session => new Date(session.timeMs))

describe('CSV format variants', () => {
  const CLEAN_TEXT =
    'Date,Mode,Firearm,Drill,First shot,Total\n' +
    '2026-03-05,Live,Česká 75,Bill Drill,1.25,2.5\n2026-03-25,Dry,,Draw,0.9,\n'
  const insertBelowHeader = line => CLEAN_TEXT.replace('\n', `\n${line}\n`)

  test.each([
    ['no change', CLEAN_TEXT],
    ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['quoted decimal commas', CLEAN_TEXT.replace(/(\d)\.(\d+)/g, '"$1,$2"')],
    ['a byte order mark and CRLF', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r').replace('\n', '\r\n')],
    ['a title with another delimiter', `sep=,\nLog; range; 2026\nDate:,2026-04-01\n\n${CLEAN_TEXT}`],
    ['empty rows', `${insertBelowHeader('\n,,,,,\n  ')}\n\n`],
    ['a row of dashes', insertBelowHeader('-----,-----,-------,-----,-----,-----')],
    ['a repeated header', CLEAN_TEXT + CLEAN_TEXT.split('\n')[0]],
    ['an average below the rows', `${CLEAN_TEXT}Average,,,,1.08,2.5\n`],
    ['units in the cells', CLEAN_TEXT.replace(/\d\.\d+/g, '$& s')],
    ['a row of units', insertBelowHeader(',,,,ms,(ms)').replace(/\d\.\d+/g, seconds => seconds * 1000)],
    ['spaces around cells and trailing delimiters', CLEAN_TEXT.replaceAll(',', ' , ').replaceAll('\n', ',\n')],
    ['a space before quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['a code fence', ['```csv', CLEAN_TEXT, '```'].join('\n')],
    ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0')],
    ['other spellings', CLEAN_TEXT.replace('Live', 'LIVE FIRE').replace('Dry', 'dry-fire').replace('0.9,', '.9,n/a')],
    ['a dash for no firearm', CLEAN_TEXT.replace('Dry,,', 'Dry,-,')],
    ['day-first dates', CLEAN_TEXT.replace(/2026-03-(\d\d)/g, '$1/03/2026')],
    ['month-first dates', CLEAN_TEXT.replace(/2026-03-(\d\d)/g, '3/$1/26')]
  ])('returns the same runs with %s', async (description, text) => {
    expect(await parseText(text)).toMatchObject({
      errors: [],
      defaultedKeys: [],
      sessions: [
        {
          timeMs: +new Date(2026, 2, 5, 12),
          mode: 'live',
          firearmName: 'Česká 75',
          drillType: 'Bill Drill',
          runs: [{ firstShotMs: 1250, totalMs: 2500 }]
        },
        {
          timeMs: +new Date(2026, 2, 25, 12),
          mode: 'dry',
          firearmName: null,
          drillType: 'Draw',
          runs: [{ firstShotMs: 900, totalMs: null }]
        }
      ]
    })
  })

  test('accepts a file without a header once its columns are assigned', async () => {
    const text = '25.03.2026;1,5\n26.03.2026;1,6'
    await expect(parseText(text)).rejects.toMatchObject({ code: 'missingTimeColumn' })
    expect(await parseText(text, { columnKeys: ['date', 'totalMs'] }))
      .toMatchObject({ sessions: [{ runs: [{ totalMs: 1500 }] }, { runs: [{ totalMs: 1600 }] }] })
  })
})

describe('day and month', () => {
  test.each([
    ['every date is ambiguous', ''],
    ['other dates imply both orders', '25/03/2026,1\n03/26/2026,1'],
    ['only another format is unambiguous', '25.03.2026,1']
  ])('require dateOrder if %s', async (description, otherRows) => {
    await expect(parseText(`Date,Total\n03/04/2026,1\n${otherRows}`))
      .rejects.toMatchObject({ code: 'ambiguousDate', details: { row: 2, value: '03/04/2026' } })
  })

  test('follow dateOrder or the format in the header', async () => {
    expect(getSessionDates(await parseText('Date,Total\n03/04/2026,1', { dateOrder: 'monthFirst' }))).toEqual([
      new Date(2026, 2, 4, 12)
    ])
    expect(getSessionDates(await parseText('Date (dd/mm/yyyy),Total\n03/04/2026,1'))).toEqual([
      new Date(2026, 3, 3, 12)
    ])
  })
})

test.each([
  ['n/a,Live,,1,2,,', 'missingDate'],
  ['2026-02-30,Live,,1,2,,', 'invalidDate'],
  ['2026-03-25,Airsoft,,1,2,,', 'invalidMode'],
  [`2026-03-25,Live,${'x'.repeat(41)},1,2,,`, 'textTooLong'],
  ['2026-03-25,Live,,,,,', 'missingTime'],
  ['2026-03-25,Live,,0,2,,', 'timeTooShort'],
  ['2026-03-25,Live,,1,121,,', 'timeOutOfRange'],
  ['2026-03-25,Live,,2,1,,', 'totalBeforeFirstShot'],
  ['2026-03-25,Live,,,,1.2 0.2 0.21,', 'shotsOutOfOrder'],
  ['2026-03-25,Live,,1.1,,1.2 1.4,', 'firstShotMismatch'],
  ['2026-03-25,Live,,,1.3,1.2 1.4,', 'totalMismatch'],
  [`2026-03-25,Live,,,,${'1 '.repeat(101)},`, 'tooManyShots'],
  ['2026-03-25,Live,,1,25,,,', 'tooManyCells'],
  ['2026-03-25,Live,,1.5,,,cold, wet', 'tooManyCells'],
  [`2026-03-25,Live,,1,,,${'x'.repeat(4000)}`, 'sessionTextTooLong']
])('invalid row %# is reported with its number and code, and the other row is kept', async (line, code) => {
  expect(await parseText(`Date,Mode,Firearm,First shot,Total,Shot times,Notes\n2026-03-25,Live,,1,2,,ok\n${line}`))
    .toMatchObject({ errors: [{ row: 3, code }], sessions: [{ notes: 'ok', runs: [{ totalMs: 2000 }] }] })
})

test('missing times stay null, and shotTimesMs gives firstShotMs and totalMs', async () => {
  const { sessions } = await parseText(
    'Date,First shot,Total,Shot times\n2026-03-25,1,,\n2026-03-25,,2,\n2026-03-25,1.25,,1.253 1.5'
  )
  expect(sessions[0].runs).toMatchObject([
    { firstShotMs: 1000, totalMs: null, shotTimesMs: Uint32Array.of() },
    { firstShotMs: null, totalMs: 2000, shotTimesMs: Uint32Array.of() },
    { firstShotMs: 1253, totalMs: 1500, shotTimesMs: Uint32Array.of(1253, 1500) }
  ])
})

test('an empty cell between shot columns is a row error and does not shift later shots', async () => {
  expect(
    await parseText('Date,Shot 1,Shot 2,Shot 3\n2026-03-25,,1.4,1.6\n2026-03-25,1.2,,1.6\n2026-03-25,1.2,1.4,')
  ).toMatchObject({
    errors: ['Shot 1', 'Shot 2'].map(column => ({ code: 'missingShot', details: { column } })),
    sessions: [{ runs: [{ shotTimesMs: Uint32Array.of(1200, 1400) }] }]
  })
})

test('the rows below a second, different header are skipped', async () => {
  expect(await parseText('Date,Total\n2026-03-25,2.5\n\nDate,Draw\n2026-03-26,1.1')).toMatchObject({
    errors: [4, 5].map(row => ({ row, code: 'otherTable', details: { row: 4 } })),
    sessions: [{ runs: [{ totalMs: 2500 }] }]
  })
})

test.each([
  '2026-03-25T10:00:07.123+01:00', '2026-03-25 10:00:07.123000+0100'
])('an exported row that another program has rewritten keeps its text and the instant %s', async timestamp => {
  const timeMs = Date.parse('2026-03-25T09:00:07.123Z')
  expect(
    await parseText(`Date, Drill, Total, Beepmark session time, Beepmark run time, Beepmark session ID
    3/25/26 10:00, '=1+1, 2, ${timestamp}, ${timestamp}, 00000000-0000-4000-8000-000000000001`)
  ).toMatchObject({
    errors: [],
    sessions: [{ timeMs, drillType: '=1+1', runs: [{ values: { beepAt: { timeMs } } }] }]
  })
})

test('non-adjacent rows are grouped by day, firearm, drill and mode, and their notes are joined', async () => {
  const { sessions } = await parseText(`Date,Mode,Gun,Drill,Total,Notes
    2026-03-25 15:00,Live,P320,Pair,1,windy
    2026-03-25,Dry,P320,Pair,2,
    2026-03-25,Live,G17,Pair,3,
    2026-03-25,Live,P320,Draw,4,
    2026-03-26,Live,P320,Pair,5,
    2026-03-25 09:00,live,p320,PAIR,6,new grip
    2026-03-25 09:05,Live,P320,Pair,7,windy`)

  expect(sessions.map(session => session.runs.map(run => run.totalMs / 1000))).toEqual([[1, 6, 7], [2], [3], [4], [5]])
  expect(sessions[0]).toMatchObject({ timeMs: +new Date(2026, 2, 25, 9), notes: 'windy\nnew grip' })
})

test('missing modes, drills and power factors take the defaults, which are reported for the preview', async () => {
  expect(await parseText('Date,Time,A,C\n2026-03-25,6.5,10,2')).toMatchObject({
    defaultedKeys: ['mode', 'drillType', 'powerFactor'],
    sessions: [
      {
        mode: 'live',
        drillType: 'Practice',
        runs: [{ score: { powerFactor: 'minor', alpha: 10, charlie: 2, miss: 0 } }]
      }
    ]
  })
})

test('a file with too many sessions is refused', async () => {
  const lines = Array.from({ length: CSV_LIMITS.sessionCount + 1 }, (_, index) => `2026-03-25,Drill ${index},2`)
  await expect(parseText(`Date,Drill,Total\n${lines.join('\n')}`)).rejects.toMatchObject({ code: 'tooManySessions' })
})
