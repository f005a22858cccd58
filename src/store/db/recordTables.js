import { ENTITY_DEFINITIONS, mapEntities } from '@beepmark/protocol'

import { getDerivedColumns } from './derivedData.js'

export const TABLE_NAMES = mapEntities(definition => definition.tableName)

// Arrays instead of objects nearly halve the size of a run's row.
const encodeShot = ({ id, index, timeMs, splitMs, peakDb, removed }) => [
  id,
  index,
  timeMs,
  splitMs,
  peakDb,
  Number(removed)
]
const decodeShot = ([id, index, timeMs, splitMs, peakDb, removed]) => ({
  id,
  index,
  timeMs,
  splitMs,
  peakDb,
  removed: Boolean(removed)
})

function encodeValue ({ name, type }, value) {
  if (value === null || type !== 'json') return value
  return JSON.stringify(name === 'shots' ? value.map(encodeShot) : value)
}

function decodeValue ({ name, type }, value) {
  if (value === null) return null
  if (type === 'json') return name === 'shots' ? JSON.parse(value).map(decodeShot) : JSON.parse(value)
  return type === 'boolean' ? Boolean(value) : value
}

/** Converts a validated record to the column values of its row, derived columns included. */
export function encodeRecord (entity, record) {
  const row = getDerivedColumns(entity, record)
  row.deleted = 0
  for (const field of ENTITY_DEFINITIONS[entity].fields) row[field.name] = encodeValue(field, record[field.name])
  return row
}

/** Converts a `SELECT *` row to the record that protocol/ describes. */
export function decodeRecord (entity, row) {
  const record = {}
  for (const field of ENTITY_DEFINITIONS[entity].fields) record[field.name] = decodeValue(field, row[field.name])
  return record
}
