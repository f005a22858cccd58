import { assertEqual } from './assertions.js'

const CREDENTIALS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  user: { id: 'user-1', email: 'střelec@example.com' }
}

export const secureTokenStoreCases = [
  {
    title: 'secureTokenStore loads the credentials that were saved last',
    async run ({ secureTokenStore }) {
      const rotatedCredentials = { ...CREDENTIALS, refreshToken: 'refresh-2' }
      await secureTokenStore.save(CREDENTIALS)
      await secureTokenStore.save(rotatedCredentials)
      assertEqual(await secureTokenStore.load(), rotatedCredentials)
    }
  },
  {
    title: 'secureTokenStore loads null after clearing, and clearing twice succeeds',
    async run ({ secureTokenStore }) {
      await secureTokenStore.save(CREDENTIALS)
      await secureTokenStore.clear()
      await secureTokenStore.clear()
      assertEqual(await secureTokenStore.load(), null)
    }
  }
]
