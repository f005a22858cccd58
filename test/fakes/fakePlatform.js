import { randomUUID } from 'node:crypto'

import { createFakeClock } from './fakeClock.js'
import { createFakeFiles } from './fakeFiles.js'
import { createFakeSecureTokenStore } from './fakeSecureTokenStore.js'
import { createFakeSqlite } from './fakeSqlite.js'

function createObservableValue (initialValue) {
  const listeners = new Set()
  let value = initialValue
  return {
    getValue: () => value,
    setValue (nextValue) {
      value = nextValue
      listeners.forEach(listener => listener(value))
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

function createFakeSettingsStorage () {
  const items = new Map()
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key)
  }
}

/**
 * The storage, time and network members of the platform object, in memory. Tests drive it with `clock.advanceTime`,
 * `appState.setActive` and `connectivity.setOnline`, and pass any other member that they need in `overrides`.
 */
export function createFakePlatform (overrides = {}) {
  const activity = createObservableValue(true)
  const connection = createObservableValue(true)

  return {
    apiUrl: 'http://localhost',
    fetch: async url => { throw new Error(`Network request to ${url} failed: the fake platform has no server`) },
    createId: randomUUID,
    ...createFakeClock(),
    locale: { countryCode: 'US', decimalSeparator: '.', uses24HourClock: false },
    appState: { isActive: activity.getValue, subscribe: activity.subscribe, setActive: activity.setValue },
    connectivity: {
      setOnline: connection.setValue,
      subscribe (listener) {
        listener(connection.getValue())
        return connection.subscribe(listener)
      }
    },
    sqlite: createFakeSqlite(),
    settingsStorage: createFakeSettingsStorage(),
    secureTokenStore: createFakeSecureTokenStore(),
    files: createFakeFiles(),
    ...overrides
  }
}
