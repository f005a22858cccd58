import { HIT_TYPES, LIMITS, MODES, POWER_FACTORS, RUN_SOURCES, SHOT_MODES } from '@beepmark/protocol'
import fc from 'fast-check'

import { applyShots } from '../../src/domain/shots.js'

const DIFFICULT_TEXTS = [
  '=1+1',
  "'quoted",
  "'=1",
  '-',
  'n/a',
  '.40',
  '2-2-2',
  '1911',
  'Date',
  'Total',
  'a;b',
  'a,"b"',
  'Česká 🎯',
  'a  b',
  'A  B'
]
const START_TIME_MS = Date.UTC(2026, 2, 28)

const createId = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`
const createIntegerArbitrary = (min, max) => fc.integer({ min, max })

const text = fc.oneof(
  fc.constantFrom(...DIFFICULT_TEXTS),
  fc.string({ unit: fc.constantFrom(...'\'"=+-@,;|\t\n 1.é'), maxLength: 8 }),
  fc.string({ unit: 'grapheme-composite', maxLength: 8 }))
const name = text.filter(value => value.trim() !== '')
const timestamp = createIntegerArbitrary(0, 2 * 86_400_000).map(offsetMs =>
  new Date(START_TIME_MS + offsetMs).toISOString()
)
const timeMs = createIntegerArbitrary(0, LIMITS.maxRunMs)
const shotNumbers = fc.array(createIntegerArbitrary(2, 12), { maxLength: 3 })

const drillStructure = {
  expectedShotCount: fc.option(createIntegerArbitrary(1, 6)),
  reloadShots: shotNumbers,
  transitionShots: shotNumbers,
  parMs: fc.option(createIntegerArbitrary(LIMITS.minParMs, LIMITS.maxParMs))
}

const shot = fc.record({ id: fc.uuid(), timeMs, removed: fc.constantFrom(false, false, false, true) })
const timedResult = fc.tuple(fc.constantFrom('complete', 'complete', 'aborted'), fc.array(shot, { maxLength: 6 }))
  .map(([status, shots]) => applyShots({ status }, shots))
const typedResult = fc
  .tuple(timeMs, timeMs, fc.constantFrom({}, { firstShotMs: null }, { totalMs: null }))
  .map(([a, b, omittedTimes]) => ({
    status: 'complete',
    firstShotMs: Math.min(a, b),
    totalMs: Math.max(a, b),
    ...omittedTimes
  }))

const run = fc.tuple(fc.oneof(timedResult, timedResult, typedResult), fc.record({
  ...drillStructure,
  shotMode: fc.constantFrom(...SHOT_MODES),
  source: fc.constantFrom(...RUN_SOURCES),
  sensitivity: fc.option(createIntegerArbitrary(LIMITS.minSensitivity, LIMITS.maxSensitivity)),
  startDelayMs: fc.option(createIntegerArbitrary(0, LIMITS.maxStartDelayMs)),
  isStartEstimated: fc.boolean(),
  beepAt: timestamp,
  score: fc.option(fc.record({
    powerFactor: fc.constantFrom(...POWER_FACTORS),
    ...Object.fromEntries(HIT_TYPES.map(hitType => [hitType, createIntegerArbitrary(0, 12)]))
  }))
})).map(([result, fields]) => ({ ...result, ...fields }))

const session = fc.record({
  firearmIndex: createIntegerArbitrary(0, 2),
  drillType: fc.oneof(fc.constant('Bill Drill'), name),
  mode: fc.constantFrom(...MODES),
  date: timestamp,
  location: text,
  notes: text,
  setup: fc.record(
    { ...drillStructure, distance: createIntegerArbitrary(1, 50), isParOnly: fc.boolean() },
    { requiredKeys: [] }
  ),
  // Each list of runs becomes one session, so two lists give two sessions that differ in nothing else.
  runLists: fc.array(fc.array(run, { maxLength: 4 }), { minLength: 1, maxLength: 2 })
})

const firearm = fc.record({
  name: fc.oneof(fc.constant('Shadow 2'), name),
  caliber: name,
  division: name,
  archived: fc.boolean()
})

/** Logs as `{ firearm, session, run }`, each a list of fields for `insertRecords`. Every firearm has a session. */
export const logArbitrary = fc
  .tuple(fc.array(firearm, { maxLength: 3 }), fc.array(session, { minLength: 1, maxLength: 4 }))
  .map(([firearmFields, sessionFields]) => {
    let idCount = 0
    const addId = fields => ({ ...fields, id: createId(++idCount) })
    const firearms = firearmFields.map(addId)
    const sessions = sessionFields.flatMap(fields =>
      fields.runLists.map(runs => addId({ ...fields, runs, firearmId: firearms[fields.firearmIndex]?.id }))
    )
    return {
      firearm: firearms.filter(({ id }) => sessions.some(({ firearmId }) => firearmId === id)),
      session: sessions,
      run: sessions.flatMap(({ id, runs }) => runs.map(fields => addId({ ...fields, sessionId: id })))
    }
  })
