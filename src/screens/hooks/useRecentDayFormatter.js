import { useEffect, useReducer } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../platformContext.js'
import { formatRecentDay } from '../../tools/dates.js'

/**
 * Returns a function that names a date's day, such as 'Today'. The caller renders again when the app returns, perhaps
 * days later.
 */
export function useRecentDayFormatter () {
  const { t } = useTranslation()
  const { appState, clock } = usePlatform()
  const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0)
  useEffect(() => appState.subscribe(renderAgain), [appState])
  return date => formatRecentDay(date, clock.getTime(), t)
}
