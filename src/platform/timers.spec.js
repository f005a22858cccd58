import { timers } from './timers.js'

describe('timers', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  it('fires after the delay unless cleared, also when the methods are detached', () => {
    const { setTimeout, clearTimeout } = timers
    const [callback, clearedCallback] = [jest.fn(), jest.fn()]
    setTimeout(callback, 1500)
    clearTimeout(setTimeout(clearedCallback, 1000))

    jest.advanceTimersByTime(1499)
    expect(callback).not.toHaveBeenCalled()
    jest.advanceTimersByTime(1)

    expect(callback).toHaveBeenCalledTimes(1)
    expect(clearedCallback).not.toHaveBeenCalled()
  })
})
