import { NativeModules } from 'react-native'

import { sqliteDatabases } from '../../test/phone/nativeModules/index.js'
import { sqlite } from './sqlite.js'

describe('sqlite', () => {
  it("rejects when opening fails, where the library's promise mode would resolve", async () => {
    NativeModules.SQLite.open.mockImplementationOnce((options, onSuccess, onFailure) => onFailure('Unable to open DB'))

    await expect(sqlite.open('log.db')).rejects.toThrow('Could not open database')
  })

  it('opens the database in the iOS directory that is excluded from backups', async () => {
    await (await sqlite.open('log.db')).close()

    expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({ name: 'log.db', dblocation: 'nosync' })
  })

  it('rejects calls on a closed connection, which the library would queue forever', async () => {
    const connection = await sqlite.open('log.db')
    await connection.close()
    await connection.close()

    await expect(connection.query('SELECT 1', [])).rejects.toThrow('log.db is closed')
    await expect(connection.executeBatch([['CREATE TABLE items (id)', []]])).rejects.toThrow('log.db is closed')
  })

  it('rolls back a transaction that a JavaScript reload left open, so that later commits are stored', async () => {
    const abandonedConnection = await sqlite.open('log.db')
    const insertLabel = label => ['INSERT INTO items VALUES (?)', [label]]
    await abandonedConnection.executeBatch([['CREATE TABLE items (label TEXT)', []], ['BEGIN', []], insertLabel('old')])

    const connection = await sqlite.open('log.db')
    await connection.executeBatch([['BEGIN', []], insertLabel('new'), ['COMMIT', []]])

    // sql.js reopens the database on export, which discards uncommitted rows.
    sqliteDatabases.get('log.db').export()
    expect(await connection.query('SELECT label FROM items', [])).toEqual([{ label: 'new' }])
    await connection.close()
  })

  it('commits nothing of a batch on a full disk, and reports the cause', async () => {
    const connection = await sqlite.open('log.db')
    await connection.executeBatch([['CREATE TABLE items (label TEXT)', []]])
    await connection.query('PRAGMA max_page_count = 2', [])

    const batch = ['first', 'x'.repeat(100_000), 'last'].map(label => ['INSERT INTO items VALUES (?)', [label]])
    await expect(connection.executeBatch([['BEGIN', []], ...batch, ['COMMIT', []]])).rejects.toThrow('disk is full')
    await Promise.allSettled([connection.executeBatch([['ROLLBACK', []]])])

    expect(await connection.query('SELECT label FROM items', [])).toEqual([])
    await connection.close()
  })
})
