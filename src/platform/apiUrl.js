import Config from 'react-native-config'

/** A release build cannot be made without API_URL, so only debug builds have a default. */
export function getApiUrl () {
  if (__DEV__ && !Config.API_URL) return 'http://localhost:3000'
  return Config.API_URL.trim().replace(/\/+$/, '')
}
