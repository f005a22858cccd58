import { codeResponseSchema, signInResponseSchema } from '@beepmark/protocol'

import { sendRequest } from '../httpRequest.js'
import { activateAccount } from './accountLifecycle.js'

/** Has the server email a code to `email`, and returns `{ challengeId }`. */
export const requestSignInCode = email => (dispatch, getState, { platform }) =>
  sendRequest(platform, {
    method: 'POST',
    path: '/auth/code',
    body: JSON.stringify({ email }),
    responseSchema: codeResponseSchema
  })

export const signIn = ({ challengeId, code }) => async (dispatch, getState, { platform }) => {
  const credentials = await sendRequest(platform, {
    method: 'POST',
    path: '/auth/session',
    body: JSON.stringify({ challengeId, code }),
    responseSchema: signInResponseSchema
  })
  await platform.secureTokenStore.save(credentials)
  await dispatch(activateAccount(credentials))
}
