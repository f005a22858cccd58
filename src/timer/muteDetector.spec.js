import { createMuteDetector } from './muteDetector.js'

// Each character is a 100 ms buffer: `n` has noise and `0` has only zeros.
test.each([
  ['zeros replace a continuous noise floor', `${'n'.repeat(15)}00000`, true],
  ['the microphone started with two empty buffers', `00${'n'.repeat(15)}00000`, true],
  ['the zeros are brief', `${'n'.repeat(15)}0000`, false],
  ['the stream opens during a call', '0'.repeat(5), true],
  ['a call has ended', `${'0'.repeat(20)}n`, false],
  ['a second call follows after 4 s', `${'0'.repeat(20)}${'n'.repeat(40)}00000`, true],
  ['a known noise gate closes after 4 s of shots', `00000nnn00000${'n'.repeat(40)}${'0'.repeat(20)}`, false]
])('when %s (%s), isMuted is %s', (description, buffers, isMuted) => {
  const detector = createMuteDetector()
  for (const buffer of buffers) detector.addBuffer(100, buffer === 'n' ? 0.001 : 0)
  expect(detector.isMuted()).toBe(isMuted)
})
