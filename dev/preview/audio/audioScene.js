import { clampNumber } from '../../../src/tools/numbers.js'
import { findStartToneOnset } from '../../../test/fakes/startToneOnset.js'
import {
  CLICK_RESONANCES_HZ,
  createClick,
  createImpulse,
  createNoise,
  getSampleCount
} from '../../../test/signals/index.js'
import { SAMPLE_RATE } from './format.js'

export const DEFAULT_SCRIPT = { clapTimesMs: [1200, 1500, 1800], peakDb: -3 }

const SPEAKER_TO_MICROPHONE_GAIN = 0.5

/**
 * The signal at the simulated microphone: sounds on a timeline whose sample index follows `clock`.
 * A script is `{ clapTimesMs, peakDb, clicks, recording, recordingStartMs }`. `clicks` is `[{ timeMs, part, peakDb }]`,
 * with a key of CLICK_RESONANCES_HZ as `part`, and `recording` holds samples at SAMPLE_RATE.
 */
export function createAudioScene ({ simulation, clock }) {
  let sounds = []
  let defaultScript = DEFAULT_SCRIPT
  let clickCount = 0
  const queuedScripts = []

  const getCurrentIndex = () => getSampleCount(clock.getMonotonicTime(), SAMPLE_RATE)

  function scheduleScript (
    { clapTimesMs = [], peakDb = DEFAULT_SCRIPT.peakDb, clicks = [], recording, recordingStartMs = 0 },
    originIndex
  ) {
    function scheduleSound (timeMs, samples) {
      sounds.push({ startIndex: originIndex + getSampleCount(timeMs, SAMPLE_RATE), samples, isScripted: true })
    }
    clapTimesMs.forEach((timeMs, index) =>
      scheduleSound(timeMs, createImpulse({ sampleRate: SAMPLE_RATE, peakDb, seed: index + 1 }))
    )
    for (const { timeMs, part, peakDb } of clicks) {
      const resonancesHz = CLICK_RESONANCES_HZ[part]
      scheduleSound(timeMs, createClick({ sampleRate: SAMPLE_RATE, peakDb, resonancesHz, seed: ++clickCount }))
    }
    if (recording) scheduleSound(recordingStartMs, recording)
  }

  return {
    getCurrentIndex,
    setScript (script) { defaultScript = script },
    queueScripts (scripts) { queuedScripts.push(...scripts) },
    playScript (script) { scheduleScript(script, getCurrentIndex()) },

    /**
     * Schedules a tone from the speaker and, after a start tone, the next script. Returns the function that stops the
     * tone.
     */
    playTone (toneSamples, volume) {
      const { latencyMs, isBeepMuted } = simulation.getConditions()
      const requestIndex = getCurrentIndex()
      const gain = isBeepMuted ? 0 : volume * SPEAKER_TO_MICROPHONE_GAIN
      const tone = {
        startIndex: requestIndex + getSampleCount(latencyMs, SAMPLE_RATE),
        samples: toneSamples.map(sample => sample * gain)
      }
      sounds.push(tone)

      const onsetIndex = findStartToneOnset(toneSamples, SAMPLE_RATE)
      if (onsetIndex >= 0) {
        // The remainder of the previous script would otherwise be timed as part of this run.
        sounds = sounds.filter(sound => !sound.isScripted)
        scheduleScript(queuedScripts.shift() ?? defaultScript, tone.startIndex + onsetIndex)
      }
      return function stopTone () {
        tone.samples = tone.samples.subarray(0, getCurrentIndex() - requestIndex)
      }
    },

    /** Mixes `durationMs` of the timeline from `startIndex` over the noise floor, clipped to full scale. */
    renderBuffer (startIndex, durationMs) {
      const buffer = createNoise({
        sampleRate: SAMPLE_RATE,
        durationMs,
        peakDb: simulation.getConditions().noiseDb,
        seed: startIndex
      })
      sounds = sounds.filter(sound => sound.startIndex + sound.samples.length > startIndex)
      for (const sound of sounds) {
        const offset = sound.startIndex - startIndex
        const endIndex = Math.min(buffer.length, offset + sound.samples.length)
        for (let index = Math.max(0, offset); index < endIndex; index++) buffer[index] += sound.samples[index - offset]
      }
      return buffer.map(sample => clampNumber(sample, -1, 1))
    }
  }
}
