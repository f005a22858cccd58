import { getDrillKey } from '../../domain/drillNames.js'
import { NO_FIREARM } from '../sessions/index.js'
import { createStatsFilter } from './metrics.js'

/** The WHERE condition for the sessions with the same drill, firearm and mode as `session`. */
export function createComparableSessionFilter (session) {
  return createStatsFilter({
    drillKey: getDrillKey(session.drillType),
    firearmId: session.firearmId ?? NO_FIREARM,
    mode: session.mode
  })
}
