import { revokeAllCredentials } from './accounts/devices.js'
import { readConfig } from './config.js'
import { connectDatabase } from './database/connectDatabase.js'
import { runCommand } from './runCommand.js'
import { rotateSyncEpoch } from './sync/syncEpoch.js'

await runCommand(async () => {
  const database = connectDatabase(readConfig(process.env, ['databaseUrl']).databaseUrl)
  // A restored database holds tokens that were revoked after the backup, and cannot identify them.
  await revokeAllCredentials(database)
  console.log(`Every token is revoked, and syncEpoch is now ${await rotateSyncEpoch(database)}`)
  await database.close()
})
