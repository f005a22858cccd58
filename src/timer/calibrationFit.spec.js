import { createImpulse } from '../../test/signals/index.js'
import { timeSounds } from '../../test/signals/timeSounds.js'
import { checkCalibrationFit, updateProfile } from './index.js'

const SAMPLE_RATE = 16_000

test.each([
  [{ expectedShotCount: 3 }, true],
  [{ expectedShotCount: 4 }, false],
  [{ expectedShotCount: 1 }, false],
  [{ expectedShotCount: null }, false],
  [{ expectedShotCount: 3, shotMode: 'single' }, false],
  [{ expectedShotCount: 3, profile: null }, false]
])('one counted shot of three equal sounds with %j gives isCalibrationMismatch=%s', (fields, expected) => {
  const sounds = [700, 1000, 1300].map(seed => [seed, createImpulse({ sampleRate: SAMPLE_RATE, seed })])
  const result = timeSounds(sounds, { sampleRate: SAMPLE_RATE })
  const shots = result.shots.slice(0, 1)
  const options = { mode: 'live', shotMode: 'multi', profile: updateProfile(null, { countedSounds: shots }), ...fields }
  expect(checkCalibrationFit({ ...result, shots }, options).isCalibrationMismatch).toBe(expected)
})
