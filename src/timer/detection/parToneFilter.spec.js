import { createImpulse, createTone, normalizePeak } from '../../../test/signals/index.js'
import { timeSounds } from '../../../test/signals/timeSounds.js'
import { PAR_TONE, START_TONE } from '../tones.js'

const PAR_MS = 400

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  const createParTone = (peakDb, fadeMs) => createTone({ ...PAR_TONE, sampleRate, peakDb, fadeMs })
  const createClick = peakDb => createImpulse({ sampleRate, peakDb })

  function getShotTimes (sounds, options) {
    return timeSounds(sounds, { sampleRate, mode: 'dry', parMs: PAR_MS, ...options }).shotTimesMs
  }

  test.each([
    [-35, 2],
    [-6, 2],
    [-6, 0.01],
    [3, 2],
    [12, 3]
  ])('the tone at %i dBFS with fades of %d ms is not a shot', (peakDb, fadeMs) => {
    expect(getShotTimes([[PAR_MS + 0.3, createParTone(peakDb, fadeMs)]])).toEqual([])
  })

  test.each([0.5, 1, 2, 4])('the tone from a loudspeaker that is overdriven %d times is not a shot', driveGain => {
    const getTimesAt = peakDb => getShotTimes([
      [PAR_MS, normalizePeak(createParTone(0).map(sample => Math.tanh(driveGain * sample)), peakDb)]
    ])
    expect([-25, -15, -7].flatMap(getTimesAt)).toEqual([])
  })

  test('detects a click 12 dB below the tone at any offset', () => {
    const timesMs = [-30, -10, 0, 10, 30, 100, 170, 190, 200, 210, 240].map(offsetMs => PAR_MS + offsetMs)
    expect(
      timesMs.flatMap(timeMs =>
        getShotTimes([
          [PAR_MS, createParTone(-6)],
          [timeMs, createClick(-18)]
        ])
      )
    ).toEqual(timesMs)
  })

  test.each([450, 500, 570])('detects a click 30 dB below the steady tone at %i ms', timeMs => {
    expect(getShotTimes([[PAR_MS, createParTone(-6)], [timeMs, createClick(-36)]])).toEqual([timeMs])
  })

  test('the tone does not raise a weak click above the threshold', () => {
    const getTimesAt = peakDb =>
      getShotTimes(
        [
          [PAR_MS, createParTone(-12)],
          [500, createClick(peakDb)]
        ],
        { sensitivity: 5 }
      )
    expect([-25, -20].map(getTimesAt)).toEqual([[], [500]])
  })

  test.each([-30, -12, 3])(
    'a start beep of %i dBFS that arrives after the start was estimated is not a shot',
    peakDb => {
      const sounds = [
        [850, createTone({ ...START_TONE, sampleRate, peakDb })],
        [850 + PAR_MS, createParTone(peakDb)]
      ]
      expect(getShotTimes(sounds, { isBeepMissing: true })).toEqual([])
    }
  )

  test.each([-30, 800])('with an estimated start, filters a tone offset by %i ms', errorMs => {
    const toneMs = PAR_MS + errorMs
    expect(
      getShotTimes(
        [
          [toneMs, createParTone(-6)],
          [toneMs + 100, createClick(-30)]
        ],
        { isBeepMissing: true }
      )
    ).toEqual([toneMs + 100])
  })
})
