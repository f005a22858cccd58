import { readFileSync, writeFileSync } from 'node:fs'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { NativeModules } from 'react-native'

import { fileSystem } from '../../test/phone/nativeModules/index.js'
import { shareSheet } from './shareSheet.js'

function shareCard (contents) {
  const path = `${fileSystem.externalDirectory}/snapshot.png`
  writeFileSync(path, contents)
  return shareSheet.shareFile({ uri: pathToFileURL(path).href, mimeType: 'image/png', fileName: 'Bill Drill.png' })
}

describe('shareSheet', () => {
  it("shares a current copy under the given name in the cache, which Android's FileProvider exposes", async () => {
    NativeModules.RNShare.open.mockResolvedValue({ success: true, message: 'receiver' })

    await shareCard('first')
    expect(await shareCard('second')).toBe(true)

    // The library passes `urls` to iOS and `url` to Android.
    const [{ urls, url = urls[0], type }] = NativeModules.RNShare.open.mock.lastCall
    expect([fileURLToPath(url), type]).toEqual([`${fileSystem.temporaryDirectory}/shared/Bill Drill.png`, 'image/png'])
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('second')
  })

  it('returns false when dismissed, where the library rejects by default', async () => {
    NativeModules.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' })

    expect(await shareCard('first')).toBe(false)
  })
})
