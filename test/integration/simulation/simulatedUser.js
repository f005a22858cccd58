import { findWrites } from './journal.js'
import { USER_ACTIONS, createSheet } from './userActions.js'

const ACTION_WEIGHTS = Object.fromEntries(Object.entries(USER_ACTIONS).map(([name, [weight]]) => [name, weight]))

/** Edits the log on any device, and keeps the journal that the invariants are checked against. */
export function createSimulatedUser (random) {
  // In order, each result of findWrites with its `device`, its `actionIndex` and `isIndirect`.
  const journal = []
  const photoBytesById = new Map()
  const shotTimesMs = new Set()
  const sheet = createSheet({ random, shotTimesMs })
  // By device: what its open screens hold, which a pull may have deleted since.
  const screenStates = new Map()

  async function performAction (device, actionName = random.pickKey(ACTION_WEIGHTS)) {
    if (!screenStates.has(device)) screenStates.set(device, {})
    const screenState = screenStates.get(device)
    const log = await device.readLog()
    const pickRecord = entity => random.pickItem(log[entity])

    function pickParent (entity) {
      if (!screenState[entity] || random.getBoolean(0.7)) screenState[entity] = pickRecord(entity)
      return screenState[entity]
    }

    const [, runAction, indirectEntities = []] = USER_ACTIONS[actionName]
    await runAction({ device, random, log, pickRecord, pickParent, screenState, photoBytesById, shotTimesMs, sheet })
    const actionIndex = journal.length
    for (const write of findWrites(log, await device.readLog())) {
      journal.push({ ...write, device, actionIndex, isIndirect: indirectEntities.includes(write.entity) })
    }
  }

  return { journal, photoBytesById, performAction }
}
