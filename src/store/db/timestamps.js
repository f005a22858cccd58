// updatedAt decides conflicts. An edit or a delete takes the server's estimated time. An indirect write, which the
// shooter did not make to that record, takes the least possible value instead, so that it wins against neither.

export const SERVER_OFFSET_PROPERTY = 'serverOffsetMs'

/** updatedAt of a newly imported record. Any version or tombstone on the server wins against it. */
export const IMPORT_TIMESTAMP = '1970-01-01T00:00:00.000Z'
const MAX_UNEDITED_IMPORT_TIMESTAMP = '1970-01-02T00:00:00.000Z'

/** True if `record`, or its tombstone, has had only indirect writes since its import. */
export const isUneditedImport = record => record.updatedAt < MAX_UNEDITED_IMPORT_TIMESTAMP

export const incrementTimestamp = timestamp => new Date(Date.parse(timestamp) + 1).toISOString()

export const getLaterTimestamp = (a, b) => a > b ? a : b
