import { LIMITS, courseSchema, drillSchema } from '@beepmark/protocol'
import { sum } from 'd3-array'
import { z } from 'zod'

import { getDrillKey } from '../../../domain/drillNames.js'
import { findDrillByName, getDrillStructure } from '../../../domain/drills.js'
import { getDrillDescription } from '../../components/describeSetup.js'

const DEFAULT_SHOT_COUNT = 6

const parseNumber = text => text.trim() === '' ? null : Number(text.replace(',', '.'))

/** Typed text whose number must match `schema`. Empty text is null. */
const createNumberTextSchema = (schema, message) =>
  z.string().refine(text => schema.safeParse(parseNumber(text)).success, message).transform(parseNumber)

function convertToDrillFields ({ shotCounts, scoringMethod, steelCount, highHitFactor, ...fields }) {
  const stringShotCounts = shotCounts.length > 1 ? shotCounts : []
  const hasCourse = shotCounts.length > 1 || scoringMethod !== 'comstock' || steelCount > 0 || highHitFactor !== null
  const course = hasCourse ? { stringShotCounts, scoringMethod, steelCount: steelCount ?? 0, highHitFactor } : null
  return { ...fields, expectedShotCount: sum(shotCounts), course }
}

/**
 * Converts the form's values to a drill's fields. A name that one of the shooter's `drills` has is refused, unless the
 * edited `drill` already has it: two devices can each create a drill of one name.
 */
export function createDrillFormSchema ({ drill, drills }, t) {
  const { name, distance } = drillSchema.shape
  const { steelCount, highHitFactor } = courseSchema.shape
  const max = LIMITS.shotsPerRun
  const isNameAllowed = text =>
    getDrillKey(text) === getDrillKey(drill?.name ?? '') || !findDrillByName(drills, text)?.id

  return drillSchema
    .omit({ id: true, expectedShotCount: true, course: true, createdAt: true, updatedAt: true })
    .extend({
      name: name.refine(isNameAllowed, t('drills.duplicateName')),
      shotCounts: z.array(createNumberTextSchema(z.int().min(1).max(max), t('setup.integerRange', { min: 1, max }))),
      distance: createNumberTextSchema(distance, t('drills.optionalIntegerRange', { min: 1, max: LIMITS.maxDistance })),
      scoringMethod: courseSchema.shape.scoringMethod,
      steelCount: createNumberTextSchema(steelCount.nullable(), t('drills.optionalIntegerRange', { min: 0, max })),
      highHitFactor:
        createNumberTextSchema(highHitFactor, t('drills.highHitFactorRange', { max: LIMITS.maxHighHitFactor }))
    })
    .transform((values, context) => {
      const shotCount = sum(values.shotCounts)
      const addIssue = (path, message) => context.addIssue({ code: 'custom', path, message })
      if (shotCount > max) addIssue(['shotCounts', values.shotCounts.length - 1], t('drills.tooManyShots', { max }))
      if (values.steelCount > shotCount) addIssue(['steelCount'], t('drills.tooMuchSteel', { max: shotCount }))
      return convertToDrillFields(values)
    })
}

/** The form's values for `drill`, or for a new drill if it is undefined. */
export function getDrillFormValues (drill, t) {
  const { expectedShotCount, ...shotNumberLists } = getDrillStructure(drill)
  const { stringShotCounts, scoringMethod, steelCount, highHitFactor } = courseSchema.parse(drill?.course ?? {})
  const shotCounts = stringShotCounts.length > 0 ? stringShotCounts : [expectedShotCount ?? DEFAULT_SHOT_COUNT]
  return {
    ...shotNumberLists,
    name: drill?.name ?? '',
    description: drill ? getDrillDescription(drill, t) : '',
    shotCounts: shotCounts.map(String),
    distance: String(drill?.distance ?? ''),
    distanceUnit: drill?.distanceUnit ?? 'yd',
    parMs: drill?.parMs ?? null,
    repetitionCount: drill?.repetitionCount ?? 1,
    scoringMethod,
    steelCount: String(steelCount || ''),
    highHitFactor: String(highHitFactor ?? '')
  }
}
