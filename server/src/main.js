import { createSmtpMailer } from './accounts/smtpMailer.js'
import { readConfig } from './config.js'
import { connectDatabase, createFilePhotoStore, createServer, migrateDatabase } from './index.js'
import { runCommand, wrapError } from './runCommand.js'

await runCommand(async () => {
  const config = readConfig(process.env)
  const { databaseUrl, tokenSecret, publicUrl, trustedProxies, host, port } = config

  const photoStore = await createFilePhotoStore(config.photoDirectory).catch(
    wrapError('PHOTO_DIRECTORY is not writable.')
  )
  const migrations = await migrateDatabase(databaseUrl).catch(wrapError('Cannot migrate the database at DATABASE_URL.'))
  const database = connectDatabase(databaseUrl)
  const mailer = createSmtpMailer(config)
  const logging = { level: config.logLevel }
  const server = await createServer({ database, mailer, photoStore, tokenSecret, publicUrl, trustedProxies, logging })

  if (migrations.length > 0) server.log.info({ migrations }, 'migrations applied')
  if (publicUrl.startsWith('https:') && trustedProxies.length === 0) {
    server.log.warn('TRUSTED_PROXIES is not set, so all clients behind the TLS proxy share one sign-in throttle')
  }

  // The listeners stay registered, because npm and a process manager may both forward the signal.
  const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  await server.listen({ host, port, listenTextResolver: () => `listening on port ${server.server.address().port}` })
    .catch(wrapError('Cannot listen on HOST and PORT.'))

  const signal = await stopSignal
  server.log.info({ signal }, 'shutting down')
  await server.close()
  await database.close()
})
