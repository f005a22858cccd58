import fc from 'fast-check'

import { createDefaultScore, setHitCount } from './scoring.js'

/** Applies `[hitType, difference]` steps to the default score. A step below zero is skipped, as on the screen. */
function applySteps (targets, steps) {
  return steps.reduce(
    (score, [hitType, difference]) => setHitCount(score, hitType, Math.max(0, score[hitType] + difference), targets),
    createDefaultScore('minor', targets.hitCount, targets)
  )
}

describe('setHitCount', () => {
  it('gives 9 A, 2 C and 1 miss in any order of entry', () => {
    const targets = { hitCount: 12, steelCount: 0 }
    const entries = [['alpha', 9], ['charlie', 2], ['miss', 1]]
    fc.assert(fc.property(fc.shuffledSubarray(entries, { minLength: entries.length }), orderedEntries => {
      const score = orderedEntries.reduce(
        (previousScore, [hitType, count]) => setHitCount(previousScore, hitType, count, targets),
        createDefaultScore('minor', 12, targets)
      )
      expect(score).toMatchObject(Object.fromEntries(entries))
    }), { seed: 1, numRuns: 40 })
  })

  it.each([
    ['takes a C from the A hits and returns it', 0, [['charlie', 2], ['charlie', -1]], { alpha: 5, charlie: 1 }],
    ['adds a no-shoot to the hits', 0, [['noShoot', 1]], { alpha: 6, noShoot: 1 }],
    ['takes a miss from the steel of a plate rack', 6, [['miss', 2], ['miss', -1]], { alpha: 0, steel: 5, miss: 1 }],
    [
      'scores missed steel entered as steel, then miss',
      2,
      [
        ['steel', -1],
        ['miss', 1]
      ],
      { alpha: 4, steel: 1, miss: 1 }
    ],
    [
      'scores missed steel entered as miss, then steel',
      2,
      [
        ['miss', 1],
        ['steel', -1]
      ],
      { alpha: 4, steel: 1, miss: 1 }
    ]
  ])('%s', (description, steelCount, steps, expectedScore) => {
    expect(applySteps({ hitCount: 6, steelCount }, steps)).toMatchObject(expectedScore)
  })

  it('changes no other count if hitCount is unknown', () => {
    const score = applySteps({ hitCount: 0, steelCount: 0 }, [['alpha', 4], ['charlie', 2]])
    expect(score).toMatchObject({ alpha: 4, charlie: 2 })
  })
})
