import { readFileSync } from 'node:fs'

import wavefile from 'wavefile'

// By wavefile's bit depth code. A typed array reads samples about ten times as fast as its `getSamples`.
const SAMPLE_FORMATS = {
  16: { ArrayType: Int16Array, fullScale: 2 ** 15 },
  32: { ArrayType: Int32Array, fullScale: 2 ** 31 },
  '32f': { ArrayType: Float32Array, fullScale: 1 },
  64: { ArrayType: Float64Array, fullScale: 1 }
}

/** Reads a WAV file of any common bit depth as `{ samples, sampleRate }`, with its channels averaged. */
export function readWavFile (path) {
  const wav = new wavefile.WaveFile(readFileSync(path))
  if (!(wav.bitDepth in SAMPLE_FORMATS)) wav.toBitDepth('32')
  const { numChannels: channelCount, sampleRate } = wav.fmt
  const { ArrayType, fullScale } = SAMPLE_FORMATS[wav.bitDepth]
  const bytes = new Uint8Array(wav.data.samples)
  const interleaved = new ArrayType(bytes.buffer, 0, Math.floor(bytes.length / ArrayType.BYTES_PER_ELEMENT))
  const samples = new Float32Array(Math.floor(interleaved.length / channelCount))
  for (let channel = 0; channel < channelCount; channel++) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] += interleaved[index * channelCount + channel] / (fullScale * channelCount)
    }
  }
  return { samples, sampleRate }
}
