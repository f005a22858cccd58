import assert from 'node:assert/strict'
import { test } from 'node:test'

import Fastify from 'fastify'

import { createLoggingOptions } from './logging.js'

test('the warning about a second reply omits the URL', async () => {
  const lines = []
  const server = Fastify(createLoggingOptions({ stream: { write: line => lines.push(line) } }))
  server.get('/upload', (request, reply) => {
    reply.send('first').send('second')
  })
  await server.inject('/upload?token=secret')

  assert.match(lines.join(), /reply already sent/)
  assert.doesNotMatch(lines.join(), /secret/)
})
