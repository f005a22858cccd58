import { group } from 'd3-array'

import { BUILT_IN_ROUTINES, applyDrillsToRoutine, createRoutineSteps } from '../../domain/routines.js'
import { defineQuery } from '../db/index.js'
import { getDrills } from '../drills/index.js'
import { HAS_RUNS_SQL, ROUTINE_SESSION_PROPERTY } from '../sessions/index.js'

/** `{ routine, stepIndex, firearmId }`. It holds a copy of the routine, so an edit or a delete cannot interrupt it. */
export const ROUTINE_PROGRESS_PROPERTY = 'routineProgress'

const RECENT_SESSION_COUNT = 200
const RECENT_DAY_COUNT = 20

/** The shooter's own routines by name, then the built-in ones. An own routine replaces the built-in one of its name. */
export async function getRoutines (database) {
  const customRoutines = await database.findRecords('routine', '1 ORDER BY name COLLATE NOCASE, id')
  const customNames = new Set(customRoutines.map(routine => routine.name))
  const drills = await getDrills(database)
  return [...customRoutines, ...BUILT_IN_ROUTINES.filter(routine => !customNames.has(routine.name))]
    .map(routine => applyDrillsToRoutine(routine, drills))
}

/** The routine in progress on this device, or null. `nextStep` is null during the last step. */
export function getRoutineProgress (database) {
  const progress = database.getProperty(ROUTINE_PROGRESS_PROPERTY)
  if (!progress) return null
  const [step, nextStep = null] = progress.routine.steps.slice(progress.stepIndex)
  return { ...progress, step, nextStep, sessionId: database.getProperty(ROUTINE_SESSION_PROPERTY) }
}

/** The latest practice days as `{ day, mode, steps }`, newest first. A day with both modes has an entry for each. */
export async function getPastPractices (database) {
  const clause = `isGuest = 0 AND ${HAS_RUNS_SQL} ORDER BY day DESC, date DESC LIMIT ${RECENT_SESSION_COUNT}`
  const sessions = await database.findRecords('session', clause)
  const sessionIds = sessions.map(session => session.id)
  const sql = 'SELECT id, day, savedRunCount FROM sessions JOIN sessionTotals ON sessionId = id WHERE id'
  const rows = await database.queryByIds(sql, sessionIds)
  const runCounts = new Map(rows.map(row => [row.id, row.savedRunCount]))
  const daysById = new Map(rows.map(row => [row.id, row.day]))

  const sessionGroups = [...group(sessions, session => `${daysById.get(session.id)} ${session.mode}`).values()]
  // LIMIT may have truncated the oldest group.
  if (sessions.length === RECENT_SESSION_COUNT && sessionGroups.length > 1) sessionGroups.pop()
  return sessionGroups.slice(0, RECENT_DAY_COUNT).map(daySessions => ({
    day: daysById.get(daySessions[0].id),
    mode: daySessions[0].mode,
    steps: createRoutineSteps(daySessions.reverse(), runCounts)
  }))
}

export const useRoutinesQuery = defineQuery('routines', getRoutines)
export const useRoutineProgressQuery = defineQuery('routineProgress', getRoutineProgress)
export const usePastPracticesQuery = defineQuery('pastPractices', getPastPractices)
