import { MODES, POWER_FACTORS, runSchema, sessionSchema } from '@beepmark/protocol'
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
const shotNumbers = fc.subarray([2, 3], { maxLength: 1 })
const isRare = fc.noBias(fc.constantFrom(false, false, false, false, true))

const session = fc.record({
  id: sessionId,
  firearmId: allowNull(firearmId),
  drillType: fc.constantFrom('Pair', ' PAIR', 'pair', 'Draw'),
  mode: fc.constantFrom('live', ...MODES),
  date: timestamp
}).map(fields => sessionSchema.parse({ ...fields, ...TIMESTAMPS }))

const shots = fc.noBias(fc.array(fc.record({ id: fc.uuid(), timeMs, removed: isRare }), { maxLength: 5 }))
const timedResult = fc
  .tuple(isRare, shots)
  .map(([isAborted, runShots]) => applyShots({ status: isAborted ? 'aborted' : 'complete' }, runShots))
const typedResult = fc
  .tuple(timeMs, timeMs, fc.constantFrom({}, { firstShotMs: null }, { totalMs: null }))
  .map(([firstShotMs, restMs, omittedTimes]) => ({
    status: 'complete',
    firstShotMs,
    totalMs: firstShotMs + restMs,
    ...omittedTimes
  }))

const run = fc.tuple(fc.oneof({ arbitrary: timedResult, weight: 4 }, typedResult), fc.record({
  id: runId,
  sessionId,
  beepAt: timestamp,
  isStartEstimated: isRare,
  expectedShotCount: allowNull(createIntegerArbitrary(1, 4)),
  reloadShots: shotNumbers,
  transitionShots: shotNumbers,
  parMs: allowNull(fc.constantFrom(1000, 3000)),
  score: allowNull(fc.record({ powerFactor: fc.constantFrom(...POWER_FACTORS), charlie: createIntegerArbitrary(0, 4) }))
})).map(([result, fields]) => runSchema.parse({ ...result, ...fields, ...TIMESTAMPS, shotMode: 'multi' }))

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
    fromDate: timestamp,
    toDate: timestamp
  }),
  fc.constantFrom(
    ['firearmId'],
    ['drillKey'],
    ['mode'],
    ['fromDate', 'toDate'],
    ['firearmId', 'drillKey', 'mode', 'fromDate']
  )
).map(([values, names]) => Object.fromEntries(names.map(name => [name, values[name]])))
