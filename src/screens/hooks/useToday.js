import { endOfDay } from 'date-fns/endOfDay'
import { useEffect, useState } from 'react'

import { getSessionDay } from '../../domain/sessionDay.js'
import { usePlatform } from '../../platformContext.js'

/** The device's current day as 'yyyy-MM-dd'. It updates at midnight, and when the app returns to the foreground. */
export function useToday () {
  const { appState, clock } = usePlatform()
  const [today, setToday] = useState(() => getSessionDay({ date: clock.getTime() }))

  useEffect(() => {
    let timeoutId
    function updateToday () {
      const nowMs = clock.getTime()
      setToday(getSessionDay({ date: nowMs }))
      clearTimeout(timeoutId)
      // Not platform.timers, whose timeouts hold a background task.
      timeoutId = setTimeout(updateToday, endOfDay(nowMs) - nowMs + 1)
    }
    updateToday()
    const unsubscribe = appState.subscribe(updateToday)
    return () => {
      unsubscribe()
      clearTimeout(timeoutId)
    }
  }, [appState, clock])

  return today
}
