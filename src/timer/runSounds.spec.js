import { CLICK_RESONANCES_HZ, createClick, createImpulse, createReverberantShot } from '../../test/signals/index.js'
import { calibrateWithSounds, timeSounds } from '../../test/signals/timeSounds.js'
import { classifySounds } from './runSounds.js'

describe.each([16_000, 48_000])('at %i Hz', sampleRate => {
  const createBlast = (startMs, peakDb = -1) => [startMs, createImpulse({ sampleRate, peakDb, seed: startMs })]
  const createPart = (name, startMs, peakDb = -20) =>
    [startMs, createClick({ sampleRate, peakDb, resonancesHz: CLICK_RESONANCES_HZ[name], seed: startMs })]
  const timeLiveRun = (sounds, options) => timeSounds(sounds, { sampleRate, ...options })
  const timeDryRun = (sounds, options) => timeSounds(sounds, { sampleRate, mode: 'dry', ...options })

  describe('in live fire', () => {
    const drawSounds = [createBlast(800, -18), createBlast(1500)]
    const drawResult = { shotTimesMs: [1500], ignoredTimesMs: [800], needsShotConfirmation: false }
    const { profile } = calibrateWithSounds([200, 300, 400].map(timeMs => [createBlast(timeMs)]), { sampleRate })

    test.each([
      ['calibrated Single Shot', { shotMode: 'single', profile }],
      ['uncalibrated Single Shot', { shotMode: 'single' }],
      ['uncalibrated Multi Shot', {}]
    ])('%s ignores a draw of -18 dBFS before the shot', (_, options) => {
      expect(timeLiveRun(drawSounds, options)).toMatchObject(drawResult)
    })

    test('with referenceShots, the progress never reports the draw as a shot', () => {
      const referenceShots = timeLiveRun([createBlast(200)]).shots
      const result = timeLiveRun(drawSounds, { shotMode: 'single', referenceShots })
      expect(result).toMatchObject(drawResult)
      expect(result.firstReportMs).toBeGreaterThan(1500)
    })

    test('sets needsShotConfirmation if every sound is far weaker than referenceShots', () => {
      const referenceShots = timeLiveRun([createBlast(200, 10)]).shots
      expect(timeLiveRun([createBlast(500, -16)], { referenceShots }))
        .toMatchObject({ ignoredTimesMs: [500], needsShotConfirmation: true, isCalibrationMismatch: false })
    })

    test('detects a shot that is far stronger than referenceShots', () => {
      const referenceShots = timeLiveRun([createBlast(200, -18)]).shots
      expect(timeLiveRun([createBlast(500, 10)], { referenceShots }).shotTimesMs).toEqual([500])
    })

    test('ignores an echo with a delay of 600 ms and a gain of -15 dB', () => {
      expect(timeLiveRun([createBlast(1000), createBlast(1600, -16)]))
        .toMatchObject({ shotTimesMs: [1000], ignoredTimesMs: [1600] })
    })

    test('ignores a source 20 dB below the shots, even if both clip', () => {
      const sounds = [[200, 2], [900, 22], [1200, 22], [2200, 2]]
        .map(([timeMs, peakDb]) => [timeMs, createReverberantShot({ sampleRate, peakDb, rt60Ms: 400, seed: timeMs })])
      expect(timeLiveRun(sounds)).toMatchObject({ shotTimesMs: [900, 1200], ignoredTimesMs: [200, 2200] })
    })

    test('detects every shot of a sequence whose level decreases by 21 dB', () => {
      const sounds = Array.from({ length: 8 }, (_, index) => createBlast(200 + 400 * index, 3 - 3 * index))
      expect(timeLiveRun(sounds).shots).toHaveLength(8)
    })

    test('Single Shot reports its shot immediately, and ends earlier with a profile', () => {
      const results = [null, profile].map(profile =>
        timeLiveRun([createBlast(200)], { shotMode: 'single', profile, durationMs: 2000, bufferLength: 80 }))
      expect(results).toMatchObject([{ endMs: 1700, hasEnded: true }, { endMs: 400, hasEnded: true }])
      expect(Math.max(...results.map(result => result.firstReportMs))).toBeLessThanOrEqual(260)
    })
  })

  describe('in dry fire', () => {
    const drawSounds = [createPart('holster', 500), createPart('hammer', 1300), createPart('slide', 2100, -12)]
    const calibrationRuns = [200, 300, 400]
      .map(timeMs => [createPart('hammer', timeMs), createPart('slide', timeMs + 700, -12)])
    const { profile } = calibrateWithSounds(calibrationRuns, { sampleRate, mode: 'dry' })

    test.each([[null], [profile]])(
      'a take-up 60 ms before the hammer and a reset 140 ms after it are one shot',
      profile => {
        const sounds = [createPart('holster', 440, -35), createPart('hammer', 500), createPart('holster', 640, -24)]
        expect(timeDryRun(sounds, { shotMode: 'single', profile })).toMatchObject({
          shotTimesMs: [500],
          ignoredTimesMs: [],
          needsShotConfirmation: false
        })
      }
    )

    test('a profile accepts the click, and rejects a draw of equal level and a louder slide rack', () => {
      expect(timeDryRun(drawSounds, { profile })).toMatchObject({
        shotTimesMs: [1300],
        ignoredTimesMs: [500, 2100],
        needsShotConfirmation: false,
        isCalibrationMismatch: false
      })
    })

    test('sets isCalibrationMismatch if the profile matches no sound, except in a silent run', () => {
      expect(timeDryRun([createPart('holster', 500)], { profile }))
        .toMatchObject({ shots: [], ignoredTimesMs: [500], isCalibrationMismatch: true })
      expect(timeDryRun([], { profile }).isCalibrationMismatch).toBe(false)
    })

    test('uncalibrated Single Shot lists the sounds after the one that stopped it, and needs confirmation', () => {
      expect(timeDryRun(drawSounds, { shotMode: 'single' }))
        .toMatchObject({ shotTimesMs: [500], ignoredTimesMs: [1300, 2100], needsShotConfirmation: true })
    })

    test("a later profile finds the click among a run's stored sounds", () => {
      const sounds = JSON.parse(JSON.stringify(timeDryRun(drawSounds, { shotMode: 'single' }).sounds))
      expect(classifySounds(sounds, { mode: 'dry', shotMode: 'single', profile }))
        .toMatchObject({ shots: [{ timeMs: 1300 }], needsShotConfirmation: false })
    })

    test.each([
      [['hammer', 'hammer'], 2, false],
      [['hammer'], null, false],
      [['hammer', 'hammer'], null, true],
      [['hammer', 'hammer'], 1, true],
      [['hammer', 'slide'], 2, true],
      [['holster', 'hammer'], null, true]
    ])('uncalibrated sounds %j with expectedShotCount=%s give needsShotConfirmation=%s', (names, count, expected) => {
      const sounds = names.map((name, index) => createPart(name, 200 + 500 * index, name === 'hammer' ? -20 : -14))
      expect(timeDryRun(sounds, { expectedShotCount: count }).needsShotConfirmation).toBe(expected)
    })
  })
})
