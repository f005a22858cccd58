import { LIMITS } from '@beepmark/protocol'

import { getDrillKey } from '../domain/drillNames.js'
import { convertToTimeMs, matchDate } from './cells/dates.js'
import { collapseSpaces } from './cells/text.js'
import { COLUMNS_BY_KEY } from './columns.js'
import { CsvError } from './csvError.js'

// The first row of a session that has one of these values sets it.
const SINGLE_VALUE_KEYS = ['firearmId', 'caliber', 'division', 'isFirearmArchived', 'setup']

// The distinct values of a session's rows are joined.
const JOINED_TEXT_FIELDS = [
  { key: 'location', separator: ', ', maxLength: LIMITS.locationLength },
  { key: 'notes', separator: '\n', maxLength: LIMITS.notesLength }
]

/** The key under which firearm names are equal: letter case and the kind and number of spaces are ignored. */
export const getFirearmKey = name => getDrillKey(collapseSpaces(name))

/** The key that is equal for sessions with the same local day, firearm, drill and mode. */
export function getGroupKey ({ timeMs, firearmName, drillType, mode }) {
  const date = new Date(timeMs)
  const day = `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`
  return JSON.stringify([day, getFirearmKey(firearmName ?? ''), getDrillKey(drillType), mode])
}

/** The exported instant of a session, which holds in any time zone, unless the Date cell has been edited since. */
function getExportedTimeMs ({ sessionTimestamp, date }) {
  const exportedDate = sessionTimestamp && matchDate(sessionTimestamp.text)
  if (!exportedDate?.timeOfDay || convertToTimeMs(exportedDate.days[0]) !== convertToTimeMs(date.day)) return null
  // Excel drops the seconds when it saves a date.
  const isTimeEdited = date.timeOfDay && Math.abs(date.timeOfDay.clockMs - exportedDate.timeOfDay.clockMs) >= 60_000
  return isTimeEdited ? null : sessionTimestamp.timeMs
}

function joinText (session, values, { key, separator, maxLength }) {
  const text = values[key]
  if (!text || (separator + session[key] + separator).includes(separator + text + separator)) return session[key]
  const joinedText = session[key] ? session[key] + separator + text : text
  if (joinedText.length > maxLength)
    throw new CsvError('sessionTextTooLong', { column: COLUMNS_BY_KEY[key].header, max: maxLength })
  return joinedText
}

/**
 * Adds a row to its session in `sessionsByKey`, or throws a CsvError and changes nothing. `run` may be null. It gains
 * `rowTimeMs`, the row's instant if the row has a time of day, and `rowKey`, the group key without `defaults`.
 */
export function addRowToSession (sessionsByKey, values, run, defaults) {
  const timeOfDay = values.timeOfDay ?? values.date.timeOfDay
  const timeMs = convertToTimeMs(values.date.day, timeOfDay)
  const { sessionId = null, mode = defaults.mode } = values
  const firearmName = values.firearmName || null
  const drillType = values.drillType || defaults.drillType
  const groupKey = getGroupKey({ timeMs, firearmName, drillType, mode })
  const key = groupKey + (sessionId ?? '')
  const session = sessionsByKey.get(key) ??
    {
      key,
      groupKey,
      id: sessionId,
      firearmName,
      drillType,
      mode,
      timeMs,
      exportedTimeMs: null,
      location: '',
      notes: '',
      runs: []
    }

  const [location, notes] = JOINED_TEXT_FIELDS.map(field => joinText(session, values, field))
  Object.assign(session, { location, notes })
  for (const name of SINGLE_VALUE_KEYS) session[name] ??= values[name]
  session.exportedTimeMs ??= getExportedTimeMs(values)
  session.timeMs = session.exportedTimeMs ?? Math.min(session.timeMs, timeMs)
  sessionsByKey.set(key, session)
  if (!run) return

  run.rowTimeMs = timeOfDay ? timeMs : null
  const hasDefault = !values.drillType || !values.mode
  run.rowKey = hasDefault
    ? getGroupKey({ timeMs, firearmName, drillType: values.drillType ?? '', mode: values.mode })
    : groupKey
  session.runs.push(run)
}
