import { courseSchema, timerSetupSchema } from '@beepmark/protocol'

import { getDrillKey } from './drillNames.js'
import { isParOnlySetup } from './runFields.js'

const DRILL_DEFAULTS = {
  reloadShots: [],
  transitionShots: [],
  distance: 7,
  distanceUnit: 'yd',
  repetitionCount: 1,
  course: null
}

/** The classic drills. `builtInKey` names the description in the language resources. Pars suit a club shooter. */
export const BUILT_IN_DRILLS = [
  { builtInKey: 'draw', name: 'Draw', expectedShotCount: 1, parMs: 1500 },
  { builtInKey: 'pair', name: 'Pair', expectedShotCount: 2, parMs: 1800 },
  { builtInKey: 'bill', name: 'Bill Drill', expectedShotCount: 6, parMs: 3000 },
  { builtInKey: 'blake', name: 'Blake Drill', expectedShotCount: 6, transitionShots: [3, 5], parMs: 3000 },
  { builtInKey: 'oneReloadOne', name: 'One-Reload-One', expectedShotCount: 2, reloadShots: [2], parMs: 3500 },
  { builtInKey: 'fourAces', name: 'Four Aces', expectedShotCount: 4, reloadShots: [3], parMs: 4000 },
  { builtInKey: 'sixReloadSix', name: 'Six-Reload-Six', expectedShotCount: 12, reloadShots: [7], parMs: 7000 },
  {
    builtInKey: 'elPresidente',
    name: 'El Presidente',
    expectedShotCount: 12,
    reloadShots: [7],
    transitionShots: [3, 5, 9, 11],
    distance: 10,
    parMs: 10_000
  },
  { builtInKey: 'strongHand', name: 'Strong Hand', expectedShotCount: 6, transitionShots: [3, 5], parMs: 4500 },
  { builtInKey: 'weakHand', name: 'Weak Hand', expectedShotCount: 6, transitionShots: [3, 5], parMs: 5500 },
  {
    builtInKey: 'plateRack',
    name: 'Plate Rack',
    expectedShotCount: 6,
    transitionShots: [2, 3, 4, 5, 6],
    distance: 10,
    parMs: 5000,
    course: courseSchema.parse({ steelCount: 6 })
  }
].map(drill => ({ ...DRILL_DEFAULTS, ...drill }))

export function findDrillByName (drills, name) {
  const drillKey = getDrillKey(name)
  return drills.find(drill => getDrillKey(drill.name) === drillKey) ?? null
}

/** The fields that label a run's shots. A null `drill` has none. */
export function getDrillStructure (drill) {
  const { expectedShotCount = null, reloadShots = [], transitionShots = [] } = drill ?? {}
  return { expectedShotCount, reloadShots, transitionShots }
}

/** The set-up of a drill that has never been run. */
export function createDrillSetup (drill) {
  return timerSetupSchema.parse({ ...drill, shotMode: drill?.expectedShotCount === 1 ? 'single' : 'multi' })
}

// Each entry is [drill fields, set-up fields]: an edit of one of the former resets all of the latter.
const RESET_RULES = [
  [['expectedShotCount'], ['shotMode']],
  [['parMs'], ['parMs']],
  [['distance', 'distanceUnit'], ['distance', 'distanceUnit']],
  [['repetitionCount'], ['repetitionCount']]
]

/** The set-up fields of `drill` that were edited after `session` started. */
function getEditedSetupFields (drill, { drillSnapshot, createdAt }) {
  const isEdited = name => drillSnapshot ? drill[name] !== drillSnapshot[name] : drill.updatedAt > createdAt
  const drillSetup = createDrillSetup(drill)
  const fieldNames = RESET_RULES.flatMap(([drillNames, setupNames]) => drillNames.some(isEdited) ? setupNames : [])
  return Object.fromEntries(fieldNames.map(name => [name, drillSetup[name]]))
}

/** A session's `setup`, `course` and `drillSnapshot` for running `drill`, which may be null, with `setup`. */
export function createDrillFields (drill, setup) {
  const structure = drill && getDrillStructure(drill)
  return {
    setup: { ...setup, ...structure, isParOnly: isParOnlySetup(setup) },
    course: drill?.course ?? null,
    drillSnapshot: drill && { id: null, ...drill }
  }
}

/**
 * As createDrillFields, with the set-up of `previousSession`: the drill's latest session in the same mode, or null.
 * A field of the drill that has been edited since replaces the remembered value.
 */
export function createRememberedFields (drill, previousSession) {
  const isDrillDeleted = !drill && Boolean(previousSession?.drillSnapshot)
  if (!previousSession || isDrillDeleted) return createDrillFields(drill, createDrillSetup(drill))
  if (!drill) return { ...createDrillFields(null, previousSession.setup), course: previousSession.course }
  return createDrillFields(drill, { ...previousSession.setup, ...getEditedSetupFields(drill, previousSession) })
}
