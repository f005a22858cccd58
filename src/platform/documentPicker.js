import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import RNFS from 'react-native-fs'

import { convertUriToPath, readFileBytes } from './fileSystem.js'

// Android's document providers may omit `size`, without which a file could exhaust memory before it is refused.
async function resolveFile ({ uri, size }) {
  if (typeof size === 'number') return { path: convertUriToPath(uri), size }

  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' })
  if (copy.status === 'error') throw new Error(`Copying ${uri} failed: ${copy.copyError}`)
  return RNFS.stat(convertUriToPath(copy.localUri))
}

export const documentPicker = {
  async pickDocument () {
    try {
      // No type filter: document providers report CSV files under several MIME types.
      const [document] = await pick()
      const { path, size } = await resolveFile(document)
      return { name: document.name ?? '', byteCount: size, readBytes: () => readFileBytes(path) }
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null
      throw error
    }
  }
}
