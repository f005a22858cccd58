/**
 * Runs `callback({ query, executeSql, flushStatements })` as one SQLite transaction and returns its result.
 * `executeSql` buffers its statement until the next `query`, `flushStatements` or the commit, so a query reads the
 * transaction's own writes. `onBegin` is called before the first write; from then until the returned promise settles,
 * `connection` exposes uncommitted rows.
 */
export async function runSqlTransaction (connection, callback, { onBegin } = {}) {
  const bufferedStatements = []
  let hasBegun = false
  let hasEnded = false
  let lastOperation = Promise.resolve()

  function executeSql (sql, parameters = []) {
    if (!hasBegun) {
      hasBegun = true
      onBegin?.()
      bufferedStatements.push(['BEGIN', []])
    }
    bufferedStatements.push([sql, parameters])
  }

  // After a failure, every later operation rejects without running. SQLITE_FULL and SQLITE_IOERR can roll the
  // transaction back, even from a SELECT, and a statement sent after that would autocommit.
  function enqueueOperation (operation) {
    lastOperation = lastOperation.then(() => {
      if (hasEnded) throw new Error('The transaction has ended')
      return operation()
    })
    return lastOperation
  }

  function flushStatements () {
    const statements = bufferedStatements.splice(0)
    return statements.length > 0 ? enqueueOperation(() => connection.executeBatch(statements)) : lastOperation
  }

  function selectRows (sql, parameters = []) {
    flushStatements()
    return enqueueOperation(() => connection.query(sql, parameters))
  }

  try {
    const result = await callback({ query: selectRows, executeSql, flushStatements })
    if (hasBegun) executeSql('COMMIT')
    await flushStatements()
    hasEnded = true
    return result
  } catch (error) {
    hasEnded = true
    await Promise.allSettled([lastOperation])
    // ROLLBACK fails if SQLite has already rolled back.
    if (hasBegun) await Promise.allSettled([connection.executeBatch([['ROLLBACK', []]])])
    throw error
  }
}
