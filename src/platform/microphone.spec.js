import { audioDevice } from '../../test/phone/nativeModules/index.js'
import { createAudioSession } from './audioSession.js'
import { createMicrophone } from './microphone.js'

describe('microphone', () => {
  let microphone

  beforeEach(() => {
    microphone = createMicrophone(createAudioSession())
  })

  it("delivers mono float samples with the event's sample rate, which can differ from the requested one", async () => {
    const onBuffer = jest.fn()
    await microphone.open(onBuffer)

    audioDevice.captureSamples(Float32Array.of(0.5, -0.25), 44100)

    expect(audioDevice.streams[0].options).toEqual({ sampleRate: 48000, channels: 1, encoding: 'float32' })
    expect(onBuffer.mock.calls).toEqual([[{ samples: Float32Array.of(0.5, -0.25), sampleRate: 44100 }]])
  })

  it('drops a buffer that was queued before close, and releases the stream once', async () => {
    const onBuffer = jest.fn()
    const stream = await microphone.open(onBuffer)

    stream.close()
    stream.close()
    audioDevice.streams[0].emit('audioStreamBuffer', { data: new ArrayBuffer(4), sampleRate: 48000 })

    expect(onBuffer).not.toHaveBeenCalled()
    expect(audioDevice.streams[0]).toMatchObject({ isCapturing: false, isReleased: true })
  })

  it('keeps a new stream capturing when the previous stream is closed after it opens', async () => {
    const onBuffer = jest.fn()
    const [previousStream] = await Promise.all([microphone.open(() => {}), microphone.open(onBuffer)])

    previousStream.close()
    audioDevice.captureSamples(new Float32Array(1))

    expect(onBuffer).toHaveBeenCalledTimes(1)
  })

  it('rejects without permission, releases the stream, and opens after a grant', async () => {
    audioDevice.permission = { status: 'undetermined', canAskAgain: true }
    await expect(microphone.open(() => {})).rejects.toThrow('permission')
    expect(audioDevice.streams[0].isReleased).toBe(true)

    expect(await microphone.requestPermission()).toBe('granted')
    await microphone.open(() => {})

    expect(audioDevice.isCapturing()).toBe(true)
  })

  it('reports a permanent denial', async () => {
    audioDevice.permission = { status: 'denied', canAskAgain: false }

    expect([await microphone.getPermission(), await microphone.requestPermission()]).toEqual(['denied', 'denied'])
  })

  it('reports an expired one-time grant as undetermined until the prompt is denied', async () => {
    audioDevice.permission = audioDevice.promptResponse = { status: 'denied', canAskAgain: true }

    expect(await microphone.getPermission()).toBe('undetermined')
    await microphone.requestPermission()
    expect(await microphone.getPermission()).toBe('denied')
  })
})
