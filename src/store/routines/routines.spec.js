import { randomUUID } from 'node:crypto'

import { buildFirearm, buildRoutine } from '../../../test/fakes/index.js'
import { createPracticeStore } from '../../../test/fakes/practiceStore.js'
import {
  BUILT_IN_ROUTINES,
  createStepSetup,
  estimateRoutineMinutes,
  getRoutineRoundCount,
  getStepRunCount
} from '../../domain/routines.js'
import { saveDrill } from '../drills/index.js'
import { discardProvisionalSession } from '../sessions/index.js'
import {
  advanceRoutine,
  deleteRoutine,
  endRoutine,
  getPastPractices,
  getRoutineProgress,
  getRoutines,
  resumeRoutine,
  saveRoutine,
  startRoutine
} from './index.js'

const buildStep = drillType => ({ id: randomUUID(), drillType, setup: { parMs: 2000, repetitionCount: 2 } })

async function startTestRoutine (fields) {
  const store = await createPracticeStore()
  const firearm = await store.saveRecord('firearm', buildFirearm())
  const routine = await store.dispatch(saveRoutine(buildRoutine({ steps: ['Draw', 'Pair'].map(buildStep), ...fields })))
  return { ...store, firearm, routine, session: await store.dispatch(startRoutine(routine, firearm.id)) }
}

it('has built-in routines of 10 and 20 dry minutes and of 150 live rounds', () => {
  expect(BUILT_IN_ROUTINES.map(routine => [estimateRoutineMinutes(routine), getRoutineRoundCount(routine)]))
    .toEqual([[10, 0], [20, 0], [50, 150]])
})

it.each([
  ['dry', {}, { isParOnly: true, repetitionCount: 10 }],
  ['dry', { repetitionCount: 6 }, { isParOnly: false, repetitionCount: 6 }],
  ['dry', { expectedShotCount: 1 }, { isParOnly: false }],
  ['dry', { parMs: null }, { isParOnly: false }],
  ['live', {}, { isParOnly: false, repetitionCount: 5 }]
])('gives a new %s step with %j the set-up %j', (mode, changes, expected) => {
  const setup = { shotMode: 'multi', expectedShotCount: 6, parMs: 3000, repetitionCount: 1, isParOnly: false }
  expect(createStepSetup({ ...setup, ...changes }, mode)).toMatchObject(expected)
})

describe('running a routine', () => {
  it('creates a session for each step and ends after the last', async () => {
    const { database, dispatch, firearm, session, shootRun } = await startTestRoutine()
    const commonFields = { mode: 'dry', firearmId: firearm.id }
    expect(session).toMatchObject({ ...commonFields, drillType: 'Draw', setup: { shotMode: 'single', parMs: 2000 } })
    expect(getRoutineProgress(database)).toMatchObject({ sessionId: session.id, nextStep: { drillType: 'Pair' } })

    await shootRun(session)
    expect(await dispatch(advanceRoutine()))
      .toMatchObject({ ...commonFields, drillType: 'Pair', setup: { expectedShotCount: 2, repetitionCount: 2 } })
    expect(await dispatch(advanceRoutine())).toBeNull()
    expect(getRoutineProgress(database)).toBeNull()
  })

  it('leaves no session for a step that was skipped or ended without runs', async () => {
    const { database, dispatch } = await startTestRoutine()
    await dispatch(advanceRoutine())
    await dispatch(endRoutine())
    await dispatch(discardProvisionalSession())
    expect(await database.findRecords('session')).toEqual([])
    expect(await dispatch(resumeRoutine())).toBeNull()
  })

  it('has no automatic repetitions in live fire', async () => {
    const { database, session } = await startTestRoutine({ mode: 'live' })
    expect([session.setup.repetitionCount, getStepRunCount(getRoutineProgress(database).step)]).toEqual([1, 2])
  })

  it('resumes with the later steps as they were edited, without repeating a finished one', async () => {
    const { database, dispatch, routine, session, shootRun } = await startTestRoutine()
    await shootRun(session)
    const pairSession = await dispatch(advanceRoutine())
    await dispatch(saveRoutine({ id: routine.id, steps: [buildStep('Bill Drill'), ...routine.steps].reverse() }))
    expect((await dispatch(resumeRoutine())).id).toBe(pairSession.id)
    expect(getRoutineProgress(database).routine.steps.map(step => step.drillType))
      .toEqual(['Draw', 'Pair', 'Bill Drill'])
  })

  it('resumes an edited step with its new set-up, and skips a removed one', async () => {
    const { dispatch, routine: { id, steps: [drawStep, pairStep] } } = await startTestRoutine()
    await dispatch(saveRoutine({ id, steps: [{ ...drawStep, setup: { ...drawStep.setup, parMs: 900 } }, pairStep] }))
    expect(await dispatch(resumeRoutine())).toMatchObject({ drillType: 'Draw', setup: { parMs: 900 } })
    await dispatch(saveRoutine({ id, steps: [pairStep] }))
    expect(await dispatch(resumeRoutine())).toMatchObject({ drillType: 'Pair' })
  })

  it('resumes a built-in routine as its edited copy', async () => {
    const { database, dispatch } = await createPracticeStore()
    const [{ name, steps }] = BUILT_IN_ROUTINES
    const session = await dispatch(startRoutine(BUILT_IN_ROUTINES[0]))
    expect((await dispatch(resumeRoutine())).id).toBe(session.id)
    const editedSteps = [steps[0], steps[2]].map(step => ({ ...step, id: randomUUID() }))
    await dispatch(saveRoutine(buildRoutine({ name, steps: editedSteps })))
    expect((await dispatch(resumeRoutine())).id).toBe(session.id)
    expect(getRoutineProgress(database).nextStep.drillType).toBe('Bill Drill')
  })

  it('ends when it is deleted', async () => {
    const { database, dispatch, routine } = await startTestRoutine()
    await dispatch(deleteRoutine(routine.id))
    expect(getRoutineProgress(database)).toBeNull()
  })

  it('resumes an unfinished step after a restart, and otherwise the next', async () => {
    const { platform, session, shootRun: shootFirstRun } = await startTestRoutine()
    await shootFirstRun(session)
    const { dispatch, shootRun } = await createPracticeStore(platform)
    expect(await dispatch(resumeRoutine())).toEqual(session)

    await shootRun(session)
    expect((await dispatch(resumeRoutine())).drillType).toBe('Pair')
  })

  it('resumes a step whose second set is paused', async () => {
    const { dispatch, session, shootRun } = await startTestRoutine()
    for (let runCount = 0; runCount < 3; runCount++) await shootRun(session)
    expect(await dispatch(resumeRoutine({ isSetPaused: true }))).toEqual(session)
  })

  it('recreates the session of a step that was discarded', async () => {
    const { database, dispatch, firearm } = await startTestRoutine()
    await dispatch(discardProvisionalSession())
    expect(await dispatch(resumeRoutine()))
      .toMatchObject({ id: getRoutineProgress(database).sessionId, drillType: 'Draw', firearmId: firearm.id })
  })

  it("follows a step into the next day's session", async () => {
    const { database, session, shootRun, advanceHours } = await startTestRoutine()
    await shootRun(session)
    advanceHours(24)
    const { id: sessionId } = await shootRun(session)
    expect(sessionId).not.toBe(session.id)
    expect(getRoutineProgress(database)).toMatchObject({ sessionId, stepIndex: 0 })
  })
})

it('gives a step the new name and shots of an edited drill, and keeps its par', async () => {
  const { database, dispatch } = await createPracticeStore()
  const { id } = await dispatch(saveDrill({ name: 'Doubles', expectedShotCount: 4, parMs: 3000 }))
  await dispatch(saveRoutine(buildRoutine({ steps: [buildStep('Doubles')] })))
  await dispatch(saveDrill({ id, name: 'Hammers', expectedShotCount: 8 }))

  expect((await getRoutines(database))[0].steps)
    .toMatchObject([{ drillType: 'Hammers', setup: { expectedShotCount: 8, parMs: 2000 } }])
})

it("lists each day's sessions by mode as steps, with one repetition per attempt and without guests", async () => {
  const { database, saveRecord, shootRun, shootSession } = await createPracticeStore()
  await saveRecord('drill', { name: 'Classifier', expectedShotCount: 12, course: { stringShotCounts: [6, 6] } })
  await shootRun(await shootSession({ setup: { parMs: 2200 } }))
  await shootSession({ drillType: 'Pair', isGuest: true })
  await shootRun(await shootSession({ drillType: 'Classifier' }))
  await shootSession({ drillType: 'Draw', mode: 'dry' })

  expect(await getPastPractices(database)).toMatchObject([
    { mode: 'dry', steps: [{ drillType: 'Draw' }] },
    {
      mode: 'live',
      steps: [
        { drillType: 'Bill Drill', setup: { parMs: 2200, repetitionCount: 2 } },
        { drillType: 'Classifier', setup: { repetitionCount: 1 } }
      ]
    }
  ])
})
