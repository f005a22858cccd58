import { createRunFields } from '../../src/domain/runFields.js'
import { continueSession, startSession } from '../../src/store/sessions/index.js'
import { buildRun } from './recordBuilders.js'
import { createTestStore } from './testStore.js'

/** A test store with the steps of a practice. Each run takes one minute of its clock. */
export async function createPracticeStore (existingPlatform) {
  const testStore = await createTestStore(existingPlatform)
  const { dispatch, platform: { clock }, saveRecord } = testStore
  const advanceHours = hourCount => clock.setTime(clock.getTime() + hourCount * 3_600_000)

  /** Presses Start on the Timer of `session`, and resolves with the session that received the run. */
  async function shootRun (session) {
    const currentSession = await dispatch(continueSession(session))
    const beepAt = new Date(clock.getTime()).toISOString()
    await saveRecord('run', buildRun({ ...createRunFields(currentSession), beepAt }))
    advanceHours(1 / 60)
    return currentSession
  }

  const shootSession = async fields =>
    shootRun(await dispatch(startSession({ drillType: 'Bill Drill', mode: 'live', ...fields })))

  return { ...testStore, advanceHours, shootRun, shootSession }
}
