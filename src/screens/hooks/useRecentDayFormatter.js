import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'

import { formatRecentDay } from '../../tools/dates.js'
import { useToday } from './useToday.js'

/** Returns formatRecentDay bound to the current day. The caller renders again when that day changes. */
export function useRecentDayFormatter () {
  const { t } = useTranslation()
  const today = useToday()
  return date => formatRecentDay(date, parseISO(today), t)
}
