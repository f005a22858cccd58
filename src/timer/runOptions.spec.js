import { LIMITS, timerSetupSchema } from '@beepmark/protocol'

import { getRepetitionParMs, planRun } from './runOptions.js'

const createOptions = (setup, settings) => planRun({
  session: { mode: 'live', setup: timerSetupSchema.parse(setup) },
  settings: { delayMinMs: 0, delayMaxMs: 0, beepLatencyMs: null, ...settings },
  repetitionIndex: 0
}).options

test('startDelayMs takes every integer value of its inclusive range', () => {
  const delaysMs = Array.from(
    { length: 200 },
    () => createOptions({}, { delayMinMs: 1500, delayMaxMs: 1502 }).startDelayMs
  )
  expect(new Set(delaysMs)).toEqual(new Set([1500, 1501, 1502]))
})

test('the assumed latency is 100 ms until one has been measured', () => {
  expect([null, 0, 240].map(beepLatencyMs => createOptions({}, { beepLatencyMs }).latencyMs)).toEqual([100, 0, 240])
})

test('isParOnly has no effect without parMs, so shots are still timed', () => {
  expect(createOptions({ isParOnly: true }).isParOnly).toBe(false)
})

test('parStepMs is applied within LIMITS.minParMs and LIMITS.maxParMs', () => {
  expect([0, 1, 50].map(index => getRepetitionParMs({ parMs: 1000, parStepMs: -100 }, index))).toEqual([
    1000,
    900,
    LIMITS.minParMs
  ])
  expect(getRepetitionParMs({ parMs: 59_000, parStepMs: 1000 }, 5)).toBe(LIMITS.maxParMs)
})
