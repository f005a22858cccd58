import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

/** Formats a date in the device's time zone: 'Jan 5, 2027'. */
export function formatDate (date) {
  return format(date, 'MMM d, yyyy')
}

/** Formats a date without its year: 'Jan 5'. */
export function formatMonthDay (date) {
  return format(date, 'MMM d')
}

export function formatTimeOfDay (date, { uses24HourClock }) {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a')
}

export function formatDateTime (date, locale) {
  return `${formatDate(date)}, ${formatTimeOfDay(date, locale)}`
}

/** Formats a day of the past week as 'Today' or 'Tuesday', and any other as 'Tue, Jan 5, 2027'. */
export function formatRecentDay (date, now, t) {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return t('common.today')
  if (dayCount === 1) return t('common.yesterday')
  return dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : `${format(date, 'EEE')}, ${formatDate(date)}`
}

/** Monday to Sunday of the week that contains `day`. Each day is 'yyyy-MM-dd'. */
export function getWeekDays (day) {
  const monday = startOfISOWeek(parseISO(day))
  return Array.from({ length: 7 }, (_, index) => format(addDays(monday, index), 'yyyy-MM-dd'))
}

/** The inclusive `{ firstDay, lastDay }` of `month` ('yyyy-MM'). */
export function getMonthRange (month) {
  return { firstDay: `${month}-01`, lastDay: `${month}-${getDaysInMonth(parseISO(month))}` }
}

/** Formats an inclusive range of days: 'Jan 5, 2027', 'Jan 2027' or 'Jan 5, 2027 – Jan 9, 2027'. */
export function formatDayRange (firstDay, lastDay) {
  const monthRange = getMonthRange(firstDay.slice(0, 7))
  if (firstDay === monthRange.firstDay && lastDay === monthRange.lastDay) return format(parseISO(firstDay), 'MMM yyyy')
  return Array.from(new Set([firstDay, lastDay]), day => formatDate(parseISO(day))).join(' – ')
}
