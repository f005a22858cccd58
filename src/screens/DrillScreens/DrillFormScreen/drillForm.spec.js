import { BUILT_IN_DRILLS } from '../../../domain/drills.js'
import { createDrillFormSchema, getDrillFormValues } from './drillForm.js'

const translateKey = key => key

function parseForm (changes, { drill, drills = [] } = {}) {
  const values = { ...getDrillFormValues(drill, translateKey), name: 'Stage', ...changes }
  return createDrillFormSchema({ drill, drills }, translateKey).safeParse(values)
}

it('sums the strings and accepts a decimal comma', () => {
  const { data } = parseForm({ shotCounts: ['8', ' 6 '], scoringMethod: 'virginia', highHitFactor: '10,9141' })
  expect(data).toMatchObject({
    expectedShotCount: 14,
    course: { stringShotCounts: [8, 6], scoringMethod: 'virginia', steelCount: 0, highHitFactor: 10.9141 }
  })
})

it.each(BUILT_IN_DRILLS)('returns the fields of an unedited $name', drill => {
  expect({ builtInKey: drill.builtInKey, ...parseForm({ name: drill.name }, { drill }).data }).toMatchObject(drill)
})

it.each([
  [{ shotCounts: [''] }, 'shotCounts.0', 'setup.integerRange'],
  [{ shotCounts: ['6', '2.5'] }, 'shotCounts.1', 'setup.integerRange'],
  [{ shotCounts: ['60', '41'] }, 'shotCounts.1', 'drills.tooManyShots'],
  [{ steelCount: '7' }, 'steelCount', 'drills.tooMuchSteel'],
  [{ highHitFactor: '0' }, 'highHitFactor', 'drills.highHitFactorRange'],
  [{ distance: 'far' }, 'distance', 'drills.optionalIntegerRange']
])('refuses %j at %s with %s', (changes, path, message) => {
  expect(parseForm(changes).error.issues.map(issue => [issue.path.join('.'), issue.message])).toEqual([[path, message]])
})

it('accepts an edit of either of two drills with one name, but not a third drill of that name', () => {
  const drills = ['first', 'second'].map(id => ({ id, name: 'Stage', description: '' }))
  expect([...drills, undefined].map(drill => parseForm({}, { drill, drills }).success)).toEqual([true, true, false])
})
