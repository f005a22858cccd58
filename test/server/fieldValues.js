import { randomUUID } from 'node:crypto'

import { buildLinkedUpserts, buildUpsert } from './pushItems.js'

const STRUCTURE = {
  expectedShotCount: 6,
  reloadShots: [4],
  transitionShots: [3, 5],
  parMs: 2500,
  distance: 7,
  distanceUnit: 'm'
}
const SETUP = { ...STRUCTURE, repetitionCount: 3 }
const COURSE = { stringShotCounts: [2, 4], scoringMethod: 'virginia', steelCount: 1, highHitFactor: 9.1234 }

/** By entity, a value other than the default for the optional fields. */
const OPTIONAL_FIELD_VALUES = {
  firearm: { archived: true },
  drill: { ...SETUP, description: 'Six', course: COURSE },
  routine: { breakMs: 20_000 },
  session: {
    location: 'Bay 3',
    notes: 'Grip\nslipped',
    utcOffsetMinutes: -420,
    setup: SETUP,
    course: COURSE,
    drillSnapshot: SETUP,
    isGuest: true
  },
  run: {
    ...STRUCTURE,
    isStartEstimated: true,
    isParOnly: true,
    reportedParResult: 'made',
    course: COURSE,
    attemptId: randomUUID(),
    stringIndex: 1,
    score: { powerFactor: 'major', alpha: 5, miss: 1 },
    reportedPoints: 25,
    shotLabels: { [randomUUID()]: 'makeUp' },
    ignoredSounds: [{ timeMs: 400, peakDb: -30.5 }],
    needsShotConfirmation: true,
    hasUndetectedShots: true
  }
}

/** The items of buildLinkedUpserts as an array, with OPTIONAL_FIELD_VALUES. */
export function buildPopulatedUpserts () {
  return Object.values(buildLinkedUpserts())
    .map(({ entity, payload }) => buildUpsert(entity, { ...payload, ...OPTIONAL_FIELD_VALUES[entity] }))
}
