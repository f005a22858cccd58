import { randomUUID } from 'node:crypto'

import { courseSchema, runSchema, timerSetupSchema } from '@beepmark/protocol'

import { buildRun } from '../../test/fakes/recordBuilders.js'
import { BUILT_IN_DRILLS, findDrillByName } from './drills.js'
import { createRunFields, getNextString } from './runFields.js'
import { annotateRuns, getRunResult } from './runResult.js'
import { formatHitFactor } from './scoring.js'

const EL_PRESIDENTE_TIMES_MS = [1500, 1700, 2000, 2200, 2500, 2700, 4200, 4400, 4700, 4900, 5200, 5400]

function createSession (setup, course) {
  return { id: randomUUID(), setup: timerSetupSchema.parse(setup), course: course ? courseSchema.parse(course) : null }
}

function createRun (session, { timesMs = [], score, ...fields }, string) {
  return runSchema.parse({
    ...buildRun({ timesMs, ...createRunFields(session, string) }),
    ...fields,
    score: score && { powerFactor: 'minor', ...score },
    updatedAt: '2027-01-07T10:00:00.000Z'
  })
}

const createDrillRun = (name, fields) => createRun(createSession(findDrillByName(BUILT_IN_DRILLS, name) ?? {}), fields)
const getDrillResult = (name, fields) => getRunResult(createDrillRun(name, fields))
const getTypeInitials = result => result.intervals.map(interval => interval.type[0]).join('')

describe('kind and par', () => {
  it.each([
    [1100, { isMade: true, marginMs: 150 }],
    [1254, { isMade: true, marginMs: 0 }],
    [1255, { isMade: false, marginMs: 10 }]
  ])('compares a total of %i ms with the par as displayed', (timeMs, expectedPar) => {
    expect(getDrillResult('Draw', { timesMs: [timeMs], parMs: 1250 }).par).toEqual(expectedPar)
  })

  it.each(['single', 'multi'])('returns a short run for one Bill Drill shot in shotMode %s', shotMode => {
    expect(getDrillResult('Bill Drill', { timesMs: [1400], shotMode })).toMatchObject({
      kind: 'short',
      par: { isMade: false, marginMs: null },
      metrics: { firstShot: 1400, total: null }
    })
  })

  it('counts a run with hasUndetectedShots as full, but not as best-eligible until no shot is missing', () => {
    const fields = { hasUndetectedShots: true, score: { alpha: 12 } }
    const timesMs = EL_PRESIDENTE_TIMES_MS.filter(timeMs => timeMs !== 2200)
    expect(getDrillResult('El Presidente', { ...fields, timesMs })).toMatchObject({
      kind: 'full',
      shotCount: 12,
      undetectedShotCount: 1,
      par: { isMade: true },
      metrics: { total: 5400, hitFactor: expect.closeTo(11.1111, 4) },
      isBestEligible: false
    })
    expect(getDrillResult('El Presidente', { ...fields, timesMs: EL_PRESIDENTE_TIMES_MS }))
      .toMatchObject({ shotCount: 12, undetectedShotCount: 0, isBestEligible: true })
  })

  it.each(['firstShotMs', 'totalMs'])('uses a typed %s as both times of a one-shot drill only', fieldName => {
    const fields = { status: 'complete', [fieldName]: 1300 }
    expect(getDrillResult('Draw', fields)).toMatchObject({ firstShotMs: 1300, totalMs: 1300, par: { isMade: true } })
    expect(getDrillResult('Pair', fields)).toMatchObject({ firstShotMs: null, totalMs: null, [fieldName]: 1300 })
  })

  it.each([
    [{ isParOnly: true }, 'parOnly', null],
    [{ isParOnly: null }, 'parOnly', null],
    [{ isParOnly: false }, 'noShots', null],
    [{ isParOnly: true, reportedParResult: 'made' }, 'parOnly', { isMade: true, marginMs: null }],
    [{ timesMs: [900], status: 'aborted' }, 'aborted', null]
  ])('returns for %j the kind %s', (fields, kind, par) => {
    expect(getDrillResult('Draw', fields)).toMatchObject({ kind, par, metrics: { firstShot: null } })
  })
})

describe('score', () => {
  it.each([
    [{ score: { alpha: 10, charlie: 2 } }, 6500, '8.6154'],
    [{ score: { alpha: 10, charlie: 2, powerFactor: 'major' } }, 6500, '8.9231'],
    [{ score: { alpha: 9, charlie: 1, delta: 1, miss: 1, noShoot: 1 } }, 7000, '4.1429'],
    [{ score: { steel: 6, delta: 2, procedural: 1, powerFactor: 'major' } }, 4000, '6.0000'],
    [{ score: { alpha: 2, miss: 4 } }, 1500, '0.0000'],
    [{ score: { alpha: 2 }, reportedPoints: 4 }, 2004, '5.0000'],
    [{ reportedPoints: 56 }, 6500, '8.6154']
  ])('gives %j in %i ms the hit factor %s', (fields, totalMs, expectedText) => {
    const { metrics } = getDrillResult('Practice', { status: 'complete', totalMs, ...fields })
    expect(formatHitFactor(metrics.hitFactor)).toBe(expectedText)
  })

  it('excludes the hit factor of an El Presidente with three shots from the metrics', () => {
    const result = getDrillResult('El Presidente', { timesMs: [1500, 1700, 2300], score: { alpha: 12 } })
    expect(result).toMatchObject({ kind: 'short', score: { points: 60 }, metrics: { hitFactor: null } })
  })
})

describe('intervals', () => {
  it('add up to the displayed shot times', () => {
    const { intervals } = getDrillResult('Practice', { timesMs: [2376, 2634, 2896] })
    expect(intervals.map(interval => interval.durationMs)).toEqual([2380, 250, 270])
  })

  it('take their types from the shot numbers', () => {
    expect(getTypeInitials(getDrillResult('El Presidente', { timesMs: EL_PRESIDENTE_TIMES_MS }))).toBe('dststsrststs')
  })

  it('are unlabeled with an extra shot, until it is marked as a make-up shot', () => {
    const run = createDrillRun('El Presidente', { timesMs: [...EL_PRESIDENTE_TIMES_MS, 1850] })
    expect(getTypeInitials(getRunResult(run))).toBe('duuuuuuuuuuuu')
    expect(getTypeInitials(getRunResult({ ...run, shotLabels: { [run.shots[2].id]: 'makeUp' } }))).toBe('dsmtstsrststs')
  })

  it('take a shotLabels entry over the type of the drill', () => {
    const run = createDrillRun('Four Aces', { timesMs: [1000, 1200, 2600, 2800] })
    expect(getTypeInitials(getRunResult({ ...run, shotLabels: { [run.shots[2].id]: 'transition' } }))).toBe('dsts')
  })
})

describe('a course of two strings', () => {
  const createTimes = (shotCount, totalMs) => Array.from({ length: shotCount }, (_, index) => totalMs - 200 * index)
  const FIRST_STRING = { timesMs: createTimes(8, 3534) }
  const LAST_STRING = { timesMs: createTimes(8, 3804), score: { alpha: 16 } }

  function createStrings (fieldSets, scoringMethod = 'virginia') {
    const session = createSession(
      { expectedShotCount: 16, reloadShots: [5, 13], transitionShots: [9, 11] },
      { stringShotCounts: [8, 8], scoringMethod, highHitFactor: 12.5 }
    )
    const runs = []
    for (const fields of fieldSets) runs.push(createRun(session, fields, getNextString(session, runs, randomUUID)))
    return annotateRuns(runs)
  }

  it('numbers the shots of each string from 1', () => {
    expect(createStrings([FIRST_STRING, LAST_STRING])).toMatchObject([
      { stringIndex: 0, expectedShotCount: 8, reloadShots: [5], transitionShots: [] },
      { stringIndex: 1, expectedShotCount: 8, reloadShots: [5], transitionShots: [3] }
    ])
  })

  it('is scored once, over the sum of the displayed times', () => {
    const [first, last] = createStrings([FIRST_STRING, LAST_STRING]).map(run => run.result)
    expect(first).toMatchObject({ score: null, metrics: { total: null, hitFactor: null } })
    expect(last).toMatchObject({ metrics: { total: 7330 }, comparison: { shotCount: 16 } })
    expect([formatHitFactor(last.score.hitFactor), last.score.percentage.toFixed(2)]).toEqual(['10.9141', '87.31'])
  })

  it.each([['virginia', '9.5498'], ['comstock', '10.9141']])('scores an extra shot under %s as %s', (method, text) => {
    const [, { result }] = createStrings([{ timesMs: createTimes(9, 3534) }, LAST_STRING], method)
    expect(formatHitFactor(result.score.hitFactor)).toBe(text)
  })

  it('has no total if the first string is short', () => {
    const [, { result }] = createStrings([{ timesMs: createTimes(7, 3000) }, LAST_STRING])
    expect(result).toMatchObject({ kind: 'full', attempt: { isFull: false }, metrics: { total: null } })
  })

  it('repeats an aborted string, and starts a new attempt after the last string', () => {
    const runs = createStrings([FIRST_STRING, { timesMs: [900], status: 'aborted' }, LAST_STRING, FIRST_STRING])
    expect(runs.map(run => [run.stringIndex, run.attemptId === runs[0].attemptId]))
      .toEqual([[0, true], [1, true], [1, true], [0, false]])
  })
})
