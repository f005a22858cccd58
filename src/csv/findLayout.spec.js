import { parseRuns } from '../../test/transfer/parseText.js'

async function parseShotTimes (text, options) {
  const { runs, errors } = await parseRuns(text, options)
  expect(errors).toEqual([])
  return runs.map(run => run.shotTimesMs)
}

describe('one row per shot', () => {
  test('gives one run with its first shot and total', async () => {
    const text = 'Date,Drill,Shot no,Time⏎@ 10:00,Triple,1,1.50⏎@ 10:00,Triple,2,1.80⏎@ 10:00,Triple,3,2.10'
    expect(await parseRuns(text))
      .toMatchObject({ runs: [{ drillType: 'Triple', firstShotMs: 1500, totalMs: 2100 }], skippedHeaders: [] })
  })

  test.each([
    'Date,String,Total,Shot,Shot time,Split⏎@,1,1.80,1,1.50,0⏎@,1,1.80,2,1.80,0.30⏎@,2,1.40,1,1.40,0',
    'Date,Shot #,Time⏎@,1,1.5⏎@,2,1.8⏎@,1,1.4',
    'Date,Shot,Split (s),Elapsed (s)⏎@,1,1.5,1.5⏎@,2,.3,1.8⏎@,1,1.4,1.4',
    'Date,Shot,Split,Total⏎@,1,,1.5⏎@,2,.3,1.8⏎@,1,,1.4',
    'Date,Shot,Time,Cumulative⏎@,1,1.5,1.5⏎@,2,.3,1.8⏎@,1,1.4,1.4',
    'Date,Shot,Split⏎@,1,1.5⏎@,2,.3⏎@,1,1.4',
    'Date,Time,Shots,Shot #,Shot Time⏎@,4.2,2,1,1.5⏎@,4.2,2,2,1.8⏎@,3.1,1,1,1.4',
    'Shot,Time,Split,Timestamp⏎1,1.5,1.5,@T10:00:01Z⏎2,1.8,.3,@T10:00:02Z⏎1,1.4,1.4,@T10:01:00Z',
    'session_id,created_at,shot_index,elapsed_ms⏎a,@,0,1500⏎a,@,1,1800⏎b,@,0,1400',
    'id,date,shotNumber,timestampMs⏎1,@,1,1500⏎2,@,2,1800⏎3,@,1,1400',
    'Date,#,Time,Split⏎@,1,1.5,-⏎@,2,1.8,0.3⏎@,1,1.4,-',
    'Date,Drill,Shot,Time (ms)⏎@,Pair,1,1 500⏎@,PAIR.,2,1 800⏎@,Pair,1,1 400',
    'Date,Shot,Time⏎2026-03-13 23:59:59,1,1.5⏎@ 00:00:00,2,1.8⏎@ 00:01:00,1,1.4',
    'Date,Shot,Time⏎@,Shot 1,1.5⏎@,#2,1.8⏎@,1.,1.4',
    'Date,Run,Time⏎@,1,1.5⏎@,1,1.8⏎@,2,1.4',
    'Date,String,Shot,Time⏎@,1,1,1.5⏎,,2,1.8⏎,2,1,1.4',
    'Date,Shot,Time⏎@,2,1.8⏎@,1,1.5⏎@,1,1.4',
    'Date,Run,Shot,Time,Split⏎@,1,1,1.5,0⏎@,2,1,1.4,0⏎@,1,2,1.8,0.3',
    'Date,Shot,Time⏎@,0,0⏎@,1,1.5⏎@,2,1.8⏎@,0,0⏎@,1,1.4'
  ])('%s has runs of two shots and one', async text => {
    expect(await parseShotTimes(text)).toEqual([[1500, 1800], [1400]])
  })

  test('is detected from a counter under any header, given enough increasing times', async () => {
    const lines = '⏎@,1,1⏎@,2,2⏎@,3,3⏎@,4,4'
    expect(await parseShotTimes(`Date,Round,Time${lines}${lines}`)).toEqual(Array(2).fill([1000, 2000, 3000, 4000]))
  })

  test('in descending shot order, a longer run after a shorter one is not split', async () => {
    expect(await parseShotTimes('Date,Shot,Time⏎@,2,1.8⏎@,1,1.5⏎@,3,2.2⏎@,2,1.9⏎@,1,1.4'))
      .toEqual([[1500, 1800], [1400, 1900, 2200]])
  })

  test.each([
    ['@,3,slow', 'invalidTime'],
    ['@,3,', 'missingTime'],
    ['@,4,2.4', 'missingShotRow'],
    ['2026-13-14,3,2.1', 'invalidDate']
  ])('the invalid row %s excludes every row of its run', async (line, code) => {
    expect(await parseRuns(`Date,Shot,Time⏎@,1,1.5⏎@,2,1.8⏎${line}⏎@,1,1.4⏎@,2,1.7`)).toMatchObject({
      runs: [{ totalMs: 1700 }],
      errors: [{ row: 2, code: 'sameRun' }, { row: 3, code: 'sameRun' }, { row: 4, code }]
    })
  })

  test.each([
    ['repeated on each row', 'Date,Shot,Time,Points⏎@,1,1.5,8⏎@,2,2,8'],
    ['with a hit factor', 'Date,Time,Points,Hit Factor,Shot #,Shot Time⏎@,2,8,4,1,1.5⏎@,2,8,4,2,2'],
    ['as points of each shot', 'Date,Shot,Time,Points⏎@,1,1.5,5⏎@,2,2,3'],
    ['as the zone of each shot', 'Date,Shot,Time,A,C⏎@,1,1.5,1,0⏎@,2,2,0,1']
  ])('a score %s counts once', async (description, text) => {
    expect(await parseRuns(text)).toMatchObject({ runs: [{ hitFactor: '4.0000' }] })
  })

  test.each([
    'Date,Rep,Time⏎@,1,1.5⏎@,2,1.8⏎@,3,2.1',
    'Date,Yards,Rep,Time⏎@,7,1,1.5⏎@,15,1,1.8⏎@,25,1,2.1',
    'Date,Hand,Run,Time⏎@,Both,1,1.5⏎@,Strong,1,1.8⏎@,Weak,1,2.1',
    'Date,Time,Split⏎@,2.5,.2⏎@,2.7,.2⏎@,2.9,.2',
    'Date,Time⏎@ 10:00,1.5⏎@ 10:00,1.8⏎@ 10:00,2.1',
    'Date,Session,Time⏎@,1,1.5⏎@,1,1.8⏎@,1,1.6'
  ])('%s has one row per run', async text => {
    expect(await parseShotTimes(text)).toEqual([[], [], []])
  })

  test.each([
    'Date,Shot,Time⏎@,1,1.5⏎@,2,1.4⏎@,3,1.6',
    'Date,#,Time⏎@,1,1.5⏎@,2,1.8⏎@,1,1.4⏎@,2,1.7',
    'Date,Shot time⏎@,1.5⏎@,1.8⏎@,1.4⏎@,1.7',
    'Date,Session,Time⏎@,1,1.5⏎@,1,1.8⏎@,1,2.1'
  ])('%s requires the user to confirm the layout', async text => {
    await expect(parseRuns(text)).rejects.toMatchObject({ code: 'ambiguousLayout' })
  })
})

describe('columns of splits or shots', () => {
  test.each([
    'Date,Draw,Split 1,Split 2⏎@,1.20,0.25,0.30',
    'Split 2,Date,Split 1,Draw⏎0.30,@,0.25,1.20',
    'Date,Draw,Split 1-2,Split 2-3,Split 3-4,Total⏎@,1.20,0.25,0.30,0,1.75',
    'Date,Draw,S1,S2⏎@,1.20,0.25,0.30',
    'Date,Split 1,Split 2,Split 3⏎@,1.20,0.25,0.30',
    'Date,First shot,Splits⏎@,1.20,0.25 0.30',
    'Date,First shot,Splits⏎@,1.20,1.20;0.25;0.30',
    'date,first_shot_ms,splits_ms⏎@,1200,"[0,250,300]"',
    'Date,Draw,Split,Reload,Total⏎@,1.20,0.25,0.30,1.75',
    'Date,Draw,Split 1,Split 2,Total⏎@,1.20,0.25,0.29,1.75',
    'Date,Draw,Split 1,Split 2,Total⏎@,1.20,1.45,1.75,1.75',
    'Date,Draw,Shot 2,Shot 3⏎@,1.20,1.45,1.75',
    'Shot 3,Date,Shot 2,Draw⏎1.75,@,1.45,1.20',
    'Date,First shot,Second shot,3rd shot⏎@,1.20,1.45,1.75',
    'Date,Shot 1,Shot 2,Shot 3,Total⏎@,1.20,0.25,0.30,1.75',
    'Date,Shot 1,Shot 2,Split 1,Shot 3,Split 2⏎@,1.20,1.45,0.25,1.75,0.30',
    'Date,Shot times,Total time⏎@,1.20 1.45 1.75,4.31'
  ])('%s has three shots', async text => {
    expect(await parseShotTimes(text)).toEqual([[1200, 1450, 1750]])
  })

  test.each([
    ['Date,Draw,Split⏎@,1.20,0.25', null],
    ['Date,Draw,Split,Total⏎@,1.20,0.25,2.45', 2450]
  ])('a single Split column in %s is an average, and is not imported', async (text, totalMs) => {
    expect(await parseRuns(text)).toMatchObject({ runs: [{ totalMs, shotTimesMs: [] }], skippedHeaders: ['Split'] })
  })

  test.each([
    ['Date,Draw,Split 1,Split 2⏎@,1.20,1.45,1.75', 'shotsOrSplits'],
    ['Date,Shot 1,Shot 2,Shot 3⏎@,1.20,0.25,0.30', 'shotsOrSplits'],
    ['Date,Draw,Split 1,Split 2,Total⏎@,1.20,0.25,0.30,3.1', 'splitsDisagree'],
    ['Date,Draw,Split 1,Reload,Split 2⏎@,1.20,0.25,1.4,0.30', 'extraInterval']
  ])('%s returns the question code %s', async (text, code) => {
    await expect(parseRuns(text)).rejects.toMatchObject({ code })
  })

  test.each([
    ['@,,0.25,0.30,', 'missingFirstShot'],
    ['@,1.2,,0.30,', 'missingShot'],
    ['@,1.2,0.25,,1.75', 'splitsMismatch'],
    ['@,1.2,100,100,', 'runTooLong']
  ])('skips the row %s with error %s', async (line, code) => {
    expect(await parseRuns(`Date,Draw,Split 1,Split 2,Total⏎@,1,.2,.2,1.4⏎@,1,.2,.3,1.5⏎${line}`))
      .toMatchObject({ errors: [{ row: 4, code }] })
  })
})

describe('values written once per block', () => {
  test.each([
    'Date,Gun,Drill,Total⏎@,P1,Triple,2.10⏎,,,2.00⏎@,,,1.90',
    'Date,Gun,Drill,Total⏎@,P1,Triple,2.10⏎",",",2.00⏎@,",",1.90',
    'Date,Gun,Drill,Total⏎@,P1,Triple,2.10⏎"""","""","""",2.00⏎〃,ditto,same,1.90',
    'Date,Gun,Drill,Total⏎@,P1,,⏎,,Triple,2.10⏎,,,2.00⏎,,,1.90⏎,,Average,2.00'
  ])('%s is one session', async text => {
    expect(await parseRuns(text)).toMatchObject({
      errors: [],
      sessionCount: 1,
      runs: [2100, 2000, 1900].map(totalMs => ({ firearmName: 'P1', drillType: 'Triple', totalMs }))
    })
  })

  test.each([
    ['on another day', '@,P1,2⏎2026-03-15,,2'],
    ['with a dash', '@,P1,2⏎,-,2'],
    ['in a column that repeats its values', '@,P1,2⏎@,P1,2⏎@,P1,2⏎@,,2']
  ])('a row %s has no firearm', async (description, lines) => {
    expect((await parseRuns(`Date,Gun,Total⏎${lines}`)).runs.at(-1).firearmName).toBeNull()
  })

  test('rows below an invalid date are skipped, and do not inherit the previous date', async () => {
    expect(await parseRuns('Date,Total⏎@,2⏎2026-02-30,2⏎,2')).toMatchObject({ errors: [{ row: 3 }, { row: 4 }] })
  })

  test('an unlabeled last row below dated rows is not imported', async () => {
    expect(await parseRuns('Date,Total⏎@,2⏎@,3⏎@,4⏎,3')).toMatchObject({ errors: [{ row: 5, code: 'missingDate' }] })
  })
})

describe('dates without a year', () => {
  const createText = dates => `Date,Total⏎${dates.map(date => `${date},2`).join('⏎')}`

  test('require the user to enter the year', async () => {
    await expect(parseRuns(createText(['@', '4-Mar'])))
      .rejects.toMatchObject({ code: 'missingYear', details: { row: 3, value: '4-Mar' } })
  })

  test.each([
    [['4-Mar', '', '20-Nov'], [2025, 2025, 2025]],
    [['4-Nov', '20-Dec', '3-Jan', '9-Feb'], [2025, 2025, 2026, 2026]],
    [['9-Feb', '3-Jan', '20-Dec'], [2025, 2025, 2024]],
    [['20-Dec', '3-Jan'], [2025, 2026]]
  ])('%j with year 2025 are parsed as %j', async (dates, years) => {
    const { runs } = await parseRuns(createText(dates), { year: 2025 })
    expect(runs.map(run => new Date(run.beepAt).getFullYear())).toEqual(years)
  })

  test('February 29 is a row error outside a leap year', async () => {
    expect(await parseRuns(createText(['29-Feb']), { year: 2025 })).toMatchObject({
      errors: [{ code: 'missingLeapDay' }]
    })
  })
})
