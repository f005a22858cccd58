/** A mailer that passes each sign-in code to `printLine` instead of sending it. */
export function createDevMailer (printLine) {
  const messages = []
  return {
    async sendSignInCode ({ email, code }) {
      messages.push({ email, code })
      printLine(`Sign-in code for ${email}: ${code}`)
    },

    /** The latest `{ email, code }` sent to `email`, or to any address if it is omitted. */
    findLatestMessage: email => messages.findLast(message => !email || message.email === email)
  }
}
