import { z } from 'zod'

import { createIntegerSchema, createLongTextSchema, createTextSchema, idSchema, timestampSchema } from './fields.js'
import { LIMITS } from './limits.js'

export const MODES = ['live', 'dry']
export const SHOT_MODES = ['single', 'multi']
const RUN_STATUSES = ['complete', 'noShots', 'aborted']
export const RUN_SOURCES = ['timer', 'manual', 'import']
export const POWER_FACTORS = ['minor', 'major']
export const DISTANCE_UNITS = ['yd', 'm']
export const HIT_TYPES = ['alpha', 'charlie', 'delta', 'steel', 'miss', 'noShoot', 'procedural']

const allowNull = schema => schema.nullable().default(null)

const runTimeSchema = createIntegerSchema(0, LIMITS.maxRunMs)
const shotNumberSchema = createIntegerSchema(1, LIMITS.shotsPerRun)
const shotNumberListSchema = z.array(createIntegerSchema(2, LIMITS.shotsPerRun)).max(LIMITS.shotsPerRun).default(() => [])

// Shot numbers are 1-based. reloadShots lists each first shot after a reload, and transitionShots
// each first shot after a target change. A run stores its own copy, so editing a drill changes no history.
const drillStructureShape = {
  expectedShotCount: allowNull(shotNumberSchema),
  reloadShots: shotNumberListSchema,
  transitionShots: shotNumberListSchema,
  parMs: allowNull(createIntegerSchema(LIMITS.minParMs, LIMITS.maxParMs))
}

const drillSetupShape = {
  ...drillStructureShape,
  distance: allowNull(createIntegerSchema(1, LIMITS.maxDistance)),
  distanceUnit: z.enum(DISTANCE_UNITS).default('yd'),
  repetitionCount: createIntegerSchema(1, LIMITS.maxRepetitionCount).default(1)
}

/** The Timer's options for a session. The defaults give a plain Multi Shot run. */
export const timerSetupSchema = z.object({
  ...drillSetupShape,
  shotMode: z.enum(SHOT_MODES).default('multi'),
  restMs: createIntegerSchema(LIMITS.minRestMs, LIMITS.maxRestMs).default(4000),
  // Added to parMs after each repetition; a negative value shortens the par.
  parStepMs: createIntegerSchema(-LIMITS.maxParStepMs, LIMITS.maxParStepMs).default(0),
  minFirstShotMs: allowNull(createIntegerSchema(0, LIMITS.maxMinFirstShotMs)),
  isParOnly: z.boolean().default(false),
  isAutoStopEnabled: z.boolean().default(false),
  isFlashEnabled: z.boolean().default(false)
})

export const firearmSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.firearmNameLength),
  caliber: createTextSchema(1, LIMITS.caliberLength),
  division: createTextSchema(1, LIMITS.divisionLength),
  archived: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

export const drillSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.drillNameLength),
  description: createLongTextSchema(LIMITS.drillDescriptionLength).default(''),
  ...drillSetupShape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

export const sessionSchema = z.object({
  id: idSchema,
  firearmId: allowNull(idSchema),
  drillType: createTextSchema(1, LIMITS.drillNameLength),
  location: createTextSchema(0, LIMITS.locationLength).default(''),
  date: timestampSchema,
  mode: z.enum(MODES),
  notes: createLongTextSchema(LIMITS.notesLength).default(''),
  setup: timerSetupSchema.prefault({}),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

const shotSchema = z.object({
  id: idSchema,
  index: createIntegerSchema(0, LIMITS.shotsPerRun - 1),
  timeMs: runTimeSchema,
  splitMs: runTimeSchema,
  peakDb: allowNull(z.number().min(-200).max(100)),
  removed: z.boolean().default(false)
})

export const scoreSchema = z.object({
  powerFactor: z.enum(POWER_FACTORS),
  ...Object.fromEntries(HIT_TYPES.map(hitType => [hitType, createIntegerSchema(0, LIMITS.shotsPerRun).default(0)]))
})

export const runSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  shotMode: z.enum(SHOT_MODES),
  sensitivity: allowNull(createIntegerSchema(LIMITS.minSensitivity, LIMITS.maxSensitivity)),
  startDelayMs: allowNull(createIntegerSchema(0, LIMITS.maxStartDelayMs)),
  beepAt: timestampSchema,
  firstShotMs: allowNull(runTimeSchema),
  totalMs: allowNull(runTimeSchema),
  status: z.enum(RUN_STATUSES),
  source: z.enum(RUN_SOURCES).default('timer'),
  isStartEstimated: z.boolean().default(false),
  ...drillStructureShape,
  score: allowNull(scoreSchema),
  shots: z.array(shotSchema).max(LIMITS.shotsPerRun).default(() => []),
  updatedAt: timestampSchema
})

const photoSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  remoteKey: allowNull(createTextSchema(1, 200)),
  width: createIntegerSchema(1, LIMITS.photoEdgePx),
  height: createIntegerSchema(1, LIMITS.photoEdgePx),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

/** Schemas of the synced records by entity name, parents before children. */
export const RECORD_SCHEMAS = {
  firearm: firearmSchema,
  drill: drillSchema,
  session: sessionSchema,
  run: runSchema,
  photo: photoSchema
}

export const ENTITIES = Object.keys(RECORD_SCHEMAS)
