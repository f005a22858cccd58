import { CREDENTIALS_STORAGE_KEY } from '../storageKeys.js'

export const secureTokenStore = {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_STORAGE_KEY)),
  save: async credentials => localStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_STORAGE_KEY)
}
