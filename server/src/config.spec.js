import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readConfig } from './config.js'

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://beepmark:password@localhost/beepmark',
  TOKEN_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/v1/',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Beepmark <sign-in@example.com>',
  PHOTO_DIRECTORY: 'photos'
}

test('by default the server listens on loopback and trusts no proxy', () => {
  const { host, port, trustedProxies, publicUrl } = readConfig(ENVIRONMENT)
  assert.deepEqual([host, port, trustedProxies, publicUrl], ['127.0.0.1', 3000, [], 'https://api.example.com/v1'])
})

test('TRUSTED_PROXIES takes addresses and ranges', () => {
  assert.deepEqual(readConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '127.0.0.1, ::1,10.0.0.0/8' }).trustedProxies, [
    '127.0.0.1',
    '::1',
    '10.0.0.0/8'
  ])
})

test('one error names every required variable that is missing or empty', () => {
  for (const name of Object.keys(ENVIRONMENT)) {
    assert.throws(() => readConfig({ TOKEN_SECRET: '' }), new RegExp(`${name} is not set`))
  }
})

test('an invalid variable is named without its value, which may be a secret', () => {
  const invalidVariables = [
    ['TOKEN_SECRET', 's'.repeat(31)],
    ['DATABASE_URL', 'mysql://user:password@localhost'],
    ['PUBLIC_URL', 'api.example.com'],
    ['SMTP_URL', 'smtp.example.com:25'],
    ['MAIL_FROM', 'nobody'],
    ['PORT', '70000'],
    ['LOG_LEVEL', 'trace'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0']
  ]
  for (const [name, value] of invalidVariables) {
    assert.throws(
      () => readConfig({ ...ENVIRONMENT, [name]: value }),
      ({ message }) => message.startsWith(`${name} is invalid`) && !message.includes(value)
    )
  }
})
