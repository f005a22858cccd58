import { firearmSchema, sessionSchema } from '@beepmark/protocol'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'

import { BUILT_IN_DRILLS, createDrillSetup, findDrillByName } from '../../src/domain/drills.js'
import { generateRun } from './generateRun.js'
import { createRandomSource } from './randomSource.js'
import { FIREARMS, LOCATIONS, NOTES, TRAINING_CYCLE } from './trainingPlan.js'

const SESSION_INTERVAL_MS = 20 * 60_000
const RUN_INTERVAL_MS = 45_000
const START_HOURS = { live: 10, dry: 19 }
const UNSCORED_DRILL_TYPES = ['Plate Rack']

/** Times start 30% slow and improve quickly at first. `progress` is 0 on the first day and 1 on the last. */
const getSkillFactor = progress => 1 + 0.3 * (1 - progress) ** 1.4

function getFirearmIndex (day, progress) {
  if (day.usesSecondFirearm) return 1
  return progress < 0.12 ? 2 : 0
}

/**
 * Generates `{ firearms, sessions, runs }` as valid records, oldest first. The last session ends at `endTimeMs`.
 * Ids and times depend on `seed` and the counts only, not on `endTimeMs`.
 */
export function generateTrainingLog ({
  seed,
  endTimeMs,
  dayCount,
  cycleCount,
  minRunCount,
  maxRunCount,
  hasParOnlySessions = false
}) {
  const random = createRandomSource(seed)
  const createdAt = startOfDay(subDays(endTimeMs, dayCount + 1)).toISOString()
  const firearms = FIREARMS.map(fields =>
    firearmSchema.parse({ ...fields, id: random.createId(), createdAt, updatedAt: createdAt })
  )
  const log = { firearms, sessions: [], runs: [] }

  function addPracticeDay (day, progress) {
    const { mode, drillTypes } = day
    const ageInDays = Math.round((1 - progress) * dayCount) + random.getInteger(-1, 1)
    const startTimeMs =
      progress === 1
        ? endTimeMs - drillTypes.length * SESSION_INTERVAL_MS
        : setHours(startOfDay(subDays(endTimeMs, ageInDays)), START_HOURS[mode]).getTime()
    const firearmIndex = getFirearmIndex(day, progress)
    const location = random.pickItem(LOCATIONS[mode])
    const timeFactor =
      getSkillFactor(progress) *
      FIREARMS[firearmIndex].timeFactor *
      (mode === 'dry' ? 0.9 : 1) *
      random.getFactor(0.02)

    drillTypes.forEach((drillType, sessionIndex) => {
      const sessionTimeMs = startTimeMs + sessionIndex * SESSION_INTERVAL_MS
      const date = new Date(sessionTimeMs).toISOString()
      const runCount = random.getInteger(minRunCount, maxRunCount)
      const drillSetup = createDrillSetup(findDrillByName(BUILT_IN_DRILLS, drillType))
      const isParOnly = hasParOnlySessions && drillType === day.parOnlyDrillType
      const session = sessionSchema.parse({
        id: random.createId(),
        firearmId: firearms[firearmIndex].id,
        drillType,
        location,
        date,
        mode,
        notes: random.getFraction() < 0.3 ? random.pickItem(NOTES) : '',
        setup: { ...drillSetup, isParOnly, repetitionCount: isParOnly ? runCount : 1 },
        createdAt: date,
        updatedAt: date
      })
      const powerFactor =
        mode === 'live' && !UNSCORED_DRILL_TYPES.includes(drillType) ? FIREARMS[firearmIndex].powerFactor : null
      log.sessions.push(session)
      for (let runNumber = 1; runNumber <= runCount; runNumber++) {
        log.runs.push(
          generateRun(random, {
            session,
            beepTimeMs: sessionTimeMs + runNumber * RUN_INTERVAL_MS,
            timeFactor,
            powerFactor
          })
        )
      }
    })
  }

  const days = Array.from({ length: cycleCount }, () => TRAINING_CYCLE).flat()
  days.forEach((day, dayIndex) => addPracticeDay(day, dayIndex / (days.length - 1)))
  return log
}
