const logByContext = new WeakMap()

/** Starts collecting the console errors and uncaught exceptions of every page in `context`. */
export function recordConsoleErrors (context) {
  const log = { messages: [], allowedPatterns: [] }
  logByContext.set(context, log)
  context.on('weberror', webError => log.messages.push(webError.error().stack || webError.error().message))
  context.on('console', message => {
    if (message.type() === 'error') log.messages.push(`${message.text()} (${message.location().url})`)
  })
}

/** Declares that the test provokes errors matching `pattern`, such as Chromium's log line for a 4xx response. */
export function allowConsoleError (context, pattern) {
  logByContext.get(context).allowedPatterns.push(pattern)
}

export function getConsoleErrors (context) {
  const { messages = [], allowedPatterns } = logByContext.get(context) ?? {}
  return messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message)))
}
