import { wrap } from 'comlink'

/** SQLite in a Worker, stored in the origin private file system. */
export function createSqlite ({ simulation }) {
  const worker = wrap(new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' }))

  return {
    async open (name) {
      const connectionId = await worker.open(name)
      return {
        query: (sql, parameters) => worker.query(connectionId, sql, parameters),
        async executeBatch (batch) {
          if (simulation.getConditions().isDiskFull && batch.some(([sql]) => sql !== 'ROLLBACK')) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)')
          }
          await worker.executeBatch(connectionId, batch)
        },
        close: () => worker.close(connectionId)
      }
    },
    remove: name => worker.remove(name)
  }
}
