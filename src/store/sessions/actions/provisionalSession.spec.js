import { createTestStore } from '../../../../test/fakes/index.js'
import { BUILT_IN_ROUTINES } from '../../../domain/routines.js'
import { advanceRoutine, startRoutine } from '../../routines/index.js'
import { discardProvisionalSession, getSession } from '../index.js'

it('keeps the session of a skipped step, which the Timer still shows, until Home discards it', async () => {
  const { database, dispatch } = await createTestStore()
  const { id } = await dispatch(startRoutine(BUILT_IN_ROUTINES.at(-1)))
  await dispatch(advanceRoutine())
  expect(await getSession(database, id)).toMatchObject({ id })

  await dispatch(advanceRoutine())
  await dispatch(discardProvisionalSession())
  expect(await database.findRecords('session')).toEqual([])
})
