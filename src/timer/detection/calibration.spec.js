import fc from 'fast-check'

import { createImpulse, mixSignal, splitIntoBuffers } from '../../../test/signals/index.js'
import { createCalibration, getThresholdDb } from './index.js'

const SAMPLE_RATE = 16_000
const INTERVAL_MS = 700

function calibrateWith (mode, peaksDb) {
  const sampleRate = SAMPLE_RATE
  const sounds = peaksDb.map((peakDb, index) => ({
    startMs: 100 + index * INTERVAL_MS,
    samples: createImpulse({ sampleRate, peakDb, seed: index })
  }))
  const calibration = createCalibration({ sampleRate, mode })
  splitIntoBuffers(
    mixSignal({ sampleRate, durationMs: 100 + peaksDb.length * INTERVAL_MS, sounds, noiseDb: -66 }),
    1600
  )
    .forEach(calibration.processSamples)
  return calibration.getResult()
}

test('the threshold lies at least 4 dB from both the shots and a neighbor 15 dB quieter, in any order', () => {
  const orderArbitrary = fc.shuffledSubarray([0, 0, 0, -15, -15, -15], { minLength: 6 })
  fc.assert(fc.property(fc.integer({ min: -25, max: 0 }), orderArbitrary, (shotDb, offsetsDb) => {
    const { sensitivity, reason } = calibrateWith('live', offsetsDb.map(offsetDb => shotDb + offsetDb))
    expect(reason).toBeNull()
    expect(getThresholdDb(sensitivity)).toBeLessThanOrEqual(shotDb - 4)
    expect(getThresholdDb(sensitivity)).toBeGreaterThanOrEqual(shotDb - 15 + 4)
  }), { seed: 6, numRuns: 12 })
})

test.each([
  ['live', [6, 9, 4], 2],
  ['dry', [-20, -24, -22], 8],
  ['dry', [-38, -36, -39], 10]
])('in quiet surroundings it leaves room for quieter shots: %s peaks of %j give %i', (mode, peaksDb, sensitivity) => {
  expect(calibrateWith(mode, peaksDb)).toEqual({ shotCount: 3, sensitivity, reason: null })
})

test.each([
  ['clicks are under the lowest threshold', 'dry', [-48, -46, -48]],
  ['a neighbor is as loud as the shooter', 'live', [-4, -5, -4, -5]]
])('no sensitivity works when %s', (_, mode, peaksDb) => {
  expect(calibrateWith(mode, peaksDb)).toEqual({ shotCount: 3, sensitivity: null, reason: 'noSeparation' })
})

test("a neighbor's shots do not complete the shooter's three", () => {
  expect(calibrateWith('live', [-19, -4, -19, -4, -19])).toEqual({
    shotCount: 2,
    sensitivity: null,
    reason: 'tooFewShots'
  })
})
