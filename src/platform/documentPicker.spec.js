import { writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { NativeModules, Platform } from 'react-native'

import { fileSystem } from '../../test/phone/nativeModules/index.js'
import { documentPicker } from './documentPicker.js'

const { keepLocalCopy, pick } = NativeModules.RNDocumentPicker
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42'

describe('documentPicker', () => {
  it('reads an encoded file URI on iOS and a content URI on Android', async () => {
    const path = `${fileSystem.externalDirectory}/Übung 1.csv`
    writeFileSync(path, 'a,b')
    fileSystem.contentPaths.set(CONTENT_URI, path)
    const uri = Platform.select({ ios: pathToFileURL(path).href, android: CONTENT_URI })
    pick.mockResolvedValueOnce([{ uri, name: 'Übung 1.csv', size: 3, type: 'application/octet-stream' }])

    const document = await documentPicker.pickDocument()

    expect(document).toMatchObject({ name: 'Übung 1.csv', byteCount: 3 })
    expect(new TextDecoder().decode(await document.readBytes())).toBe('a,b')
  })

  it('takes byteCount from a local copy when the provider omits the size', async () => {
    const path = `${fileSystem.temporaryDirectory}/document`
    writeFileSync(path, 'a,b,c')
    pick.mockResolvedValueOnce([{ uri: CONTENT_URI, name: null, size: null, type: null }])
    keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri: pathToFileURL(path).href }])

    const document = await documentPicker.pickDocument()

    expect(document).toMatchObject({ name: '', byteCount: 5 })
    expect(await document.readBytes()).toHaveLength(5)
  })

  it('rejects on a copy error, which the library resolves with', async () => {
    pick.mockResolvedValueOnce([{ uri: CONTENT_URI, name: null, size: null, type: null }])
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }])

    await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC')
  })

  it('returns null when cancelled, and rejects on other errors', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce({ code: 'ASYNC_OP_IN_PROGRESS' })

    expect(await documentPicker.pickDocument()).toBeNull()
    await expect(documentPicker.pickDocument()).rejects.toMatchObject({ code: 'ASYNC_OP_IN_PROGRESS' })
  })
})
