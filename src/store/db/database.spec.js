import { buildFirearm, buildRun, buildSession, createFakeSqlite, createTestStore } from '../../../test/fakes/index.js'
import { SYNC_CURSOR_PROPERTY, migrateDatabase } from './migrateDatabase.js'
import { MIGRATIONS } from './migrations/index.js'
import { SERVER_OFFSET_PROPERTY } from './timestamps.js'

const failOnStatement = pattern => sql => {
  if (pattern.test(sql)) throw new Error('database or disk is full')
}

describe('transactions', () => {
  it('reads back every field of a saved record', async () => {
    const { database, saveRecord } = await createTestStore()
    const session = await saveRecord(
      'session',
      buildSession({ notes: "'); DROP TABLE runs; -- 🎯", setup: { parMs: 1250 } })
    )
    const run = await saveRecord('run', buildRun({ sessionId: session.id, score: { powerFactor: 'minor', alpha: 3 } }))

    expect(await database.getRecord('session', session.id)).toEqual(session)
    expect(await database.getRecord('run', run.id)).toEqual(run)
  })

  it('keeps one outbox item per record, under a new id after each edit', async () => {
    const { database, saveRecord } = await createTestStore()
    const firearm = await saveRecord('firearm', buildFirearm())
    const [firstItem] = await database.query('SELECT * FROM outbox')
    const renamedFirearm = await saveRecord('firearm', { id: firearm.id, name: 'Renamed' })

    const items = await database.query('SELECT * FROM outbox')
    expect(items.map(item => JSON.parse(item.payload))).toEqual([renamedFirearm])
    expect(items[0].id).not.toBe(firstItem.id)
  })

  it('writes neither the record nor its outbox item when the save stops between them', async () => {
    const { database, platform, saveRecord } = await createTestStore()
    platform.sqlite.onStatement = failOnStatement(/INTO outbox/)
    await expect(saveRecord('firearm', buildFirearm())).rejects.toThrow('disk is full')
    expect(await database.findRecords('firearm')).toEqual([])

    platform.sqlite.onStatement = null
    await saveRecord('firearm', buildFirearm())
    expect(await database.findRecords('firearm')).toHaveLength(1)
  })

  it('applies concurrent edits of one record in order, so neither is lost', async () => {
    const { database, saveRecord } = await createTestStore()
    const { id } = await saveRecord('session', buildSession())
    await Promise.all([saveRecord('session', { id, notes: 'Grip' }), saveRecord('session', { id, location: 'Bay 3' })])
    expect(await database.getRecord('session', id)).toMatchObject({ notes: 'Grip', location: 'Bay 3' })
  })

  it('stamps an edit with server time, and after the previous edit when the clock steps back', async () => {
    const { database, platform, saveRecord } = await createTestStore()
    platform.clock.setTime(Date.UTC(2027, 0, 1))
    await database.runTransaction(transaction => transaction.setProperty(SERVER_OFFSET_PROPERTY, 5000))
    const { id, updatedAt } = await saveRecord('firearm', buildFirearm())
    expect(updatedAt).toBe('2027-01-01T00:00:05.000Z')

    platform.clock.setTime(Date.UTC(2020, 0, 1))
    expect((await saveRecord('firearm', { id, name: 'Renamed' })).updatedAt).toBe('2027-01-01T00:00:05.001Z')
  })

  it('inserts more records than one statement has variables for', async () => {
    const { database, saveRecord } = await createTestStore()
    const session = await saveRecord('session', buildSession())
    const runs = Array.from({ length: 300 }, () => buildRun({ sessionId: session.id }))
    await database.runTransaction(transaction => transaction.insertRecords('run', runs))
    expect(await database.query('SELECT COUNT(*) AS rowCount FROM outbox JOIN runs ON runs.id = entityId')).toEqual([
      { rowCount: 300 }
    ])
  })
})

describe('isolation', () => {
  it('keeps both of two saves of one record in one transaction', async () => {
    const { database, saveRecord } = await createTestStore()
    const { id } = await saveRecord('session', buildSession())

    await database.runTransaction(async transaction => {
      await transaction.saveRecord('session', { id, notes: 'Grip' })
      await transaction.saveRecord('session', { id, location: 'Bay 2' })
      transaction.setProperty('count', 1)
      transaction.setProperty('count', transaction.getProperty('count') + 1)
    })

    expect(await database.getRecord('session', id)).toMatchObject({ notes: 'Grip', location: 'Bay 2' })
    expect(database.getProperty('count')).toBe(2)
  })

  it('hides uncommitted rows from a read outside the transaction', async () => {
    const { database } = await createTestStore()
    let outsideRead

    await expect(database.runTransaction(async transaction => {
      await transaction.saveRecord('session', buildSession())
      expect(await transaction.findRecords('session')).toHaveLength(1)
      outsideRead = database.findRecords('session')
      throw new Error('callback failed')
    })).rejects.toThrow('callback failed')

    expect(await outsideRead).toEqual([])
  })

  it('excludes deleted rows from a findRecords clause with OR', async () => {
    const { database, saveRecord } = await createTestStore()
    const { id } = await saveRecord('session', buildSession())
    await database.runTransaction(transaction => transaction.deleteRecordById('session', id))

    expect(await database.findRecords('session', "mode = 'dry' OR mode = 'live' ORDER BY date")).toEqual([])
  })
})

describe('migrations', () => {
  const NEXT_MIGRATIONS = [
    ...MIGRATIONS,
    ['ALTER TABLE firearms ADD COLUMN optic TEXT', 'CREATE TABLE stages (id TEXT)']
  ]

  async function openMigratedConnection () {
    const sqlite = createFakeSqlite()
    const connection = await sqlite.open('test.db')
    await migrateDatabase(connection)
    await connection.executeBatch([
      ["INSERT INTO firearms VALUES ('1', 'Pistol', '9mm', 'Open', 0, '', '', 0)", []],
      ['INSERT INTO properties VALUES (?, ?)', [SYNC_CURSOR_PROPERTY, '"2027-01-01T00:00:00.000Z"']]
    ])
    return { sqlite, connection }
  }

  it('resumes with all data after the app is killed during a migration, and resets the sync cursor', async () => {
    const { sqlite, connection } = await openMigratedConnection()
    sqlite.onStatement = failOnStatement(/CREATE TABLE stages/)
    await expect(migrateDatabase(connection, NEXT_MIGRATIONS)).rejects.toThrow()

    sqlite.onStatement = null
    await migrateDatabase(connection, NEXT_MIGRATIONS)
    expect(await connection.query('SELECT name, optic FROM firearms', [])).toEqual([{ name: 'Pistol', optic: null }])
    expect(await connection.query('SELECT * FROM properties', [])).toEqual([])
  })

  it('rejects a database with a newer schema version', async () => {
    const { connection } = await openMigratedConnection()
    await migrateDatabase(connection, NEXT_MIGRATIONS)
    await expect(migrateDatabase(connection)).rejects.toMatchObject({ code: 'database_too_new' })
  })

  it('runs tests on a SQLite that rejects what Android 7 lacks', async () => {
    const { connection } = await openMigratedConnection()
    await expect(connection.query('SELECT ROW_NUMBER() OVER () FROM firearms', [])).rejects.toThrow(
      'SQLite 3.8 rejects'
    )
  })
})
