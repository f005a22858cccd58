import { getSessionRuns } from '../../src/store/runs/index.js'
import { updateSettings } from '../../src/store/settings/index.js'
import { openTimer, selectIsRunActive, selectTimer } from '../../src/store/timer/index.js'
import { createFakeAudio } from './fakeAudio.js'
import { createFakePlatform } from './fakePlatform.js'
import { buildSession } from './recordBuilders.js'
import { createTestStore } from './testStore.js'

const STEP_MS = 100
const MAX_WAIT_MS = 600_000

/** A signed-in store whose platform has fake audio. */
export async function createAudioTestStore (audioFields) {
  const basePlatform = createFakePlatform()
  const { audio, ...audioMembers } = createFakeAudio(basePlatform)
  const testStore = await createTestStore({ ...basePlatform, ...audioMembers })
  return { ...testStore, audio: Object.assign(audio, audioFields), advanceTime: basePlatform.clock.advanceTime }
}

/** The Timer's controller, open on a new session. An impulse is added at each of `shotTimesMs` after every beep. */
export async function createTestTimer ({ mode = 'live', setup = {}, course, shotTimesMs = [], ...audioFields } = {}) {
  const testStore = await createAudioTestStore(audioFields)
  const { advanceTime, audio, database, dispatch, store } = testStore
  const date = new Date(testStore.platform.clock.getTime()).toISOString()
  const session = await testStore.saveRecord('session', buildSession({ mode, setup, course, date }))
  const sessionIds = [session.id]
  const statuses = []
  const failures = []
  audio.onBeep = delayMs => shotTimesMs.forEach(timeMs => audio.addImpulse(delayMs + timeMs))
  const controller = dispatch(openTimer({
    onStatusChange: status => statuses.push(status),
    onSessionChange: sessionId => sessionIds.push(sessionId),
    onFailure: failure => failures.push(failure),
    onLevel () {}
  }))
  await advanceTime(0)
  dispatch(updateSettings({ leadInMs: 0 }))

  async function advanceUntil (isSatisfied) {
    for (let elapsedMs = 0; !isSatisfied(selectTimer(store.getState())); elapsedMs += STEP_MS) {
      if (elapsedMs > MAX_WAIT_MS) {
        throw new Error(`The condition ${isSatisfied} is still false after ${MAX_WAIT_MS} ms`)
      }
      await advanceTime(STEP_MS)
    }
  }

  return {
    ...testStore,
    controller,
    session,
    statuses,
    sessionIds,
    failures,
    advanceUntil,
    pressStart: options => controller.startTimer({ session, sensitivity: 5, ...options }),
    /** Advances time until the Timer is idle, and returns the saved runs of its current session. */
    async waitForRuns () {
      await advanceTime(0)
      await advanceUntil(() => !selectIsRunActive(store.getState()))
      await advanceTime(0)
      return getSessionRuns(database, sessionIds.at(-1))
    }
  }
}
