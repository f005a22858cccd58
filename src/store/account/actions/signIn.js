import { SIGN_IN_CODE, codeResponseSchema, signInResponseSchema } from '@beepmark/protocol'

import { selectPendingSignIn, setPendingSignIn } from '../accountSlice.js'
import { getPendingSignInItem, getRetainedLogIdItem } from '../accountStorage.js'
import { sendRequest } from '../httpRequest.js'
import { activateAccount } from './accountLifecycle.js'

// An incorrect code costs one request per challenge.
const MAX_CHALLENGE_COUNT = 3
const CODE_ERROR_CODES = ['code_incorrect', 'code_expired']

/** Requests a sign-in code for `email`, and adds its challenge id to `pendingSignIn`. */
export const requestSignInCode = email => async (dispatch, getState, { platform }) => {
  const { challengeId } = await sendRequest(platform, {
    method: 'POST',
    path: '/auth/code',
    body: JSON.stringify({ email }),
    responseSchema: codeResponseSchema
  })
  const previousSignIn = selectPendingSignIn(getState())
  const previousIds = previousSignIn?.email === email ? previousSignIn.challengeIds : []
  const pendingSignIn = {
    email,
    challengeIds: [challengeId, ...previousIds].slice(0, MAX_CHALLENGE_COUNT),
    expiresAtMs: platform.clock.getTime() + SIGN_IN_CODE.lifetimeMinutes * 60_000
  }
  await getPendingSignInItem(platform).save(pendingSignIn)
  dispatch(setPendingSignIn(pendingSignIn))
}

/** Tries `code` against each challenge, since mails can arrive out of order. Rejects with the newest one's error. */
async function requestCredentials (platform, challengeIds, code) {
  let firstError
  for (const challengeId of challengeIds) {
    try {
      return await sendRequest(platform, {
        method: 'POST',
        path: '/auth/session',
        body: JSON.stringify({ challengeId, code }),
        responseSchema: signInResponseSchema
      })
    } catch (error) {
      if (!CODE_ERROR_CODES.includes(error.code)) throw error
      firstError ??= error
    }
  }
  throw firstError
}

/** Completes `pendingSignIn` with `code`, and reopens the log that this device retains for that address. */
export const signIn = code => async (dispatch, getState, { platform }) => {
  const response = await requestCredentials(platform, selectPendingSignIn(getState()).challengeIds, code)
  // The user id can differ from the log's: a restore from a backup older than the account creates a new user.
  const logIdItem = getRetainedLogIdItem(platform, response.user.email)
  const credentials = { ...response, logId: await logIdItem.load() }
  await platform.secureTokenStore.save(credentials)
  await dispatch(activateAccount(credentials))
  await Promise.all([logIdItem.clear(), getPendingSignInItem(platform).clear()])
}
