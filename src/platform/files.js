import RNFS from 'react-native-fs'
import uuid from 'react-native-uuid'

import {
  TEMPORARY_DIRECTORY,
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  readFileBytes,
  removePath,
  writeTemporaryBytes
} from './fileSystem.js'

const resolvePath = path => `${RNFS.DocumentDirectoryPath}/${path}`

async function moveIntoDocuments (sourcePath, path) {
  await prepareDestination(resolvePath(path))
  await RNFS.moveFile(sourcePath, resolvePath(path))
}

export const files = {
  getUri: async path => await RNFS.exists(resolvePath(path)) ? convertPathToUri(resolvePath(path)) : null,

  readBytes: path => readFileBytes(resolvePath(path)),

  // The temporary directory is on the same volume, so the move is a rename and a partial file never appears at `path`.
  writeBytes: async (path, bytes) => moveIntoDocuments(await writeTemporaryBytes(uuid.v4(), bytes), path),

  importFile: (uri, path) => moveIntoDocuments(convertUriToPath(uri), path),

  listFiles: async directory => await RNFS.exists(resolvePath(directory)) ? RNFS.readdir(resolvePath(directory)) : [],

  remove: path => removePath(resolvePath(path)),

  writeTemporaryFile: async (fileName, text) =>
    convertPathToUri(await writeTemporaryBytes(fileName, new TextEncoder().encode(text))),

  // The pickers copy into the temporary directory too, and on Android view-shot may use the external cache.
  async removeTemporaryFiles () {
    const directories = [TEMPORARY_DIRECTORY, RNFS.ExternalCachesDirectoryPath].filter(Boolean)
    // The system may own an entry, or remove one meanwhile.
    await Promise.allSettled(directories.map(async directory =>
      Promise.allSettled((await RNFS.readDir(directory)).map(entry => RNFS.unlink(entry.path)))))
  }
}
