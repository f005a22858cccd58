import { test as baseTest, expect } from '@playwright/test'
import { getConsoleErrors } from './consoleErrors.js'
import { launchDevice } from './device.js'

export const test = baseTest.extend({
  deviceOptions: [{}, { option: true }],

  async openDevice ({ browser }, use) {
    await use(options =>
      launchDevice({ browser, apiUrl: process.env.E2E_API_URL, previewUrl: process.env.E2E_PREVIEW_URL }, options)
    )

    // The contexts include that of a device whose app failed to start, which is when its errors matter most.
    const consoleErrors = browser.contexts().flatMap(getConsoleErrors)
    await Promise.all(browser.contexts().map(context => context.close()))
    expect(consoleErrors, 'console errors').toEqual([])
  },

  device: async ({ openDevice, deviceOptions }, use) => use(await openDevice(deviceOptions)),

  page: ({ device }, use) => use(device.page)
})
