import { formatHeaderLine } from './formatRows.js'
import { CSV_LIMITS } from '../limits.js'

/** Collects lines into as few files as import accepts. `getTexts()` returns each file's content. */
export function createFileWriter (locale, limits = CSV_LIMITS) {
  const encoder = new TextEncoder()
  const headerLine = formatHeaderLine(locale)
  const files = []

  function addLine (line, sessionId) {
    const byteCount = encoder.encode(line).length
    let file = files.at(-1)
    const isFull = !file ||
      file.lines.length === limits.rowCount ||
      file.byteCount + byteCount > limits.byteCount ||
      (file.sessionIds.size === limits.sessionCount && !file.sessionIds.has(sessionId))
    if (isFull) {
      file = { lines: [], sessionIds: new Set(), byteCount: encoder.encode(headerLine).length }
      files.push(file)
    }
    file.lines.push(line)
    file.sessionIds.add(sessionId)
    file.byteCount += byteCount
  }

  return { addLine, getTexts: () => files.map(file => headerLine + file.lines.join('')) }
}
