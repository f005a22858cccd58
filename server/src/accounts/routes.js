import {
  codeRequestSchema,
  codeResponseSchema,
  refreshRequestSchema,
  refreshResponseSchema,
  signInRequestSchema,
  signInResponseSchema
} from '@beepmark/protocol'

import { NO_CONTENT_RESPONSE } from '../http/openApi.js'
import { getUserKey } from '../photos/photoKeys.js'
import { processRemoval } from '../photos/removalQueue.js'
import { createDevice, refreshTokens, revokeDevice } from './devices.js'
import { createChallenge, verifyChallenge } from './signInCodes.js'
import { countRequest, getNetwork } from './throttles.js'
import { deleteUser, findOrCreateUser } from './users.js'

export async function registerAccountRoutes (server, { services }) {
  server.post('/auth/code', {
    config: { isPublic: true },
    schema: { summary: 'Email a sign-in code', body: codeRequestSchema, response: { 200: codeResponseSchema } }
  }, async request => {
    const network = getNetwork(request.ip)
    await countRequest(services, 'codesPerNetwork', network)
    return { challengeId: await createChallenge(services, request.body.email, network) }
  })

  server.post('/auth/session', {
    config: { isPublic: true },
    schema: {
      summary: 'Sign in with an emailed code',
      body: signInRequestSchema,
      response: { 200: signInResponseSchema }
    }
  }, async request => {
    await countRequest(services, 'signInsPerNetwork', getNetwork(request.ip))
    return verifyChallenge(services, request.body, async (transaction, email) => {
      const user = await findOrCreateUser(transaction, email)
      return { ...await createDevice(transaction, services.signer, user.id), user }
    })
  })

  server.post('/auth/refresh', {
    config: { isPublic: true },
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      body: refreshRequestSchema,
      response: { 200: refreshResponseSchema }
    }
  }, request => refreshTokens(services, request.body.refreshToken))

  server.delete('/auth/session', {
    schema: { summary: 'Revoke this device\'s tokens', response: NO_CONTENT_RESPONSE }
  }, async (request, reply) => {
    await revokeDevice(services, request.device.id)
    return reply.code(204).send()
  })

  server.delete('/account', {
    schema: { summary: 'Delete the account with its records and photos', response: NO_CONTENT_RESPONSE }
  }, async (request, reply) => {
    const { userId } = request.device
    await deleteUser(services, userId)
    // The account is already deleted, so a failure here is left to the maintenance task.
    await processRemoval(services, getUserKey(userId)).catch(error =>
      request.log.warn({ err: error }, 'photo removal deferred')
    )
    return reply.code(204).send()
  })
}
