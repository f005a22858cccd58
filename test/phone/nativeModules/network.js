import { DeviceEventEmitter } from 'react-native'

import { SharedObject } from './expoRuntime.js'

let networkState

/** `handleRequest({ url, method, headers, body })` returns `{ status, body }`, or throws to fail the connection. */
export const httpServer = { handleRequest: jest.fn() }

beforeEach(() => {
  networkState = { type: 'wifi', isConnected: true }
  httpServer.handleRequest.mockRejectedValue(new Error('Could not connect to the server'))
})

export function setNetworkState (nextState) {
  networkState = nextState
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState)
}

export const RNCNetInfo = {
  configure () {},
  addListener () {},
  removeListeners () {},
  getCurrentState: async () => networkState
}

const responseData = new WeakMap()

class NativeResponse extends SharedObject {
  get status () {
    return responseData.get(this).status
  }

  get _rawHeaders () {
    return []
  }

  async text () {
    return responseData.get(this).body
  }

  async arrayBuffer () {
    return new TextEncoder().encode(responseData.get(this).body).buffer
  }
}

class NativeRequest extends SharedObject {
  constructor (response) {
    super()
    this.response = response
  }

  async start (url, { method, headers }, body) {
    responseData.set(
      this.response,
      await httpServer.handleRequest({ url, method, headers: new Headers(headers), body })
    )
  }

  cancel () {}
}

export const ExpoFetchModule = { NativeRequest, NativeResponse }
