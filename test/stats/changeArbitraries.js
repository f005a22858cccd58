import {
  MODES,
  PAR_RESULTS,
  POWER_FACTORS,
  SCORING_METHODS,
  SHOT_LABELS,
  runSchema,
  sessionSchema
} from '@beepmark/protocol'
import fc from 'fast-check'

import { NO_FIREARM } from '../../src/store/sessions/index.js'
import { applyShots } from '../../src/domain/shots.js'

const START_TIME_MS = Date.UTC(2026, 2, 27)
const TIMESTAMPS = {
  createdAt: new Date(START_TIME_MS).toISOString(),
  updatedAt: new Date(START_TIME_MS).toISOString()
}

// Ids, dates and times come from small sets, so that records replace each other, values tie and dates fall on a
// filter's bounds.
const createIntegerArbitrary = (min, max) => fc.noBias(fc.integer({ min, max }))
const createIdArbitrary = count =>
  createIntegerArbitrary(1, count).map(number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`)
const allowNull = arbitrary => fc.option(arbitrary, { freq: 2 })

const [firearmId, sessionId, runId] = [1, 5, 30].map(createIdArbitrary)
const timestamp = createIntegerArbitrary(0, 9).map(count =>
  new Date(START_TIME_MS + count * 9 * 3_600_000).toISOString()
)
const timeMs = fc.oneof(createIntegerArbitrary(992, 1012), createIntegerArbitrary(500, 4000))
const day = timestamp.map(text => text.slice(0, 10))
const shotNumbers = fc.subarray([2, 3], { maxLength: 1 })
const isRare = fc.noBias(fc.constantFrom(false, false, false, false, true))

const session = fc.record({
  id: sessionId,
  firearmId: allowNull(firearmId),
  drillType: fc.constantFrom('Pair', ' PAIR', 'pair', 'Draw'),
  mode: fc.constantFrom('live', ...MODES),
  date: timestamp,
  utcOffsetMinutes: fc.constantFrom(null, -480, 780),
  isGuest: isRare
}).map(fields => {
  // The tie rule of a personal best needs distinct dates.
  const date = new Date(Date.parse(fields.date) + 60_000 * fields.id.at(-1)).toISOString()
  return sessionSchema.parse({ ...fields, date, ...TIMESTAMPS })
})

const shots = fc.noBias(fc.array(fc.record({ id: fc.uuid(), timeMs, removed: isRare }), { maxLength: 5 }))
const timedResult = fc
  .tuple(isRare, shots)
  .map(([isAborted, runShots]) => applyShots({ status: isAborted ? 'aborted' : 'complete' }, runShots))
const typedResult = fc
  .tuple(timeMs, fc.oneof(timeMs, fc.constant(0)), fc.constantFrom({}, { firstShotMs: null }, { totalMs: null }))
  .map(([firstShotMs, restMs, omittedTimes]) => ({
    status: 'complete',
    firstShotMs,
    totalMs: firstShotMs + restMs,
    ...omittedTimes
  }))

const score = fc.record({
  powerFactor: fc.constantFrom(...POWER_FACTORS),
  alpha: createIntegerArbitrary(0, 8),
  charlie: createIntegerArbitrary(0, 4),
  miss: isRare.map(Number),
  noShoot: isRare.map(Number)
})

const scoringMethod = fc.constantFrom(...SCORING_METHODS)
const onlyString = fc.record({
  sessionId,
  expectedShotCount: allowNull(createIntegerArbitrary(1, 3)),
  course: allowNull(fc.record({ scoringMethod }))
})
const courseString = fc.record({
  sessionId: createIdArbitrary(2),
  attemptId: createIdArbitrary(2),
  stringIndex: createIntegerArbitrary(0, 1),
  expectedShotCount: fc.constant(2),
  course: fc.record({ scoringMethod, stringShotCounts: fc.constant([2, 2]) })
})

const run = fc.tuple(
  fc.oneof({ arbitrary: timedResult, weight: 4 }, typedResult),
  fc.oneof({ arbitrary: onlyString, weight: 2 }, courseString),
  fc.array(fc.constantFrom(null, ...SHOT_LABELS), { maxLength: 3 }),
  fc.record({
    id: runId,
    beepAt: timestamp,
    shotMode: isRare.map(isSingle => isSingle ? 'single' : 'multi'),
    isStartEstimated: isRare,
    needsShotConfirmation: isRare,
    hasUndetectedShots: isRare,
    reloadShots: shotNumbers,
    transitionShots: shotNumbers,
    distance: isRare.map(isUnknown => isUnknown ? null : 7),
    parMs: allowNull(fc.constantFrom(1000, 3000)),
    isParOnly: allowNull(fc.boolean()),
    reportedParResult: allowNull(fc.constantFrom(...PAR_RESULTS)),
    score: allowNull(score),
    reportedPoints: allowNull(createIntegerArbitrary(0, 20))
  })
).map(([result, string, labels, fields]) => {
  const labelEntries = (result.shots ?? []).map(({ id }, index) => [id, labels[index]]).filter(([, label]) => label)
  return runSchema.parse({
    ...result,
    ...string,
    ...fields,
    ...TIMESTAMPS,
    shotLabels: Object.fromEntries(labelEntries)
  })
})

const createChangeArbitrary = (entity, record) => fc.record({ entity: fc.constant(entity), record, isDelete: isRare })
const change = fc.oneof(createChangeArbitrary('session', session), {
  arbitrary: createChangeArbitrary('run', run),
  weight: 3
})

/**
 * One transaction's `changes` (`[{ entity, record, isDelete }]`), made on this device or pulled. A run may precede its
 * session.
 */
export const batchArbitrary = fc.record({
  isPulled: fc.boolean(),
  changes: fc.noBias(
    fc.uniqueArray(change, { maxLength: 25, size: 'max', selector: ({ entity, record }) => entity + record.id })
  )
})

export const filterArbitrary = fc.tuple(
  fc.record({
    firearmId: fc.oneof(firearmId, fc.constant(NO_FIREARM)),
    drillKey: fc.constantFrom('pair', 'draw'),
    mode: fc.constantFrom(...MODES),
    firstDay: day,
    lastDay: day
  }),
  fc.constantFrom(
    ['firearmId'],
    ['drillKey'],
    ['mode'],
    ['firstDay', 'lastDay'],
    ['firearmId', 'drillKey', 'mode', 'firstDay']
  )
).map(([values, names]) => Object.fromEntries(names.map(name => [name, values[name]])))
