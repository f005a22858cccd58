import { createFakeSqlite } from '../../../test/fakes/fakeSqlite.js'
import { runSqlTransaction } from './sqlTransaction.js'

const INSERT_SQL = 'INSERT INTO items VALUES (?)'
const SELECT_SQL = 'SELECT label FROM items'

describe('runSqlTransaction', () => {
  let connection

  beforeEach(async () => {
    connection = await createFakeSqlite().open('log.db')
    await connection.executeBatch([['CREATE TABLE items (label TEXT)', []]])
  })

  it('rejects a write that arrives after ROLLBACK, where it would autocommit', async () => {
    let endedTransaction
    await expect(runSqlTransaction(connection, async transaction => {
      endedTransaction = transaction
      transaction.executeSql(INSERT_SQL, ['first'])
      await transaction.flushStatements()
      throw new Error('Validation failed')
    })).rejects.toThrow('Validation failed')

    endedTransaction.executeSql(INSERT_SQL, ['late'])

    await expect(endedTransaction.query(SELECT_SQL)).rejects.toThrow('The transaction has ended')
    expect(await connection.query(SELECT_SQL, [])).toEqual([])
  })

  it('commits nothing after a read that rolled the transaction back, even if the callback catches it', async () => {
    jest.spyOn(connection, 'query').mockImplementationOnce(async () => {
      await connection.executeBatch([['ROLLBACK', []]])
      throw new Error('database or disk is full')
    })

    await expect(runSqlTransaction(connection, async transaction => {
      transaction.executeSql(INSERT_SQL, ['first'])
      await Promise.allSettled([transaction.query(SELECT_SQL)])
      transaction.executeSql(INSERT_SQL, ['last'])
    })).rejects.toThrow('disk is full')

    expect(await connection.query(SELECT_SQL, [])).toEqual([])
  })
})
