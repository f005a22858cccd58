// Checks what the native projects must declare. An omission compiles, and then fails only on a phone.
import { spawnSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { FONTS } from '../../src/styles/themes.js'

const [infoPlist, xcodeProject, androidManifest] = [
  'ios/Beepmark/Info.plist', 'ios/Beepmark.xcodeproj/project.pbxproj', 'android/app/src/main/AndroidManifest.xml'
].map(path => readFileSync(path, 'utf8'))

it('declares the version of package.json, which the About screen shows, in both projects', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'))

  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`)
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([version, version])
})

describe('fonts', () => {
  it.each(Object.values(FONTS))('%s resolves by file name on Android and by PostScript name on iOS', fontFamily => {
    // A TrueType name table is encoded in UTF-16BE.
    expect(readFileSync(`assets/fonts/${fontFamily}.ttf`).includes(Buffer.from(fontFamily, 'utf16le').swap16())).toBe(
      true
    )
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`)
    expect(xcodeProject).toContain(`/* ${fontFamily}.ttf in Resources */,`)
  })
})

describe('permissions', () => {
  it.each(['Microphone', 'Camera', 'PhotoLibrary', 'PhotoLibraryAdd'])(
    'has a usage text for %s, without which iOS terminates the app',
    resourceName => {
      expect(infoPlist).toMatch(new RegExp(`<key>NS${resourceName}UsageDescription</key>\\s*<string>Beepmark `))
    }
  )

  it('declares RECORD_AUDIO but not CAMERA, which would make the camera app need a runtime grant', () => {
    expect(androidManifest).toContain('android.permission.RECORD_AUDIO')
    expect(androidManifest).not.toContain('android.permission.CAMERA')
  })
})

describe('patches', () => {
  const getHunkText = (lines, prefixes) =>
    lines.filter(line => prefixes.includes(line[0])).map(line => line.slice(1).trimEnd()).join('\n')

  // patch-package runs on every `npm install`, and applies a patch again if each hunk's original lines still match.
  it.each(readdirSync('patches'))('%s cannot apply twice', fileName => {
    const hunks = readFileSync(join('patches', fileName), 'utf8').match(/(?<=^@@.*\n)(?:[ +-].*\n)+/gm)
    const isRepeatable = lines => getHunkText(lines, [' ', '+']).includes(getHunkText(lines, [' ', '-']))

    expect(hunks.map(hunk => isRepeatable(hunk.split('\n')))).toContain(false)
  })
})

describe("Xcode's release check", () => {
  function runReleaseCheck (envFileText, buildSettings) {
    const projectDirectory = mkdtempSync(join(tmpdir(), 'beepmark release '))
    const SRCROOT = join(projectDirectory, 'ios')
    mkdirSync(SRCROOT)
    if (envFileText !== null) writeFileSync(join(projectDirectory, '.env.production'), envFileText)
    const { status, stderr } = spawnSync('ios/check-release-configuration.sh', {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        SRCROOT,
        CONFIGURATION: 'Release',
        PLATFORM_NAME: 'iphoneos',
        DEVELOPMENT_TEAM: 'ABCDE12345',
        ...buildSettings
      }
    })
    rmSync(projectDirectory, { recursive: true })
    return { status, stderr }
  }

  it.each([
    ['.env.example', readFileSync('.env.example', 'utf8')],
    ['an exported, quoted value', 'export API_URL = "https://api.example.com"']
  ])('accepts %s', (description, envFileText) => {
    expect(runReleaseCheck(envFileText)).toEqual({ status: 0, stderr: '' })
  })

  it.each([
    null,
    'API_URL=',
    'API_URL=http://api.example.com',
    '# API_URL=https://api.example.com',
    'API_URL=https://a.example\nAPI_URL=http://b.example'
  ])('refuses the file %j', envFileText => {
    expect(runReleaseCheck(envFileText)).toEqual({ status: 1, stderr: expect.stringContaining('API_URL') })
  })

  it('refuses a device build without a signing team', () => {
    expect(runReleaseCheck('API_URL=https://api.example.com', { DEVELOPMENT_TEAM: '' }))
      .toEqual({ status: 1, stderr: expect.stringContaining('DEVELOPMENT_TEAM') })
  })

  it('accepts a debug build without any configuration', () => {
    expect(runReleaseCheck(null, { CONFIGURATION: 'Debug', DEVELOPMENT_TEAM: '' }).status).toBe(0)
  })
})
