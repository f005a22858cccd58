// react-native-fs operations on absolute paths, shared by the adapters that handle files.
import { fromByteArray, toByteArray } from 'base64-js'
import RNFS from 'react-native-fs'

const FILE_SCHEME = 'file://'

/** iOS's tmp directory, whose path ends in a slash, or Android's cache. The system may purge it. */
export const TEMPORARY_DIRECTORY = RNFS.TemporaryDirectoryPath.replace(/\/$/, '')

export const convertPathToUri = path => FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')

/** react-native-fs does not percent-decode file URIs. It reads Android's content URIs as they are. */
export const convertUriToPath = uri =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri

export const readFileBytes = async path => toByteArray(await RNFS.readFile(path, 'base64'))

export async function removePath (path) {
  if (await RNFS.exists(path)) await RNFS.unlink(path)
}

/** Creates the parent directory of `path`, and removes an existing file, which iOS refuses to move or copy over. */
export async function prepareDestination (path) {
  await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true })
  await removePath(path)
}

/** Writes a file in the temporary directory, and returns its path. */
export async function writeTemporaryBytes (fileName, bytes) {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`
  await RNFS.writeFile(path, fromByteArray(bytes), 'base64')
  return path
}
