import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'

import { signInResponseSchema } from '@beepmark/protocol'

import { assertError, dumpDatabase, requestJson, sendRequest, startTestServer } from '../../../test/server/index.js'

const server = await startTestServer()
after(server.close)

async function requestChallenge (email = `${randomUUID()}@example.com`) {
  const { challengeId } = await requestJson('POST', `${server.url}/auth/code`, { json: { email } })
  return { challengeId, code: await server.readSignInCode(email) }
}

const submitCode = json => sendRequest('POST', `${server.url}/auth/session`, { json })
const submitIncorrectCode = challenge =>
  submitCode({ ...challenge, code: challenge.code === '00000000' ? '11111111' : '00000000' })

test('the first sign-in creates the account, and the email is normalized for case and spaces', async () => {
  const { user } = signInResponseSchema.parse(
    (await submitCode(await requestChallenge('range.officer@example.com'))).body
  )
  assert.deepEqual([user.email, user.displayName], ['range.officer@example.com', 'range.officer'])

  const { challengeId, code } = await requestChallenge('  Range.Officer@EXAMPLE.com ')
  assert.match(code, /^\d{8}$/)
  assert.deepEqual((await submitCode({ challengeId, code: ` ${code.slice(0, 4)} ${code.slice(4)} ` })).body.user, user)
})

test('a known and an unknown address get the same response, so accounts cannot be enumerated', async () => {
  await server.signIn('known@example.com')
  const [known, unknown] = await Promise.all(['known@example.com', 'unknown@example.com'].map(async email => {
    const { status, headers, body } = await sendRequest('POST', `${server.url}/auth/code`, { json: { email } })
    return { status, headerNames: [...headers.keys()], fieldNames: Object.keys(body) }
  }))
  assert.equal(known.status, 200)
  assert.deepEqual(known, unknown)
})

test('a code is single-use, even when submitted concurrently', async () => {
  const challenge = await requestChallenge()
  const responses = await Promise.all([1, 2, 3].map(() => submitCode(challenge)))
  assert.deepEqual(responses.map(response => response.status).sort(), [200, 400, 400])
  assertError(await submitCode(challenge), 'code_expired')
})

test('a correct code is accepted on the fifth attempt', async () => {
  const challenge = await requestChallenge()
  for (let attempt = 1; attempt <= 4; attempt++) assertError(await submitIncorrectCode(challenge), 'code_incorrect')
  assert.equal((await submitCode(challenge)).status, 200)
})

test('the fifth incorrect code gives code_expired, since no attempt remains', async () => {
  const challenge = await requestChallenge()
  for (let attempt = 1; attempt <= 4; attempt++) await submitIncorrectCode(challenge)
  assertError(await submitIncorrectCode(challenge), 'code_expired')
})

test('concurrent guesses share five attempts, after which the correct code fails too', async () => {
  const challenge = await requestChallenge()
  const responses = await Promise.all(Array.from({ length: 8 }, () => submitIncorrectCode(challenge)))
  assert.equal(responses.filter(response => response.body.code === 'code_incorrect').length, 4)
  assertError(await submitCode(challenge), 'code_expired')
})

test('a code expires after ten minutes', async () => {
  async function submitAfter (delay) {
    const challenge = await requestChallenge()
    await server.database.query('UPDATE sign_in_challenges SET expires_at = expires_at - $2::interval WHERE id = $1', [
      challenge.challengeId,
      delay
    ])
    return submitCode(challenge)
  }
  assert.equal((await submitAfter('9 minutes')).status, 200)
  assertError(await submitAfter('10 minutes'), 'code_expired')
})

test('a code is valid only for its own challenge', async () => {
  const [first, second] = [await requestChallenge(), await requestChallenge()]
  assertError(await submitCode({ ...first, code: second.code }), 'code_incorrect')
  assertError(await submitCode({ ...first, challengeId: randomUUID() }), 'code_expired')
})

test('the database holds neither a code nor a refresh token in plain text', async () => {
  const { refreshToken } = await server.signIn()
  const { code } = await requestChallenge()
  const dump = await dumpDatabase(server)
  for (const secret of [code, refreshToken]) {
    assert.ok(!dump.includes(secret) && !dump.includes(Buffer.from(secret).toString('hex')))
  }
})
