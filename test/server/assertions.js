import assert from 'node:assert/strict'

import { ERROR_STATUSES, errorSchema } from '@beepmark/protocol'

/** Asserts that `response` is exactly `{ code, message }`, with the status that belongs to `expectedCode`. */
export function assertError (response, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.code },
    { status: ERROR_STATUSES[expectedCode], code: expectedCode }
  )
  errorSchema.strict().parse(response.body)
}

/** Pushes `items`, asserts their statuses (by default all `applied`) and returns the results. */
export async function assertPush (client, items, expectedStatuses = items.map(() => 'applied')) {
  const results = await client.pushItems(items)
  assert.deepEqual(results.map(result => result.status), expectedStatuses)
  return results
}
