import { expect, test } from '@playwright/test'
import { VIEWPORTS } from '../browser.js'
import { getConsoleErrors } from '../consoleErrors.js'
import { getVisibleText } from '../interactions.js'
import { inspectPage } from './inspectPage.js'
import { writeCombinedScreenshot } from './screenshots.js'

// Consecutive variants differ in one respect, and the last is the usual state of a test.
const VARIANTS = [
  { theme: 'dark', viewport: VIEWPORTS.small },
  { theme: 'light', viewport: VIEWPORTS.small },
  { theme: 'light', viewport: VIEWPORTS.large },
  { theme: 'dark', viewport: VIEWPORTS.large }
]
const RETRY_FRAME_COUNTS = [6, 24]

async function applyVariant (page, { theme, viewport }) {
  await page.setViewportSize(viewport)
  await page.evaluate(theme => void window.beepmarkDev.updateSettings({ theme }), theme)
}

function waitForFrames (page, frameCount) {
  return page.evaluate(async count => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame)
  }, frameCount)
}

/** A violation counts only if it persists, since CPU load can pause a transition for several frames. */
async function findPersistentViolations (page) {
  let violations = await inspectPage(page)
  for (const frameCount of RETRY_FRAME_COUNTS) {
    if (violations.length === 0) break
    await waitForFrames(page, frameCount)
    violations = await inspectPage(page)
  }
  return violations
}

/** Fails if the current screen or dialog breaks a layout rule in either theme at either phone size. */
export function checkLayout (page, name) {
  return test.step(`check the layout of ${name}`, async () => {
    const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY
    const originalVariant = {
      theme: await page.evaluate(() => window.beepmarkDev.getSettings().theme),
      viewport: page.viewportSize()
    }
    const variantNamesByViolation = new Map()
    const screenshots = []

    for (const variant of VARIANTS) {
      await applyVariant(page, variant)
      const variantName = `${variant.theme} ${variant.viewport.width}×${variant.viewport.height}`
      for (const violation of await findPersistentViolations(page)) {
        variantNamesByViolation.set(violation, [...variantNamesByViolation.get(violation) ?? [], variantName])
      }
      if (screenshotDirectory) screenshots.push(await page.screenshot())
    }
    await applyVariant(page, originalVariant)
    if (screenshotDirectory) await writeCombinedScreenshot(page, screenshots, { directory: screenshotDirectory, name })

    const violations = [
      ...[...variantNamesByViolation].map(([violation, variantNames]) => `${violation} [${variantNames.join(', ')}]`),
      ...getConsoleErrors(page.context()).map(message => `console-error: ${message}`)
    ]
    expect(violations, `layout violations in ${name}`).toEqual([])
  }, { box: true })
}

/** Waits until `visibleText` is shown, then checks the layout. */
export async function checkScreen (page, name, visibleText) {
  await expect(getVisibleText(page, visibleText).first()).toBeVisible()
  await checkLayout(page, name)
}
