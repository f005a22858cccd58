import {
  changeSchema,
  ENTITIES,
  INITIAL_SINCE,
  LIMITS,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  pushResultSchema,
  RECORD_SCHEMAS,
  SERVER_RECORD_SCHEMAS
} from '@beepmark/protocol'
import compress from '@fastify/compress'
import { z } from 'zod'

import { pullChanges } from './pullChanges.js'
import { pushChanges } from './pushChanges.js'

const describeChange = getPayloadSchema =>
  z.union(ENTITIES.map(entity => changeSchema.extend({ entity: z.literal(entity), payload: getPayloadSchema(entity) })))

const pushItemSchema = describeChange(entity => RECORD_SCHEMAS[entity].partial().nullish())
const resultSchema = pushResultSchema.extend({ record: z.union(Object.values(SERVER_RECORD_SCHEMAS)).optional() })
const pullChangeSchema = describeChange(entity => SERVER_RECORD_SCHEMAS[entity])

export async function registerSyncRoutes (server, { services }) {
  // Registered in this plugin only, so that no response with a token is compressed.
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false })

  server.post('/sync/push', {
    bodyLimit: LIMITS.pushByteCount,
    schema: { summary: 'Store changed records', body: pushRequestSchema },
    config: {
      documentedSchema: {
        body: z.array(pushItemSchema).max(LIMITS.pushItemCount),
        response: { 200: pushResponseSchema.extend({ results: z.array(resultSchema) }) }
      }
    }
  }, request => pushChanges(services, request.device.userId, request.body))

  server.get('/sync/pull', {
    schema: { summary: 'Read a page of the changes after a cursor', querystring: pullQuerySchema },
    config: {
      documentedSchema: { response: { 200: pullResponseSchema.extend({ changes: z.array(pullChangeSchema) }) } }
    }
  }, async (request, reply) => {
    const { since, limit, entities } = request.query
    const query = { since: since || INITIAL_SINCE, limit, entities: entities.split(',') }
    const body = await pullChanges(services, request.device.userId, query)
    return reply.type('application/json').send(body)
  })
}
