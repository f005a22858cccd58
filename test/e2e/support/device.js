import { randomUUID } from 'node:crypto'
import { requestTestLogin } from '../../../dev/preview/devApi.js'
import { CREDENTIALS_STORAGE_KEY, SIMULATION_STORAGE_KEY } from '../../../dev/preview/storageKeys.js'
import { allowConsoleError, recordConsoleErrors } from './consoleErrors.js'

const SETTINGS_STORAGE_KEY = 'persist:settings'

function createStorageState (previewUrl, valueByKey) {
  const entries = Object.entries(valueByKey).filter(([, value]) => value)
  const localStorage = entries.map(([name, value]) => ({ name, value: JSON.stringify(value) }))
  return { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] }
}

// redux-persist serializes each field separately.
const serializeSettings = settings =>
  Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)]))

/** Returns an async counterpart of each function of the page's `window.beepmarkDev`. */
async function bindDevControls (page) {
  const names = await page.evaluate(() =>
    Object.keys(window.beepmarkDev).filter(name => typeof window.beepmarkDev[name] === 'function')
  )
  const callControl = ([name, parameters]) => window.beepmarkDev[name](...parameters)
  return Object.fromEntries(
    names.map(name => [name, (...parameters) => page.evaluate(callControl, [name, parameters])])
  )
}

/** Opens the app in a new browser context, which has its own storage. docs/development.md lists the options. */
export async function launchDevice ({ browser, apiUrl, previewUrl }, {
  isFreshInstall = false,
  isSignedIn = !isFreshInstall,
  email = `shooter-${randomUUID().slice(0, 8)}@example.com`,
  settings,
  conditions,
  ...contextOptions
} = {}) {
  const credentials = isSignedIn ? await requestTestLogin(apiUrl, email) : null
  const context = await browser.newContext({
    storageState: createStorageState(previewUrl, {
      [CREDENTIALS_STORAGE_KEY]: credentials,
      [SETTINGS_STORAGE_KEY]: serializeSettings(isFreshInstall ? { ...settings } : { guideSeen: true, ...settings }),
      [SIMULATION_STORAGE_KEY]: {
        microphoneSource: 'simulated',
        permission: isFreshInstall ? 'undetermined' : 'granted',
        ...conditions
      }
    }),
    ...contextOptions
  })
  const page = await context.newPage()
  recordConsoleErrors(context)

  async function loadApp () {
    await page.goto(previewUrl)
    await page.waitForFunction(() => window.beepmarkDev?.isAppReady())
  }

  await loadApp()
  return {
    ...await bindDevControls(page),
    page,
    context,
    apiUrl,
    email,
    credentials,
    restartApp: loadApp,
    allowConsoleError: pattern => allowConsoleError(context, pattern)
  }
}
