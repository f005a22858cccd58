import { keepAwake } from './keepAwake.js'

const { ExpoKeepAwake } = globalThis.expo.modules

describe('keepAwake', () => {
  it('deactivates the tag that it activated, even after a rejection for a missing Android activity', () => {
    ExpoKeepAwake.activate.mockRejectedValueOnce(new Error('Unable to activate keep awake'))

    keepAwake.activate()
    keepAwake.deactivate()

    expect(ExpoKeepAwake.activate).toHaveBeenCalledTimes(1)
    expect(ExpoKeepAwake.deactivate.mock.calls).toEqual(ExpoKeepAwake.activate.mock.calls)
  })
})
