import nodemailer from 'nodemailer'

import { ApiError } from '../http/errors.js'

// nodemailer's defaults are 30 s to 10 min; the app waits 15 s.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 }

export function createSmtpMailer ({ smtpUrl, mailFrom }) {
  // By default nodemailer sends the password unencrypted if the server does not offer STARTTLS.
  const requireTLS = new URL(smtpUrl).password !== ''
  const transport = nodemailer.createTransport({ url: smtpUrl, requireTLS, ...TIMEOUTS })

  return {
    async sendSignInCode ({ email, code, lifetimeMinutes }) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: email },
          subject: 'Your Beepmark sign-in code',
          headers: { 'Auto-Submitted': 'auto-generated' },
          text: [
            `Your Beepmark sign-in code is ${code}`,
            `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
            'If you did not ask for a code, you can ignore this email.\n'
          ].join('\n\n')
        })
      } catch (cause) {
        const isRecipientRefused = cause.command === 'RCPT TO' && cause.responseCode >= 500
        throw isRecipientRefused
          ? new ApiError('email_refused', 'The mail server refused the email address.', { cause })
          : cause
      }
    }
  }
}
