import { errorSchema } from '@beepmark/protocol'
import swagger from '@fastify/swagger'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

export const NO_CONTENT_RESPONSE = { 204: z.null().describe('No content') }

/** Serves /openapi.json, generated from the zod schemas of the routes registered after this call. */
export async function registerOpenApi (server) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Beepmark API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } }
    },
    transform: describeRoute
  })
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger())
}

// A route's `config.documentedSchema` describes the parts that its handler validates or serializes itself.
function describeRoute (document) {
  const { isPublic, documentedSchema } = document.route.config ?? {}
  const schema = { ...document.schema, ...documentedSchema }
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      security: isPublic ? [] : [{ accessToken: [] }],
      response: { ...schema.response, default: errorSchema.describe('Error') }
    }
  })
}
