// version1/ holds what the first release wrote for one account: dumps of the phone's and the server's database, the
// phone's settings and files, and in expected.json the log and statistics that the release read. They never change.
import { readFileSync } from 'node:fs'

import { createFakePlatform } from '../fakes/index.js'

export const readFixture = fileName => readFileSync(`test/upgrade/version1/${fileName}`, 'utf8')

export const RELEASED_DEVICE = JSON.parse(readFixture('device.json'))
export const EXPECTED = JSON.parse(readFixture('expected.json'))

/** The `sqlite`, `settingsStorage` and `files` of a phone on which the first release last ran. */
export async function createReleasedStorage () {
  const { sqlite, settingsStorage, files } = createFakePlatform()
  const databaseName = `beepmark-${RELEASED_DEVICE.user.id}.db`
  await sqlite.open(databaseName)
  sqlite.databases.get(databaseName).exec(readFixture('phone.sql'))
  await settingsStorage.setItem('persist:settings', RELEASED_DEVICE.settings)
  for (const [path, content] of Object.entries(RELEASED_DEVICE.files)) {
    await files.writeBytes(path, Buffer.from(content, 'base64'))
  }
  return { sqlite, settingsStorage, files }
}
