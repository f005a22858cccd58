import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

import { getSessionDay } from '../../../domain/sessionDay.js'

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 }

export const DATE_RANGE_PRESETS = ['all', ...Object.keys(PRESET_DAY_COUNTS), 'custom']

const getDayStart = (date, dayOffset) => startOfDay(addDays(date, dayOffset)).toISOString()

/** The `firstDay` and `lastDay` of a session filter. A preset ends with today. */
export function getDateBounds ({ preset, firstDay, lastDay }, now) {
  if (preset === 'all') return {}
  const dates = preset === 'custom' ? [firstDay, lastDay] : [getDayStart(now, 1 - PRESET_DAY_COUNTS[preset]), now]
  return { firstDay: getSessionDay({ date: dates[0] }), lastDay: getSessionDay({ date: dates[1] }) }
}

/** All time, with the last 30 days as the starting point for a custom range. */
export function createDefaultDateRange (now) {
  return { preset: 'all', firstDay: getDayStart(now, 1 - PRESET_DAY_COUNTS.month), lastDay: getDayStart(now, 0) }
}
