import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSigner } from './signer.js'

// jose's encoder throws a TypeError, not a JOSEError, on such a character.
test('a token with a non-ASCII character in any segment is invalid, and does not throw', async () => {
  const signer = await createSigner('secret')
  const tokenType = { audience: 'access', lifetime: '1 minute' }
  const segments = (await signer.signToken(tokenType, { sub: 'user' })).split('.')
  assert.equal((await signer.verifyToken(tokenType, segments.join('.'))).sub, 'user')
  for (const [index, segment] of segments.entries()) {
    for (const character of ['é', '\u00A0', '\uFEFF']) {
      assert.equal(await signer.verifyToken(tokenType, segments.with(index, segment + character).join('.')), null)
    }
  }
})
