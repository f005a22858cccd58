// Writes the license list of the About screen. With --check, it fails if the stored list is stale.
import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { getProjectLicenses } from 'generate-license-file'

import { LICENSES_PATH, PROJECT_DIRECTORY, resolvePackagePath } from './project.js'

// The workspaces, and the tools and optional peers that libraries declare but that never reach a phone. A pattern
// matches `name@version`. `npm run bundle` fails if one of them excludes a bundled package.
const EXCLUDED_PACKAGES = [
  '/^@(beepmark|expo|types)//',
  '/^@babel/(?!runtime@)/',
  '/^babel-/',
  '/^metro-(?!runtime@)/',
  '/^@react-native/(codegen|community-cli-plugin|gradle-plugin|jest-preset|metro-config)@/',
  '/^@react-native-community/cli/',
  'ajv',
  'ajv-formats',
  'commander',
  'expo-modules-autolinking',
  'find-up',
  'hermes-compiler',
  'html2canvas',
  'joi',
  'pg',
  'plist',
  'react-devtools-core',
  'react-dom',
  'react-native-web',
  'tinyglobby',
  'ws',
  'yargs'
]

// The icon font and Roboto Slab share the Apache License 2.0.
const FONT_LICENSES = [
  { dependencies: ['Roboto', 'Roboto Condensed'], fileName: 'Roboto-LICENSE.txt' },
  { dependencies: ['Material Design Icons', 'Roboto Slab'], fileName: 'RobotoSlab-LICENSE.txt' }
]

const splitParagraphs = text =>
  text.split(/\n\s*\n|^\s*[-=]{3,}\s*$/m).map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).filter(Boolean)

const packageLicenses = await getProjectLicenses(join(PROJECT_DIRECTORY, 'package.json'), {
  omitVersions: true,
  exclude: EXCLUDED_PACKAGES,
  // Its package.json gives a URL, which the generator prefers to the file.
  replace: { 'base-64': resolvePackagePath('base-64/LICENSE-MIT.txt') }
})
const fontLicenses = FONT_LICENSES.map(({ dependencies, fileName }) => ({
  dependencies,
  content: readFileSync(join(PROJECT_DIRECTORY, 'assets/fonts', fileName), 'utf8')
}))

// Hermes stores equal strings once, so paragraphs that licenses share add nothing to the bytecode.
const licenses = [...packageLicenses, ...fontLicenses]
  .map(({ dependencies, content, notices = [] }) => ({
    names: [...new Set(dependencies)].sort(),
    paragraphs: [content, ...notices].flatMap(splitParagraphs)
  }))
  .sort((first, second) => first.names[0].localeCompare(second.names[0], 'en'))
const fileText = `${JSON.stringify(licenses, null, 2)}\n`

if (parseArgs({ options: { check: { type: 'boolean' } } }).values.check) {
  assert.ok(readFileSync(LICENSES_PATH, 'utf8') === fileText, `${LICENSES_PATH} is stale. Run: npm run licenses`)
} else {
  writeFileSync(LICENSES_PATH, fileText)
}
