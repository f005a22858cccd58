import wavefile from 'wavefile'
import { PAR_TONE, START_TONE } from '../../../src/timer/tones.js'
import { createTone } from '../../signals/index.js'
import { expect, test } from '../support/index.js'

const SAMPLE_RATE = 48000

test.use({ deviceOptions: { isSignedIn: false } })

function encodeWav (samples, sampleRate = SAMPLE_RATE) {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, sampleRate, '32f', samples)
  return wav.toBuffer()
}

function startRecording (page) {
  return page.evaluate(async () => {
    window.buffers = []
    await window.beepmarkDev.platform.microphone.open(({ samples }) => window.buffers.push(samples))
  })
}

function playTone (page, tone, { blockMs = 0 } = {}) {
  return page.evaluate(async ({ wavBytes, blockMs }) => {
    await (await window.beepmarkDev.platform.tonePlayer.load(wavBytes)).play(1)
    const endTime = performance.now() + blockMs
    while (performance.now() < endTime);
  }, { wavBytes: encodeWav(createTone({ ...tone, sampleRate: SAMPLE_RATE })), blockMs })
}

/** Returns the time, from the first sound, of each sound that follows 20 ms of noise floor. */
function getOnsetTimesMs (page) {
  return page.evaluate(sampleRate => {
    const soundIndexes = window.buffers
      .flatMap(buffer => [...buffer])
      .flatMap((sample, index) => (Math.abs(sample) > 0.002 ? [index] : []))
    return soundIndexes
      .filter((sampleIndex, position) => position === 0 || sampleIndex - soundIndexes[position - 1] > sampleRate * 0.02)
      .map(sampleIndex => Math.round((sampleIndex - soundIndexes[0]) * 1000 / sampleRate))
  }, SAMPLE_RATE)
}

test('claps keep their times after the beep although the main thread is blocked', async ({ device, page }) => {
  await device.setScript({ clapTimesMs: [400, 537] })
  await startRecording(page)
  await playTone(page, START_TONE, { blockMs: 600 })

  await expect.poll(() => getOnsetTimesMs(page)).toEqual([0, 400, 537])
})

test('a queued WAV script follows the next start beep, even if muted, and not a par tone', async ({ device, page }) => {
  const wavBytes = encodeWav(new Float32Array(441).fill(0.5), 44100)
  await device.configure({ isBeepMuted: true })
  await device.queueScripts([{ clapTimesMs: [100], wavBytes, wavStartMs: 350 }])
  await startRecording(page)
  await playTone(page, PAR_TONE)
  await playTone(page, START_TONE)

  await expect.poll(() => getOnsetTimesMs(page)).toEqual([0, 250])
})

test('a call gives zeros as on Android, or ends the buffers as on iOS', async ({ device, page }) => {
  const isLastBufferSilent = () => page.evaluate(() => window.buffers.at(-1)?.every(sample => sample === 0))
  const getBufferCount = () => page.evaluate(() => window.buffers.length)
  await page.clock.install()
  await startRecording(page)
  await device.configure({ call: 'android' })
  await expect.poll(isLastBufferSilent).toBe(true)
  await device.configure({ call: 'none' })
  await expect.poll(isLastBufferSilent).toBe(false)

  await device.configure({ call: 'ios' })
  const bufferCount = await getBufferCount()
  await page.clock.runFor(400)
  expect(await getBufferCount()).toBe(bufferCount)
})
