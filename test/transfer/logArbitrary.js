import {
  DISTANCE_UNITS, HIT_TYPES, LIMITS, MODES, PAR_RESULTS, POWER_FACTORS, RUN_SOURCES, SCORING_METHODS, SHOT_LABELS,
  SHOT_MODES
} from '@beepmark/protocol'
import fc from 'fast-check'

import { applyShots } from '../../src/domain/shots.js'

const EDGE_CASE_TEXTS = [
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
  fc.constantFrom(...EDGE_CASE_TEXTS),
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
  parMs: fc.option(createIntegerArbitrary(LIMITS.minParMs, LIMITS.maxParMs)),
  distance: fc.option(createIntegerArbitrary(1, 50)),
  distanceUnit: fc.constantFrom(...DISTANCE_UNITS)
}
const repetitionCount = createIntegerArbitrary(1, LIMITS.maxRepetitionCount)
const shotMode = fc.constantFrom(...SHOT_MODES)
const mode = fc.constantFrom(...MODES)

const course = fc.option(fc.record({
  stringShotCounts: fc.array(createIntegerArbitrary(1, 6), { maxLength: 3 }),
  scoringMethod: fc.constantFrom(...SCORING_METHODS),
  steelCount: createIntegerArbitrary(0, 3),
  highHitFactor: fc.constantFrom(null, 9.1234)
}), { freq: 2 })

const setup = fc.record({
  ...drillStructure,
  repetitionCount,
  shotMode,
  restMs: createIntegerArbitrary(LIMITS.minRestMs, LIMITS.maxRestMs),
  parStepMs: createIntegerArbitrary(-LIMITS.maxParStepMs, LIMITS.maxParStepMs),
  minFirstShotMs: createIntegerArbitrary(0, LIMITS.maxMinFirstShotMs),
  isParOnly: fc.boolean(),
  isAutoStopEnabled: fc.boolean(),
  isFlashEnabled: fc.boolean()
}, { requiredKeys: [] })

const shot = fc.record({
  timeMs,
  removed: fc.constantFrom(false, false, false, true),
  label: fc.option(fc.constantFrom(...SHOT_LABELS), { freq: 2 })
})
const timedResult = fc.tuple(fc.constantFrom('complete', 'complete', 'aborted'), fc.array(shot, { maxLength: 6 }))
  .map(([status, shots]) => ({
    ...applyShots({ status }, shots.map((fields, index) => ({ ...fields, id: createId(1000 + index) }))),
    shotLabels: Object.fromEntries(shots.flatMap(({ label }, index) => label ? [[createId(1000 + index), label]] : []))
  }))
const typedResult = fc
  .tuple(timeMs, timeMs, fc.constantFrom({}, { firstShotMs: null }, { totalMs: null }))
  .map(([a, b, omittedTimes]) => ({
    status: 'complete',
    firstShotMs: Math.min(a, b),
    totalMs: Math.max(a, b),
    ...omittedTimes
  }))

const score = fc.record({
  powerFactor: fc.constantFrom(...POWER_FACTORS),
  ...Object.fromEntries(HIT_TYPES.map(hitType => [hitType, createIntegerArbitrary(0, 12)]))
})
const scoreFields =
  fc.oneof(fc.constant({}), fc.record({ score }), fc.record({ reportedPoints: createIntegerArbitrary(0, 60) }))

const run = fc.tuple(fc.oneof(timedResult, timedResult, typedResult), scoreFields, fc.record({
  ...drillStructure,
  shotMode,
  source: fc.constantFrom(...RUN_SOURCES),
  sensitivity: fc.option(createIntegerArbitrary(LIMITS.minSensitivity, LIMITS.maxSensitivity)),
  startDelayMs: fc.option(createIntegerArbitrary(0, LIMITS.maxStartDelayMs)),
  isStartEstimated: fc.boolean(),
  beepAt: timestamp,
  isParOnly: fc.option(fc.boolean()),
  reportedParResult: fc.option(fc.constantFrom(...PAR_RESULTS)),
  course,
  attemptId: fc.constantFrom(null, createId(2000), createId(2001)),
  stringIndex: fc.option(createIntegerArbitrary(0, 2)),
  ignoredSounds: fc.array(fc.record({ timeMs }), { maxLength: 2 }),
  needsShotConfirmation: fc.boolean(),
  hasUndetectedShots: fc.boolean()
})).map(fieldSets => Object.assign({}, ...fieldSets))

const session = fc.record({
  firearmIndex: createIntegerArbitrary(0, 2),
  drillType: fc.oneof(fc.constant('Bill Drill'), name),
  mode,
  date: timestamp,
  utcOffsetMinutes: fc.constantFrom(null, 0, -480, 345, 780),
  location: text,
  notes: text,
  setup,
  course,
  isGuest: fc.boolean(),
  // Each list of runs becomes one session, so two lists give two sessions that differ in nothing else.
  runLists: fc.array(fc.array(run, { maxLength: 4 }), { minLength: 1, maxLength: 2 })
})

const firearm = fc.record({
  name: fc.oneof(fc.constant('Shadow 2'), name),
  caliber: name,
  division: name,
  archived: fc.boolean()
})

const drill = fc.record({ ...drillStructure, name, description: text, repetitionCount, course })

const routine = fc.record({
  name,
  mode,
  breakMs: createIntegerArbitrary(LIMITS.minBreakMs, LIMITS.maxBreakMs),
  steps: fc.array(fc.record({ id: fc.uuid(), drillType: name, setup, course }), { minLength: 1, maxLength: 2 })
})

/** Logs as an object that maps each exported entity to a list of fields for `insertRecords`. */
export const logArbitrary = fc
  .tuple(
    ...[firearm, drill, routine].map(record => fc.array(record, { maxLength: 3 })),
    fc.array(session, { minLength: 1, maxLength: 4 })
  )
  .map(([firearmFields, drillFields, routineFields, sessionFields]) => {
    let idCount = 0
    const addId = fields => ({ ...fields, id: createId(++idCount) })
    const firearms = firearmFields.map(addId)
    const sessions = sessionFields.flatMap(fields =>
      fields.runLists.map(runs => addId({ ...fields, runs, firearmId: firearms[fields.firearmIndex]?.id }))
    )
    return {
      firearm: firearms,
      drill: drillFields.map(addId),
      routine: routineFields.map(addId),
      session: sessions,
      run: sessions.flatMap(({ id, runs }) => runs.map(fields => addId({ ...fields, sessionId: id })))
    }
  })
