import { mean } from 'd3-array'

import { SCHEDULES, hasClaim, measureRate } from '../../../test/stats/simulatedShooter.js'
import { PART_NAMES } from './findWeakness.js'

test('an unchanged shooter without a weakness gets any claim in at most 1 log of 20', () => {
  const shooters = [
    SCHEDULES['twice a month'],
    { ...SCHEDULES['twice a month'], parts: ['firstShot', 'split'] },
    { ...SCHEDULES.weekly, isMixed: true }
  ]
  expect(mean(shooters, options => measureRate(200, options, hasClaim))).toBeLessThanOrEqual(0.05)
})

test.each(PART_NAMES)('a planted weakness of 400 ms in %s is named in at least 8 logs of 10', weakPart => {
  const options = { ...SCHEDULES.weekly, weakPart, weaknessMs: 400 }
  expect(measureRate(30, options, page => page.weakness.part === weakPart)).toBeGreaterThanOrEqual(0.8)
})

test('a gain of 15% is reported as a faster total in at least 8 logs of 10', () => {
  const isTotalFaster = page => page.changes.at(-1).status === 'faster'
  expect(measureRate(30, { ...SCHEDULES.weekly, gain: 0.15 }, isTotalFaster)).toBeGreaterThanOrEqual(0.8)
})
