// The journal holds what the database does not have yet: the run in progress, failed saves and the position in a set.
// It is in the settings storage, which is independent of a database that rejects writes.
import { createTransform, persistReducer } from 'redux-persist'

import { selectUser } from '../account/accountSlice.js'
import { retryFailedSaves } from './actions/saveTimedRun.js'
import { selectTimer, timerSlice } from './timerSlice.js'

// The journal is serialized on each shot, so it has no envelope, and sound features only for an unconfirmed run.
const createEntry = ({ fields, detection, session }) =>
  ({ fields, session, ...fields.needsShotConfirmation && { detection } })

const TRANSFORMS = [
  createTransform(pendingSaves => pendingSaves.map(createEntry), null, { whitelist: ['pendingSaves'] }),
  createTransform(checkpoint => checkpoint && createEntry(checkpoint), null, { whitelist: ['checkpoint'] })
]

function mergeJournal (journal, previousState, state) {
  if (!journal?.userId || (state.userId && state.userId !== journal.userId)) return state
  const { userId, pendingSaves, checkpoint, set } = journal
  return {
    ...state,
    userId,
    set: set?.hasEnded ? null : set,
    pendingSaves: [...pendingSaves, checkpoint]
      .filter(Boolean)
      .map(save => ({ ...save, isRecovered: true, isSaving: false, hasFailed: false }))
  }
}

export function createJournaledTimerReducer (storage) {
  return persistReducer({
    key: 'timer',
    storage,
    timeout: 0,
    whitelist: ['userId', 'pendingSaves', 'checkpoint', 'set'],
    transforms: TRANSFORMS,
    stateReconciler: mergeJournal
  }, timerSlice.reducer)
}

/** Saves the journal's runs once it has loaded and their owner's database is open. */
export function recoverRunsOnSignIn (store) {
  let isReady = false
  store.subscribe(() => {
    const state = store.getState()
    const wasReady = isReady
    isReady = Boolean(selectUser(state) && selectTimer(state)._persist?.rehydrated)
    if (isReady && !wasReady) store.dispatch(retryFailedSaves())
  })
}
