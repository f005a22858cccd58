import { CLICK_RESONANCES_HZ, createClick, createImpulse, createNoise, getSampleCount } from '../signals/index.js'
import { findStartToneOnset } from './startToneOnset.js'

// The rate of the app's own WAV files, so that the microphone can mix them in without resampling.
const SAMPLE_RATE = 16_000
const WAV_HEADER_BYTE_COUNT = 44
const BUFFER_MS = 100
const NOISE_FLOOR = createNoise({ sampleRate: SAMPLE_RATE, durationMs: BUFFER_MS })

/**
 * The platform's `microphone`, `tonePlayer` and `keepAwake` on a fake clock. The microphone stream contains the tones
 * and each `audio.addImpulse`. Tests set the other fields of `audio` to inject faults, and read them to check
 * resources.
 */
export function createFakeAudio ({ clock, timers }) {
  const sounds = new Set()
  let clickCount = 0

  function addSound (delayMs, samples) {
    const sound = { startMs: clock.getMonotonicTime() + delayMs, samples }
    sounds.add(sound)
    return sound
  }

  const audio = {
    permission: 'granted',
    // 'normal', 'zeros', 'stalled' (buffers are lost) or 'unavailable' (opening fails)
    inputState: 'normal',
    openDelayMs: 0,
    speakerLatencyMs: 60,
    isSpeakerAudible: true,
    /** Called with the time until the beep whenever a file with a start tone is played. */
    onBeep: null,
    playTimesMs: [],
    openStreamCount: 0,
    loadedPlayerCount: 0,
    isAwake: false,
    addImpulse: (delayMs, peakDb = -6) => addSound(delayMs, createImpulse({ sampleRate: SAMPLE_RATE, peakDb })),
    /** Plays one of `scripts`, each `[{ timeMs, peakDb, part }]`, after each beep. Without `part` it is an impulse. */
    queueScripts (scripts) {
      const queuedScripts = [...scripts]
      audio.onBeep = delayMs => queuedScripts.shift()?.forEach(({ timeMs, peakDb, part }) => {
        const options = { sampleRate: SAMPLE_RATE, peakDb, resonancesHz: CLICK_RESONANCES_HZ[part], seed: ++clickCount }
        addSound(delayMs + timeMs, part ? createClick(options) : createImpulse(options))
      })
    }
  }

  function renderBuffer (startMs) {
    const buffer = NOISE_FLOOR.slice()
    for (const sound of sounds) {
      const offset = getSampleCount(startMs - sound.startMs, SAMPLE_RATE)
      const endIndex = Math.min(buffer.length, sound.samples.length - offset)
      if (endIndex <= 0) sounds.delete(sound)
      for (let index = Math.max(0, -offset); index < endIndex; index++) buffer[index] += sound.samples[offset + index]
    }
    return audio.inputState === 'zeros' ? buffer.fill(0) : buffer
  }

  async function openStream (onBuffer) {
    if (audio.openDelayMs > 0) await new Promise(resolve => timers.setTimeout(resolve, audio.openDelayMs))
    if (audio.inputState === 'unavailable') throw new Error('The fake microphone has inputState=unavailable')
    let timerId = timers.setTimeout(function deliverBuffer () {
      timerId = timers.setTimeout(deliverBuffer, BUFFER_MS)
      if (audio.inputState !== 'stalled') {
        onBuffer({ samples: renderBuffer(clock.getMonotonicTime() - BUFFER_MS), sampleRate: SAMPLE_RATE })
      }
    }, BUFFER_MS)
    audio.openStreamCount++
    return {
      close () {
        timers.clearTimeout(timerId)
        audio.openStreamCount--
      }
    }
  }

  async function loadTone (wavBytes) {
    const samples = Float32Array.from(new Int16Array(wavBytes.buffer, WAV_HEADER_BYTE_COUNT), value => value / 0x20000)
    let sound = null
    audio.loadedPlayerCount++
    return {
      async play () {
        const onsetIndex = findStartToneOnset(samples, SAMPLE_RATE)
        if (onsetIndex >= 0) audio.onBeep?.(audio.speakerLatencyMs + onsetIndex * 1000 / SAMPLE_RATE)
        audio.playTimesMs.push(clock.getMonotonicTime())
        if (audio.isSpeakerAudible) sound = addSound(audio.speakerLatencyMs, samples)
      },
      stop () {
        if (sound) {
          sound.samples = samples.subarray(
            0,
            Math.max(0, getSampleCount(clock.getMonotonicTime() - sound.startMs, SAMPLE_RATE))
          )
        }
        sound = null
      },
      release: () => void audio.loadedPlayerCount--
    }
  }

  return {
    audio,
    microphone: {
      getPermission: async () => audio.permission,
      requestPermission: async () => (audio.permission = audio.permission === 'denied' ? 'denied' : 'granted'),
      open: openStream
    },
    tonePlayer: { load: loadTone },
    keepAwake: { activate: () => void (audio.isAwake = true), deactivate: () => void (audio.isAwake = false) }
  }
}
