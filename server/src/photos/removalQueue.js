export async function queueRemovals (transaction, keys) {
  await transaction.query('INSERT INTO photo_removals (key) SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [keys])
}

/** Dequeues `key` and the keys under it. Waits for a removal in progress, so that a file written afterwards is safe. */
export async function cancelRemoval (transaction, key) {
  // '~' sorts after every character of a key.
  await transaction.query('DELETE FROM photo_removals WHERE key BETWEEN $1 AND $2', [key, `${key}/~`])
}

/** Processes the removal of `key`, or by default any that is due. Returns false if there was none. */
export function processRemoval ({ database, photoStore, log }, key = null) {
  return database.runTransaction(async transaction => {
    const { rows: [removal] } = await transaction.query(`
      SELECT key FROM photo_removals WHERE next_attempt_at <= now() AND ($1::text IS NULL OR key = $1)
      LIMIT 1 FOR UPDATE SKIP LOCKED
    `, [key])
    if (!removal) return false

    try {
      await photoStore.removeKey(removal.key)
    } catch (error) {
      log.error({ err: error }, 'photo removal failed')
      await transaction.query(
        "UPDATE photo_removals SET next_attempt_at = now() + interval '5 minutes' WHERE key = $1",
        [removal.key]
      )
      return true
    }
    await cancelRemoval(transaction, removal.key)
    return true
  })
}
