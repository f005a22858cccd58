import { refreshResponseSchema } from '@beepmark/protocol'

import { assertNotCancelled, createRequestError, sendRequest } from './httpRequest.js'

const REVOCATION_CODES = ['account_deleted', 'sign_in_expired']

/**
 * Sends authenticated requests for one sign-in. When the server ends that sign-in, `onRevocation(code)` is awaited
 * with 'account_deleted' or 'sign_in_expired', and the request rejects with the same code.
 */
export function createApiClient ({ platform, credentials: initialCredentials, saveCredentials, onRevocation }) {
  const closeController = new AbortController()
  let credentials = initialCredentials
  let refreshPromise = null

  async function requestTokens () {
    try {
      return await sendRequest(platform, {
        method: 'POST',
        path: '/auth/refresh',
        body: JSON.stringify({ refreshToken: credentials.refreshToken }),
        responseSchema: refreshResponseSchema,
        signals: [closeController.signal]
      })
    } catch (error) {
      if (error.code === 'account_deleted') throw error
      // error.status is omitted because it belongs to the refresh request, not to the caller's request.
      throw createRequestError([400, 401].includes(error.status) ? 'sign_in_expired' : error.code, error.message)
    }
  }

  async function refreshCredentials () {
    const nextCredentials = { ...credentials, ...await requestTokens() }
    // Using a refresh token invalidates its predecessor, so it is saved to the keystore before its first use.
    await saveCredentials?.(nextCredentials)
    credentials = nextCredentials
  }

  async function sendWithRefresh (request) {
    const { accessToken } = credentials
    try {
      return await sendRequest(platform, { ...request, accessToken })
    } catch (error) {
      if (error.status !== 401 || error.code === 'account_deleted') throw error
    }
    if (credentials.accessToken === accessToken) {
      refreshPromise ??= refreshCredentials().finally(() => {
        refreshPromise = null
      })
      await refreshPromise
    }
    return sendRequest(platform, { ...request, accessToken: credentials.accessToken })
  }

  return {
    userId: credentials.user.id,
    /** Aborted once the client is closed. */
    signal: closeController.signal,
    getCredentials: () => credentials,

    async sendRequest (request) {
      const signals = [closeController.signal, ...request.signals ?? []]
      try {
        return await sendWithRefresh({ ...request, signals })
      } catch (error) {
        // A cancelled request never ends the sign-in, since that could unmount the Timer during a run.
        assertNotCancelled(signals)
        if (REVOCATION_CODES.includes(error.code)) await onRevocation?.(error.code)
        throw error
      }
    },

    /** Cancels every request. Once it resolves, this client no longer writes to the keystore. */
    async close () {
      closeController.abort()
      await refreshPromise?.catch(() => {})
    }
  }
}
