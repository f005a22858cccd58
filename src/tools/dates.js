import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { parseISO } from 'date-fns/parseISO'
import { startOfWeek } from 'date-fns/startOfWeek'

// Indexed by weekday, Sunday first: the regions whose week does not start on Monday, according to Unicode CLDR 48.
// react-native-localize reports the region, but not its first weekday.
const REGIONS_BY_FIRST_WEEKDAY = {
  0: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH
    PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'
}
const MONDAY_INDEX = 1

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

/** The days, as 'yyyy-MM-dd', of the week that contains `day` in the region `countryCode`. */
export function getWeekDays (day, countryCode) {
  const [weekdayIndex = MONDAY_INDEX] =
    Object.entries(REGIONS_BY_FIRST_WEEKDAY).find(([, codes]) => codes.split(/\s+/).includes(countryCode)) ?? []
  const firstDate = startOfWeek(parseISO(day), { weekStartsOn: Number(weekdayIndex) })
  return Array.from({ length: 7 }, (_, index) => format(addDays(firstDate, index), 'yyyy-MM-dd'))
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
