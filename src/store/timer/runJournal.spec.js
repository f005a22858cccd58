import { REHYDRATE } from 'redux-persist'

import { createFakePlatform } from '../../../test/fakes/index.js'
import { createJournaledTimerReducer, selectFailedSaveCount, selectPendingSaves } from './index.js'

it('does not report a recovered run as a failed save before its first attempt', () => {
  const reduceTimer = createJournaledTimerReducer(createFakePlatform().settingsStorage)
  const payload = { userId: 'user', pendingSaves: [], checkpoint: { fields: { id: 'run' } }, set: null }
  const state = { timer: reduceTimer(undefined, { type: REHYDRATE, key: 'timer', payload }) }
  expect(selectPendingSaves(state)).toHaveLength(1)
  expect(selectFailedSaveCount(state)).toBe(0)
})
