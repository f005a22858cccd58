// Builds the release bundle of each platform and compiles it to Hermes bytecode, as Gradle and Xcode do.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join, relative, resolve, sep } from 'node:path'

import { LICENSES_PATH, PLATFORM_NAMES, PROJECT_DIRECTORY, resolvePackagePath, runPackageScript } from './project.js'

const EXCLUDED_DIRECTORIES = ['bench', 'dev', 'scripts', 'server', 'test']
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }

function createBundle (platformName) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platformName)
  const bundlePath = join(outputDirectory, 'index.bundle')
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  runPackageScript(
    'react-native/cli.js',
    [
      'bundle',
      '--platform',
      platformName,
      '--entry-file',
      'index.js',
      '--dev',
      'false',
      '--minify',
      'false',
      '--max-workers',
      '2',
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
      '--assets-dest',
      outputDirectory
    ],
    { stdio: 'inherit' }
  )
  return bundlePath
}

function checkBundleSources (bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const sourcePaths = sources.map(source => relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)))
  // Guards the check below against a change in how Metro writes source paths.
  assert.ok(sourcePaths.includes('index.js'), `${bundlePath}.map does not list index.js`)

  const excludedPaths = sourcePaths.filter(
    path => EXCLUDED_DIRECTORIES.includes(path.split(sep)[0]) || /\.spec\.jsx?$/.test(path)
  )
  assert.ok(excludedPaths.length === 0, `${bundlePath} contains files that must not ship: ${excludedPaths.join(', ')}`)

  const licensedNames = JSON.parse(readFileSync(LICENSES_PATH, 'utf8')).flatMap(license => license.names)
  const packageNames = sources.flatMap(source => source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [])
  const missingNames = [...new Set(packageNames)].filter(name => !licensedNames.includes(name))
  assert.ok(missingNames.length === 0, `${LICENSES_PATH} lacks bundled packages: ${missingNames.join(', ')}`)
}

function compileBytecode (bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`
  const compilerPath = resolvePackagePath('hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc')
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], { stdio: 'inherit' })
  return bytecodePath
}

for (const platformName of PLATFORM_NAMES) {
  const bundlePath = createBundle(platformName)
  checkBundleSources(bundlePath)
  const bytecodePath = compileBytecode(bundlePath)
  console.log(`${relative(PROJECT_DIRECTORY, bytecodePath)}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`)
}
