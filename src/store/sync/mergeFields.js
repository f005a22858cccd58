import { LIMITS } from '@beepmark/protocol'

import { applyShots, getCountedShots } from '../../domain/shots.js'
import { getCentiseconds } from '../../tools/time.js'
import { findChangedFields, getLaterTimestamp, incrementTimestamp, isEqualValue } from '../db/index.js'

// Each merge function takes the versions of one value: `{ knownValues, local, remote, isLocalNewer }`.
// db/outbox.js describes knownValues, which is empty if the confirmed value is unknown.

const RUN_TIME_FIELDS = ['shots', 'ignoredSounds', 'firstShotMs', 'totalMs', 'status']
const DRILL_STRUCTURE_KEYS = ['expectedShotCount', 'reloadShots', 'transitionShots']
const DRILL_SETUP_KEYS = [...DRILL_STRUCTURE_KEYS, 'shotMode', 'parMs', 'distance', 'distanceUnit']

const isChangedRemotely = ({ knownValues, remote }) => knownValues.every(value => !isEqualValue(value, remote))

function mergeWhole (versions) {
  return isChangedRemotely(versions) && !versions.isLocalNewer ? versions.remote : versions.local
}

function mergeByKey (versions, mergeEntry = mergeWhole) {
  const { local, remote, isLocalNewer } = versions
  if (!local || !remote || versions.knownValues.length === 0) return mergeWhole(versions)
  const entries = Object.keys({ ...remote, ...local }).map(key => {
    const knownValues = versions.knownValues.map(value => value?.[key])
    if (knownValues.every(value => isEqualValue(value, local[key]))) return [key, remote[key]]
    return [key, mergeEntry({ knownValues, local: local[key], remote: remote[key], isLocalNewer })]
  })
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined))
}

const indexShots = shots => Object.fromEntries(shots.map(shot => [shot.id, shot]))

function mergeShots (versions) {
  const [local, remote, ...knownValues] = [versions.local, versions.remote, ...versions.knownValues].map(indexShots)
  const shots = Object.values(mergeByKey({ ...versions, knownValues, local, remote }, mergeByKey))
  // Two devices that add the same missed shot give it different ids.
  const remoteTimes = getCountedShots({ shots })
    .filter(shot => shot.id in remote)
    .map(shot => getCentiseconds(shot.timeMs))
  return shots.filter(shot => shot.id in remote || !remoteTimes.includes(getCentiseconds(shot.timeMs)))
}

const FIELD_MERGERS = { setup: mergeByKey, shotLabels: mergeByKey, shots: mergeShots }

const pickFields = (record, fields) => Object.fromEntries(fields.map(field => [field, record[field]]))

/** Updates the fields that refer to the merged shots of `run`. */
function reconcileShots (run, local) {
  const shotsByTime = new Map(getCountedShots(run).map(shot => [getCentiseconds(shot.timeMs), shot]))
  const findShot = sound => shotsByTime.get(getCentiseconds(sound?.timeMs))
  const [shotsById, localShotsById] = [run.shots, local.shots].map(indexShots)
  // mergeShots has replaced a shot that both devices added with the other device's copy.
  const getMergedId = id => id in shotsById ? id : findShot(localShotsById[id])?.id ?? id
  return {
    ...applyShots(run, run.shots),
    shotLabels: Object.fromEntries(Object.entries(run.shotLabels).map(([id, label]) => [getMergedId(id), label])),
    ignoredSounds: run.ignoredSounds.filter(sound => !findShot(sound))
  }
}

/**
 * Recomputes the derived fields of `run`. If the merged firstShotMs exceeds totalMs, both come from the newer version.
 */
function reconcileRun (run, { edits, local, remote }) {
  if (!RUN_TIME_FIELDS.some(field => field in edits)) return run
  const derivedRun = run.shots.length > 0 ? reconcileShots(run, local) : run
  const { shots, firstShotMs, totalMs } = derivedRun
  if (shots.length <= LIMITS.shotsPerRun && (firstShotMs ?? 0) <= (totalMs ?? Infinity)) return derivedRun
  return { ...run, ...pickFields(local.updatedAt > remote.updatedAt ? local : remote, RUN_TIME_FIELDS) }
}

/** True if the session `item` and `remote` each have another new drill, and the two differ in their shots. */
export function hasDrillConflict ({ record, edits }, remote) {
  const knownValues = edits.drillType?.knownValues ?? []
  return knownValues.length > 0 && ![...knownValues, record.drillType].includes(remote.drillType) &&
    DRILL_STRUCTURE_KEYS.some(key => !isEqualValue(record.setup[key], remote.setup[key]))
}

/** Gives `session` the whole drill of the side whose drillType won, since a merge by key would mix two drills. */
function reconcileDrill (session, { local, remote }) {
  const { setup, course, drillSnapshot } = session.drillType === local.drillType ? local : remote
  return { ...session, course, drillSnapshot, setup: { ...session.setup, ...pickFields(setup, DRILL_SETUP_KEYS) } }
}

/**
 * The edits of `item`. If the server was restored to a version before the item's base, each field that it has lost
 * counts as edited too.
 */
function getEdits (entity, { record, baseUpdatedAt, edits }, remote) {
  const lostFields = remote.updatedAt < (baseUpdatedAt ?? '') ? findChangedFields(entity, record, remote) : []
  const lostEdits = lostFields.map(field =>
    [field, { editedAt: edits[field]?.editedAt ?? baseUpdatedAt, knownValues: [remote[field]] }])
  // resetFutureTimestamps lowers only updatedAt.
  const capEdit = edit => edit.editedAt > record.updatedAt ? { ...edit, editedAt: record.updatedAt } : edit
  return Object.fromEntries([...Object.entries(edits), ...lostEdits].map(([field, edit]) => [field, capEdit(edit)]))
}

/**
 * Applies the edits of the outbox upsert `item` over `remote`, the server's non-deleted record. Returns the item that
 * replaces it, or null if nothing is left to push.
 */
export function rebaseItem (entity, item, remote) {
  const local = item.record
  const edits = getEdits(entity, item, remote)
  const getEditTimestamp = field => edits[field]?.editedAt ?? ''

  let record = { ...remote }
  for (const [field, { knownValues }] of Object.entries(edits)) {
    const mergeField = FIELD_MERGERS[field] ?? mergeWhole
    const isLocalNewer = getEditTimestamp(field) >= remote.updatedAt
    record[field] = mergeField({ knownValues, local: local[field], remote: remote[field], isLocalNewer })
  }
  if (entity === 'run') record = reconcileRun(record, { edits, local, remote })
  if (hasDrillConflict(item, remote)) record = reconcileDrill(record, { local, remote })

  // A newer edit is pushed even if its value equals the server's, so that it wins against older edits and deletes.
  const changedFields = findChangedFields(entity, record, remote)
  if (changedFields.length === 0 && local.updatedAt <= remote.updatedAt) return null
  const newerFields = Object.keys(edits).filter(field => getEditTimestamp(field) > remote.updatedAt)
  // While the server's version is the item's base, an unacknowledged push can still be applied.
  const getSentValues = field => remote.updatedAt === item.baseUpdatedAt ? edits[field]?.knownValues.slice(1) ?? [] : []
  return {
    record: { ...record, updatedAt: getLaterTimestamp(local.updatedAt, incrementTimestamp(remote.updatedAt)) },
    baseUpdatedAt: remote.updatedAt,
    edits: Object.fromEntries([...changedFields, ...newerFields].map(field =>
      [field, { editedAt: edits[field]?.editedAt ?? null, knownValues: [remote[field], ...getSentValues(field)] }])),
    isComplete: false
  }
}
