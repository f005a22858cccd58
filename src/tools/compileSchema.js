import { z } from 'zod'

const compiledSchemas = new Map()

/** The equivalent of `schema` that validates several times faster. It compiles on first use, not at launch. */
export function compileSchema (schema) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema))
  return compiledSchemas.get(schema)
}
