import { HttpResponse } from 'msw'

import { createErrorResponse } from './responses.js'

// A fault is a function of `{ forwardRequest, timers, body }` that returns the response which the client receives.

export const delayResponse = delayMs => async ({ forwardRequest, timers }) => {
  const [response] = await Promise.all([forwardRequest(), new Promise(resolve => timers.setTimeout(resolve, delayMs))])
  return response
}

/** Delays the response by the time that both bodies take, uncompressed. */
export const limitBandwidth = kilobitsPerSecond => async ({ forwardRequest, timers, body = '' }) => {
  const response = await forwardRequest()
  const byteCount = Buffer.byteLength(body + await response.clone().text())
  await new Promise(resolve => timers.setTimeout(resolve, 8 * byteCount / kilobitsPerSecond))
  return response
}

export const dropRequest = () => HttpResponse.error()

export async function dropResponse ({ forwardRequest }) {
  await forwardRequest()
  return HttpResponse.error()
}

export const refuseRequest = code => () => createErrorResponse(code)

/** The HTML response of a captive portal or a proxy. */
export const respondWithHtml = status => () => HttpResponse.html('<h1>Range Wi-Fi</h1>', { status })

/** Runs `callback` after the server has handled the request and before the client has the response. */
export const runBeforeResponse = callback => async ({ forwardRequest }) => {
  const response = await forwardRequest()
  await callback()
  return response
}
