import { SIMULATION_STORAGE_KEY } from './storageKeys.js'

// docs/development.md describes each condition.
const DEFAULT_CONDITIONS = {
  microphoneSource: 'real',
  permission: 'granted',
  latencyMs: 80,
  noiseDb: -60,
  isBeepMuted: false,
  call: 'none',
  isInBackground: false,
  isAirplaneMode: false,
  isDiskFull: false,
  isPhotoAccessDenied: false
}

/** Holds the simulated device's conditions. They survive a reload, as a phone's survive an app restart. */
export function createSimulation () {
  let conditions = { ...DEFAULT_CONDITIONS, ...JSON.parse(localStorage.getItem(SIMULATION_STORAGE_KEY)) }
  const listeners = new Set()

  return {
    getConditions: () => conditions,

    configure (changes) {
      const unknownName = Object.keys(changes).find(name => !(name in DEFAULT_CONDITIONS))
      if (unknownName) {
        throw new Error(
          `Unknown condition "${unknownName}"; expected one of ${Object.keys(DEFAULT_CONDITIONS).join(', ')}`
        )
      }
      conditions = { ...conditions, ...changes }
      localStorage.setItem(SIMULATION_STORAGE_KEY, JSON.stringify(conditions))
      for (const listener of [...listeners]) listener()
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
