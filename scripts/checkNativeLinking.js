// Runs the steps of a native build that need no SDK: both autolinkers and React Native's code generator.
import assert from 'node:assert/strict'
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, sep } from 'node:path'

import { PLATFORM_NAMES, PROJECT_DIRECTORY, resolvePackagePath, runPackageScript } from './project.js'

const readManifest = directory => JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))

const dependencies = Object.keys(readManifest(PROJECT_DIRECTORY).dependencies)
  .filter(name => name !== 'react-native')
  .map(name => {
    const fileNames = readdirSync(resolvePackagePath(name))
    return {
      name,
      hasPodspec: fileNames.some(fileName => fileName.endsWith('.podspec')),
      isExpoModule: fileNames.includes('expo-module.config.json'),
      codegenName: readManifest(resolvePackagePath(name)).codegenConfig?.name
    }
  })

function checkDependencies (stepName, expectedDependencies, isPresent) {
  const missingNames = expectedDependencies.filter(dependency => !isPresent(dependency)).map(({ name }) => name)
  assert.ok(missingNames.length === 0, `${stepName} misses ${missingNames.join(', ')}`)
  console.log(`${stepName}: ${expectedDependencies.length} libraries`)
}

function checkReactNativeAutolinking () {
  const config = JSON.parse(runPackageScript('react-native/cli.js', ['config']))
  for (const platformName of PLATFORM_NAMES) {
    checkDependencies(
      `React Native autolinking for ${platformName}`,
      dependencies.filter(({ hasPodspec }) => hasPodspec),
      ({ name }) => config.dependencies[name]?.platforms[platformName]
    )
  }
}

function checkExpoAutolinking (platformName) {
  const resolution = JSON.parse(
    runPackageScript('expo/bin/autolinking', ['resolve', '--platform', platformName, '--json'])
  )
  checkDependencies(
    `Expo autolinking for ${platformName}`,
    dependencies.filter(({ isExpoModule }) => isExpoModule),
    ({ name }) => resolution.modules.some(({ packageName }) => packageName === name)
  )
  return resolution
}

// A prebuilt expo-audio would lack the changes in patches/.
function checkAudioBuildsFromSource (androidResolution) {
  assert.ok(
    androidResolution.configuration?.buildFromSource?.includes('expo-audio'),
    'expo.autolinking.android.buildFromSource in package.json must list expo-audio'
  )
  assert.ok(
    readFileSync(join(PROJECT_DIRECTORY, 'ios/Podfile'), 'utf8').includes(
      "\nENV['EXPO_USE_PRECOMPILED_MODULES'] = '0'"
    ),
    "ios/Podfile must set EXPO_USE_PRECOMPILED_MODULES to '0'"
  )
  console.log('expo-audio builds from source')
}

function checkCodegen (platformName) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'beepmark-codegen-'))
  try {
    runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
      '--path',
      PROJECT_DIRECTORY,
      '--targetPlatform',
      platformName,
      '--outputPath',
      outputDirectory,
      '--forceOutputPath'
    ])
    const generatedNames = new Set(readdirSync(outputDirectory, { recursive: true }).flatMap(path => path.split(sep)))
    checkDependencies(
      `Codegen for ${platformName}`,
      dependencies.filter(({ codegenName }) => codegenName),
      ({ codegenName }) => generatedNames.has(codegenName) || generatedNames.has(`${codegenName}.h`)
    )
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

checkReactNativeAutolinking()
checkExpoAutolinking('apple')
checkAudioBuildsFromSource(checkExpoAutolinking('android'))
PLATFORM_NAMES.forEach(checkCodegen)
