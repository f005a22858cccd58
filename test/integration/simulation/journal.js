import { isDeepStrictEqual } from 'node:util'

// Sync sets the first three, and derives the rest from a run's shots.
const UNTRACKED_FIELDS = ['createdAt', 'updatedAt', 'remoteKey', 'firstShotMs', 'totalMs', 'status']

/** The separately merged values of `record` by path, such as 'notes', 'setup.parMs' or 'shots.<id>.removed'. */
export function flattenRecord ({ setup = {}, shotLabels = {}, shots = [], ...fields }) {
  const prefixKeys = (prefix, object) => Object.entries(object).map(([key, value]) => [`${prefix}.${key}`, value])
  return Object.fromEntries([
    ...Object.entries(fields).filter(([field]) => !UNTRACKED_FIELDS.includes(field)),
    ...prefixKeys('setup', setup),
    ...prefixKeys('shotLabels', shotLabels),
    ...shots.flatMap(({ id, timeMs, removed }) => prefixKeys(`shots.${id}`, { timeMs, removed }))
  ])
}

function findChangedPaths (previousRecord, record) {
  const [previousValues, values] = [previousRecord, record].map(flattenRecord)
  return Object.keys({ ...previousValues, ...values })
    .filter(path => !isDeepStrictEqual(previousValues[path], values[path]))
}

/**
 * The writes that turn `previousLog` into `log`, as `{ entity, id, record, paths }`. `record` is null for a delete,
 * and `paths` lists what an edit changed.
 */
export function findWrites (previousLog, log) {
  return Object.keys(log).flatMap(entity => {
    const [previousRecords, records] =
      [previousLog, log].map(version => new Map(version[entity].map(record => [record.id, record])))
    return [...new Set([...previousRecords.keys(), ...records.keys()])].flatMap(id => {
      const [previousRecord, record = null] = [previousRecords.get(id), records.get(id)]
      if (previousRecord?.updatedAt === record?.updatedAt) return []
      return [{ entity, id, record, paths: previousRecord && record ? findChangedPaths(previousRecord, record) : [] }]
    })
  })
}
