import { NativeModules } from 'react-native'

import { keychainItems, storageItems } from '../../test/phone/nativeModules/index.js'
import { createCodedError } from '../tools/errors.js'
import { secureTokenStore } from './secureTokenStore.js'

const failNextRead = code =>
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    createCodedError(code, 'Read failed')
  )

describe('secureTokenStore', () => {
  beforeEach(() =>
    secureTokenStore.save({ accessToken: 'access-1', refreshToken: 'refresh-1', user: { id: 'user-1' } })
  )

  it('keeps the tokens only in a keychain item that stays on this device and needs no prompt', () => {
    expect([...keychainItems.values()]).toEqual([
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth'
      })
    ])
    expect(JSON.stringify([...storageItems])).not.toMatch(/access-1|refresh-1/)
  })

  it('deletes an item left by a previous installation', async () => {
    storageItems.clear()

    expect(await secureTokenStore.load()).toBeNull()
    expect(keychainItems.size).toBe(0)
  })

  it('treats an undecryptable item as signed out, so the user can sign in again', async () => {
    failNextRead('E_CRYPTO_FAILED')

    expect(await secureTokenStore.load()).toBeNull()
  })

  it('rejects on other failures and keeps the item, because a retry can succeed', async () => {
    failNextRead('E_KEYSTORE_ACCESS_ERROR')

    await expect(secureTokenStore.load()).rejects.toThrow('Read failed')
    expect(await secureTokenStore.load()).toMatchObject({ refreshToken: 'refresh-1' })
  })
})
