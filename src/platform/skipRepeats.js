/** Wraps `listener` so that it receives only the values that differ from the previous one. */
export function skipRepeats (listener, initialValue) {
  let previousValue = initialValue
  return value => {
    if (value === previousValue) return
    previousValue = value
    listener(value)
  }
}
