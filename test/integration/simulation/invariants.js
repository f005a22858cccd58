import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'

import { ENTITIES, RECORD_SCHEMAS } from '@beepmark/protocol'
import { group } from 'd3-array'

import { applyShots } from '../../../src/domain/shots.js'
import { TABLE_NAMES } from '../../../src/store/db/index.js'
import { downloadPhoto } from '../../../src/store/sync/index.js'
import { flattenRecord } from './journal.js'

const DRILL_PATH_PATTERN = /(ShotCount|Shots|shotMode|parMs|distance|distanceUnit|course|drillSnapshot|isParOnly)$/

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

const getParentId = record => record?.sessionId ?? record?.firearmId
const countDevices = writes => new Set(writes.map(write => write.device)).size
const isDeleted = (journal, id) => journal.some(write => write.id === id && !write.record)

/** For each record that was written: its `writes`, its `directWrites`, and the server's final `record`, if any. */
function listOutcomes (serverLog, journal) {
  return Array.from(group(journal, write => write.id), ([id, writes]) => ({
    name: `${writes[0].entity} ${id}`,
    writes,
    directWrites: writes.filter(write => !write.isIndirect),
    record: serverLog[writes[0].entity].find(record => record.id === id)
  }))
}

/**
 * Asserts that every undeleted record and every record's parent exists. Edits take precedence over an indirect delete.
 */
export function assertNothingLost (serverLog, journal) {
  const ids = new Set(Object.values(serverLog).flat().map(record => record.id))
  for (const { name, writes, directWrites, record } of listOutcomes(serverLog, journal)) {
    const decidingWrites = directWrites.length > 0 ? directWrites : writes
    assert.ok(record || decidingWrites.some(write => !write.record), `${name} was lost`)
    assert.ok(!getParentId(record) || ids.has(getParentId(record)), `The parent of ${name} is missing`)
  }
}

/** True if sync itself may have set `path` of the record with these `writes`. */
function isSetBySync (journal, writes, path) {
  if (path === 'firearmId') return writes.some(write => isDeleted(journal, write.record.firearmId))
  // If two devices change a session's drill, the session and its runs take the winning drill as a whole.
  const sessionId = writes[0].record.sessionId ?? writes[0].id
  return DRILL_PATH_PATTERN.test(path) &&
    countDevices(journal.filter(write => write.id === sessionId && write.paths.includes('drillType'))) > 1
}

/**
 * In a record that nobody deleted, a value that only one device changed keeps that change. With `hasCorrectClocks`, so
 * does each new value of the record's last edit, unless a later relabel changed it.
 */
export function assertEditsKept (serverLog, journal, hasCorrectClocks) {
  for (const { name, writes, directWrites, record } of listOutcomes(serverLog, journal)) {
    if (writes.some(write => !write.record)) continue
    for (const path of new Set(writes.flatMap(write => write.paths))) {
      const pathWrites = writes.filter(write => write.paths.includes(path))
      const lastWrite = pathWrites.at(-1)
      const expectedValue = flattenRecord(lastWrite.record)[path]
      const isNewValue = writes.slice(0, writes.indexOf(lastWrite))
        .every(write => !isDeepStrictEqual(flattenRecord(write.record)[path], expectedValue))
      const isLastEdit = hasCorrectClocks && isNewValue && lastWrite === directWrites.at(-1)
      if ((countDevices(pathWrites) === 1 || isLastEdit) && !isSetBySync(journal, writes, path)) {
        assert.deepEqual(flattenRecord(record)[path], expectedValue, `The edit of ${path} in ${name} was lost`)
      }
    }
  }
}

/** True if a child of the record that `deleteWrite` deleted was unknown to its device, or was edited afterwards. */
function hasRemainingChild (journal, deleteWrite) {
  const childIds = new Set(journal.filter(write => getParentId(write.record) === deleteWrite.id).map(write => write.id))
  return [...childIds].some(childId => {
    const lastEditIndex = journal.findLastIndex(write => write.id === childId && write.record && !write.isIndirect)
    return deleteWrite.entity === 'firearm' || !journal.slice(lastEditIndex + 1).some(write =>
      write.id === childId && !write.isIndirect && write.device === deleteWrite.device &&
      write.actionIndex <= deleteWrite.actionIndex)
  })
}

/**
 * Asserts that, with correct clocks, a deleted record is restored only by a later edit or for a child that requires it.
 */
export function assertDeletesKept (serverLog, journal) {
  for (const { name, directWrites, record } of listOutcomes(serverLog, journal)) {
    const lastWrite = directWrites.at(-1)
    if (record && lastWrite?.record === null) assert.ok(hasRemainingChild(journal, lastWrite), `${name} returned`)
  }
}

/** The splits, times and status of each run with shots follow from those shots. */
export function assertRunsConsistent (serverLog) {
  for (const run of serverLog.run.filter(({ shots }) => shots.length > 0)) {
    assert.deepEqual(run, applyShots(run, run.shots))
  }
}

/** The device can show every photo that nobody deleted, byte for byte. */
export async function assertPhotosVisible (device, { journal, photoBytesById }, network) {
  for (const [photoId, expectedBytes] of photoBytesById) {
    if (isDeleted(journal, photoId)) continue
    const uri = await network.completeOperation(device.dispatch(downloadPhoto(photoId)))
    assert.ok(uri, `Photo ${photoId} was never uploaded`)
    assert.deepEqual(Buffer.from(device.platform.files.contents.get(uri)), expectedBytes)
  }
}
