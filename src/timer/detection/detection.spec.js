import fc from 'fast-check'

import {
  IMPULSE_GENERATORS,
  createDampedSine,
  createImpulse,
  createNoise,
  createReverberantShot,
  createTone,
  createVowel,
  createWind,
  mixSignal,
  normalizePeak
} from '../../../test/signals/index.js'
import { timeSounds } from '../../../test/signals/timeSounds.js'
import { MAX_DETECTION_LATENCY_MS, REFRACTORY_MS, getThresholdDb } from './index.js'

const createRange = (min, max) => fc.integer({ min, max })
const sampleRateArbitrary = fc.constantFrom(16_000, 44_100, 48_000)
const seedArbitrary = createRange(1, 10_000)
const settingsArbitrary = fc.record({
  sampleRate: sampleRateArbitrary,
  mode: fc.constantFrom('live', 'dry'),
  sensitivity: createRange(1, 10),
  seed: seedArbitrary
})

const shapeArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(IMPULSE_GENERATORS)),
  size: createRange(1, 25)
})

/** Returns an impulse whose peak is `excessDb` above the threshold, but below full scale. */
function createShape ({ kind, size }, { sampleRate, sensitivity, seed }, excessDb) {
  return IMPULSE_GENERATORS[kind]({
    size,
    sampleRate,
    seed,
    peakDb: Math.min(-0.5, getThresholdDb(sensitivity) + excessDb)
  })
}

function checkProperty (...args) {
  fc.assert(fc.property(...args), { seed: 5, numRuns: 30 })
}

test('the threshold ranges from -6 dBFS at sensitivity 1 to -42 dBFS at 10', () => {
  expect([1, 5, 10].map(getThresholdDb)).toEqual([-6, -22, -42])
})

describe('an impulse of any shape', () => {
  test('is detected once above the threshold, with its onset and peakDb, within the latency limit', () => {
    checkProperty(settingsArbitrary, shapeArbitrary, createRange(2, 30), (settings, shape, excessDb) => {
      const sounds = [[200.4, createShape(shape, settings, excessDb)]]
      const { shots, firstReportMs } = timeSounds(sounds, { ...settings, bufferLength: 16 })
      expect(shots).toHaveLength(1)
      const [{ timeMs, peakDb }] = shots
      expect(Math.abs(timeMs - 200.4)).toBeLessThan(1)
      expect(Math.abs(peakDb - Math.min(-0.5, getThresholdDb(settings.sensitivity) + excessDb))).toBeLessThan(1)
      expect(firstReportMs - timeMs).toBeLessThanOrEqual(MAX_DETECTION_LATENCY_MS)
    })
  })

  test('is a shot 0.1 dB above the threshold, a near miss 0.1 dB below it, and omitted 7 dB below it', () => {
    checkProperty(settingsArbitrary, shapeArbitrary, (settings, shape) => {
      const counts = [0.1, -0.1, -7]
        .map(excessDb =>
          timeSounds([[100, createShape(shape, settings, excessDb)]], { ...settings, noiseDb: -Infinity })
        )
        .map(({ shots, envelope }) => [shots.length, envelope.candidates.length])
      expect(counts).toEqual([[1, 0], [0, 1], [0, 0]])
    })
  })

  test('is in shots or ignoredSounds, regardless of the peakDb of the previous shot', () => {
    checkProperty(settingsArbitrary, shapeArbitrary, (settings, shape) => {
      const sounds = [[50, createImpulse({ ...settings, peakDb: 12 })], [1100, createShape(shape, settings, 2)]]
      const { shotTimesMs, ignoredTimesMs } = timeSounds(sounds, settings)
      expect([...shotTimesMs, ...ignoredTimesMs]).toEqual([50, 1100])
    })
  })

  test('keeps its onset time after an impulse below the threshold', () => {
    checkProperty(settingsArbitrary, shapeArbitrary, createRange(50, 150), (settings, shape, leadMs) => {
      const sounds = [
        [300 - leadMs, createShape({ kind: 'clap', size: 3 }, settings, -3)],
        [300, createShape(shape, settings, 3)]
      ]
      expect(timeSounds(sounds, settings).shotTimesMs).toEqual([300])
    })
  })

  test('is rejected inside the refractory window of an impulse with equal peakDb', () => {
    checkProperty(
      settingsArbitrary,
      shapeArbitrary,
      createRange(1, 40),
      createRange(4, 30),
      (settings, shape, remainingMs, excessDb) => {
        const firstImpulse = createShape(shape, { ...settings, seed: settings.seed + 1 }, excessDb)
        const sounds = [
          [100, firstImpulse],
          [100 + REFRACTORY_MS[settings.mode] - remainingMs, createShape(shape, settings, excessDb)]
        ]
        expect(timeSounds(sounds, settings).shotTimesMs).toEqual([100])
      }
    )
  })

  test('is detected just outside the refractory window of an impulse with equal peakDb', () => {
    checkProperty(
      settingsArbitrary,
      shapeArbitrary,
      createRange(1, 60),
      createRange(2, 40),
      (settings, shape, delayMs, excessDb) => {
        const secondImpulse = createShape(shape, { ...settings, seed: settings.seed + 1 }, excessDb)
        const sounds = [
          [100, createShape(shape, settings, excessDb)],
          [100 + REFRACTORY_MS[settings.mode] + delayMs, secondImpulse]
        ]
        expect(timeSounds(sounds, settings).shotTimesMs).toHaveLength(2)
      }
    )
  })
})

test('the result does not depend on buffer size', () => {
  checkProperty(
    settingsArbitrary,
    fc.oneof(createRange(5, 100), createRange(100, 50_000)),
    (settings, bufferLength) => {
      const sounds = [
        [50, 12],
        [270, -2],
        [480, 20]
      ].map(([startMs, excessDb]) => [startMs, createShape({ kind: 'clap', size: 5 }, settings, excessDb)])
      function detectWith (options) {
        const { shots, ignoredSounds } = timeSounds(sounds, { ...settings, ...options, parMs: 400 })
        return { shots, ignoredSounds }
      }
      expect(detectWith({ bufferLength })).toEqual(detectWith({}))
    }
  )
})

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  const createClap = (peakDb, seed) => createImpulse({ sampleRate, peakDb, seed })
  const getShotTimes = (sounds, options) => timeSounds(sounds, { sampleRate, ...options }).shotTimesMs

  test.each([-6, 6, 15])('detects six shots at %i dBFS in long reverberation', peakDb => {
    const timesMs = [100, 280, 430, 540, 900, 1030]
    const sounds = timesMs.map(timeMs => [
      timeMs,
      createReverberantShot({ sampleRate, peakDb, rt60Ms: 1200, seed: timeMs })
    ])
    expect(getShotTimes(sounds)).toEqual(timesMs)
  })

  test.each([
    [90, -10],
    [120, -10],
    [140, -12],
    [220, -15]
  ])('an echo after %i ms at %i dB is not a shot', (delayMs, gainDb) => {
    expect(
      getShotTimes([
        [100, createClap(-1)],
        [100 + delayMs, createClap(gainDb - 1)],
        [500, createClap(-1)]
      ])
    ).toEqual([100, 500])
  })

  test('lists an echo in ignoredSounds when both it and its shot clip', () => {
    const createBlast = peakDb => createDampedSine({ sampleRate, peakDb, frequencyHz: 700 })
    expect(timeSounds([[100, createBlast(18)], [250, createBlast(3)]], { sampleRate }))
      .toMatchObject({ shots: [{ peakDb: 0 }], ignoredSounds: [{ peakDb: 0 }] })
  })

  test('detects the same shots if the input clips below full scale', () => {
    const timesMs = [100, 280, 430]
    const sounds = timesMs.map(startMs => ({
      startMs,
      samples: createReverberantShot({ sampleRate, peakDb: 20, rt60Ms: 1500, tailDb: -3 })
    }))
    expect(getShotTimes([[0, normalizePeak(mixSignal({ sampleRate, durationMs: 1200, sounds }), -4)]])).toEqual(timesMs)
  })

  test('detects a distant shot without decay at 14 dB above the noise floor', () => {
    const shot = createNoise({ sampleRate, durationMs: 80, peakDb: -32, seed: 3 })
    expect(getShotTimes([[1200, shot]], { sensitivity: 8, noiseDb: -46 })).toEqual([1200])
  })

  test('detects all claps whose peakDb differs by 12 dB', () => {
    const sounds = [-3, -15, -4, -16].map((peakDb, index) => [100 + 300 * index, createClap(peakDb, index)])
    expect(getShotTimes(sounds)).toEqual([100, 400, 700, 1000])
  })

  test('detects a dry-fire click 500 ms after a much louder impulse', () => {
    expect(
      getShotTimes(
        [
          [100, createClap(-3)],
          [600, createClap(-36)]
        ],
        { mode: 'dry', sensitivity: 10 }
      )
    ).toEqual([100, 600])
  })

  test('wind is not detected, masks no shot, and raises no impulse above the threshold', () => {
    const wind = createWind({ sampleRate, durationMs: 2000, peakDb: -4 })
    expect(getShotTimes([[0, wind], [800, createClap(-28)], [1300, createClap(-12)]])).toEqual([1300])
  })

  test.each(['live', 'dry'])('speech and tones are not shots in %s mode', mode => {
    const sounds = [
      createVowel({ sampleRate, pitchHz: 110, peakDb: -6 }),
      createVowel({ sampleRate, pitchHz: 230 }),
      createTone({ sampleRate, frequencyHz: 440, durationMs: 200 }),
      createTone({ sampleRate, frequencyHz: 2700, durationMs: 200, peakDb: 6 })
    ]
    expect(sounds.flatMap(samples => getShotTimes([[100, samples]], { mode, sensitivity: 10 }))).toEqual([])
  })

  test('the start and the end of a stream are not shots, but a clap at its first sample is', () => {
    expect(getShotTimes([], { noiseDb: -15, durationMs: 300 })).toEqual([])
    const truncatedWind = createWind({ sampleRate, durationMs: 1000, peakDb: -2 }).subarray(0, sampleRate / 2 + 7)
    expect(getShotTimes([[0, truncatedWind]], { noiseDb: -Infinity })).toEqual([])
    expect(getShotTimes([[0, createClap(-6)]])).toEqual([0])
  })
})
