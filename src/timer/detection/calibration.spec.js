import { range } from 'd3-array'

import { CLICK_RESONANCES_HZ, createClick, createDampedSine, createImpulse } from '../../../test/signals/index.js'
import { calibrateWithSounds, timeSounds } from '../../../test/signals/timeSounds.js'
import { CALIBRATION_RUN_MS, getThresholdDb, updateProfile } from './index.js'

const sampleRate = 16_000
const DRY_OPTIONS = { sampleRate, mode: 'dry' }
const SHOT_TIMES_MS = [500, 600, 700]

const createBlast = (startMs, peakDb) => [startMs, createImpulse({ sampleRate, peakDb, seed: startMs })]
const createPart = (name, startMs, options) =>
  [startMs, createClick({ sampleRate, resonancesHz: CLICK_RESONANCES_HZ[name], seed: startMs, ...options })]
const createDryRun = (timeMs, options) =>
  [createPart('hammer', timeMs, options), createPart('slide', timeMs + 800, { peakDb: -12, ...options })]
const createDraw = options => [createPart('holster', 200, options), ...createDryRun(900, options)]
const getDrawTimes = profile => timeSounds(createDraw(), { ...DRY_OPTIONS, profile }).shotTimesMs

test('a calibration run ends automatically, regardless of the stop options', () => {
  const options = { ...DRY_OPTIONS, isCalibration: true, shotMode: 'single', durationMs: CALIBRATION_RUN_MS + 500 }
  expect(timeSounds(createDryRun(3000), options))
    .toMatchObject({ hasEnded: true, endMs: CALIBRATION_RUN_MS, shotTimesMs: [3000, 3800] })
})

test.each([0, -7, -13, -22])(
  'the threshold has a 4 dB margin to shots at %i dBFS and a source 15 dB lower',
  shotDb => {
    const runs = SHOT_TIMES_MS.map((timeMs, index) => [
      createBlast(timeMs, shotDb),
      createBlast(100 + 900 * index, shotDb - 15)
    ])
    const thresholdDb = getThresholdDb(calibrateWithSounds(runs, { sampleRate }).sensitivity)
    expect(thresholdDb).toBeLessThanOrEqual(shotDb - 4)
    expect(thresholdDb).toBeGreaterThanOrEqual(shotDb - 15 + 4)
  }
)

test.each([
  ['live', 6, 5],
  ['dry', -22, 10],
  ['dry', -38, 10]
])('without other sounds, %s shots at %i dBFS give sensitivity %i', (mode, peakDb, sensitivity) => {
  const runs = SHOT_TIMES_MS.map(timeMs => [createBlast(timeMs, peakDb)])
  expect(calibrateWithSounds(runs, { sampleRate, mode })).toMatchObject({ sensitivity, reason: null })
})

test.each([
  ['an extra click', [[...createDryRun(500), createPart('hammer', 2000)], createDryRun(600), createDryRun(700)]],
  [
    'one sound before the click',
    [[createPart('holster', 100), ...createDryRun(500)], createDryRun(600), createDryRun(700)]
  ],
  ['a run with only the rack', [createDryRun(500).slice(1), createDryRun(600), createDryRun(700)]],
  ['a slow take-up before every click', SHOT_TIMES_MS.map(timeMs =>
    [createPart('holster', timeMs - 300, { peakDb: -38 }), ...createDryRun(timeMs)])]
])('%s does not change the click in the profile', (_, runs) => {
  expect(getDrawTimes(calibrateWithSounds(runs, DRY_OPTIONS).profile)).toEqual([900])
})

test.each([
  ['tooFewShots', 'live', [[createBlast(500, -3)], [], []]],
  ['inconsistent', 'live', [[createBlast(500, 0)], [createBlast(500, -20)], [createBlast(600, -20)]]],
  ['inconsistent', 'dry', [[createBlast(500, -30)], [[500, createDampedSine({ sampleRate })]], []]],
  ['tooQuiet', 'dry', SHOT_TIMES_MS.map(timeMs => [createPart('hammer', timeMs, { peakDb: -44 })])]
])('it fails with reason=%s in %s mode', (reason, mode, runs) => {
  expect(calibrateWithSounds(runs, { sampleRate, mode, noiseDb: -70 })).toEqual({
    sensitivity: null,
    profile: null,
    reason
  })
})

test('a profile is unchanged by JSON, and applies at another sample rate', () => {
  const runs = SHOT_TIMES_MS.map(timeMs => createDryRun(timeMs, { sampleRate: 44_100 }))
  const { profile } = calibrateWithSounds(runs, { sampleRate: 44_100, mode: 'dry' })
  expect(JSON.parse(JSON.stringify(profile))).toStrictEqual(profile)
  expect(timeSounds(createDraw({ sampleRate: 48_000 }), { sampleRate: 48_000, mode: 'dry', profile }).shotTimesMs)
    .toEqual([900])
})

describe('updateProfile', () => {
  const [holster, hammer, slide] = timeSounds(createDraw({ seed: 2 }), DRY_OPTIONS).shots

  test('creates a profile from countedSounds, and returns null for removedSounds alone', () => {
    expect(getDrawTimes(updateProfile(null, { countedSounds: [hammer], removedSounds: [holster, slide] }))).toEqual([
      900
    ])
    expect(updateProfile(null, { removedSounds: [holster] })).toBeNull()
  })

  test('accepts a sound type after countedSounds, and rejects it after removedSounds', () => {
    const { profile } = calibrateWithSounds(SHOT_TIMES_MS.map(timeMs => createDryRun(timeMs)), DRY_OPTIONS)
    const extendedProfile = updateProfile(profile, { countedSounds: [holster] })
    expect(getDrawTimes(extendedProfile)).toEqual([200, 900])
    expect(getDrawTimes(updateProfile(extendedProfile, { removedSounds: [holster] }))).toEqual([900])
  })

  test('does not add a removed real shot to otherSounds', () => {
    const { profile } = calibrateWithSounds(SHOT_TIMES_MS.map(timeMs => createDryRun(timeMs)), DRY_OPTIONS)
    expect(updateProfile(profile, { removedSounds: [hammer] })).toEqual(profile)
  })

  test('keeps a profile under 40 kB', () => {
    const [sound] = timeSounds([createPart('hammer', 200, { sampleRate: 48_000 })], {
      sampleRate: 48_000,
      mode: 'dry'
    }).shots
    const sounds = range(200).map(index => ({ ...sound, features: { ...sound.features, energyDb: -10 * index } }))
    const profile = updateProfile(null, { countedSounds: sounds.slice(0, 100), removedSounds: sounds.slice(100) })
    expect(JSON.stringify(profile).length).toBeLessThan(40_000)
  })
})
