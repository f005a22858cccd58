import { getDrillKey } from '../../tools/drillNames.js'
import { NO_FIREARM, createSessionFilter } from '../sessions/index.js'

/** The WHERE condition for the sessions with the same drill, firearm and mode as `session`. */
export function createComparableSessionFilter (session) {
  return createSessionFilter({ drillKey: getDrillKey(session.drillType), firearmId: session.firearmId ?? NO_FIREARM, mode: session.mode })
}
