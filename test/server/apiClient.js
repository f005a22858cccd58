import { buildPullPath, PHOTO_CONTENT_TYPE } from '@beepmark/protocol'

/** Sends `json` or a raw `body`. Returns `{ status, headers, body }`, where body is parsed JSON or a Buffer. */
export async function sendRequest (method, url, { accessToken, json, body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...accessToken && { authorization: `Bearer ${accessToken}` },
      ...json !== undefined && { 'content-type': 'application/json' },
      ...headers
    },
    body: body ?? JSON.stringify(json),
    duplex: 'half'
  })
  const isJson = response.headers.get('content-type')?.startsWith('application/json')
  const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
  return { status: response.status, headers: response.headers, body: responseBody }
}

/** Returns the body of a 200 response, and throws on any other status. */
export async function requestJson (method, url, options) {
  const { status, body } = await sendRequest(method, url, options)
  if (status !== 200) throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(body)}`)
  return body
}

export function sendPhoto (uploadUrl, body) {
  return sendRequest('PUT', uploadUrl, { body, headers: { 'content-type': PHOTO_CONTENT_TYPE } })
}

/** The API at `baseUrl` as the device with `credentials` (a sign-in response) sees it. */
export function createApiClient (baseUrl, credentials) {
  const { accessToken } = credentials

  const pullPage = (since, limit) => requestJson('GET', baseUrl + buildPullPath({ since, limit }), { accessToken })

  function requestUploadUrl ({ id, sessionId }) {
    const json = { photoId: id, sessionId, contentType: PHOTO_CONTENT_TYPE }
    return requestJson('POST', `${baseUrl}/photos/upload-url`, { accessToken, json })
  }

  return {
    ...credentials,
    pullPage,
    requestUploadUrl,
    sendRequest: (method, path, options) => sendRequest(method, `${baseUrl}${path}`, { accessToken, ...options }),
    pushItems: async items => (await requestJson('POST', `${baseUrl}/sync/push`, { accessToken, json: items })).results,

    // Sent to baseUrl, as the proxy at PUBLIC_URL would forward it.
    async uploadPhoto (photo, body) {
      const { pathname, search } = new URL((await requestUploadUrl(photo)).uploadUrl)
      return sendPhoto(`${baseUrl}${pathname}${search}`, body)
    },

    async pullChanges (since) {
      const changes = []
      let page = { hasMore: true, nextSince: since }
      while (page.hasMore) {
        page = await pullPage(page.nextSince)
        changes.push(...page.changes)
      }
      return changes
    }
  }
}
