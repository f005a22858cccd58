import { Buffer } from 'node:buffer'
import { readdirSync } from 'node:fs'
import { setImmediate as flushEvents } from 'node:timers/promises'

import { audioDevice, fileSystem } from '../../test/phone/nativeModules/index.js'
import { createAudioSession } from './audioSession.js'
import { createMicrophone } from './microphone.js'
import { createTonePlayer } from './tonePlayer.js'

const WAV_BYTES = Buffer.from('RIFF\x00\xFF\x80\x01WAVE', 'latin1')

describe('tonePlayer', () => {
  let microphone, tonePlayer

  beforeEach(() => {
    const audioSession = createAudioSession()
    microphone = createMicrophone(audioSession)
    tonePlayer = createTonePlayer(audioSession)
  })

  it('plays in silent mode without microphone permission, as the test beep does', async () => {
    audioDevice.permission = { status: 'denied', canAskAgain: false }

    await (await tonePlayer.load(WAV_BYTES)).play(0.6)

    expect(audioDevice.playbacks).toEqual([{ volume: 0.6, wavBytes: WAV_BYTES }])
    expect(audioDevice.audioMode).toMatchObject({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
  })

  it.each([
    ['before', async () => [await tonePlayer.load(WAV_BYTES), await microphone.open(() => {})]],
    ['after', async () => [await microphone.open(() => {}), await tonePlayer.load(WAV_BYTES)].reverse()],
    ['while', () => Promise.all([tonePlayer.load(WAV_BYTES), microphone.open(() => {})])]
  ])('leaves capture running when loaded %s the microphone opens', async (order, prepareAudio) => {
    const [tone] = await prepareAudio()

    await tone.play(1)
    audioDevice.players[0].finishPlayback()

    expect(audioDevice.playbacks).toHaveLength(1)
    expect(audioDevice.isCapturing()).toBe(true)
  })

  it('sets the audio mode again after a failure, such as during a call', async () => {
    globalThis.expo.modules.ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('Insufficient priority'))

    await expect(tonePlayer.load(WAV_BYTES)).rejects.toThrow('Insufficient priority')
    await tonePlayer.load(WAV_BYTES)

    expect(audioDevice.audioMode).not.toBeNull()
  })

  it('rewinds a finished tone, which the native players do not', async () => {
    const tone = await tonePlayer.load(WAV_BYTES)
    await tone.play(1)
    audioDevice.players[0].finishPlayback()

    await tone.play(0.5)

    expect(audioDevice.playbacks.map(({ volume }) => volume)).toEqual([1, 0.5])
  })

  it.each(['stop', 'release'])('does not start when %s is called during the rewind', async methodName => {
    const tone = await tonePlayer.load(WAV_BYTES)

    const playback = tone.play(1)
    tone[methodName]()
    await playback

    expect(audioDevice.players[0].playing).toBe(false)
  })

  it('stays silent when the library resumes a stopped tone after an interruption', async () => {
    const tone = await tonePlayer.load(WAV_BYTES)
    await tone.play(1)

    tone.stop()
    audioDevice.players[0].play()

    expect(audioDevice.playbacks).toHaveLength(1)
  })

  it('releases the player and its file, and ignores later calls to stop and release', async () => {
    const tone = await tonePlayer.load(WAV_BYTES)

    tone.release()
    tone.stop()
    tone.release()
    await flushEvents()

    expect(audioDevice.players[0].isReleased).toBe(true)
    expect(readdirSync(fileSystem.temporaryDirectory)).toEqual([])
  })

  it('rejects and releases the player when the file cannot be decoded', async () => {
    await expect(tonePlayer.load(Uint8Array.of(1, 2, 3))).rejects.toThrow('Source error')

    expect(audioDevice.players[0].isReleased).toBe(true)
  })
})
