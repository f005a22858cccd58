import { getSampleCount } from './levels.js'
import { createNoise } from './sounds.js'

/**
 * Mixes `sounds` (`[{ startMs, samples }]`) over a noise floor and clips the sum to full scale, as a
 * microphone does. `noiseDb: -Infinity` gives digital silence between the sounds.
 */
export function mixSignal ({ sampleRate, durationMs, sounds = [], noiseDb = -60, seed = 1 }) {
  const signal = createNoise({ sampleRate, durationMs, peakDb: noiseDb, seed: -seed })
  for (const { startMs, samples } of sounds) {
    const target = signal.subarray(getSampleCount(startMs, sampleRate))
    const length = Math.min(samples.length, target.length)
    for (let index = 0; index < length; index++) target[index] += samples[index]
  }
  return signal.map(sample => sample > 1 ? 1 : sample < -1 ? -1 : sample)
}

/** Splits `signal` into consecutive views of `bufferLength` samples; the last may be shorter. */
export function splitIntoBuffers (signal, bufferLength) {
  const bufferCount = Math.ceil(signal.length / bufferLength)
  return Array.from({ length: bufferCount }, (_, index) =>
    signal.subarray(index * bufferLength, (index + 1) * bufferLength)
  )
}
