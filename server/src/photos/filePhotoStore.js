import { randomUUID } from 'node:crypto'
import { access, constants, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'

const ABANDONED_UPLOAD_AGE_MS = 60 * 60 * 1000
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 }

/** Stores photos under `directory`, at the paths that their keys name. A file appears complete or not at all. */
export async function createFilePhotoStore (directory) {
  // On the same volume as the photos, so that a rename is atomic.
  const stagingDirectory = path.join(directory, 'staging')
  await mkdir(stagingDirectory, DIRECTORY_OPTIONS)
  await access(stagingDirectory, constants.W_OK)

  return {
    /** Writes the async iterable `chunks` to a temporary file. The caller calls `discard` whether or not it commits. */
    async stageFile (chunks) {
      const stagedPath = path.join(stagingDirectory, randomUUID())
      const discardFile = () => rm(stagedPath, { force: true })
      try {
        await writeFile(stagedPath, chunks, { mode: 0o600, flush: true })
        const { size } = await stat(stagedPath)
        return { byteCount: size, commit: key => moveFile(stagedPath, path.join(directory, key)), discard: discardFile }
      } catch (error) {
        await discardFile()
        throw error
      }
    },

    /** Returns `{ stream, byteCount }`, or null if no file has `key`. */
    async openFile (key) {
      const file = await open(path.join(directory, key)).catch(ignoreMissingFile)
      if (!file) return null
      try {
        return { byteCount: (await file.stat()).size, stream: file.createReadStream() }
      } catch (error) {
        await file.close()
        throw error
      }
    },

    /** Removes the file or directory at `key`, if any. */
    removeKey: key => rm(path.join(directory, key), { recursive: true, force: true }),

    /** Removes the temporary files that killed processes left. */
    async removeAbandonedFiles () {
      for (const fileName of await readdir(stagingDirectory)) {
        const stagedPath = path.join(stagingDirectory, fileName)
        const stats = await stat(stagedPath).catch(ignoreMissingFile)
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_UPLOAD_AGE_MS) await rm(stagedPath, { force: true })
      }
    }
  }
}

async function moveFile (sourcePath, targetPath) {
  await mkdir(path.dirname(targetPath), DIRECTORY_OPTIONS)
  await rename(sourcePath, targetPath)
  // The directory entry must be durable before the database records the key. Windows cannot sync a directory.
  if (process.platform === 'win32') return
  const targetDirectory = await open(path.dirname(targetPath))
  await targetDirectory.sync().finally(() => targetDirectory.close())
}

function ignoreMissingFile (error) {
  if (error.code !== 'ENOENT') throw error
  return null
}
