import { readFileSync } from 'node:fs'

import wavefile from 'wavefile'

// By wavefile's bit depth code. Scaling here is about twenty times as fast as its `toBitDepth`.
const FULL_SCALES = { 16: 2 ** 15, 24: 2 ** 23, 32: 2 ** 31, '32f': 1, 64: 1 }

/** Reads a WAV file of any common bit depth as `{ samples, sampleRate }`, with its channels averaged. */
export function readWavFile (path) {
  const wav = new wavefile.WaveFile(readFileSync(path))
  if (!(wav.bitDepth in FULL_SCALES)) wav.toBitDepth('16')
  const { numChannels: channelCount, sampleRate } = wav.fmt
  const gain = 1 / (FULL_SCALES[wav.bitDepth] * channelCount)
  const interleaved = wav.getSamples(true, Float32Array)
  const samples = new Float32Array(Math.floor(interleaved.length / channelCount))
  interleaved.forEach((sample, index) => {
    samples[Math.floor(index / channelCount)] += sample * gain
  })
  return { samples, sampleRate }
}
