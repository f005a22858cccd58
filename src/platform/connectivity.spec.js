import { setImmediate as flushEvents } from 'node:timers/promises'

import { setNetworkState } from '../../test/phone/nativeModules/index.js'
import { createConnectivity } from './connectivity.js'

describe('connectivity', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 })
  })

  it('reports the current state and then only changes, counting an unknown network as online', async () => {
    const listener = jest.fn()
    const unsubscribe = createConnectivity().subscribe(listener)
    await flushEvents()

    setNetworkState({ type: 'cellular', isConnected: true })
    setNetworkState({ type: 'none', isConnected: false })
    setNetworkState({ type: 'unknown', isConnected: null })
    unsubscribe()
    setNetworkState({ type: 'none', isConnected: false })

    expect(listener.mock.calls).toEqual([[true], [false], [true]])
  })

  it('sends no reachability request, which would contact a third party', async () => {
    const unsubscribe = createConnectivity().subscribe(() => {})
    await flushEvents()
    unsubscribe()

    expect(globalThis.fetch).not.toHaveBeenCalled()
  })
})
