import { buildRun } from '../../test/fakes/recordBuilders.js'
import { annotateRuns } from '../domain/runResult.js'
import { getSetupAdvice } from './setupAdvice.js'

const SHOT_TIMES_MS = [1000, 1300, 1600]

test.each([
  [[1, 1, 3], {}, 'parOnly'],
  [[1, 3], {}, null],
  [[2], {}, null],
  [[1], { mode: 'live' }, null],
  [[1], { shotMode: 'single' }, null],
  [[1], { isParOnly: true }, null],
  [[1], { needsShotConfirmation: true }, null],
  [[0, 0, 3], { hasProfile: true }, 'calibrate'],
  [[0], { hasProfile: true, mode: 'live' }, 'calibrate'],
  [[0], { hasProfile: true, ignoredSounds: [{ timeMs: 600 }] }, null],
  [[0], {}, null]
])('runs with %j of three shots and %j give %s', (shotCounts, options, expected) => {
  const { mode = 'dry', shotMode = 'multi', isParOnly = false, hasProfile = false, ...runFields } = options
  const runs = shotCounts.map(count =>
    buildRun({ timesMs: SHOT_TIMES_MS.slice(0, count), expectedShotCount: 3, ignoredSounds: [], ...runFields }))
  expect(getSetupAdvice({ mode, setup: { shotMode, isParOnly } }, annotateRuns(runs), hasProfile)).toBe(expected)
})
