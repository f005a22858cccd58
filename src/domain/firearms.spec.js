import { buildFirearm } from '../../test/fakes/recordBuilders.js'
import { getFirearmLabel } from './firearms.js'

it.each([
  [[{}, { name: 'Shadow 2' }], ['Test Pistol', 'Shadow 2']],
  [[{}, { caliber: '.22 LR' }], ['Test Pistol · 9mm', 'Test Pistol · .22 LR']],
  [[{}, { name: 'test pistol', division: 'Open' }], ['Test Pistol · Production', 'test pistol · Open']],
  [[{ createdAt: '2027' }, { createdAt: '2026' }], ['Test Pistol #2', 'Test Pistol #1']]
])('labels the firearms %j as %j', (fieldSets, expectedLabels) => {
  const firearms = fieldSets.map(buildFirearm)
  expect(firearms.map(firearm => getFirearmLabel(firearm, firearms))).toEqual(expectedLabels)
})
