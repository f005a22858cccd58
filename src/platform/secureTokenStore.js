import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'

const SERVICE = 'app.beepmark.credentials'

// iOS keychain items survive uninstalling and AsyncStorage does not, so an item without this marker is a leftover.
const INSTALLATION_MARKER_KEY = 'hasSavedCredentials'

async function readKeychainItem () {
  try {
    return await getGenericPassword({ service: SERVICE })
  } catch (error) {
    // Android's keystore has lost the key. The item can never be decrypted, and signing in replaces it.
    if (error.code === 'E_CRYPTO_FAILED') return false
    throw error
  }
}

export const secureTokenStore = {
  async load () {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY) === null) await secureTokenStore.clear()
    const item = await readKeychainItem()
    return item ? JSON.parse(item.password) : null
  },

  async save (credentials) {
    await setGenericPassword('credentials', JSON.stringify(credentials), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    })
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true')
  },

  async clear () {
    await resetGenericPassword({ service: SERVICE })
  }
}
