import { idSchema, timestampSchema } from './fields.js'
import { drillSchema, firearmSchema, photoSchema, routineSchema, runSchema, sessionSchema } from './records.js'

const JSON_SCHEMA_TYPES = ['array', 'object', 'record']

/** 'id', 'timestamp', 'json', 'boolean', 'number', 'string' or 'enum', ignoring nullability and defaults. */
function getFieldType (schema) {
  if (schema === idSchema) return 'id'
  if (schema === timestampSchema) return 'timestamp'
  const { type, innerType } = schema.def
  if (innerType) return getFieldType(innerType)
  return JSON_SCHEMA_TYPES.includes(type) ? 'json' : type
}

function defineEntity (entity, schema, parentEntity) {
  return {
    entity,
    schema,
    tableName: `${entity}s`,
    parent: parentEntity ? { entity: parentEntity, field: `${parentEntity}Id` } : null,
    fields: Object.entries(schema.shape).map(([name, fieldSchema]) => ({ name, type: getFieldType(fieldSchema) }))
  }
}

// Parents precede their children, which gives the push order.
const DEFINITIONS = [
  defineEntity('firearm', firearmSchema),
  defineEntity('drill', drillSchema),
  defineEntity('routine', routineSchema),
  defineEntity('session', sessionSchema, 'firearm'),
  defineEntity('run', runSchema, 'session'),
  defineEntity('photo', photoSchema, 'session')
]

/** An object that maps each entity name to `getValue(definition)`. */
export function mapEntities (getValue) {
  return Object.fromEntries(DEFINITIONS.map(definition => [definition.entity, getValue(definition)]))
}

/** By entity name, `{ entity, schema, tableName, parent, fields }`. Both databases derive their columns from it. */
export const ENTITY_DEFINITIONS = mapEntities(definition => definition)
export const RECORD_SCHEMAS = mapEntities(definition => definition.schema)
export const ENTITIES = Object.keys(ENTITY_DEFINITIONS)

/** Each `{ entity, op }` in the order that it is applied: upserts parents first, then deletes children first. */
export const PUSH_PHASES = [
  ...ENTITIES.map(entity => ({ entity, op: 'upsert' })),
  ...ENTITIES.map(entity => ({ entity, op: 'delete' })).reverse()
]
