import { timerSetupSchema } from '@beepmark/protocol'

import { createTestTimer } from '../../../../test/fakes/testTimer.js'
import { createToneWav } from '../../../timer/index.js'
import { getRoutineProgress, startRoutine } from '../../routines/index.js'
import { dismissSetSummary, selectTimer } from '../index.js'

async function startTestRoutine (mode, repetitionCounts) {
  const timer = await createTestTimer({ shotTimesMs: [800] })
  const steps = repetitionCounts.map((repetitionCount, index) => ({
    drillType: `Drill ${index + 1}`,
    setup: timerSetupSchema.parse({ shotMode: 'single', restMs: 1000, repetitionCount }),
    course: null
  }))
  const session = await timer.dispatch(startRoutine({ name: 'Routine', mode, breakMs: 5000, steps }))
  await timer.pressStart({ session })
  return {
    ...timer,
    session,
    async waitForRunCounts () {
      await timer.waitForRuns()
      const sql = 'SELECT COUNT(*) AS count FROM runs GROUP BY sessionId ORDER BY MIN(beepAt)'
      return (await timer.database.query(sql)).map(row => row.count)
    }
  }
}

test('a dry routine runs to its end from one Start, with end tones for each set and for the routine', async () => {
  const timer = await startTestRoutine('dry', [2, 1, 2])
  const loadTones = jest.spyOn(timer.platform.tonePlayer, 'load')
  expect(await timer.waitForRunCounts()).toEqual([2, 1, 2])
  await timer.advanceTime(1000)

  function countLoads (endToneName) {
    const expectedBytes = Buffer.from(createToneWav({ endToneName }))
    return loadTones.mock.calls.filter(([bytes]) => expectedBytes.equals(bytes)).length
  }
  expect(['set', 'routine'].map(countLoads)).toEqual([2, 1])
  expect(getRoutineProgress(timer.database)).toBeNull()
  expect(selectTimer(timer.store.getState()).set.isRoutineEnd).toBe(true)
})

test('a live routine waits for Start before each run and each step', async () => {
  const timer = await startTestRoutine('live', [2, 2])
  expect(await timer.waitForRunCounts()).toEqual([1])
  await timer.controller.startNextStep({ sensitivity: 5 })
  await timer.advanceTime(20_000)
  expect([getRoutineProgress(timer.database).stepIndex, timer.audio.playTimesMs.length]).toEqual([1, 1])
})

test.each([
  ['Pause', timer => timer.controller.pauseTimer()],
  ['locking the phone', timer => timer.platform.appState.setActive(false)],
  ['leaving the Timer', timer => timer.controller.close()]
])('%s cancels the countdown of a break', async (description, cancelBreak) => {
  const timer = await startTestRoutine('dry', [1, 1])
  await timer.advanceUntil(state => state.phase === 'break')
  cancelBreak(timer)
  await timer.advanceTime(20_000)
  expect([await timer.waitForRunCounts(), getRoutineProgress(timer.database).stepIndex]).toEqual([[1], 0])
})

test('a stopped step resumes after its saved runs', async () => {
  const timer = await startTestRoutine('dry', [3, 1])
  await timer.advanceUntil(state => state.phase === 'resting')
  timer.controller.stopTimer()
  timer.dispatch(dismissSetSummary())
  timer.pressStart({ session: timer.session })
  expect(await timer.waitForRunCounts()).toEqual([3, 1])
})

test('a failed write at the end of a break is reported, and stepIndex is unchanged', async () => {
  const timer = await startTestRoutine('dry', [1, 1])
  await timer.advanceUntil(state => state.phase === 'break')
  timer.platform.sqlite.onStatement = () => {
    throw new Error('database or disk is full')
  }
  await timer.advanceTime(6000)
  expect([timer.failures, getRoutineProgress(timer.database).stepIndex]).toEqual([['stepFailed'], 0])
})
