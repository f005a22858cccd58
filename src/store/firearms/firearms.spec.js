import { buildFirearm, buildSession, createTestStore } from '../../../test/fakes/index.js'
import { deleteSession } from '../sessions/index.js'
import { deleteFirearm, getFirearms, saveFirearm } from './index.js'

it('blocks deleting a firearm for as long as a session refers to it', async () => {
  const { database, dispatch, saveRecord } = await createTestStore()
  const firearm = await dispatch(saveFirearm(buildFirearm()))
  const session = await saveRecord('session', buildSession({ firearmId: firearm.id }))
  await expect(dispatch(deleteFirearm(firearm.id))).rejects.toMatchObject({ code: 'firearm_in_use' })
  expect(await getFirearms(database)).toMatchObject([{ id: firearm.id, sessionCount: 1 }])

  await dispatch(deleteSession(session.id))
  await dispatch(deleteFirearm(firearm.id))
  expect(await getFirearms(database)).toEqual([])
})

it('lists firearms by name regardless of case, archived ones last', async () => {
  const { database, dispatch } = await createTestStore()
  for (const fields of [{ name: 'Shadow 2' }, { name: 'Atlas', archived: true }, { name: 'g34' }]) {
    await dispatch(saveFirearm(buildFirearm(fields)))
  }
  expect((await getFirearms(database)).map(firearm => firearm.name)).toEqual(['g34', 'Shadow 2', 'Atlas'])
})
