import { timerSetupSchema } from '@beepmark/protocol'

import { getDrillKey } from './drillNames.js'

const DRILL_DEFAULTS = { reloadShots: [], transitionShots: [], distance: 7, distanceUnit: 'yd', repetitionCount: 1 }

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
    parMs: 5000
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

/**
 * A set-up that labels shots as `drill` does but has no par or repetitions. Only the shooter's preferences carry over
 * from `setup`.
 */
export function createPlainSetup ({ shotMode, restMs, minFirstShotMs, isFlashEnabled }, drill = null) {
  return timerSetupSchema.parse({ shotMode, restMs, minFirstShotMs, isFlashEnabled, ...getDrillStructure(drill) })
}

/** The set-up that picking `drill` fills in. */
export function createDrillSetup (setup, drill) {
  return timerSetupSchema.parse({
    ...createPlainSetup(setup),
    ...drill,
    shotMode: drill.expectedShotCount === 1 ? 'single' : 'multi'
  })
}
