import { RECORD_SCHEMAS } from '@beepmark/protocol'

import { getDrillKey } from '../../domain/drillNames.js'
import { getRunMetrics } from '../../domain/runMetrics.js'

export const TABLE_NAMES = { firearm: 'firearms', drill: 'drills', session: 'sessions', run: 'runs', photo: 'photos' }

const JSON_FIELDS = new Set(['setup', 'score', 'reloadShots', 'transitionShots'])
const BOOLEAN_FIELDS = new Set(['archived', 'isStartEstimated'])

const FIELD_NAMES = Object.fromEntries(Object.entries(RECORD_SCHEMAS).map(([entity, schema]) => [entity, Object.keys(schema.shape)]))

const DERIVED_COLUMN_GETTERS = {
  session: session => ({ drillKey: getDrillKey(session.drillType) }),
  run: getRunMetrics
}

// Arrays instead of objects nearly halve the size of a run's row.
const encodeShot = ({ id, index, timeMs, splitMs, peakDb, removed }) => [id, index, timeMs, splitMs, peakDb, Number(removed)]
const decodeShot = ([id, index, timeMs, splitMs, peakDb, removed]) => ({ id, index, timeMs, splitMs, peakDb, removed: Boolean(removed) })

/** Converts a validated record to the column values of its row, derived columns included. */
export function encodeRecord (entity, record) {
  const row = DERIVED_COLUMN_GETTERS[entity]?.(record) ?? {}
  row.deleted = 0
  for (const name of FIELD_NAMES[entity]) {
    if (name === 'shots') row.shots = JSON.stringify(record.shots.map(encodeShot))
    else row[name] = JSON_FIELDS.has(name) && record[name] !== null ? JSON.stringify(record[name]) : record[name]
  }
  return row
}

/** Converts a `SELECT *` row to the record that protocol/ describes. */
export function decodeRecord (entity, row) {
  const record = {}
  for (const name of FIELD_NAMES[entity]) {
    if (name === 'shots') record.shots = JSON.parse(row.shots).map(decodeShot)
    else if (JSON_FIELDS.has(name)) record[name] = JSON.parse(row[name])
    else record[name] = BOOLEAN_FIELDS.has(name) ? Boolean(row[name]) : row[name]
  }
  return record
}
