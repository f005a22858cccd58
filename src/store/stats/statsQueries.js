import { defineQuery, runTransaction } from '../db/index.js'
import { getDrillProgress } from './drillProgress.js'
import { getMetricStats } from './metricStats.js'
import { getPersonalBests, getPersonalBestsForRun, getPersonalBestsForSession } from './personalBests.js'
import { getPracticeVolume, getPracticedDrills } from './practiceVolume.js'
import { getDefaultMode, getSessionStats, getStats } from './summaryStats.js'

const SELECTION_PROPERTY = 'statsSelection'

export const useSessionStatsQuery = defineQuery('sessionStats', getSessionStats)
export const usePersonalBestsForSessionQuery = defineQuery('personalBestsForSession', getPersonalBestsForSession)
export const useDefaultStatsModeQuery = defineQuery('defaultStatsMode', (database, argument, { platform }) =>
  getDefaultMode(database, platform.clock.getTime()))
export const useStatsQuery = defineQuery('stats', getStats)
export const useMetricStatsQuery = defineQuery('metricStats', getMetricStats)
export const usePersonalBestsQuery = defineQuery('personalBests', getPersonalBests)
export const usePracticeVolumeQuery = defineQuery('practiceVolume', getPracticeVolume)
export const usePracticedDrillsQuery = defineQuery('practicedDrills', getPracticedDrills)
export const useDrillProgressQuery = defineQuery('drillProgress', getDrillProgress)

/** The filters of Stats that the shooter has changed on this device. */
export const useStatsSelectionQuery =
  defineQuery('statsSelection', database => database.getProperty(SELECTION_PROPERTY) ?? {})
export const saveStatsSelection = selection =>
  runTransaction(transaction => transaction.setProperty(SELECTION_PROPERTY, selection))

export const loadPersonalBestsForRun = runId => (dispatch, getState, { databaseManager }) =>
  getPersonalBestsForRun(databaseManager.getDatabase(), runId)
