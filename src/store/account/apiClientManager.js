import { createApiClient } from './apiClient.js'

/** Holds the signed-in user's API client. Tokens stay here and in the keystore, outside the Redux state. */
export function createApiClientManager (platform) {
  let client = null

  async function closeClient () {
    const previousClient = client
    client = null
    await previousClient?.close()
  }

  return {
    async openClient (credentials, onRevocation) {
      const previousClient = client
      const saveCredentials = nextCredentials => platform.secureTokenStore.save(nextCredentials)
      client = createApiClient({ platform, credentials, saveCredentials, onRevocation })
      await previousClient?.close()
    },
    closeClient,
    /** The current client, or null while nobody is signed in. */
    getClient: () => client
  }
}
