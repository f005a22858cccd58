import { convertMsToSamples } from './detection/units.js'
import { END_TONES, PAR_TONE, START_TONE } from './tones.js'

// Low enough to keep a 60 s par under 2 MB, and every millisecond is a whole number of samples.
const SAMPLE_RATE = 16_000
const SAMPLE_BYTE_COUNT = 2
const HEADER_BYTE_COUNT = 44
const PEAK_VALUE = 0.95 * 0x7FFF
// Without a fade, a tone edge is a broadband transient that could be detected as a shot.
const FADE_MS = 3
// Some players drop the end of a file.
const TRAILING_SILENCE_MS = 100
// ExoPlayer is reported to skip files shorter than about one second.
const MIN_FILE_MS = 1600

/** The silence before the first tone. An idle Android speaker can drop the start of a file. */
export const TONE_PREROLL_MS = 200

const getSampleCount = durationMs => convertMsToSamples(durationMs, SAMPLE_RATE)

function writeHeader (view) {
  const writeText = (offset, text) =>
    [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)))
  writeText(0, 'RIFF')
  view.setUint32(4, view.byteLength - 8, true)
  writeText(8, 'WAVEfmt ')
  view.setUint32(16, 16, true) // Format chunk size
  view.setUint16(20, 1, true) // Integer PCM
  view.setUint16(22, 1, true) // Channel count
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * SAMPLE_BYTE_COUNT, true)
  view.setUint16(32, SAMPLE_BYTE_COUNT, true)
  view.setUint16(34, 8 * SAMPLE_BYTE_COUNT, true)
  writeText(36, 'data')
  view.setUint32(40, view.byteLength - HEADER_BYTE_COUNT, true)
}

function writeTone (view, { frequencyHz, durationMs }, startMs) {
  const startOffset = HEADER_BYTE_COUNT + getSampleCount(startMs) * SAMPLE_BYTE_COUNT
  const length = getSampleCount(durationMs)
  const fadeLength = getSampleCount(FADE_MS)
  for (let index = 0; index < length; index++) {
    const fadeGain = Math.sin(Math.PI / 2 * Math.min(1, index / fadeLength, (length - index) / fadeLength)) ** 2
    const value = PEAK_VALUE * fadeGain * Math.sin(2 * Math.PI * frequencyHz * index / SAMPLE_RATE)
    view.setInt16(startOffset + index * SAMPLE_BYTE_COUNT, Math.round(value), true)
  }
}

function encodeTones (tones, prerollMs) {
  const lastTone = tones.at(-1)
  const durationMs = Math.max(MIN_FILE_MS, prerollMs + lastTone.startMs + lastTone.durationMs + TRAILING_SILENCE_MS)
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + getSampleCount(durationMs) * SAMPLE_BYTE_COUNT)
  const view = new DataView(bytes.buffer)
  writeHeader(view)
  for (const tone of tones) writeTone(view, tone, prerollMs + tone.startMs)
  return bytes
}

/**
 * Returns a WAV file with the END_TONES named `endToneName`, or else with the start beep and, unless `parMs` is null,
 * the par tone. One file keeps their interval exact.
 */
export function createToneWav ({ parMs = null, endToneName, prerollMs = TONE_PREROLL_MS } = {}) {
  if (endToneName) return encodeTones(END_TONES[endToneName], prerollMs)
  const parTones = parMs === null ? [] : [{ ...PAR_TONE, startMs: parMs }]
  return encodeTones([{ ...START_TONE, startMs: 0 }, ...parTones], prerollMs)
}
