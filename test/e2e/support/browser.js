import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

export const VIEWPORTS = { small: { width: 360, height: 640 }, large: { width: 390, height: 844 } }

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium () {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name))
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync)
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`)
  }
  return executablePath
}

/** Returns Playwright's launch options for the installed Chromium. */
export function createLaunchOptions (extraArguments = []) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...extraArguments] }
}
