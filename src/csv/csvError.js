/** A refused file, row or cell. `code` selects the user's message, and `details` holds its placeholders. */
export class CsvError extends Error {
  constructor (code, details = {}) {
    super(`Invalid CSV input: ${code}`)
    this.name = 'CsvError'
    this.code = code
    this.details = details
  }
}
