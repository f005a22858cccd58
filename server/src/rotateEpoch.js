import { readConfig } from './config.js'
import { connectDatabase } from './database/connectDatabase.js'
import { runCommand } from './runCommand.js'
import { rotateSyncEpoch } from './sync/syncEpoch.js'

await runCommand(async () => {
  const database = connectDatabase(readConfig(process.env, ['databaseUrl']).databaseUrl)
  console.log(`syncEpoch is now ${await rotateSyncEpoch(database)}`)
  await database.close()
})
