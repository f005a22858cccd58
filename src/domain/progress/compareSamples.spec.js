import { compareSamples } from './compareSamples.js'
import { isSignificant } from './significance.js'

const createSamples = (values, runCount = 10) => values.map((value, day) => ({ day, runCount, value }))
const BASELINE = createSamples([1500, 1540, 1460, 1500])

test.each([
  ['a gain beyond the noise', [1300, 1340, 1260], { status: 'faster', difference: -200 }],
  ['a loss beyond the noise', [1700, 1740, 1660], { status: 'slower', difference: 200 }],
  ['a difference within the noise', [1480, 1520, 1440], { status: 'unchanged', difference: -20 }],
  ['a difference that one more day would confirm', [1370, 1410, 1330], { status: 'undecided', missingRunCount: 10 }],
  ['no runs', [], { status: 'undecided', value: null, missingRunCount: 5 }]
])('compareSamples classifies %s', (description, values, expected) => {
  expect(compareSamples(createSamples(values), BASELINE)).toMatchObject(expected)
})

test('any number of runs on one day per group is undecided, unless other groups give the noise', () => {
  const [samples, baseline] = [1200, 1500].map(value => [...createSamples([value], 50), ...createSamples([value], 50)])
  expect(compareSamples(samples, baseline).status).toBe('undecided')
  expect(compareSamples(samples, baseline, { otherGroups: [BASELINE, BASELINE] }).status).toBe('faster')
})

test('a baseline of four runs is not compared', () => {
  expect(compareSamples(BASELINE, createSamples([900, 900], 2)).status).toBe('noBaseline')
})

test('hit factors are higher or lower, and may be zero', () => {
  expect(compareSamples(createSamples([6, 6.1, 5.9]), createSamples([0, 0]), { isTime: false }))
    .toMatchObject({ status: 'higher', difference: 6 })
})

// Student's t at two-sided p = 0.005 and p = 0.002.
test.each([[5, 4.773, 5.893], [10, 3.581, 4.144], [30, 3.03, 3.385]])(
  'with %i degrees of freedom the critical value lies between %f and %f',
  (degreesOfFreedom, ...bounds) => {
    expect(bounds.map(bound => isSignificant(bound, degreesOfFreedom))).toEqual([false, true])
  }
)
