export const timers = {
  setTimeout: (callback, delayMs) => window.setTimeout(callback, delayMs),
  clearTimeout: timerId => window.clearTimeout(timerId)
}
