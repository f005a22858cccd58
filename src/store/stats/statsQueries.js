import { defineQuery } from '../db/index.js'
import { getPreviousAverageFirstShotMs } from './comparableSessions.js'
import { getMetricStats } from './metricStats.js'
import { getPersonalBests, getPersonalBestsForRun, getPersonalBestsForSession } from './personalBests.js'
import { getPracticeVolume } from './practiceVolume.js'
import { getDefaultMode, getSessionStats, getStats } from './summaryStats.js'

export const useSessionStatsQuery = defineQuery('sessionStats', getSessionStats)
export const usePreviousAverageFirstShotQuery = defineQuery('previousAverageFirstShot', getPreviousAverageFirstShotMs)
export const usePersonalBestsForSessionQuery = defineQuery('personalBestsForSession', getPersonalBestsForSession)
export const useDefaultStatsModeQuery = defineQuery('defaultStatsMode', (database, argument, { platform }) =>
  getDefaultMode(database, platform.clock.getTime()))
export const useStatsQuery = defineQuery('stats', getStats)
export const useMetricStatsQuery = defineQuery('metricStats', getMetricStats)
export const usePersonalBestsQuery = defineQuery('personalBests', getPersonalBests)
export const usePracticeVolumeQuery = defineQuery('practiceVolume', getPracticeVolume)

export const loadPersonalBestsForRun = runId => (dispatch, getState, { databaseManager }) =>
  getPersonalBestsForRun(databaseManager.getDatabase(), runId)
