import { pushResponseSchema } from '@beepmark/protocol'

import { createRequestError, isRefusal } from '../account/index.js'
import { createPlaceholders } from '../db/index.js'
import { mergeChanges } from './mergeChanges.js'
import { MAX_BATCH_ITEM_COUNT, readPushBatch } from './pushBatch.js'
import { queueParents } from './queueParents.js'
import { DUE_CONDITION, recordFailedAttempt, recordRefusal } from './retries.js'
import { parseServerRecord } from './serverRecords.js'

const UNREADABLE_RECORD_ERROR = { code: 'unreadable_record', message: 'The push result has no readable record' }

function createItemFilter (items) {
  return {
    tableName: 'outbox',
    condition: `id IN (${createPlaceholders(items)})`,
    parameters: items.map(item => item.id)
  }
}

async function sendBatch (cycle, { items, body }) {
  const { results } = await cycle.sendSyncRequest({
    method: 'POST',
    path: '/sync/push',
    body,
    responseSchema: pushResponseSchema
  })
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

/** True if the server's `record` equals the local row, of which `item` is a copy. */
function matchesItem ({ deleted, ...record }, item) {
  return record.updatedAt === item.updatedAt && JSON.stringify(record) === item.payload
}

function createChange ({ item, record }) {
  return {
    entity: item.entity,
    entityId: item.entityId,
    record,
    outboxId: item.id,
    isUnchanged: matchesItem(record, item)
  }
}

async function storeResults ({ database, platform }, results) {
  await database.runTransaction(async transaction => {
    for (const { item, status, error } of results.filter(result => result.error)) {
      if (status === 'rejected') recordRefusal(transaction, createItemFilter([item]), error)
      else recordFailedAttempt(transaction, createItemFilter([item]), error, platform.clock.getTime())
    }
    await mergeChanges(transaction, results.filter(result => result.record).map(createChange))
  })

  const orphanItems = results.filter(result => result.status === 'retry').map(result => result.item)
  await database.runTransaction(transaction => queueParents(transaction, orphanItems))
}

/** Sends the due outbox items in batches. Each item that is sent leaves the outbox or stops being due. */
export async function pushChanges (cycle) {
  const { database } = cycle
  const [{ totalCount }] = await database.query(`SELECT COUNT(*) AS totalCount FROM outbox WHERE ${DUE_CONDITION}`)
  let completedCount = 0

  for (let batch = await readPushBatch(database); batch.items.length > 0; batch = await readPushBatch(database)) {
    if (totalCount > MAX_BATCH_ITEM_COUNT && completedCount < totalCount)
      cycle.reportProgress({ phase: 'push', completedCount, totalCount })
    try {
      await storeResults(cycle, await sendBatch(cycle, batch))
    } catch (error) {
      if (!isRefusal(error)) throw error
      await database.runTransaction(transaction => recordRefusal(transaction, createItemFilter(batch.items), error))
    }
    completedCount += batch.items.length
  }
}
