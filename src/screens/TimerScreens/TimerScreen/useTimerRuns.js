import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { annotateRuns } from '../../../domain/runResult.js'
import { appendPendingRuns, selectPendingSaves } from '../../../store/timer/index.js'

/** Returns `savedRuns` followed by the session's ended runs that are not in the database yet. */
export function useTimerRuns (sessionId, savedRuns) {
  const pendingSaves = useSelector(selectPendingSaves)
  return useMemo(() => {
    const runs = appendPendingRuns(savedRuns, pendingSaves, sessionId)
    return runs === savedRuns ? runs : annotateRuns(runs)
  }, [pendingSaves, savedRuns, sessionId])
}
