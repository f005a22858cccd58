import { getDrillKey } from '../../domain/drillNames.js'
import { BUILT_IN_DRILLS, findDrillByName } from '../../domain/drills.js'
import { defineQuery } from '../db/index.js'

/** The shooter's own drills, then the built-in ones. An own drill replaces the built-in drill of the same name. */
export async function getDrills (database) {
  const customDrills = await database.findRecords('drill', '1 ORDER BY name COLLATE NOCASE, updatedAt DESC')
  return [...customDrills, ...BUILT_IN_DRILLS.filter(drill => !findDrillByName(customDrills, drill.name))]
}

export async function findDrill (database, name) {
  return findDrillByName(await getDrills(database), name)
}

/** The `{ id }` of each session that has the drill name `name`. */
export function findDrillSessions (database, name) {
  return database.query('SELECT id FROM sessions WHERE deleted = 0 AND drillKey = ?', [getDrillKey(name)])
}

export const useDrillSessionCountQuery = defineQuery('drillSessionCount', async (database, name) =>
  (await findDrillSessions(database, name)).length)
export const useDrillsQuery = defineQuery('drills', getDrills)
export const useDrillQuery = defineQuery('drill', findDrill)
