import { assertEqual, assertRejects } from './assertions.js'

const DATABASE_NAME = 'contract.db'
const INSERT_SQL = 'INSERT INTO items (id, label, amount) VALUES (?, ?, ?)'

const selectIds = async connection =>
  (await connection.query('SELECT id FROM items ORDER BY id', [])).map(row => row.id)

async function runWithConnection (sqlite, callback) {
  const connection = await sqlite.open(DATABASE_NAME)
  try {
    return await callback(connection)
  } finally {
    await connection.close()
  }
}

function createDatabaseCase (title, runCase) {
  return {
    title: `sqlite ${title}`,
    async run ({ sqlite }) {
      await runWithConnection(sqlite, connection =>
        connection.executeBatch([['CREATE TABLE items (id INTEGER PRIMARY KEY, label TEXT, amount REAL)', []]]))
      try {
        await runCase(sqlite)
      } finally {
        await sqlite.remove(DATABASE_NAME)
      }
    }
  }
}

const createConnectionCase = (title, runCase) => createDatabaseCase(title, sqlite => runWithConnection(sqlite, runCase))

export const sqliteCases = [
  createConnectionCase('returns text, numbers and null as they were written', async connection => {
    await connection.executeBatch([[INSERT_SQL, [1, "Zbrojovka's «Šedá» 🎯", 1.25]], [INSERT_SQL, [2 ** 41, null, -3]]])
    assertEqual(await connection.query('SELECT id, label, amount FROM items ORDER BY id', []), [
      { id: 1, label: "Zbrojovka's «Šedá» 🎯", amount: 1.25 },
      { id: 2 ** 41, label: null, amount: -3 }
    ])
  }),

  createConnectionCase('returns an empty array when no row matches', async connection => {
    assertEqual(await selectIds(connection), [])
  }),

  createConnectionCase('binds numbers in column comparisons and LIMIT', async connection => {
    await connection.executeBatch([2, 10, 11, 12].map(id => [INSERT_SQL, [id, '', 0]]))
    assertEqual(await connection.query('SELECT id FROM items WHERE id > ? ORDER BY id LIMIT ?', [9, 2]), [
      { id: 10 },
      { id: 11 }
    ])
  }),

  createConnectionCase('stops a batch at the statement that fails', async connection => {
    await assertRejects(connection.executeBatch([1, 1, 2].map(id => [INSERT_SQL, [id, '', 0]])), /UNIQUE/)
    assertEqual(await selectIds(connection), [1])
  }),

  createConnectionCase('keeps a transaction open across calls until COMMIT or ROLLBACK', async connection => {
    await connection.executeBatch([['BEGIN', []], [INSERT_SQL, [1, '', 0]]])
    assertEqual(await selectIds(connection), [1])
    await connection.executeBatch([['ROLLBACK', []]])
    await connection.executeBatch([['BEGIN', []], [INSERT_SQL, [2, '', 0]]])
    await connection.executeBatch([['COMMIT', []]])
    assertEqual(await selectIds(connection), [2])
  }),

  createConnectionCase('rejects an invalid query with an Error', async connection => {
    await assertRejects(connection.query('SELECT id FROM missingTable', []), /missingTable/)
  }),

  createConnectionCase('runs concurrent calls in call order', async connection => {
    const [, ids] = await Promise.all([
      connection.executeBatch([[INSERT_SQL, [1, '', 0]]]),
      selectIds(connection),
      connection.executeBatch([[INSERT_SQL, [2, '', 0]]])
    ])
    assertEqual(ids, [1])
  }),

  createDatabaseCase('finishes pending calls before closing, and keeps their rows', async sqlite => {
    const connection = await sqlite.open(DATABASE_NAME)
    await Promise.all([connection.executeBatch([[INSERT_SQL, [1, '', 0]]]), selectIds(connection), connection.close()])
    assertEqual(await runWithConnection(sqlite, selectIds), [1])
  }),

  createDatabaseCase('removes a database, and ignores one that is already removed', async sqlite => {
    await sqlite.remove(DATABASE_NAME)
    await sqlite.remove(DATABASE_NAME)
    assertEqual(
      await runWithConnection(sqlite, connection =>
        connection.query("SELECT name FROM sqlite_master WHERE name = 'items'", [])
      ),
      []
    )
  })
]
