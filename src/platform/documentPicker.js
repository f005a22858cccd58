import { errorCodes, pick } from '@react-native-documents/picker'

import { convertUriToPath, readFileBytes } from './fileSystem.js'

export const documentPicker = {
  async pickDocument () {
    try {
      // No type filter: document providers report CSV files under several MIME types.
      const [{ uri, name, size }] = await pick()
      // Android's document providers may omit both values.
      return { name: name ?? '', byteCount: size ?? 0, readBytes: () => readFileBytes(convertUriToPath(uri)) }
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null
      throw error
    }
  }
}
