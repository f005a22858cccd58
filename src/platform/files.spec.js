import { writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { NativeModules } from 'react-native'

import { fileSystem } from '../../test/phone/nativeModules/index.js'
import { files } from './files.js'

describe('files', () => {
  it('returns a percent-encoded file URI under the current document directory', async () => {
    await files.writeBytes('photos/a.jpg', Uint8Array.of(1))

    expect(await files.getUri('photos/a.jpg')).toBe(pathToFileURL(`${fileSystem.documentDirectory}/photos/a.jpg`).href)
  })

  it('excludes the directories that it writes to from iOS backups', async () => {
    await files.writeBytes('photos/user/a.jpg', Uint8Array.of(1))

    expect([...fileSystem.backupExclusions]).toEqual([`${fileSystem.documentDirectory}/photos/user`])
  })

  it('keeps the previous contents when a write fails part way', async () => {
    await files.writeBytes('photos/a.jpg', Uint8Array.of(1, 2))
    NativeModules.RNFSManager.writeFile.mockImplementationOnce(async path => {
      writeFileSync(path, Uint8Array.of(3))
      throw new Error('ENOSPC: no space left on device')
    })

    await expect(files.writeBytes('photos/a.jpg', Uint8Array.of(3, 4))).rejects.toThrow('ENOSPC')

    expect([...await files.readBytes('photos/a.jpg')]).toEqual([1, 2])
  })
})
