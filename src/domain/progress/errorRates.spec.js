import { mean } from 'd3-array'

import { SCHEDULES, hasSignificantResult, measureRate } from '../../../test/stats/simulatedShooter.js'
import { PART_NAMES } from './findWeakness.js'

test('the false-positive rate without a gain or a weakness is at most 5%', () => {
  const shooters = [
    SCHEDULES['twice a month'],
    { ...SCHEDULES['twice a month'], parts: ['firstShot', 'split'] },
    { ...SCHEDULES.weekly, isMixed: true }
  ]
  expect(mean(shooters, options => measureRate(200, options, hasSignificantResult))).toBeLessThanOrEqual(0.05)
})

test.each(PART_NAMES)('a simulated weakness of 400 ms in %s has a detection rate of at least 80%', weakPart => {
  const options = { ...SCHEDULES.weekly, weakPart, weaknessMs: 400 }
  expect(measureRate(30, options, page => page.weakness.part === weakPart)).toBeGreaterThanOrEqual(0.8)
})

test('a simulated gain of 15% in the total has a detection rate of at least 80%', () => {
  const isTotalFaster = page => page.changes.at(-1).status === 'faster'
  expect(measureRate(30, { ...SCHEDULES.weekly, gain: 0.15 }, isTotalFaster)).toBeGreaterThanOrEqual(0.8)
})
