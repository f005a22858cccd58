import { decodeRecord } from '../../recordTables.js'

const PAGE_ITEM_COUNT = 500

const ENTITY_ORDER = ['firearm', 'drill', 'routine', 'session', 'run', 'photo']

const VERSION_1_EDITABLE_FIELDS = {
  firearm: ['name', 'caliber', 'division', 'archived'],
  drill: [
    'name', 'description', 'expectedShotCount', 'reloadShots', 'transitionShots', 'parMs', 'distance', 'distanceUnit',
    'repetitionCount'
  ],
  session: ['firearmId', 'drillType', 'location', 'date', 'mode', 'notes', 'setup'],
  run: ['firstShotMs', 'totalMs', 'status', 'expectedShotCount', 'reloadShots', 'transitionShots', 'score', 'shots'],
  photo: []
}

/**
 * A version 1 item does not say which fields changed, so each field that version 1 could edit counts as edited, with
 * an unknown confirmed value. A null payload stands for the stored run.
 */
async function convertUpserts ({ query, executeSql }) {
  for (let lastId = ''; lastId !== undefined;) {
    const pageSql = `FROM outbox WHERE id > ? AND op = 'upsert' ORDER BY id LIMIT ${PAGE_ITEM_COUNT}`
    const items = await query(`SELECT id, entity, entityId, updatedAt, payload ${pageSql}`, [lastId])
    const runRows = await query(`SELECT * FROM runs WHERE id IN (SELECT entityId ${pageSql})`, [lastId])
    const runsById = new Map(runRows.map(row => [row.id, decodeRecord('run', row)]))
    for (const { id, entity, entityId, updatedAt, payload } of items) {
      const edits = VERSION_1_EDITABLE_FIELDS[entity].map(field => [field, { editedAt: updatedAt, knownValues: [] }])
      executeSql('UPDATE outbox SET edits = ?, payload = ? WHERE id = ?', [
        JSON.stringify(Object.fromEntries(edits)),
        entity === 'run' ? JSON.stringify(runsById.get(entityId)) : payload,
        id
      ])
    }
    lastId = items.at(-1)?.id
  }
}

export const OUTBOX_STEPS = [
  // db/outbox.js describes these columns. isSent means that a push of this item may have reached the server.
  'ALTER TABLE outbox ADD COLUMN baseUpdatedAt TEXT',
  "ALTER TABLE outbox ADD COLUMN edits TEXT NOT NULL DEFAULT '{}'",
  'ALTER TABLE outbox ADD COLUMN isComplete INTEGER NOT NULL DEFAULT 1',
  'ALTER TABLE outbox ADD COLUMN isSent INTEGER NOT NULL DEFAULT 0',
  ...ENTITY_ORDER.map((entity, index) => `UPDATE outbox
    SET pushOrder = CASE op WHEN 'upsert' THEN ${index} ELSE ${2 * ENTITY_ORDER.length - 1 - index} END
    WHERE entity = '${entity}'`),
  convertUpserts,
  // The server's tombstones. sessionId is that of a run or photo.
  `CREATE TABLE tombstones (
    entity TEXT NOT NULL, id TEXT NOT NULL, sessionId TEXT, updatedAt TEXT NOT NULL, PRIMARY KEY (entity, id)
  ) WITHOUT ROWID`,
  "INSERT INTO properties SELECT 'isLogComplete', 'true' FROM properties WHERE name = 'syncCursor'"
]
