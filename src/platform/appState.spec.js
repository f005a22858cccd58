import { setAppState } from '../../test/phone/nativeModules/index.js'
import { appState } from './appState.js'

describe('appState', () => {
  it('counts the inactive state as active, so Control Center does not abort a run', () => {
    const listener = jest.fn()
    const unsubscribe = appState.subscribe(listener)

    for (const state of ['inactive', 'active', 'inactive', 'background']) setAppState(state)
    expect(appState.isActive()).toBe(false)
    setAppState('active')
    unsubscribe()
    setAppState('background')

    expect(listener.mock.calls).toEqual([[false], [true]])
  })
})
