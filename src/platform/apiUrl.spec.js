import Config from 'react-native-config'

import { getApiUrl } from './apiUrl.js'

describe('getApiUrl', () => {
  afterEach(() => {
    globalThis.__DEV__ = false
  })

  it('removes a trailing slash, because request paths start with one', () => {
    Config.API_URL = 'https://api.example.com/v1/'

    expect(getApiUrl()).toBe('https://api.example.com/v1')
  })

  it.each([undefined, '', 'http://192.168.1.20:3000'])(
    'refuses %p in a release build, so that tokens never travel unencrypted',
    apiUrl => {
      Config.API_URL = apiUrl

      expect(getApiUrl).toThrow('API_URL must be an https:// address')
    }
  )

  it('defaults to the local API in a debug build', () => {
    delete Config.API_URL
    globalThis.__DEV__ = true

    expect(getApiUrl()).toBe('http://localhost:3000')
  })
})
