import BackgroundTimer from 'react-native-background-timer'

export const timers = {
  setTimeout: (callback, delayMs) => BackgroundTimer.setTimeout(callback, delayMs),
  clearTimeout: timeoutId => BackgroundTimer.clearTimeout(timeoutId)
}
