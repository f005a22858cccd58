import { runTransaction } from '../../db/index.js'

/** Merges `changes`, and `changes.setup` within the set-up. Returns null without writing if the session is deleted. */
export const updateSession = (sessionId, changes) => runTransaction(async transaction => {
  const session = await transaction.getRecord('session', sessionId)
  return session && transaction.saveRecord('session', { ...changes, id: sessionId, setup: { ...session.setup, ...changes.setup } })
})

/** Deletes the runs and photos that this device holds, then the session; the server does not cascade. */
export const deleteSession = sessionId => runTransaction(async transaction => {
  for (const entity of ['run', 'photo']) {
    for (const record of await transaction.findRecords(entity, 'sessionId = ?', [sessionId])) transaction.deleteRecord(entity, record)
  }
  const session = await transaction.getRecord('session', sessionId)
  if (session) transaction.deleteRecord('session', session)
})
