import { WaveFile } from 'wavefile'

import { createToneWav } from './toneWav.js'

/** Decodes with an independent reader, and measures each stretch of non-silent milliseconds. */
function findTones (wavBytes) {
  const wav = new WaveFile(wavBytes)
  const tones = []
  let previousSign = 0
  wav.getSamples().forEach((sample, index) => {
    if (sample === 0) return
    const timeMs = Math.floor(index * 1000 / wav.fmt.sampleRate)
    if (!(timeMs <= tones.at(-1)?.endMs)) tones.push({ startMs: timeMs, cycleCount: 0 })
    tones.at(-1).endMs = timeMs + 1
    if (sample > 0 && previousSign <= 0) tones.at(-1).cycleCount++
    previousSign = Math.sign(sample)
  })
  return tones.map(({ startMs, endMs, cycleCount }) => ({
    startMs,
    endMs,
    frequencyHz: (cycleCount * 1000) / (endMs - startMs)
  }))
}

test('without a par the file has 200 ms of silence and the 2 kHz, 250 ms beep, and lasts over 1.5 s', () => {
  const wav = new WaveFile(createToneWav())
  expect(findTones(createToneWav())).toEqual([{ startMs: 200, endMs: 450, frequencyHz: 2000 }])
  expect(wav.getSamples().length / wav.fmt.sampleRate).toBeGreaterThan(1.5)
})

test('the par tone starts exactly at the par, and differs from the beep in frequency and duration', () => {
  expect(findTones(createToneWav({ parMs: 1250, prerollMs: 0 }))).toEqual([
    { startMs: 0, endMs: 250, frequencyHz: 2000 },
    { startMs: 1250, endMs: 1450, frequencyHz: 1500 }
  ])
})

test.each([['set', 2], ['routine', 4]])('the end of a %s has %i tones', (endToneName, toneCount) => {
  expect(findTones(createToneWav({ endToneName }))).toHaveLength(toneCount)
})
