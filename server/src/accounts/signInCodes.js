import { randomInt, randomUUID } from 'node:crypto'

import { LIMITS, SIGN_IN_CODE } from '@beepmark/protocol'

import { ApiError } from '../http/errors.js'
import { countRequest, getMailbox, revertRequestCount } from './throttles.js'

const { lifetimeMinutes, maxAttemptCount } = SIGN_IN_CODE

/** Mails a new code and returns its challenge id. It never reads `users`, which prevents account enumeration. */
export async function createChallenge (services, email, network) {
  const { database, mailer, signer } = services
  const mailbox = getMailbox(email)
  // In this order, a request that the first limit refuses does not count against the second.
  const throttles = [['codesPerMailboxAndNetwork', [mailbox, network]], ['codesPerMailbox', mailbox]]
  for (const [name, subject] of throttles) await countRequest(services, name, subject)

  const challengeId = randomUUID()
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
  try {
    await mailer.sendSignInCode({ email, code, lifetimeMinutes })
  } catch (cause) {
    // Retries during a mail outage must not exhaust the limits. They store no challenge, so they add no attempts.
    for (const [name, subject] of throttles) await revertRequestCount(services, name, subject)
    throw cause instanceof ApiError
      ? cause
      : new ApiError('mail_unavailable', 'The sign-in mail was not sent; retry later.', { cause })
  }

  await database.query(`
    INSERT INTO sign_in_challenges (id, email, code_hmac, expires_at)
    VALUES ($1, $2, $3, now() + make_interval(mins => $4))
  `, [challengeId, email, signer.computeHmac(challengeId, code), lifetimeMinutes])
  return challengeId
}

/**
 * Counts one attempt of the challenge. If `code` is correct, deletes the challenge and returns
 * `onVerified(transaction, email)`, in one transaction so that a failed sign-in leaves the code usable.
 */
export async function verifyChallenge ({ database, signer }, { challengeId, code }, onVerified) {
  const { error, result } = await database.runTransaction(async transaction => {
    const { rows: [challenge] } = await transaction.query(`
      UPDATE sign_in_challenges SET attempt_count = attempt_count + 1
      WHERE id = $1 AND attempt_count < $2 AND expires_at > now()
      RETURNING email, attempt_count, code_hmac = $3 AS is_correct
    `, [challengeId, maxAttemptCount, signer.computeHmac(challengeId, code)])

    // Errors are returned, not thrown, so that the attempt is committed.
    if (!challenge?.is_correct) {
      return {
        error: challenge?.attempt_count < maxAttemptCount
          ? new ApiError('code_incorrect', 'The code is incorrect.')
          : new ApiError('code_expired', 'The code is expired, used or out of attempts; request a new one.')
      }
    }

    await transaction.query('DELETE FROM sign_in_challenges WHERE id = $1', [challengeId])
    return { result: await onVerified(transaction, challenge.email) }
  })
  if (error) throw error
  return result
}
