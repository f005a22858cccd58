import { i18n } from '../../../i18n/index.js'
import { createManualRunSchema, getManualRunValues } from './manualRunForm.js'

function parseForm (values) {
  const { data, error } = createManualRunSchema(i18n.t).safeParse({ ...getManualRunValues(null), ...values })
  return data ?? error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`)
}

it.each([
  [{ firstShot: '.9', total: '1,25' }, { firstShotMs: 900, totalMs: 1250 }],
  [{ firstShot: '1.1', total: '1.1' }, { firstShotMs: 1100, totalMs: 1100 }],
  [{ total: '6.5' }, { firstShotMs: null, totalMs: 6500 }],
  [{ entryType: 'shots', shots: ['1,2', '', '1.45', ' '] }, { shotTimesMs: [1200, 1450] }]
])('reads %j', (values, expectedTimes) => {
  expect(parseForm(values)).toEqual(expectedTimes)
})

it.each([
  [{}, 'firstShot: Enter at least one time.'],
  [{ total: '99999' }, 'total: Enter a time from 0.01 to 120.00 seconds.'],
  [{ firstShot: '2', total: '1.5' }, 'total: The total can’t be shorter than the first shot.'],
  [
    { entryType: 'shots', shots: ['1.20', '0.25'] },
    'shots.1: Enter the time from the beep, later than the shot before.'
  ]
])('reports the error of %j on its field', (values, expectedError) => {
  expect(parseForm(values)).toEqual([expectedError])
})
