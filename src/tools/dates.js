import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'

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

/**
 * Names a day of the past week ('Today', 'Tuesday') and gives the date of any other. `t` is the translation function.
 */
export function formatRecentDay (date, now, t) {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return t('common.today')
  if (dayCount === 1) return t('common.yesterday')
  return dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : formatDate(date)
}
