// The id of an imported run encodes the values of its row. An id is immutable, synced and kept in tombstones, so a
// later import matches the row even after the run is edited or deleted.

import { MODES } from '@beepmark/protocol'

import { getFirearmKey } from '../../csv/index.js'
import { getDrillKey } from '../../domain/drillNames.js'
import { getCentiseconds } from '../../tools/time.js'
import { deriveId } from './importIds.js'

// Hexadecimal digits per field. The id's last five digits are the occurrence index among equal rows. Changing this
// layout or hashText breaks deduplication against earlier imports.
const FIELD_WIDTHS = {
  year: 2, month: 1, day: 2, minute: 3, firearm: 3, drill: 3, mode: 1, defaults: 2, firstShot: 4, total: 4
}
const FIELDS = Object.entries(FIELD_WIDTHS)
const OCCURRENCE_WIDTH = 5
const VERSION_INDEX = 14
const YEAR_CODE_COUNT = 16 ** FIELD_WIDTHS.year

/** A number from 1 to `prime`. */
function hashText (text, prime) {
  let hash = 0
  for (let index = 0; index < text.length; index++) hash = (hash * 131 + text.charCodeAt(index)) % prime
  return hash + 1
}

/** Hundredths, so that a time keeps its code when a spreadsheet rounds it. */
export const encodeTime = timeMs => timeMs === null ? 0 : getCentiseconds(timeMs)

/** A row's fingerprint without its shot times. A value that the file does not state is 0. */
export function createContextFingerprint ({ stated, labels }, minuteOfDay = null) {
  const { day: { year, monthIndex, day }, firearmName, drillType, mode } = stated
  return {
    year: year % YEAR_CODE_COUNT,
    month: monthIndex + 1,
    day,
    minute: minuteOfDay === null ? 0 : minuteOfDay + 1,
    firearm: firearmName ? hashText(getFirearmKey(firearmName), 4093) : 0,
    drill: drillType ? hashText(getDrillKey(drillType), 4093) : 0,
    mode: MODES.indexOf(mode) + 1,
    defaults: hashText(getDrillKey(labels.drillType), 127) * 2 + MODES.indexOf(labels.mode)
  }
}

/** The start of a version 8 UUID, the version that RFC 9562 leaves to applications. */
export function formatIdPrefix (contextFingerprint, { firstShotMs, totalMs }) {
  const fingerprint = { ...contextFingerprint, firstShot: encodeTime(firstShotMs), total: encodeTime(totalMs) }
  const digits = FIELDS.map(field => fingerprint[field[0]].toString(16).padStart(field[1], '0')).join('')
  return [
    digits.slice(0, 8),
    digits.slice(8, 12),
    `8${digits.slice(12, 15)}`,
    `8${digits.slice(15, 18)}`,
    digits.slice(18)
  ].join('-')
}

export const formatRunId = (prefix, occurrence) => prefix + occurrence.toString(16).padStart(OCCURRENCE_WIDTH, '0')
export const getIdPrefix = id => id.slice(0, -OCCURRENCE_WIDTH)
export const hasFingerprint = id => id[VERSION_INDEX] === '8'
export const getDayDigits = id => id.slice(0, FIELD_WIDTHS.year + FIELD_WIDTHS.month + FIELD_WIDTHS.day)
export const getYearCode = id => Number.parseInt(id.slice(0, FIELD_WIDTHS.year), 16)

/** The start of an id, `prefix`, as it would be `yearCount` years later. */
export function shiftYear (prefix, yearCount) {
  const yearCode = (getYearCode(prefix) + yearCount + YEAR_CODE_COUNT) % YEAR_CODE_COUNT
  return yearCode.toString(16).padStart(FIELD_WIDTHS.year, '0') + prefix.slice(FIELD_WIDTHS.year)
}

export function parseFingerprint (id) {
  const digits = id.replace(/(.{8})-(.{4})-.(.{3})-.(.{3})-/, '$1$2$3$4')
  let end = 0
  return Object.fromEntries(FIELDS.map(([name, width]) => [name, Number.parseInt(digits.slice(end, end += width), 16)]))
}

/** Whether `id` may be one that release 1.0 gave to a sheet's run: a version 5 UUID. */
export const isHashedId = id => id[VERSION_INDEX] === '5'

/** Returns a function that gives the ids which release 1.0 gave to the runs of a file, when called in their order. */
export function createHashedIdGenerator () {
  const occurrenceCounts = new Map()

  return function getHashedId (run) {
    const { context: { stated }, timeMs, minuteOfDay, status, firstShotMs, totalMs, shotTimesMs } = run
    const date = new Date(timeMs)
    const rowKey = JSON.stringify([
      `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`,
      getFirearmKey(stated.firearmName ?? ''),
      getDrillKey(stated.drillType ?? ''),
      stated.mode
    ])
    const minute = minuteOfDay === null ? null : date.getHours() * 60 + date.getMinutes()
    const content = `${rowKey} ${minute} ${status} ${firstShotMs} ${totalMs} ${shotTimesMs}`
    occurrenceCounts.set(content, (occurrenceCounts.get(content) ?? 0) + 1)
    return deriveId('run', content, occurrenceCounts.get(content))
  }
}
