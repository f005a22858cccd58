import { createTestStore } from '../../../test/fakes/index.js'
import { deleteDrill, findDrill, getDrills, saveDrill } from './index.js'

const buildDrill = fields => ({
  name: 'Doubles',
  expectedShotCount: 4,
  reloadShots: [],
  transitionShots: [],
  ...fields
})

it("replaces a classic drill with the shooter's drill of that name until it is deleted", async () => {
  const { database, dispatch } = await createTestStore()
  const drill = await dispatch(saveDrill(buildDrill({ name: 'bill drill', parMs: 2000 })))
  expect((await getDrills(database)).filter(({ name }) => /bill/i.test(name))).toEqual([drill])

  await dispatch(deleteDrill(drill.id))
  expect(await findDrill(database, 'Bill Drill')).toMatchObject({ expectedShotCount: 6, parMs: 3000 })
})

it('drops the reloads and transitions beyond a lowered shot count', async () => {
  const { dispatch } = await createTestStore()
  expect(await dispatch(saveDrill(buildDrill({ reloadShots: [7], transitionShots: [4, 5, 2] }))))
    .toMatchObject({ reloadShots: [], transitionShots: [2, 4] })
})
