import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid'

import { processItems, scaleProgress } from '../../csv/index.js'

// Changing this, or the parts of a derived id, makes files that users have already imported look new.
const ID_NAMESPACE = parseUuid('3f0c6f0e-5b1d-4c57-9a43-7d2e8b61c4a9')

/** An id that is equal on every device, so that importing one file on two offline devices converges. */
export function deriveId (...parts) {
  return createNameBasedUuid(parts.join('|'), ID_NAMESPACE)
}

/** The values by which a row without an id equals a run. */
export function getRunSignature ({ status, firstShotMs, totalMs, shotTimesMs }) {
  return `${status} ${firstShotMs} ${totalMs} ${shotTimesMs}`
}

// Local time, as the file states it, so that the id does not depend on the device's time zone.
function getMinuteOfDay (timeMs) {
  const date = new Date(timeMs)
  return timeMs === null ? null : date.getHours() * 60 + date.getMinutes()
}

function findRepeatedIds (drafts) {
  const ids = new Set()
  const repeatedIds = new Set()
  for (const { id } of drafts) (ids.has(id) ? repeatedIds : ids).add(id)
  return repeatedIds
}

/**
 * Sets the id of each session draft and run. An exported id is used unless the user has copied it to other rows.
 * Any other id derives from the content and its occurrence number, so equal rows stay separate runs.
 */
export async function assignIds (sessions, onProgress) {
  const runs = sessions.flatMap(session => session.runs)
  const repeatedIds = findRepeatedIds([...sessions, ...runs])
  const hasExportedId = ({ id }) => id !== null && !repeatedIds.has(id)
  const occurrenceCounts = new Map()

  await processItems(sessions, session => {
    session.hasExportedId = hasExportedId(session)
    if (!session.hasExportedId) session.id = deriveId('session', session.key)
  }, scaleProgress(onProgress, 0, 0.1))

  await processItems(runs, run => {
    run.hasExportedId = hasExportedId(run)
    if (run.hasExportedId) return
    const content = `${run.rowKey} ${getMinuteOfDay(run.rowTimeMs)} ${getRunSignature(run)}`
    occurrenceCounts.set(content, (occurrenceCounts.get(content) ?? 0) + 1)
    run.id = deriveId('run', content, occurrenceCounts.get(content))
  }, scaleProgress(onProgress, 0.1, 1))
}
