import { rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import wavefile from 'wavefile'

import { START_TONE } from '../../../src/timer/tones.js'
import { createImpulse, createTone, mixSignal } from '../../signals/index.js'
import { createLaunchOptions, expect, test } from '../support/index.js'
import { NO_DELAY_SETTINGS, expectShotTimes, openTimer, waitForRuns } from '../support/timerPage.js'

// Chromium delivers a file at this rate unaltered.
const SAMPLE_RATE = 44_100
const CLAP_TIME_MS = 450
// The capture device does not record the page's output, so the file loops a beep: one occurs within 900 ms of any
// request.
const LOOP_DURATION_MS = 750
const wavPath = join(tmpdir(), `beepmark-capture-${process.env.E2E_RUN_ID}.wav`)

test.use({
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}`
  ]),
  deviceOptions: { permissions: ['microphone'], conditions: { microphoneSource: 'real' }, settings: NO_DELAY_SETTINGS }
})

test.beforeAll(() => {
  const sounds = [
    { startMs: 100, samples: createTone({ sampleRate: SAMPLE_RATE, ...START_TONE }) },
    { startMs: 100 + CLAP_TIME_MS, samples: createImpulse({ sampleRate: SAMPLE_RATE }) }
  ]
  const wav = new wavefile.WaveFile()
  wav.fromScratch(1, SAMPLE_RATE, '32f', mixSignal({ sampleRate: SAMPLE_RATE, durationMs: LOOP_DURATION_MS, sounds }))
  wav.toBitDepth('16')
  writeFileSync(wavPath, wav.toBuffer())
})

test.afterAll(() => rmSync(wavPath))

test('a clap is timed from the beep through getUserMedia', async ({ device }) => {
  const timer = await openTimer(device, { setup: { shotMode: 'single' } })
  let runCount = 0
  // On a busy machine the fake device skips or repeats 10 ms frames, which changes the audio itself.
  await expect(async () => {
    await timer.startButton.click()
    const run = (await waitForRuns(device, ++runCount)).at(-1)
    expect(run).toMatchObject({ status: 'complete', isStartEstimated: false })
    expectShotTimes(run, [CLAP_TIME_MS])
  }).toPass({ timeout: 30_000 })
})
