import RNFS from 'react-native-fs'
import Share from 'react-native-share'

import { TEMPORARY_DIRECTORY, convertPathToUri, convertUriToPath, prepareDestination } from './fileSystem.js'

export const shareSheet = {
  async shareFile ({ uri, mimeType, fileName }) {
    // Receivers see the name on disk, and the library's Android FileProvider does not expose the external cache.
    const sharedPath = `${TEMPORARY_DIRECTORY}/shared/${fileName}`
    await prepareDestination(sharedPath)
    await RNFS.copyFile(convertUriToPath(uri), sharedPath)

    const { success } = await Share.open({ url: convertPathToUri(sharedPath), type: mimeType, failOnCancel: false })
    return success
  }
}
