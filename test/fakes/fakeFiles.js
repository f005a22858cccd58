const URI_PREFIX = 'file:///documents/'

/** An in-memory file system. `contents` maps each file's URI to its bytes. */
export function createFakeFiles () {
  const contents = new Map()

  function readUri (uri) {
    if (!contents.has(uri)) throw new Error(`ENOENT: no such file ${uri}`)
    return contents.get(uri)
  }

  const findUris = directory => [...contents.keys()].filter(uri => uri.startsWith(`${URI_PREFIX}${directory}/`))

  return {
    contents,
    getUri: async path => contents.has(URI_PREFIX + path) ? URI_PREFIX + path : null,
    readBytes: async path => readUri(URI_PREFIX + path),
    async writeBytes (path, bytes) {
      contents.set(URI_PREFIX + path, bytes)
    },
    async importFile (uri, path) {
      contents.set(URI_PREFIX + path, readUri(uri))
      contents.delete(uri)
    },
    listFiles: async directory => [
      ...new Set(findUris(directory).map(uri => uri.slice(`${URI_PREFIX}${directory}/`.length).split('/')[0]))
    ],
    async remove (path) {
      for (const uri of [URI_PREFIX + path, ...findUris(path)]) contents.delete(uri)
    },
    async writeTemporaryFile (fileName, text) {
      const uri = `file:///cache/${fileName}`
      contents.set(uri, new TextEncoder().encode(text))
      return uri
    },
    async removeTemporaryFiles () {
      for (const uri of contents.keys()) if (!uri.startsWith(URI_PREFIX)) contents.delete(uri)
    }
  }
}
