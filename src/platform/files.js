import RNFS from 'react-native-fs'
import uuid from 'react-native-uuid'

import { convertPathToUri, convertUriToPath, prepareDestination, readFileBytes, removePath, writeCacheFile } from './fileSystem.js'

const resolvePath = path => `${RNFS.DocumentDirectoryPath}/${path}`

async function moveIntoDocuments (sourcePath, path) {
  await prepareDestination(resolvePath(path))
  await RNFS.moveFile(sourcePath, resolvePath(path))
}

export const files = {
  getUri: async path => await RNFS.exists(resolvePath(path)) ? convertPathToUri(resolvePath(path)) : null,

  readBytes: path => readFileBytes(resolvePath(path)),

  // The cache is on the same volume, so the move is a rename and a partial file never appears at `path`.
  writeBytes: async (path, bytes) => moveIntoDocuments(await writeCacheFile(uuid.v4(), bytes), path),

  importFile: (uri, path) => moveIntoDocuments(convertUriToPath(uri), path),

  listFiles: async directory => await RNFS.exists(resolvePath(directory)) ? RNFS.readdir(resolvePath(directory)) : [],

  remove: path => removePath(resolvePath(path)),

  writeTemporaryFile: async (fileName, text) => convertPathToUri(await writeCacheFile(fileName, new TextEncoder().encode(text)))
}
