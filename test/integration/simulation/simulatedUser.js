import { USER_ACTIONS } from './userActions.js'

const ACTION_WEIGHTS = Object.fromEntries(Object.entries(USER_ACTIONS).map(([name, [weight]]) => [name, weight]))

/** Edits the log on any device, and keeps the journal that the invariants are checked against. */
export function createSimulatedUser (random) {
  // By record id: `{ entity, writes }`, where each write is the saved record, or null for a delete.
  const journal = new Map()
  const photoBytesById = new Map()
  // By device: what its open screens hold, which a pull may have deleted since.
  const screenStates = new Map()

  function recordWrite ({ entity, entityId, op, payload }) {
    if (!journal.has(entityId)) journal.set(entityId, { entity, writes: [] })
    journal.get(entityId).writes.push(op === 'delete' ? null : JSON.parse(payload))
  }

  async function performAction (device, actionName = random.pickKey(ACTION_WEIGHTS)) {
    if (!screenStates.has(device)) screenStates.set(device, {})
    const screenState = screenStates.get(device)
    const pickRecord = async entity => random.pickItem(await device.getDatabase().findRecords(entity, '1 ORDER BY id'))

    async function pickParent (entity) {
      if (!screenState[entity] || random.getBoolean(0.7)) screenState[entity] = await pickRecord(entity)
      return screenState[entity]
    }

    const previousItemIds = new Set((await device.readTable('outbox')).map(item => item.id))
    const [, runAction] = USER_ACTIONS[actionName]
    await runAction({ device, random, pickRecord, pickParent, screenState, photoBytesById })
    const items = await device.readTable('outbox')
    items.filter(item => !previousItemIds.has(item.id)).forEach(recordWrite)
  }

  return { journal, photoBytesById, performAction }
}
