import { LIMITS, drillSchema } from '@beepmark/protocol'
import { z } from 'zod'

import { findDrillByName, getDrillStructure } from '../../../domain/drills.js'
import { getDrillDescription } from '../../components/describeSetup.js'

const parseDistance = text => text.trim() === '' ? null : Number(text)

/** The drill schema with the distance as typed text, and a name that none of `otherDrills` has. */
export function createDrillFormSchema (otherDrills, t) {
  const { name, distance } = drillSchema.shape
  return drillSchema.omit({ id: true, createdAt: true, updatedAt: true }).extend({
    name: name.refine(text => !findDrillByName(otherDrills, text), t('drills.duplicateName')),
    distance: z
      .string()
      .refine(
        text => distance.safeParse(parseDistance(text)).success,
        t('drills.distanceRange', { max: LIMITS.maxDistance })
      )
      .transform(parseDistance)
  })
}

/** The form's values for `drill`, or for a new drill if it is undefined. */
export function getDrillFormValues (drill, t) {
  return {
    ...getDrillStructure(drill),
    name: drill?.name ?? '',
    description: drill ? getDrillDescription(drill, t) : '',
    expectedShotCount: drill?.expectedShotCount ?? 6,
    distance: String(drill?.distance ?? ''),
    distanceUnit: drill?.distanceUnit ?? 'yd',
    parMs: drill?.parMs ?? null,
    repetitionCount: drill?.repetitionCount ?? 1
  }
}
