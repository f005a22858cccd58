// Conflicts are resolved by updatedAt. An edit or a delete uses the estimated server time. An indirect write, which the
// user did not make to that record, uses the minimum possible value, so that both take precedence over it.

export const SERVER_OFFSET_PROPERTY = 'serverOffsetMs'

/** updatedAt of a newly imported record. Any version or tombstone on the server wins against it. */
export const IMPORT_TIMESTAMP = '1970-01-01T00:00:00.000Z'
const MAX_UNEDITED_IMPORT_TIMESTAMP = '1970-01-02T00:00:00.000Z'

/** True if `record`, or its tombstone, has had only indirect writes since its import. */
export const isUneditedImport = record => record.updatedAt < MAX_UNEDITED_IMPORT_TIMESTAMP

export const incrementTimestamp = timestamp => new Date(Date.parse(timestamp) + 1).toISOString()

export const getLaterTimestamp = (a, b) => a > b ? a : b
