import { setTimeout } from 'node:timers/promises'

import { processRemoval } from './photos/removalQueue.js'

const INTERVAL_MS = 60_000
const DELETE_BATCH_ROW_COUNT = 1000
const EXPIRING_TABLES = { devices: 'id', sign_in_challenges: 'id', throttle_counters: 'key_hmac' }

/** Runs the maintenance tasks now and every minute. Returns an async function that stops them. */
export function startMaintenance (services) {
  const controller = new AbortController()
  const completion = repeatMaintenance(services, controller.signal)
  return async function stopMaintenance () {
    controller.abort()
    await completion
  }
}

/** Runs each task once. Replicas may run them concurrently, and one task's failure does not stop the others. */
export async function runMaintenance (services, signal) {
  for (const runTask of [deleteExpiredRows, processRemovals, removeAbandonedFiles]) {
    if (signal?.aborted) return
    await runTask(services, signal).catch(error =>
      services.log.error({ err: error, task: runTask.name }, 'maintenance task failed')
    )
  }
}

async function repeatMaintenance (services, signal) {
  while (!signal.aborted) {
    await runMaintenance(services, signal)
    // The timer rejects only on abort, which ends the loop.
    await setTimeout(INTERVAL_MS, undefined, { signal }).catch(() => {})
  }
}

async function deleteExpiredRows ({ database }, signal) {
  for (const [table, primaryKey] of Object.entries(EXPIRING_TABLES)) {
    let result
    do {
      result = await database.query(`
        DELETE FROM ${table} WHERE ${primaryKey} IN (
          SELECT ${primaryKey} FROM ${table} WHERE expires_at <= now()
          LIMIT ${DELETE_BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED
        )
      `)
    } while (result.rowCount >= DELETE_BATCH_ROW_COUNT && !signal?.aborted)
  }
}

async function processRemovals (services, signal) {
  while (!signal?.aborted) {
    if (!await processRemoval(services)) return
  }
}

function removeAbandonedFiles ({ photoStore }) {
  return photoStore.removeAbandonedFiles()
}
