import { DeviceEventEmitter, Platform } from 'react-native'

import { SharedObject } from './expoRuntime.js'

let networkState

/**
 * `handleRequest({ url, method, headers, body })` returns `{ status, body }`, or throws to fail the connection. If the
 * result has `deliveredByteCount`, the connection is lost after that many bytes of the body.
 */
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
    return [['content-length', String(new TextEncoder().encode(responseData.get(this).body).length)]]
  }

  async text () {
    return new TextDecoder().decode(await NativeResponse.prototype.arrayBuffer.call(this))
  }

  // After an IOException, NativeResponse.kt still enters BODY_COMPLETED. ExpoFetchModule.swift rejects.
  async arrayBuffer () {
    const { body, deliveredByteCount } = responseData.get(this)
    if (deliveredByteCount !== undefined && Platform.OS === 'ios') throw new Error('The network connection was lost.')
    return new TextEncoder().encode(body).slice(0, deliveredByteCount).buffer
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
