import { randomInt, randomUUID } from 'node:crypto'

import { LIMITS, SIGN_IN_CODE, codeRequestSchema } from '@beepmark/protocol'
import { HttpResponse, http } from 'msw'

import { createMockAccount } from './mockAccount.js'
import { MOCK_API_URL, createEmptyResponse, createErrorResponse } from './responses.js'

function getDeviceErrorCode (device) {
  if (!device || device.isRevoked) return 'unauthorized'
  return device.account.isDeleted ? 'account_deleted' : null
}

/** The mock server's accounts, devices and tokens, and the handlers of their routes. */
export function createMockAuth (clock) {
  const accountsByEmail = new Map()
  const challengesById = new Map()
  const devicesByAccessToken = new Map()
  const devicesByRefreshToken = new Map()

  function issueTokens (device) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() }
    devicesByAccessToken.set(tokens.accessToken, device)
    devicesByRefreshToken.set(tokens.refreshToken, device)
    return tokens
  }

  function signIn (email = `${randomUUID()}@example.com`) {
    if (!accountsByEmail.has(email)) accountsByEmail.set(email, createMockAccount(email, clock))
    const account = accountsByEmail.get(email)
    return { ...issueTokens({ account, isRevoked: false }), user: account.user }
  }

  /** Wraps a resolver so that it runs for a signed-in device only, and receives `device` and `account`. */
  const requireDevice = resolver => context => {
    const device = devicesByAccessToken.get(context.request.headers.get('authorization')?.replace('Bearer ', ''))
    const errorCode = getDeviceErrorCode(device)
    return errorCode ? createErrorResponse(errorCode) : resolver({ ...context, device, account: device.account })
  }

  const handlers = [
    http.post(`${MOCK_API_URL}/auth/code`, async ({ request }) => {
      const { data } = codeRequestSchema.safeParse(await request.json())
      if (!data) return createErrorResponse('invalid_request')
      const challengeId = randomUUID()
      const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
      challengesById.set(challengeId, { email: data.email, code, attemptCount: 0 })
      return HttpResponse.json({ challengeId })
    }),

    http.post(`${MOCK_API_URL}/auth/session`, async ({ request }) => {
      const { challengeId, code } = await request.json()
      const challenge = challengesById.get(challengeId)
      const isCorrect = challenge?.code === code
      if (challenge && !isCorrect && ++challenge.attemptCount < SIGN_IN_CODE.maxAttemptCount) {
        return createErrorResponse('code_incorrect')
      }
      challengesById.delete(challengeId)
      return isCorrect ? HttpResponse.json(signIn(challenge.email)) : createErrorResponse('code_expired')
    }),

    http.post(`${MOCK_API_URL}/auth/refresh`, async ({ request }) => {
      const { refreshToken } = await request.json()
      const device = devicesByRefreshToken.get(refreshToken)
      const errorCode = getDeviceErrorCode(device)
      if (errorCode) return createErrorResponse(errorCode)
      for (const [token, owner] of devicesByRefreshToken) {
        if (owner === device && token !== refreshToken) devicesByRefreshToken.delete(token)
      }
      return HttpResponse.json(issueTokens(device))
    }),

    http.delete(`${MOCK_API_URL}/auth/session`, requireDevice(({ device }) => {
      device.isRevoked = true
      return createEmptyResponse()
    })),

    http.delete(`${MOCK_API_URL}/account`, requireDevice(({ account }) => {
      account.isDeleted = true
      accountsByEmail.delete(account.user.email)
      return createEmptyResponse()
    }))
  ]

  const controls = {
    signIn,
    getAccount: email => accountsByEmail.get(email),
    readSignInCode: email => [...challengesById.values()].findLast(challenge => challenge.email === email).code,
    expireAccessTokens: () => devicesByAccessToken.clear(),
    expireRefreshTokens: () => devicesByRefreshToken.clear()
  }
  return { handlers, requireDevice, controls }
}
