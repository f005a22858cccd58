import { z } from 'zod'

import { ENTITIES, RECORD_SCHEMAS } from './entities.js'
import { idSchema, timestampSchema } from './fields.js'
import { LIMITS } from './limits.js'

const OPERATIONS = ['upsert', 'delete']
const PUSH_STATUSES = ['applied', 'stale', 'retry', 'rejected']
export const PHOTO_CONTENT_TYPE = 'image/jpeg'
export const JPEG_SIGNATURE = Uint8Array.of(0xFF, 0xD8, 0xFF)

/** The pull cursor that precedes every change. */
export const INITIAL_SINCE = '1970-01-01T00:00:00.000Z'

/** The HTTP status of each `code` that an error response can carry. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_incorrect: 400,
  // The challenge is unknown, expired, already used or out of attempts.
  code_expired: 400,
  email_refused: 400,
  invalid_photo: 400,
  unauthorized: 401,
  account_deleted: 401,
  upload_url_invalid: 403,
  quota_exceeded: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  too_many_requests: 429,
  internal_error: 500,
  mail_unavailable: 503,
  unavailable: 503
}

/** The push status of each `code` that a push result's `error` can carry. */
export const ITEM_ERROR_STATUSES = {
  invalid_item: 'rejected',
  // The payload lacks a required field, and no stored record supplies it.
  incomplete_record: 'rejected',
  quota_exceeded: 'rejected',
  parent_unknown: 'retry',
  parent_deleted: 'retry'
}

// `code` is not an enum, so that an installed app can read the errors of a newer server.
export const errorSchema = z.object({ code: z.string(), message: z.string() })

export const healthResponseSchema = z.object({ status: z.literal('ok') })

// Accounts

export const SIGN_IN_CODE = { lifetimeMinutes: 10, maxAttemptCount: 5 }

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength, { abort: true }).check(z.email())

export const signInCodeSchema = z.string().max(64, { abort: true })
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`))

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema
})

export const codeRequestSchema = z.object({ email: emailSchema })
export const codeResponseSchema = z.object({ challengeId: idSchema })

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) })
export const refreshResponseSchema = z.object({ accessToken: z.string().min(1), refreshToken: z.string().min(1) })

export const signInRequestSchema = z.object({ challengeId: idSchema, code: signInCodeSchema })
export const signInResponseSchema = refreshResponseSchema.extend({ user: userSchema })

// Sync

/** A deleted record as the server returns it. Only a run's or photo's tombstone has `sessionId`. */
const tombstoneSchema = z.object({
  id: idSchema,
  sessionId: idSchema.optional(),
  updatedAt: timestampSchema,
  deleted: z.literal(true)
})

/** By entity name, the schema of a pull change's `payload` and of a push result's `record`. */
export const SERVER_RECORD_SCHEMAS = Object.fromEntries(ENTITIES.map(entity => [
  entity,
  z.discriminatedUnion('deleted', [RECORD_SCHEMAS[entity].extend({ deleted: z.literal(false) }), tombstoneSchema])
]))

/**
 * A push item or a pull change. `payload` is validated separately by entity, so that one invalid
 * record fails alone. `entityId` and `updatedAt` take precedence over their copies in `payload`.
 * A delete needs no payload.
 */
export const changeSchema = z.object({
  entity: z.enum(ENTITIES),
  entityId: idSchema,
  op: z.enum(OPERATIONS),
  payload: z.looseObject({}).nullish(),
  updatedAt: timestampSchema,
  baseUpdatedAt: timestampSchema.nullish()
    .describe('On a pushed upsert, the stored updatedAt that it requires; null requires that nothing is stored.')
})

/** Each element is validated separately with changeSchema. */
export const pushRequestSchema = z.array(z.unknown()).max(LIMITS.pushItemCount)

export const pushResultSchema = z.object({
  // null when the item has no valid entityId.
  entityId: idSchema.nullable(),
  status: z.enum(PUSH_STATUSES),
  // Present for `applied` and `stale`.
  record: z.looseObject({}).optional(),
  // Present for `retry` and `rejected`.
  error: errorSchema.optional()
})

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema), serverTime: timestampSchema })

// A client receives any other entity only by naming it, since it could not read one that it does not know.
const DEFAULT_PULL_ENTITIES = 'firearm,drill,session,run,photo'

export const pullQuerySchema = z.object({
  since: z.string().max(64).optional()
    .describe("The previous page's nextSince, in any ISO 8601 form. Omit it to read from the start."),
  limit: z.coerce.number().int().min(1).default(LIMITS.pullRecordCount)
    .describe(`The maximum number of changes in the page. Greater values count as ${LIMITS.pullRecordCount}.`),
  entities: z.string().regex(/^[\w,]{1,256}$/).default(DEFAULT_PULL_ENTITIES)
    .describe('The entities to read, separated by commas. Unknown names are ignored.')
})

/** The path and query that pull a page of every entity. */
export function buildPullPath ({ since = INITIAL_SINCE, limit = LIMITS.pullRecordCount } = {}) {
  return `/sync/pull?since=${encodeURIComponent(since)}&limit=${limit}&entities=${ENTITIES.join()}`
}

export const pullResponseSchema = z.object({
  // Each element is validated separately with changeSchema.
  changes: z.array(z.unknown()),
  nextSince: timestampSchema,
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  syncEpoch: z.string().min(1)
})

// Photos

export const uploadUrlRequestSchema = z.object({
  sessionId: idSchema,
  photoId: idSchema,
  contentType: z.literal(PHOTO_CONTENT_TYPE)
})

export const uploadUrlResponseSchema = z.object({ remoteKey: z.string().min(1), uploadUrl: z.string().min(1) })

export const photoParamsSchema = z.object({ id: idSchema })

export const uploadQuerySchema = z.object({ token: z.string().min(1).max(1024) })
