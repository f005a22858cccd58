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
  const { data, error } = compiledChangeSchema.safeParse(input)
  return data ?? { entityId: parseId(input?.entityId), error: describeError(error, 'item') }
}

/** Returns `{ record }` or `{ error }`. Unknown fields are dropped. */
export function parseRecord (entity, fields) {
  const { data, error } = COMPILED_RECORD_SCHEMAS[entity].safeParse(fields)
  return data ? { record: Object.assign(data, { deleted: false }) } : { error: describeError(error, 'payload') }
}

function describeError ({ issues: [issue] }, rootName) {
  return { code: 'invalid_item', message: `${[rootName, ...issue.path].join('.')}: ${issue.message}` }
}
