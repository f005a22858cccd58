import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Platform } from 'react-native'

// The space makes a missing percent-encoding or decoding step fail.
const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'beepmark container '))

/** The app's container, in a temporary directory. `contentPaths` maps Android content URIs to files. */
export const fileSystem = {
  documentDirectory: join(rootDirectory, 'Documents'),
  temporaryDirectory: join(rootDirectory, 'tmp'),
  externalDirectory: join(rootDirectory, 'External'),
  contentPaths: new Map(),
  backupExclusions: new Set()
}

beforeEach(() => {
  for (const directory of [fileSystem.documentDirectory, fileSystem.temporaryDirectory, fileSystem.externalDirectory]) {
    fs.rmSync(directory, { recursive: true, force: true })
    fs.mkdirSync(directory)
  }
  fileSystem.contentPaths.clear()
  fileSystem.backupExclusions.clear()
})

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }))

function assertWritableDestination (path) {
  if (Platform.OS === 'ios' && fs.existsSync(path)) {
    throw new Error(`An item with the same name already exists: ${path}`)
  }
}

export const RNFSManager = {
  RNFSDocumentDirectoryPath: fileSystem.documentDirectory,
  RNFSTemporaryDirectoryPath: fileSystem.temporaryDirectory + (Platform.OS === 'ios' ? '/' : ''),
  addListener () {},
  removeListeners () {},
  exists: async path => fs.existsSync(path),
  stat: async path => ({ size: fs.statSync(path).size }),
  readDir: async path => fs.readdirSync(path).map(name => ({ name, path: join(path, name) })),
  readFile: async path => fs.readFileSync(fileSystem.contentPaths.get(path) ?? path, 'base64'),
  writeFile: jest.fn(async (path, base64) => fs.writeFileSync(path, base64, 'base64')),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  async mkdir (path, options) {
    fs.mkdirSync(path, { recursive: true })
    if (options.NSURLIsExcludedFromBackupKey) fileSystem.backupExclusions.add(path)
  },
  async moveFile (sourcePath, destinationPath) {
    assertWritableDestination(destinationPath)
    fs.renameSync(sourcePath, destinationPath)
  },
  async copyFile (sourcePath, destinationPath) {
    assertWritableDestination(destinationPath)
    fs.copyFileSync(sourcePath, destinationPath)
  }
}
