import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

export const REFUSED_EMAIL = 'refused@example.com'

/**
 * An SMTP server on loopback that records `{ sender, recipients, text, isSecure, user }` per message and refuses
 * REFUSED_EMAIL. `options` go to SMTPServer.
 */
export async function startSmtpListener (options = { disabledCommands: ['AUTH', 'STARTTLS'] }) {
  const messages = []
  const smtpServer = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) =>
      done(address === REFUSED_EMAIL ? new Error(`No mailbox for ${address}`) : null),
    async onData (stream, { envelope, secure, user }, done) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
        isSecure: secure,
        user
      })
      done()
    }
  })
  // A client that refuses the certificate resets the connection.
  smtpServer.on('error', () => {})
  const socketServer = smtpServer.listen(0, '127.0.0.1')
  await once(socketServer, 'listening')
  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve))
  }
}
