import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { ENTITIES, LIMITS, SERVER_RECORD_SCHEMAS } from '@beepmark/protocol'
import fc from 'fast-check'

import { assertPush, buildLinkedUpserts, buildUpsert, startTestServer } from '../../../test/server/index.js'

const server = await startTestServer()
after(server.close)

const LIMIT_VALUES = [...new Set(Object.values(LIMITS))].flatMap(limit => [limit, limit + 1])
const BOUNDARY_VALUES = [
  undefined,
  null,
  true,
  {},
  [],
  [null],
  [[2]],
  Array(100).fill(100),
  Array(101).fill(2),
  ...LIMIT_VALUES,
  0,
  -1,
  0.5,
  5e-324,
  1e21,
  2 ** 15,
  2 ** 31,
  2 ** 53,
  ...LIMIT_VALUES.filter(length => length < 5000).map(length => 'x'.repeat(length)),
  '',
  ' ',
  '\0',
  '\0 \0',
  '\uD800',
  'NULL',
  '"\\{}',
  '🎯'.repeat(20),
  '🎯'.repeat(40),
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '8999-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59Z',
  '2021-02-29T00:00:00Z',
  '2020-01-01T00:00:00+23:59',
  '+275760-09-13T00:00:00.000Z',
  'infinity',
  '00000000-0000-0000-0000-000000000000'
]

function listPaths (value, parentPath = []) {
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listPaths(child, [...parentPath, key])
  ])
}

function replaceValue (item, path, value) {
  path.slice(0, -1).reduce((object, key) => object[key], item)[path.at(-1)] = value
  return item
}

async function createScenario () {
  const client = await server.createClient()
  const session = buildUpsert('session')
  await assertPush(client, [session])
  let since = (await client.pullPage()).nextSince

  return {
    buildItem: entity =>
      buildUpsert(entity, { sessionId: session.entityId, timesMs: [900], score: { powerFactor: 'minor' } }),

    /** Valid items around `items` must apply, and what is pulled must be exactly what was acknowledged. */
    async checkItems (items) {
      const validItems = Object.values(buildLinkedUpserts())
      const results = await client.pushItems([...validItems.slice(0, 2), ...items, ...validItems.slice(2)])
      assert.deepEqual(results.toSpliced(2, items.length).map(result => result.status), validItems.map(() => 'applied'))
      for (const { status, error } of results) {
        assert.equal(Boolean(error?.message), ['rejected', 'retry'].includes(status))
      }

      const page = await client.pullPage(since)
      since = page.nextSince
      for (const { entity, payload } of page.changes) SERVER_RECORD_SCHEMAS[entity].parse(payload)
      const sortRecords = records => records.toSorted((first, second) => first.id.localeCompare(second.id))
      assert.deepEqual(
        sortRecords(page.changes.map(change => change.payload)),
        sortRecords(results.filter(result => result.status === 'applied').map(result => result.record))
      )
    }
  }
}

test('each boundary value in each field is stored intact or is rejected alone', async () => {
  const { buildItem, checkItems } = await createScenario()
  for (const entity of ENTITIES) {
    for (const path of listPaths(buildItem(entity))) {
      await checkItems(BOUNDARY_VALUES.map(value => replaceValue(buildItem(entity), path, value)))
    }
  }
})

test('arbitrary JSON, as an item or in any field of one, never blocks the other items', async () => {
  const { buildItem, checkItems } = await createScenario()
  const jsonArbitrary = fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' })
  const corruptItemArbitrary = fc
    .tuple(fc.constantFrom(...ENTITIES), fc.constantFrom('upsert', 'delete'), fc.nat(), jsonArbitrary)
    .map(([entity, op, pathIndex, value]) => {
      const item = { ...buildItem(entity), op }
      const paths = listPaths(item)
      return replaceValue(item, paths[pathIndex % paths.length], value)
    })

  const itemsArbitrary = fc.array(fc.oneof(jsonArbitrary, corruptItemArbitrary), {
    minLength: 1,
    maxLength: 40,
    size: 'max'
  })
  await fc.assert(fc.asyncProperty(itemsArbitrary, checkItems), { seed: 1, numRuns: 50 })
})
