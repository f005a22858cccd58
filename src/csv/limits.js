import { CsvError } from './csvError.js'

const MAX_MEGABYTE_COUNT = 20

/** Limits of one file. `rowCount` excludes the header and empty rows. */
export const CSV_LIMITS = {
  byteCount: MAX_MEGABYTE_COUNT * 1024 * 1024,
  rowCount: 100_000,
  shotCount: 4_000_000,
  sessionCount: 20_000,
  columnCount: 200
}

export function assertByteCount (byteCount) {
  if (byteCount > CSV_LIMITS.byteCount) throw new CsvError('fileTooLarge', { max: MAX_MEGABYTE_COUNT })
}
