import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import {
  assertPush, buildDelete, buildJpegBytes, buildPopulatedUpserts, getTimestamp, startTestServer
} from '../../../test/server/index.js'
import { TABLES } from './tables.js'

// `archived` is the flag of firearmTombstones.js.
const TOMBSTONE_COLUMN_NAMES = ['id', 'session_id', 'updated_at', 'deleted', 'archived']

const server = await startTestServer({ logging: { level: 'silent' } })
after(server.close)

for (const { entity, name: tableName, columns } of Object.values(TABLES)) {
  const columnNames = columns.map(column => column.name)

  test(`every ${entity} field of the protocol has a column`, async () => {
    const { fields } = await server.database.query(`SELECT * FROM ${tableName} LIMIT 0`)
    assert.deepEqual(columnNames.filter(name => !fields.some(field => field.name === name)), [])
  })

  test(`deleting a ${entity} clears every content column`, async () => {
    const client = await server.createClient()
    const contentColumnNames = columnNames.filter(name => !TOMBSTONE_COLUMN_NAMES.includes(name))
    async function listPopulatedColumns () {
      const { rows } = await server.database.query(`SELECT * FROM ${tableName} WHERE user_id = $1`, [client.user.id])
      return contentColumnNames.filter(name => rows[0][name] !== null)
    }

    const items = buildPopulatedUpserts()
    await assertPush(client, items)
    await client.uploadPhoto(items.at(-1).payload, buildJpegBytes())
    // Fails if OPTIONAL_FIELD_VALUES lacks a nullable field.
    assert.deepEqual(await listPopulatedColumns(), contentColumnNames)

    await assertPush(client, items.map(item => buildDelete(item, getTimestamp(1))))
    assert.deepEqual(await listPopulatedColumns(), [])
  })
}

test('the database refuses a tombstone with content in a column of the second migration', async () => {
  const client = await server.createClient()
  await assertPush(client, buildPopulatedUpserts().map(item => buildDelete(item, getTimestamp(1))))
  for (const [tableName, assignment] of [
    ['drills', "course = '{}'"],
    ['sessions', "drill_snapshot = '{}'"],
    ['sessions', 'is_guest = true'],
    ['runs', 'distance = 7'],
    ['runs', "ignored_sounds = '[1]'"]
  ]) {
    await assert.rejects(server.database.query(`UPDATE ${tableName} SET ${assignment} WHERE deleted`), {
      constraint: `${tableName}_added_content_check`
    })
  }
})
