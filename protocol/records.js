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
export const SCORING_METHODS = ['comstock', 'virginia']
export const SHOT_LABELS = ['split', 'transition', 'reload', 'makeUp']
export const PAR_RESULTS = ['made', 'missed']

// A client replaces `setup`, `score` and `shots` whole, which erases any key that it does not know.
// A new field therefore belongs at the top level of its record, where an omitted field keeps its stored value.

const allowNull = schema => schema.nullable().default(null)

const runTimeSchema = createIntegerSchema(0, LIMITS.maxRunMs)
const shotNumberSchema = createIntegerSchema(1, LIMITS.shotsPerRun)
const shotNumberListSchema = z
  .array(createIntegerSchema(2, LIMITS.shotsPerRun))
  .max(LIMITS.shotsPerRun)
  .default(() => [])

// Shot numbers are 1-based. reloadShots lists each first shot after a reload, and transitionShots
// each first shot after a target change. A run stores its own copy, so editing a drill changes no history.
const drillStructureShape = {
  expectedShotCount: allowNull(shotNumberSchema),
  reloadShots: shotNumberListSchema,
  transitionShots: shotNumberListSchema,
  parMs: allowNull(createIntegerSchema(LIMITS.minParMs, LIMITS.maxParMs))
}

const distanceShape = {
  distance: allowNull(createIntegerSchema(1, LIMITS.maxDistance)),
  distanceUnit: z.enum(DISTANCE_UNITS).default('yd')
}

/** How a drill is scored. A null `course` equals these defaults: one Comstock string without steel. */
export const courseSchema = z.object({
  // Empty for one string. Otherwise their sum is the drill's expectedShotCount, and its shot numbers span all strings.
  stringShotCounts: z.array(shotNumberSchema).max(LIMITS.stringsPerCourse).default(() => []),
  scoringMethod: z.enum(SCORING_METHODS).default('comstock'),
  steelCount: createIntegerSchema(0, LIMITS.shotsPerRun).default(0),
  highHitFactor: allowNull(z.number().positive().max(LIMITS.maxHighHitFactor))
})

const drillSetupShape = {
  ...drillStructureShape,
  ...distanceShape,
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
  course: allowNull(courseSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

const routineStepSchema = z.object({
  id: idSchema,
  drillType: createTextSchema(1, LIMITS.drillNameLength),
  setup: timerSetupSchema.prefault({}),
  course: allowNull(courseSchema)
})

export const routineSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.routineNameLength),
  mode: z.enum(MODES),
  // The time between two steps of a dry routine.
  breakMs: createIntegerSchema(LIMITS.minBreakMs, LIMITS.maxBreakMs).default(15_000),
  steps: z.array(routineStepSchema).min(1).max(LIMITS.stepsPerRoutine),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

export const sessionSchema = z.object({
  id: idSchema,
  firearmId: allowNull(idSchema),
  drillType: createTextSchema(1, LIMITS.drillNameLength),
  location: createTextSchema(0, LIMITS.locationLength).default(''),
  date: timestampSchema,
  // Local time minus UTC where the session was shot, which fixes its day. null means the reader's time zone.
  utcOffsetMinutes: allowNull(createIntegerSchema(-LIMITS.maxUtcOffsetMinutes, LIMITS.maxUtcOffsetMinutes)),
  mode: z.enum(MODES),
  notes: createLongTextSchema(LIMITS.notesLength).default(''),
  setup: timerSetupSchema.prefault({}),
  course: allowNull(courseSchema),
  // The drill as it was when the session started, which shows what has been edited since. A built-in drill has no id.
  drillSnapshot: allowNull(z.object({ id: allowNull(idSchema), ...drillSetupShape })),
  isGuest: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})

const peakDbSchema = allowNull(z.number().min(-200).max(100))

const shotSchema = z.object({
  id: idSchema,
  index: createIntegerSchema(0, LIMITS.shotsPerRun - 1),
  timeMs: runTimeSchema,
  splitMs: runTimeSchema,
  peakDb: peakDbSchema,
  removed: z.boolean().default(false)
})

const ignoredSoundSchema = z.object({ timeMs: runTimeSchema, peakDb: peakDbSchema })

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
  ...distanceShape,
  // If null, a `noShots` run with a parMs is a par-only repetition.
  isParOnly: allowNull(z.boolean()),
  // What the shooter reported for a par-only repetition.
  reportedParResult: allowNull(z.enum(PAR_RESULTS)),
  course: allowNull(courseSchema),
  // Each string of a course is a run with its own shot numbers. The runs of one attempt share attemptId,
  // and the one with the last stringIndex holds the score.
  attemptId: allowNull(idSchema),
  stringIndex: allowNull(createIntegerSchema(0, LIMITS.stringsPerCourse - 1)),
  score: allowNull(scoreSchema),
  // Points after penalties, from a source that lists no hits. `score` takes precedence.
  reportedPoints: allowNull(createIntegerSchema(0, 5 * LIMITS.shotsPerRun)),
  shots: z.array(shotSchema).max(LIMITS.shotsPerRun).default(() => []),
  // By shot id, the shooter's label for the interval that ends at that shot.
  shotLabels: z.record(idSchema, z.enum(SHOT_LABELS))
    .refine(labels => Object.keys(labels).length <= LIMITS.shotsPerRun, `Expected at most ${LIMITS.shotsPerRun} keys`)
    .default(() => ({})),
  // Impulses above the threshold that the detector did not count.
  ignoredSounds: z.array(ignoredSoundSchema).max(LIMITS.ignoredSoundsPerRun).default(() => []),
  // True until the shooter has confirmed which of the run's sounds are shots.
  needsShotConfirmation: z.boolean().default(false),
  // True if the shooter confirmed that expectedShotCount shots were fired, although `shots` has fewer.
  hasUndetectedShots: z.boolean().default(false),
  updatedAt: timestampSchema
})

export const photoSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  remoteKey: allowNull(createTextSchema(1, 200)),
  width: createIntegerSchema(1, LIMITS.photoEdgePx),
  height: createIntegerSchema(1, LIMITS.photoEdgePx),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
})
