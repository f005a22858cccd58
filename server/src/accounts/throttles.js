import ipaddr from 'ipaddr.js'

import { ApiError } from '../http/errors.js'

/** Requests allowed per hour. */
export const DEFAULT_THROTTLE_LIMITS = {
  // Below codesPerMailbox, so that requests from one network cannot lock the mailbox's owner out.
  codesPerMailboxAndNetwork: 5,
  codesPerMailbox: 25,
  codesPerNetwork: 60,
  signInsPerNetwork: 200
}

/** Counts a request by `subject` against the limit `name`, and throws `too_many_requests` past it. */
export async function countRequest ({ database, signer, throttleLimits }, name, subject) {
  const { rows: [counter] } = await database.query(`
    INSERT INTO throttle_counters AS counter (key_hmac, request_count, expires_at)
    VALUES ($1, 1, now() + interval '1 hour')
    ON CONFLICT (key_hmac) DO UPDATE SET
      request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
      expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds
  `, [signer.computeHmac(name, subject)])

  if (counter.request_count > throttleLimits[name]) {
    const retryAfterSeconds = counter.remaining_seconds
    throw new ApiError('too_many_requests', `Too many sign-in requests; retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds
    })
  }
}

/** Reverts one countRequest call. */
export async function revertRequestCount ({ database, signer }, name, subject) {
  await database.query(
    'UPDATE throttle_counters SET request_count = request_count - 1 WHERE key_hmac = $1 AND request_count > 0',
    [signer.computeHmac(name, subject)]
  )
}

/** The throttle subject of an email address: the address without its +tag. */
export const getMailbox = email => email.replace(/\+.*@/, '@')

/**
 * The throttle subject of an IP address: itself for IPv4, and its /64 for IPv6, since one client controls a whole /64.
 */
export function getNetwork (ipAddress) {
  if (!ipaddr.isValid(ipAddress ?? '')) return 'unknown'
  const address = ipaddr.process(ipAddress)
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':')
}
