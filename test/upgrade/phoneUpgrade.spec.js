import { PUSH_PHASES, RECORD_SCHEMAS } from '@beepmark/protocol'

import { getCalibrationStatus } from '../../src/store/calibrations/index.js'
import { getPhotoPath, isLogIncomplete } from '../../src/store/db/index.js'
import { migrateDatabase } from '../../src/store/db/migrateDatabase.js'
import { MIGRATIONS } from '../../src/store/db/migrations/index.js'
import { getSessionPhotos } from '../../src/store/photos/index.js'
import { getRunEnvelope } from '../../src/store/runs/index.js'
import { selectSettings, settingsSlice } from '../../src/store/settings/index.js'
import { getStats } from '../../src/store/stats/index.js'
import { preparePushBatch } from '../../src/store/sync/pushBatch.js'
import { createFakePlatform, createFakeSqlite, createTestStore } from '../fakes/index.js'
import { EXPECTED, RELEASED_DEVICE, createReleasedStorage } from './releasedDevice.js'

const LIVE_SESSION = EXPECTED.log.session.find(session => session.mode === 'live')

test('schema version 1 consists of the released statements', async () => {
  const readSchema = ({ databases }) => [...databases.values()][0].exec('SELECT sql FROM sqlite_master ORDER BY name')
  const sqlite = createFakeSqlite()
  await migrateDatabase(await sqlite.open('test.db'), MIGRATIONS.slice(0, 1))
  expect(readSchema(sqlite)).toEqual(readSchema((await createReleasedStorage()).sqlite))
})

describe('a phone that upgrades from the first release', () => {
  let store, platform, database

  beforeAll(async () => {
    platform = createFakePlatform(await createReleasedStorage())
    await platform.secureTokenStore.save({ accessToken: 'access', refreshToken: 'refresh', user: RELEASED_DEVICE.user })
    ;({ store, database } = await createTestStore(platform))
  })

  it.each(Object.entries(EXPECTED.log))('reads each %s with its released values', async (entity, expectedRecords) => {
    const records = await database.findRecords(entity, '1 ORDER BY id')
    expect(records).toMatchObject(expectedRecords)
    expect(records.map(record => RECORD_SCHEMAS[entity].parse(record))).toEqual(records)
  })

  it('gives each run the distance of its session', async () => {
    expect(await database.findRecords('run', 'sessionId = ?', [LIVE_SESSION.id]))
      .toMatchObject(Array(2).fill({ distance: 10, distanceUnit: 'm' }))
  })

  it('computes the released statistics, over a log that counts as complete', async () => {
    // The first release also took the time of a one-shot drill as a total.
    expect(await getStats(database)).toMatchObject({ ...EXPECTED.stats, bestTotalMs: 3250 })
    expect(isLogIncomplete(database)).toBe(false)
  })

  it('pushes every unsent item with its whole record, in the current push order', async () => {
    const items = JSON.parse((await preparePushBatch(database, Infinity)).body)
    expect(items.map(item => `${item.op} ${item.entity}`)).toEqual([
      ...Array(2).fill('upsert session'), ...Array(3).fill('upsert run'), 'upsert photo', 'delete run'
    ])
    for (const { entity, entityId, payload } of items.filter(item => item.op === 'upsert')) {
      expect(payload).toMatchObject(EXPECTED.log[entity].find(record => record.id === entityId))
    }
    for (const { entity, op, pushOrder } of await database.query('SELECT * FROM outbox')) {
      expect(PUSH_PHASES[pushOrder]).toEqual({ entity, op })
    }
  })

  it('keeps its photo files, its calibration and its level envelope', async () => {
    const photos = await getSessionPhotos(database, LIVE_SESSION.id)
    expect(await Promise.all(photos.map(photo => platform.files.readBytes(getPhotoPath(database.userId, photo.id)))))
      .toEqual(Object.values(RELEASED_DEVICE.files).map(content => Buffer.from(content, 'base64')))
    expect(await getCalibrationStatus(database, LIVE_SESSION.id))
      .toMatchObject({ sensitivity: 3, hasProfile: false, shouldOffer: true })
    expect(await getRunEnvelope(database, EXPECTED.log.run.find(run => run.score).id))
      .toMatchObject({ binMs: 10, levels: [0, 200, 40], candidates: [{ timeMs: 900 }] })
  })

  it('keeps its settings, and gets the default of each newer one', () => {
    expect(selectSettings(store.getState())).toMatchObject({
      ...settingsSlice.getInitialState(),
      guideSeen: true,
      liveSensitivity: 4,
      drySensitivity: 9,
      delayMinMs: 1000,
      delayMaxMs: 4000,
      beepVolume: 0.6,
      theme: 'light',
      beepLatencyMs: 120
    })
  })
})
