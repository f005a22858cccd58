/**
 * Runs `callback({ query, executeSql, flushStatements })` as one SQLite transaction and returns its result.
 * `executeSql` buffers its statement until the next `query`, `flushStatements` or the commit, so a query reads the
 * transaction's own writes. `onBegin` is called before the first write; from then until the returned promise settles,
 * `connection` exposes uncommitted rows.
 */
export async function runSqlTransaction (connection, callback, { onBegin } = {}) {
  const bufferedStatements = []
  let hasBegun = false
  let lastBatch = Promise.resolve()

  function executeSql (sql, parameters = []) {
    if (!hasBegun) {
      hasBegun = true
      onBegin?.()
      bufferedStatements.push(['BEGIN', []])
    }
    bufferedStatements.push([sql, parameters])
  }

  function flushStatements () {
    const statements = bufferedStatements.splice(0)
    if (statements.length > 0) lastBatch = lastBatch.then(() => connection.executeBatch(statements))
    return lastBatch
  }

  async function selectRows (sql, parameters = []) {
    await flushStatements()
    return connection.query(sql, parameters)
  }

  try {
    const result = await callback({ query: selectRows, executeSql, flushStatements })
    if (hasBegun) executeSql('COMMIT')
    await flushStatements()
    return result
  } catch (error) {
    await Promise.allSettled([lastBatch])
    // ROLLBACK fails if SQLite has already rolled back, as it can after SQLITE_FULL.
    if (hasBegun) await Promise.allSettled([connection.executeBatch([['ROLLBACK', []]])])
    throw error
  }
}
