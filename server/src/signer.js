import { createHmac, hkdfSync, webcrypto } from 'node:crypto'

import { errors, jwtVerify, SignJWT } from 'jose'

const ALGORITHM = 'HS256'

/** Signs tokens and computes HMACs with separate keys derived from `tokenSecret`. */
export async function createSigner (tokenSecret) {
  const deriveKey = purpose => Buffer.from(hkdfSync('sha256', tokenSecret, '', purpose, 32))
  const hmacKey = deriveKey('hmac')
  const tokenKey = await webcrypto.subtle.importKey(
    'raw',
    deriveKey('token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify']
  )

  return {
    computeHmac: (...values) => createHmac('sha256', hmacKey).update(JSON.stringify(values)).digest(),

    signToken ({ audience, lifetime }, claims) {
      return new SignJWT(claims)
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience(audience)
        .setExpirationTime(lifetime)
        .sign(tokenKey)
    },

    /** Returns the claims, or null if `token` is malformed, forged, expired or meant for another audience. */
    async verifyToken ({ audience }, token) {
      try {
        return (await jwtVerify(token, tokenKey, { algorithms: [ALGORITHM], audience })).payload
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    }
  }
}
