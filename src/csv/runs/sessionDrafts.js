import { LIMITS } from '@beepmark/protocol'
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

import { getDrillKey } from '../../domain/drillNames.js'
import { getSessionDay, getUtcOffsetMinutes } from '../../domain/sessionDay.js'
import { convertToTimeMs, matchDate } from '../cells/dates.js'
import { collapseSpaces } from '../cells/text.js'
import { COLUMNS_BY_KEY } from '../columns.js'
import { CsvError } from '../csvError.js'

// The first row of a session that has one of these values sets it.
const SINGLE_VALUE_KEYS = [
  'firearmId', 'caliber', 'division', 'isFirearmArchived', 'setup', 'sessionCourse', 'isGuest', 'utcOffsetMinutes'
]
const CONTEXT_KEYS = [
  'date', 'timeOfDay', 'firearmName', 'drillType', 'mode', 'isDry', 'isLive', 'sessionId', 'isGuest', 'location',
  'notes'
]
// A location may be "Dry Creek", and a note "Needs more dry fire".
const DRY_FIRE_PATTERNS = Object.entries({
  drillType: /\bdry(?:\b|fir)/i,
  firearmName: /\bdry(?:\b|fir)/i,
  location: /\bdry(?:\W?(?:fir|practice)|\)|$)/i,
  notes: /^dry\W?(?:fire|firing|practice)(?: at| in| only| session| ?[^\w ]|$)|\(dry(?:\W?fire)?\)/i
})

// The distinct values of a session's rows are joined.
const LOCATION_FIELD = { key: 'location', separator: ', ', maxLength: LIMITS.locationLength }
const NOTES_FIELD = { key: 'notes', separator: '\n', maxLength: LIMITS.notesLength }

/** The key under which firearm names are equal: letter case and the kind and number of spaces are ignored. */
export const getFirearmKey = name => getDrillKey(collapseSpaces(name))

/** The key that is equal for sessions with the same local day, firearm, drill and mode. */
export function getGroupKey (session) {
  const { firearmName, drillType, mode } = session
  return JSON.stringify([getSessionDay(session), getFirearmKey(firearmName ?? ''), getDrillKey(drillType), mode])
}

function getStatedMode (values) {
  if (values.mode) return values.mode
  if (values.isDry || values.isLive) return values.isDry ? 'dry' : 'live'
  if (values.isDry === false) return 'live'
  return 'isLive' in values ? 'dry' : null
}

/** 'dry' if a text cell of the row matches DRY_FIRE_PATTERNS, otherwise null. */
function getMentionedMode (values) {
  return DRY_FIRE_PATTERNS.some(([key, pattern]) => pattern.test(values[key] ?? '')) ? 'dry' : null
}

function createContext (values, mode, timeMs, utcOffsetMinutes, { defaults, drillsByKey }) {
  const stated = {
    day: values.date.day,
    firearmName: values.firearmName || null,
    drillType: values.drillType || null,
    mode: getStatedMode(values)
  }
  const labels = {
    firearmName: stated.firearmName,
    drillType: stated.drillType ?? defaults.drillType,
    mode: mode ?? defaults.mode
  }
  const groupKey = getGroupKey({ ...labels, date: timeMs, utcOffsetMinutes })
  const drill = drillsByKey.get(getDrillKey(labels.drillType)) ?? null
  const sessionKey = groupKey + (values.sessionId ?? (values.isGuest ? 'guest' : ''))
  return { stated, labels, drill, utcOffsetMinutes, groupKey, sessionKey }
}

/**
 * Returns a function that gives a row's `{ timeMs, minuteOfDay, context }`. `minuteOfDay` is null without a time of
 * day. The rows with one day and equal labels share a context: `stated`, those values as the file has them; `labels`,
 * with `defaults` filled in; and the `drill` that they name.
 */
export function createRowLocator (defaults, drills) {
  const drillsByKey = new Map([...drills].reverse().map(drill => [getDrillKey(drill.name), drill]))
  const contextsByKey = new Map()
  let previousValues = []
  let position

  function createPosition (values) {
    const { date, timeOfDay = date.timeOfDay, firearmName, drillType, sessionId, isGuest } = values
    const timeMs = convertToTimeMs(date.day, timeOfDay)
    // A time in UTC does not say where it was shot.
    const offsetMinutes = timeOfDay?.offsetMs ? timeOfDay.offsetMs / millisecondsInMinute : getUtcOffsetMinutes(timeMs)
    const localDayIndex = Math.floor((timeMs + offsetMinutes * millisecondsInMinute) / millisecondsInDay)
    const statedMode = getStatedMode(values)
    const mode = statedMode ?? getMentionedMode(values)
    const key =
      JSON.stringify([localDayIndex, date.day.day, firearmName, drillType, statedMode, mode, sessionId, isGuest])
    if (!contextsByKey.has(key)) {
      contextsByKey.set(key, createContext(values, mode, timeMs, offsetMinutes, { defaults, drillsByKey }))
    }
    const minuteOfDay = timeOfDay ? Math.floor(timeOfDay.clockMs / millisecondsInMinute) : null
    return { timeMs, minuteOfDay, context: contextsByKey.get(key) }
  }

  return function locateRow (values) {
    if (CONTEXT_KEYS.some((key, index) => values[key] !== previousValues[index])) {
      position = createPosition(values)
      previousValues = CONTEXT_KEYS.map(key => values[key])
    }
    return position
  }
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
  if (!text || text === session[key]) return session[key]
  if ((separator + session[key] + separator).includes(separator + text + separator)) return session[key]
  const joinedText = session[key] ? session[key] + separator + text : text
  if (joinedText.length > maxLength) {
    throw new CsvError('sessionTextTooLong', { column: COLUMNS_BY_KEY[key].header, max: maxLength })
  }
  return joinedText
}

function createSessionDraft ({ labels, drill, utcOffsetMinutes, groupKey, sessionKey }, timeMs, sessionId = null) {
  return {
    key: sessionKey,
    groupKey,
    exportedId: sessionId,
    firearmName: labels.firearmName,
    drillType: labels.drillType,
    mode: labels.mode,
    drill,
    timeMs,
    exportedTimeMs: null,
    utcOffsetMinutes: sessionId ? null : utcOffsetMinutes,
    location: '',
    notes: '',
    runs: []
  }
}

/** Adds a row and its `run`, if any, to its session in `sessionsByKey`, or throws a CsvError and changes nothing. */
export function addRowToSession (sessionsByKey, values, { timeMs, context }, run) {
  const session = sessionsByKey.get(context.sessionKey) ?? createSessionDraft(context, timeMs, values.sessionId)
  const location = joinText(session, values, LOCATION_FIELD)
  session.notes = joinText(session, values, NOTES_FIELD)
  session.location = location
  for (const key of SINGLE_VALUE_KEYS) {
    if (values[key] !== undefined) session[key] ??= values[key]
  }
  session.exportedTimeMs ??= getExportedTimeMs(values)
  session.timeMs = session.exportedTimeMs ?? Math.min(session.timeMs, timeMs)
  sessionsByKey.set(session.key, session)
  if (!run) return
  // An export of version 1 has a run's distance only in its session's Timer setup.
  if (session.setup && !('distance' in values)) {
    run.distance = session.setup.distance
    run.distanceUnit = session.setup.distanceUnit
  }
  run.index = session.runs.length
  session.runs.push(run)
}
