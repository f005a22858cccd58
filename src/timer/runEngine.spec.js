import fc from 'fast-check'

import { createImpulse, createTone, getSampleCount, mixSignal, splitIntoBuffers } from '../../test/signals/index.js'
import { formatSeconds } from '../tools/time.js'
import { createRunEngine } from './runEngine.js'
import { PAR_TONE, START_TONE } from './tones.js'

const REQUEST_MS = 600
const DEFAULT_SCENE = { sampleRate: 16_000, beepDelayMs: 100, isBeepAudible: true, shotTimesMs: [], extraSounds: [] }

const createSound = options => options.frequencyHz ? createTone(options) : createImpulse(options)

/**
 * Renders and analyzes a run. Times in `scene` count from the beep; `extraSounds` holds `[timeMs, tone or impulse
 * options]`.
 */
function analyzeScene (scene, options = {}) {
  const { sampleRate, beepDelayMs, isBeepAudible, shotTimesMs, extraSounds, stopMs } = { ...DEFAULT_SCENE, ...scene }
  const { bufferLength = sampleRate / 10, durationMs = (shotTimesMs.at(-1) ?? 0) + 1500 } = scene
  const beepMs = REQUEST_MS + beepDelayMs
  const sounds = [...isBeepAudible ? [[0, START_TONE]] : [], ...shotTimesMs.map(timeMs => [timeMs, {}]), ...extraSounds]
    .map(([timeMs, sound]) => ({ startMs: beepMs + timeMs, samples: createSound({ sampleRate, ...sound }) }))

  const engine = createRunEngine({ sampleRate, mode: 'live', sensitivity: 5, shotMode: 'multi', ...options })
  engine.setBeepRequest(getSampleCount(REQUEST_MS, sampleRate))
  splitIntoBuffers(mixSignal({ sampleRate, durationMs: beepMs + durationMs, sounds }), bufferLength).forEach(
    engine.processSamples
  )
  if (stopMs !== undefined) engine.setStop(getSampleCount(beepMs + stopMs, sampleRate))
  const hasEnded = engine.hasEnded()
  engine.endStream()
  const result = engine.getResult()
  return result && { ...result, hasEnded, times: result.shots.map(shot => formatSeconds(shot.timeMs)) }
}

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  const sceneArbitrary = fc.record({
    beepDelayMs: fc.integer({ min: 0, max: 400 }),
    shotTimesMs: fc
      .array(fc.integer({ min: 130, max: 500 }), { maxLength: 5 })
      .map(splitsMs =>
        splitsMs.map((_, index) => splitsMs.slice(0, index + 1).reduce((sumMs, splitMs) => sumMs + splitMs, 300))
      )
  })

  test('every shot is within 3 ms of its true time at any speaker latency', () => {
    fc.assert(fc.property(sceneArbitrary, scene => {
      const { shots, latencyMs } = analyzeScene({ ...scene, sampleRate })
      expect(shots).toHaveLength(scene.shotTimesMs.length)
      shots.forEach((shot, index) => expect(Math.abs(shot.timeMs - scene.shotTimesMs[index])).toBeLessThanOrEqual(3))
      expect(Math.abs(latencyMs - scene.beepDelayMs)).toBeLessThanOrEqual(3)
    }), { seed: sampleRate, numRuns: 10 })
  })

  test('the result does not depend on buffer size', () => {
    const bufferLengthArbitrary = fc.oneof(fc.integer({ min: 7, max: 500 }), fc.integer({ min: 500, max: 200_000 }))
    fc.assert(fc.property(sceneArbitrary, fc.boolean(), fc.constantFrom('single', 'multi'), bufferLengthArbitrary,
      (baseScene, isBeepAudible, shotMode, bufferLength) => {
        const scene = { ...baseScene, sampleRate, isBeepAudible, extraSounds: [[1400, { peakDb: -25 }]] }
        expect(analyzeScene({ ...scene, bufferLength }, { shotMode })).toEqual(analyzeScene(scene, { shotMode }))
      }), { seed: sampleRate, numRuns: 10 })
  })
})

describe('time zero', () => {
  test('masks 350 ms from the beep', () => {
    expect(analyzeScene({ shotTimesMs: [330, 900] }).times).toEqual(['0.90'])
    expect(analyzeScene({ shotTimesMs: [360, 900] }).times).toEqual(['0.36', '0.90'])
  })

  test('ignores a tone of the same frequency during the start delay', () => {
    expect(analyzeScene({ shotTimesMs: [900], extraSounds: [[-550, START_TONE]] })).toMatchObject({
      times: ['0.90'],
      isStartEstimated: false
    })
  })

  test('is the request plus latencyMs if no beep is detected, and shots during the search are kept', () => {
    const result = analyzeScene(
      { isBeepAudible: false, beepDelayMs: 180, shotTimesMs: [450, 700, 1500] },
      { latencyMs: 180 }
    )
    expect(result).toMatchObject({ times: ['0.45', '0.70', '1.50'], isStartEstimated: true, latencyMs: null })
  })

  test('is detected only within 900 ms of the beep request', () => {
    expect([880, 920].map(beepDelayMs => analyzeScene({ beepDelayMs }).isStartEstimated)).toEqual([false, true])
  })
})

describe('a run ends', () => {
  test('on the first shot in Single Shot', () => {
    expect(analyzeScene({ shotTimesMs: [900, 990, 1200] }, { shotMode: 'single' })).toMatchObject({
      times: ['0.90'],
      hasEnded: true
    })
  })

  test('after 10 s of silence, and not before', () => {
    expect(analyzeScene({ shotTimesMs: [500, 10_480, 20_500] })).toMatchObject({
      times: ['0.50', '10.48'],
      hasEnded: true
    })
  })

  test('at 120 s without a shot, with an envelope of at most 600 levels', () => {
    const result = analyzeScene({ durationMs: 120_200 }, { shotMode: 'single' })
    expect(result).toMatchObject({ times: [], endMs: 120_000, hasEnded: true, envelope: { binMs: 200 } })
    expect(result.envelope.levels).toHaveLength(600)
  })

  test('at 100 shots', () => {
    const { times, hasEnded } = analyzeScene({
      shotTimesMs: Array.from({ length: 103 }, (_, index) => 500 + 150 * index)
    })
    expect([times.length, times.at(-1), hasEnded]).toEqual([100, '15.35', true])
  })

  test.each([
    [{}, 3],
    [{ isAutoStopEnabled: true }, 2],
    [{ isRepetition: true }, 3],
    [{ isRepetition: true, mode: 'dry' }, 2]
  ])('at the expected count of 2 only where no make-up shot can follow: %j keeps %i shots', (options, shotCount) => {
    expect(analyzeScene({ shotTimesMs: [800, 1100, 1400] }, { expectedShotCount: 2, ...options }).shots).toHaveLength(
      shotCount
    )
  })

  test.each([
    [2, 13_500],
    [null, 20_500]
  ])('in a live repetition of %s expected shots at %i ms, after a 9.5 s reload', (expectedShotCount, endMs) => {
    const result = analyzeScene(
      { shotTimesMs: [1000, 10_500], durationMs: 21_000 },
      { isRepetition: true, expectedShotCount, parMs: 2000 }
    )
    expect(result).toMatchObject({ times: ['1.00', '10.50'], endMs: expect.closeTo(endMs, -1), hasEnded: true })
  })
})

describe('Stop', () => {
  test('removes an impulse after the cut that was already reported, in Single Shot too', () => {
    expect(analyzeScene({ shotTimesMs: [800, 2000], stopMs: 1970 }).times).toEqual(['0.80'])
    expect(
      analyzeScene({ shotTimesMs: [2000], durationMs: 2100, stopMs: 1970 }, { shotMode: 'single' }).times
    ).toEqual([])
  })

  test('between the request and the beep discards the run', () => {
    expect(analyzeScene({ beepDelayMs: 400, stopMs: -100 })).toBeNull()
    expect(analyzeScene({ beepDelayMs: 400, stopMs: -100, isBeepAudible: false })).toBeNull()
  })
})

test('detects a shot during the par tone, and not the tone itself', () => {
  const options = { parMs: 1250, mode: 'dry', sensitivity: 10 }
  expect(analyzeScene({ extraSounds: [[1250, PAR_TONE]], durationMs: 2500 }, options).times).toEqual([])
  expect(analyzeScene({ extraSounds: [[1250, PAR_TONE]], shotTimesMs: [1330] }, options).times).toEqual(['1.33'])
})

test('ignores holster noise before minFirstShotMs', () => {
  expect(analyzeScene({ shotTimesMs: [480, 1100] }, { minFirstShotMs: 700 }).times).toEqual(['1.10'])
})

test('a shot in the last milliseconds of an interrupted stream is kept', () => {
  expect(analyzeScene({ shotTimesMs: [800, 1200], durationMs: 1215 }).times).toEqual(['0.80', '1.20'])
})

test('the envelope starts at the beep, shows each shot at its level and omits the final silence', () => {
  const { envelope: { binMs, levels } } = analyzeScene({ shotTimesMs: [1003], durationMs: 12_000 })
  const getLevelDb = timeMs => Math.round(levels[timeMs / binMs] / 255 * 60 - 60)
  expect([0, 200, 600, 1000].map(getLevelDb)).toEqual([-12, -12, -60, -6])
  expect(levels.length * binMs).toBe(2000)
})

test('an impulse just under the threshold is a candidate, not a shot', () => {
  const { times, envelope } = analyzeScene({
    shotTimesMs: [800],
    extraSounds: [[2000, { peakDb: -25 }]],
    durationMs: 5000
  })
  expect(times).toEqual(['0.80'])
  expect(envelope.candidates.map(({ timeMs, peakDb }) => [formatSeconds(timeMs), Math.round(peakDb)])).toEqual([
    ['2.00', -25]
  ])
})
