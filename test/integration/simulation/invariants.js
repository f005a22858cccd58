import assert from 'node:assert/strict'

import { ENTITIES, RECORD_SCHEMAS } from '@beepmark/protocol'

import { TABLE_NAMES } from '../../../src/store/db/index.js'
import { downloadPhoto } from '../../../src/store/sync/index.js'

/** The server's non-deleted records, in the form of a test device's readLog(). */
export async function readServerLog (apiClient) {
  const changes = (await apiClient.pullChanges())
    .filter(change => change.op === 'upsert')
    .sort((a, b) => (a.entityId < b.entityId ? -1 : 1))
  return Object.fromEntries(
    ENTITIES.map(entity => [
      entity,
      changes.filter(change => change.entity === entity).map(change => RECORD_SCHEMAS[entity].parse(change.payload))
    ])
  )
}

/** The device holds exactly the server's records, has nothing left to send, and keeps nothing of a deleted record. */
export async function assertConverged (device, serverLog) {
  assert.deepEqual(await device.getSyncSummary(), {
    pendingCount: 0,
    errorCount: 0,
    itemFailures: [],
    hasUnreadableRecords: false
  })
  assert.deepEqual(await device.readLog(), serverLog)
  for (const entity of ENTITIES) {
    assert.equal(
      (await device.readTable(TABLE_NAMES[entity])).length,
      serverLog[entity].length,
      `A deleted ${entity} was not purged`
    )
  }
  assert.deepEqual(
    await device.getDatabase().query('SELECT runId FROM runEnvelopes WHERE runId NOT IN (SELECT id FROM runs)'),
    []
  )
  const orphanUris = [...device.platform.files.contents.keys()].filter(
    uri => !serverLog.photo.some(photo => uri.includes(photo.id))
  )
  assert.deepEqual(orphanUris, [])
}

/** Every record that nobody deleted exists, and so does every record's parent. */
export function assertNothingLost (serverLog, journal) {
  const records = Object.values(serverLog).flat()
  const ids = new Set(records.map(record => record.id))
  for (const [id, { entity, writes }] of journal)
    assert.ok(ids.has(id) || writes.includes(null), `${entity} ${id} was lost`)
  for (const record of records) {
    const parentId = record.sessionId ?? record.firearmId
    assert.ok(!parentId || ids.has(parentId), `The parent of ${record.id} is missing`)
  }
}

// Sync itself may change these fields.
const omitSyncFields = record => record ? { ...record, updatedAt: null, remoteKey: null, firearmId: null } : null

/**
 * With correct clocks, each record ends as its last write left it. A deleted parent is exempt, since children can
 * restore it.
 */
export function assertLastWriteWins (serverLog, journal) {
  for (const [id, { entity, writes }] of journal) {
    if (['session', 'firearm'].includes(entity) && writes.includes(null)) continue
    const record = serverLog[entity].find(candidate => candidate.id === id)
    const lastWrite = writes.at(-1)
    assert.deepEqual(omitSyncFields(record), omitSyncFields(lastWrite))
    if (entity === 'session' && !journal.get(lastWrite.firearmId)?.writes.includes(null))
      assert.equal(record.firearmId, lastWrite.firearmId)
  }
}

/** The device can show every photo that nobody deleted, byte for byte. */
export async function assertPhotosVisible (device, { journal, photoBytesById }, network) {
  for (const [photoId, expectedBytes] of photoBytesById) {
    if (journal.get(photoId).writes.includes(null)) continue
    const uri = await network.completeOperation(device.dispatch(downloadPhoto(photoId)))
    assert.ok(uri, `Photo ${photoId} was never uploaded`)
    assert.deepEqual(Buffer.from(device.platform.files.contents.get(uri)), expectedBytes)
  }
}
