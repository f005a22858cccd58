import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 }

export const DATE_RANGE_PRESETS = ['all', ...Object.keys(PRESET_DAY_COUNTS), 'custom']

const getDayStart = (date, dayOffset) => startOfDay(addDays(date, dayOffset)).toISOString()

/**
 * The `fromDate` and `toDate` of a session filter, in whole local days. A preset ends with today, and the
 * 'custom' range includes both `firstDay` and `lastDay`.
 */
export function getDateBounds ({ preset, firstDay, lastDay }, now) {
  if (preset === 'all') return {}
  if (preset === 'custom') return { fromDate: getDayStart(firstDay, 0), toDate: getDayStart(lastDay, 1) }
  return { fromDate: getDayStart(now, 1 - PRESET_DAY_COUNTS[preset]), toDate: getDayStart(now, 1) }
}

/** All time, with the last 30 days as the starting point for a custom range. */
export function createDefaultDateRange (now) {
  return { preset: 'all', firstDay: getDayStart(now, 1 - PRESET_DAY_COUNTS.month), lastDay: getDayStart(now, 0) }
}
