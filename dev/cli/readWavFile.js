import { readFileSync } from 'node:fs'

import wavefile from 'wavefile'

/** Reads a WAV file of any common bit depth as `{ samples, sampleRate }`, with its channels averaged. */
export function readWavFile (path) {
  const wav = new wavefile.WaveFile(readFileSync(path))
  wav.toBitDepth('32f')
  const { numChannels: channelCount, sampleRate } = wav.fmt
  const interleaved = wav.getSamples(true, Float32Array)
  const samples = new Float32Array(Math.floor(interleaved.length / channelCount))
  interleaved.forEach((sample, index) => {
    samples[Math.floor(index / channelCount)] += sample / channelCount
  })
  return { samples, sampleRate }
}
