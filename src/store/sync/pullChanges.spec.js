import { randomUUID } from 'node:crypto'

import { buildFirearm } from '../../../test/fakes/index.js'
import { PULL_ROUTE, createMockServer, dropRequest, runBeforeResponse } from '../../../test/msw/index.js'
import { DEFAULT_EMAIL, createTestDevice } from '../../../test/sync/index.js'
import { isLogIncomplete } from '../db/index.js'
import { getStats } from '../stats/index.js'
import { getSyncStatus } from './syncStatus.js'

let server, writer, reader

beforeEach(async () => {
  server = createMockServer()
  writer = await createTestDevice(server)
  reader = await createTestDevice(server)
})

const getReaderStatus = async () => getSyncStatus(reader.getSyncState(), await reader.getSyncSummary())

describe('pull', () => {
  it('reads a long log page by page and reports its progress', async () => {
    const { session } = await writer.addSession({ runCount: 600 })
    await writer.syncNow()
    // This edit moves the parent to the last page.
    await writer.saveRecord('session', { id: session.id, notes: 'Grip' })
    await writer.syncNow()

    const completedCounts = new Set()
    reader.store.subscribe(() => completedCounts.add(reader.getSyncState().progress?.completedCount))
    await reader.syncNow()
    expect([...completedCounts]).toEqual([undefined, 0, 500])
    expect(await reader.readLog()).toEqual(await writer.readLog())
    expect(await getReaderStatus()).toBe('synced')
  })

  it('resumes after the last stored page, and counts no run until its session has arrived', async () => {
    const { session } = await writer.addSession({ runCount: 600 })
    await writer.syncNow()
    await writer.saveRecord('session', { id: session.id, notes: 'Grip' })
    await writer.syncNow()
    server.addFault(PULL_ROUTE, runBeforeResponse(() => server.addFault(PULL_ROUTE, dropRequest, 1)), 1)
    await reader.syncNow()
    expect(await reader.readTable('runs')).toHaveLength(500)
    expect(await getStats(reader.getDatabase())).toMatchObject({ runCount: 0 })
    await reader.restartApp()
    expect(isLogIncomplete(reader.getDatabase())).toBe(true)

    const requestCount = server.getRequests(PULL_ROUTE).length
    await reader.syncNow()
    expect(server.getRequests(PULL_ROUTE)).toHaveLength(requestCount + 1)
    expect(await getStats(reader.getDatabase())).toMatchObject({ runCount: 600 })
    expect(isLogIncomplete(reader.getDatabase())).toBe(false)
  })

  it('keeps an edit made while the page was in flight', async () => {
    const { id } = await reader.saveRecord('firearm', buildFirearm())
    await reader.syncNow()
    server.addFault(PULL_ROUTE, runBeforeResponse(() => reader.saveRecord('firearm', { id, name: 'Renamed' })), 1)
    await reader.syncNow()
    expect(await reader.getRecord('firearm', id)).toMatchObject({ name: 'Renamed' })
  })

  it('reports a full disk, stores no part of the page, and reads it again once writes succeed', async () => {
    await writer.addSession({ runCount: 3 })
    await writer.syncNow()
    reader.platform.sqlite.onStatement = sql => {
      if (sql.includes('INTO sessions')) throw new Error('database or disk is full')
    }
    await reader.syncNow()
    expect(reader.getSyncState().failure).toMatchObject({ errorCode: 'storage_failure' })
    expect(await getReaderStatus()).toBe('failed')
    expect(await reader.readTable('runs')).toEqual([])

    reader.platform.sqlite.onStatement = null
    await reader.syncNow()
    expect(await reader.readLog()).toEqual(await writer.readLog())
    expect(await getReaderStatus()).toBe('synced')
  })

  it('reports an unreadable record until a readable version arrives, and stores the records around it', async () => {
    const { runs } = await writer.addSession({ runCount: 2 })
    await writer.syncNow()
    const account = server.getAccount(DEFAULT_EMAIL)
    const readableRun = account.getRecord(runs[0].id)
    account.storeRecord('run', { ...readableRun, status: 'disqualified' })
    await reader.syncNow()
    await reader.restartApp()
    expect((await reader.readLog()).run).toEqual([runs[1]])
    expect(await getReaderStatus()).toBe('error')

    account.storeRecord('run', readableRun)
    await reader.syncNow()
    expect(await getReaderStatus()).toBe('synced')
  })

  it('skips an unknown entity and advances the cursor', async () => {
    server
      .getAccount(DEFAULT_EMAIL)
      .storeRecord('stage', { id: randomUUID(), updatedAt: '2027-01-01T00:00:00.000Z', deleted: false })
    await writer.addSession()
    await writer.syncNow()
    await reader.syncNow()
    expect(await reader.readLog()).toEqual(await writer.readLog())
    expect(await reader.getSyncSummary()).toMatchObject({ hasUnreadableRecords: true })
  })
})
