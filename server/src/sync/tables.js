import { RECORD_SCHEMAS } from '@beepmark/protocol'

const RECORD_TYPES = { id: 'uuid', updatedAt: 'timestamptz', deleted: 'boolean' }
const DRILL_STRUCTURE_TYPES = { expectedShotCount: 'smallint', reloadShots: 'smallint[]', transitionShots: 'smallint[]', parMs: 'integer' }

/** By entity name: the table, the SQL type of each record field, and the field that references the parent. */
export const TABLES = {
  firearm: defineTable('firearm', {
    fieldTypes: { name: 'text', caliber: 'text', division: 'text', archived: 'boolean', createdAt: 'timestamptz' }
  }),
  drill: defineTable('drill', {
    fieldTypes: {
      name: 'text',
      description: 'text',
      ...DRILL_STRUCTURE_TYPES,
      distance: 'smallint',
      distanceUnit: 'distance_unit',
      repetitionCount: 'smallint',
      createdAt: 'timestamptz'
    }
  }),
  session: defineTable('session', {
    parent: { entity: 'firearm', field: 'firearmId' },
    fieldTypes: {
      firearmId: 'uuid',
      drillType: 'text',
      location: 'text',
      date: 'timestamptz',
      mode: 'session_mode',
      notes: 'text',
      setup: 'jsonb',
      createdAt: 'timestamptz'
    }
  }),
  run: defineTable('run', {
    parent: { entity: 'session', field: 'sessionId' },
    fieldTypes: {
      sessionId: 'uuid',
      shotMode: 'shot_mode',
      sensitivity: 'smallint',
      startDelayMs: 'smallint',
      beepAt: 'timestamptz',
      firstShotMs: 'integer',
      totalMs: 'integer',
      status: 'run_status',
      source: 'run_source',
      isStartEstimated: 'boolean',
      ...DRILL_STRUCTURE_TYPES,
      score: 'jsonb',
      shots: 'shot[]'
    }
  }),
  photo: defineTable('photo', {
    parent: { entity: 'session', field: 'sessionId' },
    fieldTypes: { sessionId: 'uuid', remoteKey: 'text', width: 'smallint', height: 'smallint', createdAt: 'timestamptz' }
  })
}

export function getColumnName (field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
}

function defineTable (entity, { parent, fieldTypes }) {
  const types = { ...RECORD_TYPES, ...fieldTypes }
  // A field without a column would be acknowledged and then lost.
  const unmappedField = Object.keys(RECORD_SCHEMAS[entity].shape).find(field => !types[field])
  if (unmappedField) throw new Error(`${entity}.${unmappedField} has no column; add it to TABLES and to a migration`)

  const columns = Object.entries(types).map(([field, type]) => ({ field, type, name: getColumnName(field) }))
  return { entity, name: `${entity}s`, parent, columns }
}
