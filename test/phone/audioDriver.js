// Feeds sound to the app through the mocked native audio stream.
import { act } from '@testing-library/react-native'
import { WaveFile } from 'wavefile'

import { TONE_PREROLL_MS } from '../../src/timer/index.js'
import { createImpulse, mixSignal, splitIntoBuffers } from '../signals/index.js'
import { advanceTime } from './appDriver.jsx'
import { audioDevice } from './nativeModules/index.js'

const SAMPLE_RATE = 48000
const BUFFER_DURATION_MS = 100
// The first queued buffer starts up to BUFFER_DURATION_MS before the play request.
const PLAYBACK_START_MS = BUFFER_DURATION_MS + 30
const MAX_BEEP_DELAY_MS = 4000

const createBuffers = (durationMs, sounds) =>
  [
    ...splitIntoBuffers(
      mixSignal({ sampleRate: SAMPLE_RATE, durationMs, sounds }),
      (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000
    )
  ]

function decodeTone ({ wavBytes }) {
  const wav = new WaveFile(wavBytes)
  wav.toBitDepth('32f')
  wav.toSampleRate(SAMPLE_RATE, { method: 'linear' })
  return wav.getSamples(false, Float32Array)
}

/** Delivers a buffer every 100 ms of fake time: room noise, unless `playRun` has queued a sound. */
export function startAudioInput () {
  const [noiseBuffer] = createBuffers(BUFFER_DURATION_MS)
  let queuedBuffers = []
  setInterval(() => audioDevice.captureSamples(queuedBuffers.shift() ?? noiseBuffer, SAMPLE_RATE), BUFFER_DURATION_MS)

  return {
    /** Waits for the app's start tone, and feeds it back followed by shots. */
    async playRun (shotTimesMs) {
      await act(async () => {
        for (
          let timeMs = 0;
          timeMs < MAX_BEEP_DELAY_MS && audioDevice.playbacks.length === 0;
          timeMs += BUFFER_DURATION_MS
        ) {
          await jest.advanceTimersByTimeAsync(BUFFER_DURATION_MS)
        }
      })
      expect(audioDevice.playbacks).toHaveLength(1)

      const durationMs = Math.ceil(shotTimesMs.at(-1) / 1000 + 0.8) * 1000
      queuedBuffers = createBuffers(durationMs, [
        { startMs: PLAYBACK_START_MS, samples: decodeTone(audioDevice.playbacks[0]) },
        ...shotTimesMs.map(timeMs => ({
          startMs: PLAYBACK_START_MS + TONE_PREROLL_MS + timeMs,
          samples: createImpulse({ sampleRate: SAMPLE_RATE })
        }))
      ])
      await advanceTime(durationMs)
    }
  }
}
