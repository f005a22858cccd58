import assert from 'node:assert/strict'
import { test } from 'node:test'

import { sendError } from './errors.js'

for (const [code, expectedLogCount] of [['ERR_STREAM_PREMATURE_CLOSE', 0], ['EIO', 1]]) {
  test(`sendError writes ${expectedLogCount} error log lines for code ${code}`, ({ mock }) => {
    const log = { error: mock.fn() }
    const reply = { code: () => reply, type: () => reply, send: body => body }

    assert.equal(sendError({ code }, { log }, reply).code, 'internal_error')
    assert.equal(log.error.mock.callCount(), expectedLogCount)
  })
}
