import { pushResponseSchema } from '@beepmark/protocol'

import { createRequestError, isRefusal } from '../account/index.js'
import { createPlaceholders, isEqualValue } from '../db/index.js'
import { mergeChanges } from './mergeChanges.js'
import { queueCompleteRecords, queueParents } from './missingRecords.js'
import { MAX_BATCH_ITEM_COUNT, preparePushBatch } from './pushBatch.js'
import { DUE_CONDITION, recordFailedAttempt, recordRefusal, releaseUnsentRows } from './retries.js'
import { parseServerRecord } from './serverRecords.js'

const UNREADABLE_RECORD_ERROR = { code: 'unreadable_record', message: 'The push result has no readable record' }

function createItemFilter (items) {
  return {
    tableName: 'outbox',
    condition: `id IN (${createPlaceholders(items)})`,
    parameters: items.map(item => item.id)
  }
}

async function sendBatch ({ pushLimit, sendSyncRequest }, { items, body, byteCount }) {
  const { results } = await pushLimit.measureRequest(byteCount, () =>
    sendSyncRequest({ method: 'POST', path: '/sync/push', body, responseSchema: pushResponseSchema }))
  const isResultOf = (item, result) => result.entityId === item.entityId || result.status === 'rejected'
  if (results.length !== items.length || !items.every((item, index) => isResultOf(item, results[index]))) {
    throw createRequestError(
      'invalid_response',
      `${results.length} push results do not match the ${items.length} items sent`
    )
  }
  return results.map(({ status, record, error: { code, message } = UNREADABLE_RECORD_ERROR }, index) => {
    const item = items[index]
    const storedRecord = ['applied', 'stale'].includes(status) && parseServerRecord(item.entity, item.entityId, record)
    return storedRecord
      ? { item, status, record: storedRecord }
      : { item, status, error: createRequestError(code, message) }
  })
}

/** True if the server stored the upsert `item` as it was sent, so that `record` equals the local row. */
function matchesItem (record, item) {
  if (item.op !== 'upsert' || record.updatedAt !== item.updatedAt) return false
  return isEqualValue(record, { ...record, ...JSON.parse(item.payload) })
}

function createChange ({ item, status, record }) {
  const { entity, entityId, id: outboxId } = item
  return { entity, entityId, record, outboxId, status, isUnchanged: status === 'applied' && matchesItem(record, item) }
}

async function storeFailure (transaction, { item, status, error }, nowMs) {
  if (error.code === 'incomplete_record' && !item.isComplete) {
    await queueCompleteRecords(transaction, item.entity, [item.entityId])
  } else if (status === 'rejected') {
    recordRefusal(transaction, createItemFilter([item]), error)
  } else {
    recordFailedAttempt(transaction, createItemFilter([item]), error, nowMs)
  }
}

const storeResults = ({ database, platform }, results) => database.runTransaction(async transaction => {
  await releaseUnsentRows(transaction, ['outbox'])
  for (const result of results.filter(({ error }) => error)) {
    await storeFailure(transaction, result, platform.clock.getTime())
  }
  await mergeChanges(transaction, results.filter(result => result.record).map(createChange))
  await queueParents(transaction, results.filter(result => result.status === 'retry').map(result => result.item))
})

/**
 * Sends the due outbox items in batches. Each item that is sent leaves the outbox, stops being due, or is rebased on
 * the server's version and sent again.
 */
export async function pushChanges (cycle) {
  const { database, pushLimit } = cycle
  const [{ totalCount }] = await database.query(`SELECT COUNT(*) AS totalCount FROM outbox WHERE ${DUE_CONDITION}`)
  const prepareBatch = () => preparePushBatch(database, pushLimit.getSize())
  let completedCount = 0

  for (let batch = await prepareBatch(); batch.items.length > 0; batch = await prepareBatch()) {
    if (totalCount > MAX_BATCH_ITEM_COUNT && completedCount < totalCount) {
      cycle.reportProgress({ phase: 'push', completedCount, totalCount })
    }
    try {
      await storeResults(cycle, await sendBatch(cycle, batch))
    } catch (error) {
      if (!isRefusal(error)) throw error
      await database.runTransaction(transaction => recordRefusal(transaction, createItemFilter(batch.items), error))
    }
    completedCount += batch.items.length
  }
}
