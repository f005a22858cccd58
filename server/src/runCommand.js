/**
 * Runs an operator command. On failure, prints the error and its cause without a stack trace, and exits with status 1.
 */
export async function runCommand (callback) {
  try {
    await callback()
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    console.error([error, error.cause].filter(Boolean).map(({ message, code }) => message || code).join('\nCause: '))
    process.exit(1)
  }
}

/** Returns a rejection handler that rethrows with `message`, for naming the setting at fault. */
export function wrapError (message) {
  return cause => {
    throw new Error(message, { cause })
  }
}
