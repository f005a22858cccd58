import { buildFirearm } from '../../test/fakes/recordBuilders.js'
import { getFirearmLabel, getPreselectedFirearmId } from './firearms.js'

it.each([
  [[{}, { name: 'Shadow 2' }], ['Test Pistol', 'Shadow 2']],
  [[{}, { caliber: '.22 LR' }], ['Test Pistol · 9mm', 'Test Pistol · .22 LR']],
  [[{}, { name: 'test pistol', division: 'Open' }], ['Test Pistol · Production', 'test pistol · Open']],
  [[{ createdAt: '2027' }, { createdAt: '2026' }], ['Test Pistol #2', 'Test Pistol #1']]
])('labels the firearms %j as %j', (fieldSets, expectedLabels) => {
  const firearms = fieldSets.map(buildFirearm)
  expect(firearms.map(firearm => getFirearmLabel(firearm, firearms))).toEqual(expectedLabels)
})

it.each([
  [{ firearmId: null, sourceSession: null }, 'new'],
  [{ firearmId: null, sourceSession: { createdAt: '2025' } }, 'new'],
  [{ firearmId: null, sourceSession: { createdAt: '2027' } }, null],
  [{ firearmId: 'old', sourceSession: { createdAt: '2025' } }, 'old']
])('preselects for the template %j the firearm %s', (template, expectedId) => {
  const firearms = [
    { id: 'old', createdAt: '2024' },
    { id: 'new', createdAt: '2026' },
    { id: 'archived', createdAt: '2028', archived: true }
  ]
  expect(getPreselectedFirearmId(template, firearms)).toBe(expectedId)
})
