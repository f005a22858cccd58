import Config from 'react-native-config'

const DEBUG_API_URL = 'http://localhost:3000'

export function getApiUrl () {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '')
  if (__DEV__) return apiUrl || DEBUG_API_URL

  // Xcode checks .env.production, but react-native-config reads another file if /tmp/envfile names one.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// address in a release build, received ${apiUrl}`)
  }
  return apiUrl
}
