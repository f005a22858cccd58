import { createMuteDetector } from './muteDetector.js'

// Each character is a 100 ms buffer: `n` has noise and `0` has only zeros.
test.each([
  ['zeros replace a continuous noise floor', `${'n'.repeat(15)}00000`, true],
  ['the microphone started with two empty buffers', `00${'n'.repeat(15)}00000`, true],
  ['the zeros are brief', `${'n'.repeat(15)}0000`, false],
  ['the stream never had a signal', '0'.repeat(50), false],
  ['a noise gate closes after a string of shots', `${'0'.repeat(20)}${'n'.repeat(40)}${'0'.repeat(20)}`, false]
])('when %s (%s), isMuted is %s', (description, buffers, isMuted) => {
  const detector = createMuteDetector({ sampleRate: 48_000 })
  for (const buffer of buffers) detector.addBuffer(4800, buffer === 'n' ? 0.001 : 0)
  expect(detector.isMuted()).toBe(isMuted)
})
