import { readdir } from 'node:fs/promises'
import path from 'node:path'

/** The paths of all files under the server's photo directory, relative to it. */
export async function listPhotoFiles ({ photoDirectory }) {
  const entries = await readdir(photoDirectory, { recursive: true, withFileTypes: true })
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(photoDirectory, path.join(entry.parentPath, entry.name)))
}

/** Every row of every table as text. */
export async function dumpDatabase ({ database }) {
  const { rows: tables } = await database.query('SELECT tablename FROM pg_tables WHERE schemaname = \'public\'')
  const { rows } = await database.query(
    tables.map(({ tablename }) => `SELECT to_json(${tablename})::text AS json FROM ${tablename}`).join(' UNION ALL ')
  )
  return rows.map(row => row.json).sort().join('\n')
}
