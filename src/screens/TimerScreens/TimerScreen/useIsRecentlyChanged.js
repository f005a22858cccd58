import { useEffect, useState } from 'react'

import { usePlatform } from '../../../platformContext.js'

const DOUBLE_TAP_MS = 500

/** Returns true for DOUBLE_TAP_MS after `target`, which identifies what a control acts on, has changed. */
export function useIsRecentlyChanged (target) {
  const { timers } = usePlatform()
  const [settledTarget, setSettledTarget] = useState(target)
  const isGuarded = target !== settledTarget

  useEffect(() => {
    if (!isGuarded) return undefined
    const timerId = timers.setTimeout(() => setSettledTarget(target), DOUBLE_TAP_MS)
    return () => timers.clearTimeout(timerId)
  }, [isGuarded, target, timers])

  return isGuarded
}
