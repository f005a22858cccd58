import { fetch } from 'expo/fetch'

import { sendRequest } from '../../src/store/account/index.js'
import { httpServer } from './nativeModules/index.js'

const platform = { fetch, apiUrl: 'https://api.example.com', timers: { setTimeout, clearTimeout } }

const fetchBytes = () => sendRequest(platform, { method: 'GET', path: '/photos/1/content', isBinaryResponse: true })

test('a binary response is rejected if the connection is lost in its body', async () => {
  const response = { status: 200, body: '0123456789' }
  httpServer.handleRequest.mockResolvedValue({ ...response, deliveredByteCount: 6 })
  await expect(fetchBytes()).rejects.toMatchObject({ code: 'network_failure' })

  httpServer.handleRequest.mockResolvedValue(response)
  expect(await fetchBytes()).toHaveLength(10)
})
