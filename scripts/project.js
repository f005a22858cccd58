import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
export const LICENSES_PATH = join(PROJECT_DIRECTORY, 'src/screens/SettingsScreens/AboutScreen/licenses.json')
export const PLATFORM_NAMES = ['ios', 'android']

export const resolvePackagePath = (...segments) => join(PROJECT_DIRECTORY, 'node_modules', ...segments)

/** Runs a script of an installed package with Node, and returns its standard output. */
export function runPackageScript (scriptPath, scriptArguments, options = {}) {
  return execFileSync(process.execPath, [resolvePackagePath(scriptPath), ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    ...options
  })
}
