import { createHash, randomBytes } from 'node:crypto'

import { ApiError, createAccountDeletedError } from '../http/errors.js'

const ACCESS_TOKEN = { audience: 'access', lifetime: '15 minutes' }
const IDLE_LIFETIME = '180 days'
// Each retry of a refresh issues another successor, and the client may hold any recent one.
const MAX_SUCCESSOR_COUNT = 10

const hashToken = token => createHash('sha256').update(token).digest()

/** Registers a signed-in device and returns its first tokens. */
export async function createDevice (transaction, signer, userId) {
  const { rows: [device] } = await transaction.query(
    'INSERT INTO devices (user_id, expires_at) VALUES ($1, now() + $2::interval) RETURNING id, user_id',
    [userId, IDLE_LIFETIME]
  )
  return issueTokens(transaction, signer, device, null)
}

/** Issues a successor of `refreshToken`, which itself stays valid until a successor is used. */
export function refreshTokens ({ database, signer }, refreshToken) {
  const tokenHash = hashToken(refreshToken)
  return database.runTransaction(async transaction => {
    // Locks the device. The token is read again afterwards, since a concurrent refresh may have revoked it.
    await transaction.query(`
      UPDATE devices SET expires_at = now() + $2::interval
      WHERE id = (SELECT device_id FROM refresh_tokens WHERE token_hash = $1) AND expires_at > now()
    `, [tokenHash, IDLE_LIFETIME])
    const { rows: [device] } = await transaction.query(`
      SELECT id, user_id FROM devices JOIN refresh_tokens ON device_id = id WHERE token_hash = $1 AND expires_at > now()
    `, [tokenHash])
    assertSignedIn(device)

    await transaction.query(`
      DELETE FROM refresh_tokens WHERE device_id = $1 AND token_hash <> $2 AND token_hash NOT IN (
        SELECT token_hash FROM refresh_tokens WHERE device_id = $1 AND predecessor_hash = $2
        ORDER BY created_at DESC LIMIT $3
      )
    `, [device.id, tokenHash, MAX_SUCCESSOR_COUNT - 1])
    return issueTokens(transaction, signer, device, tokenHash)
  })
}

/** Resolves an Authorization header to `{ id, userId }`, checking that the device and its user still exist. */
export async function authenticateDevice ({ database, signer }, authorizationHeader = '') {
  const [, accessToken = ''] = /^Bearer (\S+)$/i.exec(authorizationHeader) ?? []
  const claims = await signer.verifyToken(ACCESS_TOKEN, accessToken)
  if (!claims) throw new ApiError('unauthorized', 'The access token is missing, invalid or expired.')

  const { rows: [device] } = await database.query('SELECT id, user_id FROM devices WHERE id = $1', [claims.deviceId])
  assertSignedIn(device)
  return { id: device.id, userId: device.user_id }
}

export async function revokeDevice ({ database }, deviceId) {
  await database.query('DELETE FROM devices WHERE id = $1', [deviceId])
}

/** Revokes every token and sign-in code. A deleted account's devices stay, so that they still get account_deleted. */
export async function revokeAllCredentials (database) {
  await database.runTransaction(async ({ query }) => {
    await query('DELETE FROM sign_in_challenges')
    await query('DELETE FROM devices WHERE user_id IS NOT NULL', [], { timeoutMs: 60 * 60_000 })
  })
}

function assertSignedIn (device) {
  if (!device) throw new ApiError('unauthorized', 'The token is unknown, revoked or expired.')
  if (!device.user_id) throw createAccountDeletedError()
}

async function issueTokens (transaction, signer, device, predecessorHash) {
  const refreshToken = randomBytes(32).toString('base64url')
  await transaction.query(
    'INSERT INTO refresh_tokens (token_hash, device_id, predecessor_hash) VALUES ($1, $2, $3)',
    [hashToken(refreshToken), device.id, predecessorHash]
  )
  return {
    accessToken: await signer.signToken(ACCESS_TOKEN, { sub: device.user_id, deviceId: device.id }),
    refreshToken
  }
}
