import { createAudioTestStore } from '../../../../test/fakes/testTimer.js'
import { openMicrophoneStream } from './microphoneStream.js'

test('reports no interruption when a stalled thread runs the timeout before its queued buffers', async () => {
  const { advanceTime, platform } = await createAudioTestStore()
  const open = jest.fn(async () => ({ close () {} }))
  const timers = { setTimeout: jest.fn(), clearTimeout () {} }
  const onInterruption = jest.fn()
  openMicrophoneStream(
    { ...platform, timers, microphone: { ...platform.microphone, open } },
    { onStatusChange () {}, onLevel () {}, onBuffer () {}, onInterruption }
  )
  await advanceTime(0)
  const runTimer = () => timers.setTimeout.mock.lastCall[0]()

  for (let stallCount = 0; stallCount < 3; stallCount++) {
    await advanceTime(2000)
    runTimer()
    open.mock.lastCall[0]({ samples: new Float32Array(32_000).fill(0.001), sampleRate: 16_000 })
  }
  expect(onInterruption).not.toHaveBeenCalled()

  await advanceTime(2000)
  runTimer()
  runTimer()
  expect(onInterruption).toHaveBeenCalledWith('noAudio')
})
