export function createFakeSecureTokenStore () {
  let storedCredentials = null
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
