import { createCodedError } from '../../../src/tools/errors.js'

export const keychainItems = new Map()
export const storageItems = new Map()

beforeEach(() => {
  keychainItems.clear()
  storageItems.clear()
})

export const RNKeychainManager = {
  getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
  async setGenericPasswordForOptions ({ service, accessible, storage }, username, password) {
    if (!username || !password) {
      throw createCodedError('E_EMPTY_PARAMETERS', 'You passed empty or null username/password')
    }
    keychainItems.set(service, { service, accessible, storage, username, password })
    return { service, storage }
  },
  async resetGenericPasswordForOptions ({ service }) {
    keychainItems.delete(service)
    return true
  }
}

export const RNAsyncStorage = {
  legacy_multiGet: async keys => keys.map(key => [key, storageItems.get(key) ?? null]),
  legacy_multiSet: async entries => entries.forEach(([key, value]) => storageItems.set(key, value)),
  legacy_multiRemove: async keys => keys.forEach(key => storageItems.delete(key))
}
