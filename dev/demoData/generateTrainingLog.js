import { drillSchema, firearmSchema, routineSchema, sessionSchema } from '@beepmark/protocol'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'

import { BUILT_IN_DRILLS, createDrillFields, createDrillSetup, findDrillByName } from '../../src/domain/drills.js'
import { createRoutineSteps } from '../../src/domain/routines.js'
import { getNextString, getStringCount } from '../../src/domain/runFields.js'
import { createDateFields } from '../../src/domain/sessionDay.js'
import { generateRun } from './generateRun.js'
import { createRandomSource } from './randomSource.js'
import { FIREARMS, LOCATIONS, NOTES } from './trainingPlan.js'

const SESSION_INTERVAL_MS = 20 * 60_000
const RUN_INTERVAL_MS = 45_000
const START_HOURS = { live: 10, dry: 19 }
const UNSCORED_DRILL_TYPES = ['Draw', 'Plate Rack']

/** Decreases from 1 to 0, quickly at first, as `progress` goes from 0 on the first day to 1 on the last. */
const getRemainingImprovement = progress => (1 - progress) ** 1.4

function getFirearmIndex (day, progress) {
  if (day.usesSecondFirearm) return 1
  return progress < 0.12 ? 2 : 0
}

function interpolateParMs ([firstMs, lastMs], progress) {
  return Math.round((lastMs + (firstMs - lastMs) * getRemainingImprovement(progress)) / 100) * 100
}

function generateRuns (random, { session, attemptCount, powerFactor, ...runOptions }) {
  const stringCount = getStringCount(session)
  const isScored = session.mode === 'live' && !UNSCORED_DRILL_TYPES.includes(session.drillType)
  const runs = []
  for (let runNumber = 1; runNumber <= attemptCount * stringCount; runNumber++) {
    runs.push(generateRun(random, {
      ...runOptions,
      session,
      string: getNextString(session, runs, random.createId),
      beepTimeMs: Date.parse(session.date) + runNumber * RUN_INTERVAL_MS,
      powerFactor: isScored && runNumber % stringCount === 0 ? powerFactor : null
    }))
  }
  return runs
}

/**
 * Generates `{ firearms, drills, routines, sessions, runs }` as valid records, oldest first. The last session ends at
 * `endTimeMs`, on which no id and no shot time depends.
 *
 * `cycle` lists the days that repeat, each as `{ mode, sessions }` and optionally `usesSecondFirearm` and the
 * `routineName` under which its last occurrence becomes a routine. A session is a `drillType` and optionally `setup`
 * changes, `parRangeMs` (first and last day), `attemptCount`, `timeFactor`, `makeUpProbability` and `isGuest`.
 */
export function generateTrainingLog (options) {
  const { seed, endTimeMs, dayCount, customDrills = [], cycle, cycleCount, minRunCount, maxRunCount } = options
  const random = createRandomSource(seed)
  const startDate = startOfDay(subDays(endTimeMs, dayCount + 1)).toISOString()
  const createRecord = (schema, fields) =>
    schema.parse({ ...fields, id: random.createId(), createdAt: startDate, updatedAt: startDate })
  const firearms = FIREARMS.map(fields => createRecord(firearmSchema, fields))
  const drills = customDrills.map(fields => createRecord(drillSchema, fields))
  const log = { firearms, drills, sessions: [], runs: [] }
  const runCounts = new Map()
  const sessionsByRoutineName = new Map()

  function addSession (plan, { fields, progress, timeFactor, powerFactor }) {
    const { drillType, parRangeMs, isGuest, makeUpProbability } = plan
    const attemptCount = plan.attemptCount ?? plan.setup?.repetitionCount ?? random.getInteger(minRunCount, maxRunCount)
    const drill = findDrillByName([...drills, ...BUILT_IN_DRILLS], drillType)
    const setup = { ...createDrillSetup(drill), ...plan.setup }
    if (parRangeMs) setup.parMs = interpolateParMs(parRangeMs, progress)
    const session = sessionSchema.parse({
      ...fields,
      ...createDrillFields(drill, setup),
      id: random.createId(),
      drillType,
      isGuest,
      notes: random.getBoolean(0.3) && !isGuest ? random.pickItem(NOTES) : '',
      createdAt: fields.date,
      updatedAt: fields.date
    })
    const runs = generateRuns(random, {
      session, attemptCount, makeUpProbability, powerFactor, timeFactor: timeFactor * (plan.timeFactor ?? 1)
    })
    log.sessions.push(session)
    log.runs.push(...runs)
    runCounts.set(session.id, runs.length)
    return session
  }

  function addPracticeDay (day, progress) {
    const { mode, routineName } = day
    const ageInDays = Math.round((1 - progress) * dayCount) + random.getInteger(-1, 1)
    const startTimeMs = progress === 1
      ? endTimeMs - day.sessions.length * SESSION_INTERVAL_MS
      : setHours(startOfDay(subDays(endTimeMs, ageInDays)), START_HOURS[mode]).getTime()
    const firearmIndex = getFirearmIndex(day, progress)
    const { powerFactor, timeFactor: firearmFactor } = FIREARMS[firearmIndex]
    const dayFields = { mode, firearmId: firearms[firearmIndex].id, location: random.pickItem(LOCATIONS[mode]) }
    const skillFactor = 1 + 0.3 * getRemainingImprovement(progress)
    const timeFactor = skillFactor * firearmFactor * (mode === 'dry' ? 0.9 : 1) * random.getFactor(0.02)

    const sessions = day.sessions.map((plan, index) => {
      const fields = { ...dayFields, ...createDateFields(startTimeMs + index * SESSION_INTERVAL_MS) }
      return addSession(plan, { fields, progress, timeFactor, powerFactor })
    })
    if (routineName) sessionsByRoutineName.set(routineName, sessions)
  }

  const days = Array.from({ length: cycleCount }, () => cycle).flat()
  days.forEach((day, dayIndex) => addPracticeDay(day, dayIndex / (days.length - 1)))

  const routines = Array.from(sessionsByRoutineName, ([name, sessions]) => {
    const steps = createRoutineSteps(sessions, runCounts).map(step => ({ ...step, id: random.createId() }))
    return createRecord(routineSchema, { name, mode: sessions[0].mode, steps })
  })
  return { ...log, routines }
}
