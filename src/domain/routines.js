import { LIMITS } from '@beepmark/protocol'
import { sum } from 'd3-array'

import { clampNumber } from '../tools/numbers.js'
import { BUILT_IN_DRILLS, createDrillFields, createDrillSetup, findDrillByName } from './drills.js'
import { getStringCount } from './runFields.js'

export const DEFAULT_BREAK_MS = 15_000
const DEFAULT_REPETITION_COUNTS = { live: 5, dry: 10 }

// The terms of the duration estimate. LIVE_RUN_MS includes loading and checking hits, and LIVE_STEP_MS includes pasting
// targets.
const MEAN_START_DELAY_MS = 2250
const TYPICAL_DRAW_MS = 1500
const TYPICAL_INTERVAL_MS = 500
const LIVE_RUN_MS = 60_000
const LIVE_STEP_MS = 120_000

function createBuiltInStep (drillType, setupChanges) {
  const drill = findDrillByName(BUILT_IN_DRILLS, drillType)
  return { drillType, setup: { ...createDrillSetup(drill), ...setupChanges }, course: drill.course }
}

const createLiveStep = (drillType, repetitionCount) => createBuiltInStep(drillType, { repetitionCount })

// A striker pistol clicks once per repetition, so only the one-shot drill is timed.
const createDryStep = (drillType, repetitionCount, parMs, restMs = 4000) =>
  createBuiltInStep(drillType, { repetitionCount, parMs, restMs, isParOnly: drillType !== 'Draw' })

/** parMs values are for club-level shooters. A reload drill has a longer restMs for retrieving the magazine. */
export const BUILT_IN_ROUTINES = [
  {
    builtInKey: 'shortDry',
    name: 'Daily dry fire',
    mode: 'dry',
    steps: [
      createDryStep('Draw', 10, 1500),
      createDryStep('Pair', 10, 1700),
      createDryStep('Bill Drill', 10, 2600),
      createDryStep('Blake Drill', 10, 2800),
      createDryStep('One-Reload-One', 10, 3200, 6000),
      createDryStep('Strong Hand', 5, 4000)
    ]
  },
  {
    builtInKey: 'longDry',
    name: 'Evening dry fire',
    mode: 'dry',
    steps: [
      createDryStep('Draw', 20, 1500),
      createDryStep('Bill Drill', 15, 2600),
      createDryStep('Blake Drill', 15, 2800),
      createDryStep('One-Reload-One', 15, 3200, 6000),
      createDryStep('Four Aces', 10, 3600, 6000),
      createDryStep('Strong Hand', 10, 4000),
      createDryStep('Weak Hand', 10, 5000),
      createDryStep('El Presidente', 10, 8000, 7000)
    ]
  },
  {
    builtInKey: 'live',
    name: 'Range day',
    mode: 'live',
    steps: [
      createLiveStep('Draw', 10),
      createLiveStep('Pair', 6),
      createLiveStep('Bill Drill', 4),
      createLiveStep('Blake Drill', 5),
      createLiveStep('Four Aces', 5),
      createLiveStep('Strong Hand', 3),
      createLiveStep('El Presidente', 3)
    ]
  }
].map(routine => ({ breakMs: DEFAULT_BREAK_MS, ...routine }))

/** The set-up of a new step. A remembered set is kept; otherwise a dry multi-shot step is par-only, as if built in. */
export function createStepSetup (setup, mode) {
  if (setup.repetitionCount > 1) return setup
  const isDryMultiShot = mode === 'dry' && setup.shotMode === 'multi' && setup.expectedShotCount > 1
  const isParOnly = setup.isParOnly || (isDryMultiShot && setup.parMs !== null)
  return { ...setup, isParOnly, repetitionCount: DEFAULT_REPETITION_COUNTS[mode] }
}

/** The number of runs that finish `step`. Each string of a repetition is a run. */
export function getStepRunCount (step) {
  return step.setup.repetitionCount * getStringCount(step)
}

/** The rounds that a live routine takes. A step without a shot count adds none. */
export function getRoutineRoundCount ({ mode, steps }) {
  return mode === 'live' ? sum(steps, ({ setup }) => setup.repetitionCount * (setup.expectedShotCount ?? 0)) : 0
}

function estimateDryRunMs ({ parMs, expectedShotCount, restMs }) {
  const shootingMs = parMs ?? TYPICAL_DRAW_MS + ((expectedShotCount ?? 1) - 1) * TYPICAL_INTERVAL_MS
  return MEAN_START_DELAY_MS + shootingMs + restMs
}

/** The estimated duration in whole minutes, at the default start delay. */
export function estimateRoutineMinutes ({ mode, steps, breakMs }) {
  const durationMs = mode === 'live'
    ? sum(steps, step => LIVE_STEP_MS + getStepRunCount(step) * LIVE_RUN_MS)
    : sum(steps, step => getStepRunCount(step) * estimateDryRunMs(step.setup)) + (steps.length - 1) * breakMs
  return Math.max(1, Math.round(durationMs / 60_000))
}

/** Updates each step's shots and course from the drill that it names. parMs and repetitionCount are unchanged. */
export function applyDrillsToRoutine (routine, drills) {
  const steps = routine.steps.map(step => {
    const drill = findDrillByName(drills, step.drillType)
    if (!drill) return step
    const { shotMode } = drill.expectedShotCount === step.setup.expectedShotCount ? step.setup : createDrillSetup(drill)
    return { ...step, ...createDrillFields(drill, { ...step.setup, shotMode }) }
  })
  return { ...routine, steps }
}

/**
 * Orders the steps of `routine` as `finishedSteps`, `currentStep` if it still exists, then the others. Both come from
 * an earlier version of `routine`; steps of a built-in one have no id.
 */
export function moveStartedStepsFirst (routine, { finishedSteps, currentStep }) {
  const findStep = ({ id, drillType }) => routine.steps.find(step => id ? step.id === id : step.drillType === drillType)
  const startedSteps = [...finishedSteps.map(step => findStep(step) ?? step), currentStep && findStep(currentStep)]
  return { ...routine, steps: [...new Set([...startedSteps.filter(Boolean), ...routine.steps])] }
}

/** The steps that repeat `sessions`. `runCounts` maps each session id to its number of runs. */
export function createRoutineSteps (sessions, runCounts) {
  return sessions.slice(0, LIMITS.stepsPerRoutine).map(session => {
    const { id, drillType, setup, course } = session
    const attemptCount = Math.round(runCounts.get(id) / getStringCount(session))
    const repetitionCount = clampNumber(attemptCount, 1, LIMITS.maxRepetitionCount)
    return { drillType, setup: { ...setup, repetitionCount }, course }
  })
}
