import { scoreSchema } from '@beepmark/protocol'

import { buildRun } from '../../test/fakes/recordBuilders.js'
import { formatHitFactor, getHitFactor, getParResult, setHitCount } from './scoring.js'

const buildScore = fields => scoreSchema.parse({ powerFactor: 'minor', ...fields })

describe('hit factor', () => {
  it.each([
    [{ alpha: 10, charlie: 2 }, 6500, '8.6154'],
    [{ alpha: 10, charlie: 2, powerFactor: 'major' }, 6500, '8.9231'],
    [{ alpha: 9, charlie: 1, delta: 1, miss: 1, noShoot: 1 }, 7000, '4.1429'],
    [{ steel: 6, delta: 2, procedural: 1, powerFactor: 'major' }, 4000, '6.0000'],
    [{ alpha: 2, miss: 4 }, 1500, '0.0000']
  ])('of %j in %i ms is %s', (hits, totalMs, expectedText) => {
    expect(formatHitFactor(getHitFactor({ score: buildScore(hits), totalMs }))).toBe(expectedText)
  })

  it('divides by the time to two decimals, as a score sheet does', () => {
    expect(getHitFactor({ score: buildScore({ alpha: 2 }), totalMs: 2004 })).toBe(5)
  })

  it('is null without a score or a time', () => {
    expect(getHitFactor({ score: null, totalMs: 2000 })).toBeNull()
    expect(getHitFactor({ score: buildScore({ alpha: 2 }), totalMs: null })).toBeNull()
  })
})

describe('setHitCount', () => {
  it('takes a C from the A hits and returns it, so that the hit count stays', () => {
    const score = setHitCount(buildScore({ alpha: 6 }), 'charlie', 2)
    expect(score).toMatchObject({ alpha: 4, charlie: 2 })
    expect(setHitCount(score, 'charlie', 1)).toMatchObject({ alpha: 5, charlie: 1 })
  })

  it('adds a no-shoot on top of the hits', () => {
    expect(setHitCount(buildScore({ alpha: 6 }), 'noShoot', 1)).toMatchObject({ alpha: 6, noShoot: 1 })
  })
})

describe('getParResult', () => {
  it.each([
    [1100, { isMade: true, marginMs: 150 }],
    [1254, { isMade: true, marginMs: 0 }],
    [1255, { isMade: false, marginMs: 10 }]
  ])('judges a total of %i ms by the time that the shooter sees', (totalMs, expectedResult) => {
    expect(getParResult({ parMs: 1250, totalMs, status: 'complete' })).toEqual(expectedResult)
  })

  it('does not call the par made with three of six shots, but does call it missed', () => {
    const run = buildRun({ timesMs: [1200, 1450, 1700], expectedShotCount: 6 })
    expect(getParResult({ ...run, parMs: 3000 })).toBeNull()
    expect(getParResult({ ...run, parMs: 1500 })).toEqual({ isMade: false, marginMs: 200 })
  })

  it('does not judge an interrupted run', () => {
    expect(getParResult({ parMs: 1250, totalMs: 900, status: 'aborted' })).toBeNull()
  })
})
