import { createAudioTestStore, createTestTimer } from '../../../../test/fakes/testTimer.js'
import { createMuteDetector } from '../../../timer/index.js'
import { openMicrophoneStream } from './microphoneStream.js'
import { openTimer } from './openTimer.js'

test('reports no interruption when a stalled thread runs the timeout before its queued buffers', async () => {
  const { advanceTime, platform } = await createAudioTestStore()
  const open = jest.fn(async () => ({ close () {} }))
  const timers = { setTimeout: jest.fn(), clearTimeout () {} }
  const onInterruption = jest.fn()
  openMicrophoneStream(
    { ...platform, timers, microphone: { ...platform.microphone, open } },
    { muteDetector: createMuteDetector(), onStatusChange () {}, onLevel () {}, onBuffer () {}, onInterruption }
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

test('a noise gate that one Timer has detected does not mute the next Timer', async () => {
  const { advanceTime, audio, controller, dispatch, statuses } = await createTestTimer({ inputState: 'zeros' })
  for (const [inputState, durationMs] of [['zeros', 1000], ['normal', 200], ['zeros', 5000]]) {
    audio.inputState = inputState
    await advanceTime(durationMs)
  }
  expect(statuses).toEqual(['open', 'muted', 'open'])
  controller.close()

  const onStatusChange = jest.fn()
  dispatch(openTimer({ onStatusChange, onLevel () {} }))
  await advanceTime(5000)
  expect(onStatusChange.mock.calls).toEqual([['open']])
})
