import { createLaunchOptions, expect, test } from '../support/index.js'

test.use({
  launchOptions: createLaunchOptions(['--use-fake-device-for-media-stream']),
  deviceOptions: { permissions: ['microphone'], conditions: { microphoneSource: 'real' } }
})

test('the real microphone delivers the capture device in 100 ms buffers until it is closed', async ({ page }) => {
  const getBuffers = () => page.evaluate(() => window.buffers)
  await page.evaluate(async () => {
    window.buffers = []
    window.stream = await window.beepmarkDev.platform.microphone.open(({ samples, sampleRate }) => {
      window.buffers.push({
        durationMs: (samples.length * 1000) / sampleRate,
        hasSignal: samples.some(sample => sample > 0.1)
      })
    })
  })
  await expect.poll(getBuffers).toContainEqual({ durationMs: 100, hasSignal: true })

  await page.evaluate(() => window.stream.close())
  const buffers = await getBuffers()
  // A stream that was still open would receive buffers while a second stream receives three.
  await page.evaluate(() => new Promise(resolve => {
    let bufferCount = 0
    window.beepmarkDev.platform.microphone.open(() => ++bufferCount === 3 && resolve())
  }))
  expect(await getBuffers()).toEqual(buffers)
})
