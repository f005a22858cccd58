export function createFakeSecureTokenStore (initialCredentials = null) {
  let storedCredentials = initialCredentials
  return {
    load: async () => storedCredentials,
    async save (credentials) {
      storedCredentials = credentials
    },
    async clear () {
      storedCredentials = null
    }
  }
}
