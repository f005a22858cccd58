import { readBlob } from './blobs.js'

const splitPath = path => ['documents', ...path.split('/').filter(Boolean)]

async function getDirectory (segments, options) {
  let directory = await navigator.storage.getDirectory()
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, options)
  return directory
}

async function resolvePath (path, options) {
  const segments = splitPath(path)
  return { directory: await getDirectory(segments.slice(0, -1), options), name: segments.at(-1) }
}

async function getFile (path) {
  const { directory, name } = await resolvePath(path)
  return (await directory.getFileHandle(name)).getFile()
}

function ignoreNotFound (error) {
  if (error.name !== 'NotFoundError') throw error
  return null
}

/** The document directory, in the origin private file system. Temporary files are object URLs. */
export function createFiles ({ simulation }) {
  const uriByPath = new Map()
  const temporaryUris = []

  function assertDiskSpace (path) {
    if (simulation.getConditions().isDiskFull) throw new Error(`ENOSPC: no space left on device, write '${path}'`)
  }

  async function writeFile (path, data) {
    assertDiskSpace(path)
    // A new file is visible while still empty, so it is written elsewhere and then moved.
    const stagingDirectory = await getDirectory(['staging'], { create: true })
    const handle = await stagingDirectory.getFileHandle(crypto.randomUUID(), { create: true })
    const stream = await handle.createWritable()
    await stream.write(data)
    await stream.close()
    const { directory, name } = await resolvePath(path, { create: true })
    await handle.move(directory, name)
    uriByPath.delete(path)
  }

  return {
    async getUri (path) {
      const file = await getFile(path).catch(ignoreNotFound)
      if (!file) return null
      if (!uriByPath.has(path)) uriByPath.set(path, URL.createObjectURL(file))
      return uriByPath.get(path)
    },

    async readBytes (path) {
      const file = await getFile(path).catch(ignoreNotFound)
      if (!file) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
      return new Uint8Array(await file.arrayBuffer())
    },

    writeBytes: writeFile,

    async importFile (uri, path) {
      await writeFile(path, await readBlob(uri))
      URL.revokeObjectURL(uri)
    },

    async listFiles (path) {
      const directory = await getDirectory(splitPath(path)).catch(ignoreNotFound)
      return directory ? Array.fromAsync(directory.keys()) : []
    },

    async remove (path) {
      await resolvePath(path)
        .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
        .catch(ignoreNotFound)
    },

    async writeTemporaryFile (fileName, text) {
      assertDiskSpace(fileName)
      temporaryUris.push(URL.createObjectURL(new File([text], fileName)))
      return temporaryUris.at(-1)
    },

    async removeTemporaryFiles () {
      for (const uri of temporaryUris.splice(0)) URL.revokeObjectURL(uri)
    }
  }
}
