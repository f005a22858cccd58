import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { annotateRuns } from '../../../domain/runResult.js'
import { appendPendingRuns, selectPendingSaves } from '../../../store/timer/index.js'

/** Returns `savedRuns` followed by the session's ended runs that are not in the database yet. */
export function useTimerRuns (sessionId, savedRuns) {
  const pendingSaves = useSelector(selectPendingSaves)
  return useMemo(() => {
    const runs = appendPendingRuns(savedRuns, pendingSaves, sessionId)
    // Each saved run keeps its identity, so that its memoized row does not render again.
    return runs === savedRuns ? runs : [...savedRuns, ...annotateRuns(runs).slice(savedRuns.length)]
  }, [pendingSaves, savedRuns, sessionId])
}
