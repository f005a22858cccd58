import { errorSchema } from '@beepmark/protocol'

import { createCodedError } from '../../tools/errors.js'

const REQUEST_TIMEOUT_MS = 15_000

/** `status` is the HTTP status if the error came from our server, and null for every other failure. */
export function createRequestError (code, message, status = null) {
  return Object.assign(createCodedError(code, message), { name: 'RequestError', status })
}

/** The code of a request error. Any other failure of sync or sign-in comes from the device's storage. */
export const getErrorCode = error => error.name === 'RequestError' ? error.code : 'storage_failure'

const createCancellationError = () => createRequestError('cancelled', 'The request was cancelled')

export function assertNotCancelled (signals) {
  if (signals.some(signal => signal.aborted)) throw createCancellationError()
}

/** True if our server answered with a 4xx other than 401, so that repeating the request cannot succeed. */
export const isRefusal = error => error.status >= 400 && error.status < 500 && error.status !== 401

function parseJson (text, schema) {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

/** On Android, expo/fetch resolves with the partial body if the connection is lost during it. */
async function readBytes (response) {
  const bytes = new Uint8Array(await response.arrayBuffer())
  const contentLength = Number(response.headers.get('Content-Length'))
  if (bytes.length < contentLength) throw new Error(`The body ended after ${bytes.length} of ${contentLength} bytes`)
  return bytes
}

async function fetchResponse (platform, url, init, isBinary) {
  try {
    const response = await platform.fetch(url, init)
    const { ok, status } = response
    return { ok, status, body: ok && isBinary ? await readBytes(response) : await response.text() }
  } catch (error) {
    throw createRequestError('network_failure', error.message)
  }
}

/** Runs `task(signal)`, and rejects on timeout or cancellation whether or not the task observes its signal. */
async function runAbortable ({ timers }, { timeoutMs, signals }, task) {
  assertNotCancelled(signals)
  const controller = new AbortController()
  let abortTask
  const abortPromise = new Promise((resolve, reject) => {
    abortTask = error => {
      reject(error)
      controller.abort()
    }
  })
  const cancelTask = () => abortTask(createCancellationError())
  const timerId = timers.setTimeout(
    () => abortTask(createRequestError('timeout', `No response within ${timeoutMs} ms`)),
    timeoutMs
  )
  signals.forEach(signal => signal.addEventListener('abort', cancelTask))
  try {
    return await Promise.race([abortPromise, task(controller.signal)])
  } finally {
    timers.clearTimeout(timerId)
    signals.forEach(signal => signal.removeEventListener('abort', cancelTask))
  }
}

/**
 * Sends one request to `path` on the API, or to `url`. It resolves with the body as parsed by `responseSchema`, with
 * the bytes if `isBinaryResponse` is set, and otherwise expects 204. Any other response did not come from our server (a
 * captive portal, a proxy) and rejects with code 'invalid_response'.
 */
export async function sendRequest (platform, request) {
  const {
    method, path, url = platform.apiUrl + path, body, contentType = 'application/json', accessToken,
    responseSchema, isBinaryResponse = false, timeoutMs = REQUEST_TIMEOUT_MS, signals = []
  } = request
  const headers = {
    ...(body !== undefined && { 'Content-Type': contentType }),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` })
  }
  const response = await runAbortable(platform, { timeoutMs, signals }, signal =>
    fetchResponse(platform, url, { method, headers, body, signal }, isBinaryResponse))

  if (!response.ok) {
    const serverError = parseJson(response.body, errorSchema)
    if (serverError) throw createRequestError(serverError.code, serverError.message, response.status)
  } else if (isBinaryResponse) {
    return response.body
  } else if (responseSchema) {
    const data = parseJson(response.body, responseSchema)
    if (data) return data
  } else if (response.status === 204) {
    return null
  }
  throw createRequestError('invalid_response', `Unexpected response body with status ${response.status}`)
}
