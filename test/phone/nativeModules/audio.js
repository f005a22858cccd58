import { existsSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Platform } from 'react-native'

import { SharedObject } from './expoRuntime.js'

const createInitialState = () => ({
  permission: { status: 'granted', canAskAgain: true },
  promptResponse: { status: 'granted', canAskAgain: true },
  audioMode: null,
  isInputAvailable: true,
  streams: [],
  players: [],
  playbacks: []
})

/** The state of the audio hardware. `playbacks` lists each audible start of a player. */
export const audioDevice = {
  ...createInitialState(),
  isCapturing: () => audioDevice.streams.some(stream => stream.isCapturing),
  captureSamples (samples, sampleRate = 48000) {
    for (const stream of audioDevice.streams.filter(candidate => candidate.isCapturing)) {
      stream.emit('audioStreamBuffer', { data: samples.slice().buffer, sampleRate, channels: 1, timestamp: 0 })
    }
  }
}

beforeEach(() => {
  Object.assign(audioDevice, createInitialState())
})

// On iOS, deactivating or reconfiguring the shared audio session stops every engine without an event.
function interruptIosSession () {
  if (Platform.OS !== 'ios') return
  for (const stream of audioDevice.streams) stream.isCapturing = false
}

class AudioStream extends SharedObject {
  isCapturing = false

  constructor (options) {
    super()
    this.options = options
    audioDevice.streams.push(this)
  }

  async start () {
    await Promise.resolve()
    if (audioDevice.permission.status !== 'granted') throw new Error('Recording permission has not been granted')
    // As patched, iOS rejects a 0 Hz input format. Android rejects when AudioRecord cannot start.
    if (!audioDevice.isInputAvailable) throw new Error('The audio input is unavailable')
    this.isCapturing = true
    this.isStreaming = true
  }

  stop () {
    this.assertNotReleased()
    if (!this.isStreaming) return
    this.isCapturing = false
    this.isStreaming = false
    interruptIosSession()
  }
}

class AudioPlayer extends SharedObject {
  isLoaded = false
  isAtEnd = false
  playsWhenReady = false
  volume = 1

  constructor ({ uri }, updateInterval, keepsAudioSessionActive) {
    super()
    this.filePath = fileURLToPath(uri)
    this.keepsAudioSessionActive = keepsAudioSessionActive
    audioDevice.players.push(this)
    Promise.resolve().then(() => {
      this.isLoaded = existsSync(this.filePath) && readFileSync(this.filePath).toString('latin1', 0, 4) === 'RIFF'
      this.emit('playbackStatusUpdate', { isLoaded: this.isLoaded, error: this.isLoaded ? null : 'Source error' })
    })
  }

  get playing () {
    return this.playsWhenReady && !this.isAtEnd
  }

  #updateState (changes) {
    this.assertNotReleased()
    const wasPlaying = this.playing
    Object.assign(this, changes)
    if (this.playing && !wasPlaying && this.volume > 0) {
      audioDevice.playbacks.push({ volume: this.volume, wavBytes: readFileSync(this.filePath) })
    }
  }

  play () {
    this.#updateState({ playsWhenReady: true })
  }

  pause () {
    this.#updateState({ playsWhenReady: false })
    if (!this.keepsAudioSessionActive) interruptIosSession()
  }

  async seekTo () {
    await Promise.resolve()
    if (!this.isReleased) this.#updateState({ isAtEnd: false })
  }

  remove () {
    this.assertNotReleased()
  }

  /** Reaches the end of the file. AVPlayer pauses there, and ExoPlayer keeps `playWhenReady`. */
  finishPlayback () {
    this.isAtEnd = true
    if (Platform.OS === 'ios') this.pause()
  }
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder: class extends SharedObject {},
  AudioStream,
  setAudioModeAsync: jest.fn(async audioMode => {
    if (audioMode.allowsRecording && !audioMode.playsInSilentMode) throw new Error('Impossible audio mode')
    audioDevice.audioMode = audioMode
    interruptIosSession()
  }),
  getRecordingPermissionsAsync: async () => audioDevice.permission,
  async requestRecordingPermissionsAsync () {
    if (audioDevice.permission.status !== 'granted' && audioDevice.permission.canAskAgain) {
      audioDevice.permission = audioDevice.promptResponse
    }
    return audioDevice.permission
  }
}
