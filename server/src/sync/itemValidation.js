import { changeSchema, ENTITIES, idSchema, RECORD_SCHEMAS } from '@beepmark/protocol'
import { z } from 'zod'

const compiledChangeSchema = z.compile(changeSchema)
const COMPILED_RECORD_SCHEMAS = Object.fromEntries(ENTITIES.map(entity => [entity, z.compile(RECORD_SCHEMAS[entity])]))

/** Returns the normalized UUID, or null if `value` is not one. */
export function parseId (value) {
  return typeof value === 'string' ? idSchema.safeParse(value).data ?? null : null
}

/** Validates a push item apart from its payload's fields. Returns the item, or `{ entityId, error }`. */
export function parseItem (input) {
  const { data: item, error } = compiledChangeSchema.safeParse(input)
  if (error) return { entityId: parseId(input?.entityId), error: describeError(error, 'item') }
  if (item.op === 'upsert' && !item.payload) {
    return {
      entityId: item.entityId,
      error: { code: 'invalid_item', message: 'item.payload: An upsert requires an object' }
    }
  }
  // A soft-deleted record that is sent as an upsert must not be stored as a live one.
  return item.payload?.deleted === true ? { ...item, op: 'delete' } : item
}

/** Returns `{ record }` or `{ error }`. Unknown fields are dropped. */
export function parseRecord (entity, fields) {
  const { data, error } = COMPILED_RECORD_SCHEMAS[entity].safeParse(fields)
  if (data) return { record: Object.assign(data, { deleted: false }) }
  const missingField = error.issues.map(issue => issue.path[0]).find(field => !(field in fields))
  if (!missingField) return { error: describeError(error, 'payload') }
  const message = `payload.${missingField}: Required, because the ${entity} is unknown or deleted; send all fields.`
  return { error: { code: 'incomplete_record', message } }
}

function describeError ({ issues: [issue] }, rootName) {
  return { code: 'invalid_item', message: `${[rootName, ...issue.path].join('.')}: ${issue.message}` }
}
