import { getPhotoDirectory, getPhotoPath } from '../../db/index.js'

// A new photo's file is written before its record, so only a file that has lacked a record this long is an orphan.
const ORPHAN_GRACE_PERIOD_MS = 60_000

/** Removes the files of purged photos. Each photoFiles row is deleted after its file, so a crash orphans no file. */
export async function removePurgedPhotoFiles ({ database, platform }) {
  const rows = await database.query(
    'SELECT photoId FROM photoFiles WHERE NOT EXISTS (SELECT 1 FROM photos WHERE id = photoId)'
  )
  for (const { photoId } of rows) {
    await platform.files.remove(getPhotoPath(database.userId, photoId))
    await database.runTransaction(transaction =>
      transaction.executeSql('DELETE FROM photoFiles WHERE photoId = ?', [photoId])
    )
  }
}

/**
 * Returns a function for each cycle to call. Its first call lists the user's photo files, and its first call after the
 * grace period removes those that have no record. Later calls do nothing.
 */
export function createOrphanFileRemover ({ database, platform: { clock, files } }) {
  const directory = getPhotoDirectory(database.userId)
  let listing = null

  return async function removeOrphanFiles () {
    listing ??= { fileNames: await files.listFiles(directory), timeMs: clock.getMonotonicTime() }
    if (listing.fileNames.length === 0 || clock.getMonotonicTime() - listing.timeMs < ORPHAN_GRACE_PERIOD_MS) return

    const rows = await database.query('SELECT id FROM photos')
    const referencedPaths = new Set(rows.map(row => getPhotoPath(database.userId, row.id)))
    for (const path of listing.fileNames.map(fileName => `${directory}/${fileName}`)) {
      if (!referencedPaths.has(path)) await files.remove(path)
    }
    listing.fileNames = []
  }
}
