import assert from 'node:assert/strict'
import { Readable } from 'node:stream'
import { after, describe, test } from 'node:test'

import { LIMITS } from '@beepmark/protocol'
import fc from 'fast-check'

import {
  assertError,
  assertPush,
  buildDelete,
  buildEdit,
  buildJpegBytes,
  buildLinkedUpserts,
  buildUpsert,
  getTimestamp,
  requestJson,
  sendPhoto,
  sendRequest,
  startTestServer
} from '../../test/server/index.js'

const server = await startTestServer()
after(server.close)

const openApi = await requestJson('GET', `${server.url}/openapi.json`)
const ROUTES = Object.entries(openApi.paths).flatMap(([pattern, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${pattern}`,
    method: method.toUpperCase(),
    path: pattern.replace('{id}', '00000000-0000-4000-8000-000000000000'),
    isPublic: operation.security.length === 0
  }))
)

describe('routes', () => {
  test('the OpenAPI description lists every route, so a new one must be added to the isolation tests', () => {
    const listNames = isPublic => ROUTES.filter(route => route.isPublic === isPublic).map(route => route.name).sort()
    assert.deepEqual(listNames(true), [
      'GET /health',
      'POST /auth/code',
      'POST /auth/refresh',
      'POST /auth/session',
      'PUT /photos/{id}/content'
    ])
    assert.deepEqual(listNames(false), [
      'DELETE /account',
      'DELETE /auth/session',
      'GET /photos/{id}/content',
      'GET /sync/pull',
      'POST /photos/upload-url',
      'POST /sync/push'
    ])
  })

  test('the OpenAPI description carries the limits of the shared schemas', () => {
    const { schema } = openApi.paths['/sync/push'].post.requestBody.content['application/json']
    assert.equal(schema.maxItems, LIMITS.pushItemCount)
    assert.equal(schema.items.anyOf[0].properties.payload.anyOf[0].properties.name.maxLength, LIMITS.firearmNameLength)
  })

  test('every route that is not public refuses a request without an access token', async () => {
    for (const { method, path } of ROUTES.filter(route => !route.isPublic)) {
      assertError(await sendRequest(method, `${server.url}${path}`), 'unauthorized')
    }
  })
})

describe('a second user', () => {
  async function createOwner (items) {
    const owner = await server.createClient()
    await assertPush(
      owner,
      Object.values(items).map(item => buildEdit(item, getTimestamp(5), { name: 'Owner', notes: 'Owner' }))
    )
    assert.equal((await owner.uploadPhoto(items.photo.payload, buildJpegBytes())).status, 204)
    return owner
  }

  /**
   * Calls every authenticated route as a new user with the ids of `items`. Returns the responses without times and
   * tokens.
   */
  async function recordResponses (items, photoBytes) {
    const client = await server.createClient()
    const responses = []
    async function recordResponse (method, path, json) {
      const { status, body } = await client.sendRequest(method, path, { json })
      responses.push({ status, body })
      return body
    }
    const { photo } = items
    const allItems = Object.values(items)
    const uploadRequest = { photoId: photo.entityId, sessionId: photo.payload.sessionId, contentType: 'image/jpeg' }

    await recordResponse('GET', '/sync/pull')
    await recordResponse('GET', `/photos/${photo.entityId}/content`)
    await recordResponse('POST', '/photos/upload-url', uploadRequest)
    await recordResponse('POST', '/sync/push', [items.session, items.run, photo])
    await recordResponse(
      'POST',
      '/sync/push',
      allItems.map(item => ({ ...item, updatedAt: getTimestamp(9), payload: {} }))
    )
    await recordResponse('POST', '/sync/push', allItems)
    await recordResponse('GET', `/photos/${photo.entityId}/content`)
    const { uploadUrl } = await recordResponse('POST', '/photos/upload-url', uploadRequest)
    responses.push((await sendPhoto(uploadUrl, photoBytes)).status)
    await recordResponse('GET', `/photos/${photo.entityId}/content`)
    await recordResponse('POST', '/sync/push', allItems.map(item => buildDelete(item, getTimestamp(9))))
    await recordResponse('GET', '/sync/pull')
    responses.push((await (await server.createClient(client.user.email)).sendRequest('DELETE', '/auth/session')).status)
    await recordResponse('DELETE', '/account')

    const omitVolatileField = (key, value) =>
      ['serverTime', 'nextSince', 'uploadUrl', 'remoteKey'].includes(key) ? Boolean(value) : value
    return JSON.parse(JSON.stringify(responses, omitVolatileField))
  }

  test('gets the same responses for the first user\'s ids as for unknown ids', async () => {
    const items = buildLinkedUpserts()
    const photoBytes = buildJpegBytes()
    const expectedResponses = await recordResponses(items, photoBytes)
    await createOwner(items)
    assert.deepEqual(await recordResponses(items, photoBytes), expectedResponses)
  })

  test('cannot change the first user\'s records or photo, even with their ids, userId and remoteKey', async () => {
    const items = buildLinkedUpserts()
    const owner = await createOwner(items)
    const readOwnerData = async () => ({
      changes: await owner.pullChanges(),
      photoBytes: (await owner.sendRequest('GET', `/photos/${items.photo.entityId}/content`)).body
    })
    const expectedData = await readOwnerData()

    const { remoteKey } = expectedData.changes.at(-1).payload
    for (const item of Object.values(items)) Object.assign(item.payload, { userId: owner.user.id, remoteKey })
    await recordResponses(items, buildJpegBytes())
    assert.deepEqual(await readOwnerData(), expectedData)
  })
})

describe('a malformed request', () => {
  const JSON_HEADERS = { 'content-type': 'application/json' }

  test('gets a 4xx that names the fault', async () => {
    const client = await server.createClient()
    const oversizedBody = Buffer.alloc(LIMITS.pushByteCount + 1, ' ')
    const cases = [
      ['POST', '/sync/push', { body: '[{', headers: JSON_HEADERS }, 'invalid_request', /JSON/],
      ['POST', '/sync/push', { json: {} }, 'invalid_request', /array/],
      ['POST', '/sync/push', { json: Array(LIMITS.pushItemCount + 1).fill({}) }, 'invalid_request', /1000/],
      ['POST', '/sync/push', { body: oversizedBody, headers: JSON_HEADERS }, 'payload_too_large', /2097152/],
      [
        'POST',
        '/sync/push',
        { body: Readable.from([oversizedBody, oversizedBody]), headers: JSON_HEADERS },
        'payload_too_large',
        /2097152/
      ],
      ['POST', '/sync/push', { body: '[]' }, 'unsupported_media_type', /Content-Type/],
      ['GET', '/sync/pull?since=2020-13-01T00:00:00Z', {}, 'invalid_request', /since/],
      ['POST', '/auth/code', { json: { email: 'a@example.com\r\nBcc: b@example.com' } }, 'invalid_request', /email/],
      ['POST', '/auth/code', { json: { email: 'a@example.com, b@example.com' } }, 'invalid_request', /email/],
      ['POST', '/auth/code', { body: oversizedBody, headers: JSON_HEADERS }, 'payload_too_large', /4096/],
      ['GET', '/photos/..%2F..%2Ffile/content', {}, 'invalid_request', /id/],
      ['GET', '/photos/%zz/content', {}, 'invalid_request', /url/],
      ['GET', '/unknown', {}, 'not_found', /route/]
    ]
    for (const [method, path, options, expectedCode, messagePattern] of cases) {
      const response = await client.sendRequest(method, path, options)
      assertError(response, expectedCode)
      assert.match(response.body.message, messagePattern)
    }
  })

  test('with a __proto__ key or deep nesting in one item leaves the other items unaffected', async () => {
    const client = await server.createClient()
    const nestedArray = '['.repeat(100_000) + ']'.repeat(100_000)
    const body = `[{"__proto__":{"op":"delete"}},${nestedArray},${JSON.stringify(buildUpsert('firearm'))}]`
    const response = await client.sendRequest('POST', '/sync/push', { body, headers: JSON_HEADERS })
    assert.deepEqual(response.body.results.map(result => result.status), ['rejected', 'rejected', 'applied'])
  })

  test('never gets a 500, whatever its route, query, token, content type and body', async () => {
    const client = await server.createClient()
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary' }),
      fc.uuid(),
      fc.constantFrom('\0', '12345678')
    )
    const fieldNames = ['email', 'challengeId', 'code', 'refreshToken', 'sessionId', 'photoId', 'contentType']
    const objectArbitrary = fc.record(Object.fromEntries(fieldNames.map(name => [name, valueArbitrary])))
    const tokenArbitrary = fc
      .tuple(fc.json(), fc.json(), fc.string())
      .map(parts => parts.map(part => Buffer.from(part).toString('base64url')).join('.'))
    const preferValue = (value, arbitrary) => fc.oneof({ weight: 4, arbitrary: fc.constant(value) }, arbitrary)
    const requestArbitrary = fc.record({
      route: fc.constantFrom(...ROUTES.filter(route => route.method !== 'DELETE')),
      query: fc.dictionary(
        fc.constantFrom('since', 'token'),
        fc.oneof(
          fc.string({ unit: 'binary' }),
          tokenArbitrary,
          fc.date().map(date => date.toJSON())
        )
      ),
      accessToken: preferValue(client.accessToken, tokenArbitrary),
      contentType: preferValue('application/json', fc.oneof(fc.constantFrom('image/jpeg', 'text/plain'), fc.string())),
      body: fc.oneof(objectArbitrary.map(object => JSON.stringify(object)), fc.json(), fc.uint8Array())
    })

    await fc.assert(fc.asyncProperty(requestArbitrary, async ({ route, query, accessToken, contentType, body }) => {
      const options = {
        accessToken,
        headers: { 'content-type': contentType },
        body: route.method === 'GET' ? undefined : body
      }
      const response = await client.sendRequest(route.method, `${route.path}?${new URLSearchParams(query)}`, options)
      assert.ok(response.status < 500, `status ${response.status}`)
      if (response.status !== 200) assertError(response, response.body.code)
    }), { seed: 1, numRuns: 400 })
  })
})
