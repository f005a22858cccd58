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

  it('defaults to the local API only in a debug build', () => {
    delete Config.API_URL
    expect(getApiUrl).toThrow()

    globalThis.__DEV__ = true
    expect(getApiUrl()).toBe('http://localhost:3000')
  })
})
