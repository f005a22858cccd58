import { randomInt, randomUUID } from 'node:crypto'

import { LIMITS } from '@beepmark/protocol'

import { ApiError } from '../http/errors.js'
import { countRequest, revertRequestCount } from './throttles.js'

const LIFETIME_MINUTES = 10
const MAX_ATTEMPT_COUNT = 5

/** Mails a new code and returns its challenge id. It never reads `users`, so known and unknown addresses are alike. */
export async function createChallenge (services, email) {
  const { database, mailer, signer } = services
  await countRequest(services, 'codesPerEmail', email)

  const challengeId = randomUUID()
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
  try {
    await mailer.sendSignInCode({ email, code, lifetimeMinutes: LIFETIME_MINUTES })
  } catch (cause) {
    // Retries during a mail outage must not lock the address out. No challenge is stored, so they allow no extra
    // attempts.
    await revertRequestCount(services, 'codesPerEmail', email)
    throw cause instanceof ApiError
      ? cause
      : new ApiError('mail_unavailable', 'The sign-in mail was not sent; retry later.', { cause })
  }

  await database.query(
    'INSERT INTO sign_in_challenges (id, email, code_hmac, expires_at) VALUES ($1, $2, $3, now() + make_interval(mins => $4))',
    [challengeId, email, signer.computeHmac(challengeId, code), LIFETIME_MINUTES]
  )
  return challengeId
}

/**
 * Spends one attempt of the challenge. If `code` is correct, deletes the challenge and returns
 * `onVerified(transaction, email)`, in one transaction so that a failed sign-in leaves the code usable.
 */
export async function verifyChallenge ({ database, signer }, { challengeId, code }, onVerified) {
  const { error, result } = await database.runTransaction(async transaction => {
    const { rows: [challenge] } = await transaction.query(`
      UPDATE sign_in_challenges SET attempt_count = attempt_count + 1
      WHERE id = $1 AND attempt_count < $2 AND expires_at > now()
      RETURNING email, code_hmac = $3 AS is_correct
    `, [challengeId, MAX_ATTEMPT_COUNT, signer.computeHmac(challengeId, code)])

    // Errors are returned, not thrown, so that the attempt is committed.
    if (!challenge)
      return {
        error: new ApiError('code_expired', 'The code is expired, used or out of attempts; request a new one.')
      }
    if (!challenge.is_correct) return { error: new ApiError('code_incorrect', 'The code is incorrect.') }

    await transaction.query('DELETE FROM sign_in_challenges WHERE id = $1', [challengeId])
    return { result: await onVerified(transaction, challenge.email) }
  })
  if (error) throw error
  return result
}
