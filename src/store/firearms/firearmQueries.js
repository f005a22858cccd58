import { getFirearmLabel } from '../../domain/firearms.js'
import { defineQuery } from '../db/index.js'

/** Every firearm by name, archived ones last, each with its `sessionCount` and a distinct `label`. */
export async function getFirearms (database) {
  const [firearms, usageRows] = await Promise.all([
    database.findRecords('firearm', '1 ORDER BY archived, name COLLATE NOCASE, id'),
    database.query('SELECT firearmId, COUNT(*) AS sessionCount FROM sessions WHERE deleted = 0 GROUP BY firearmId')
  ])
  const sessionCounts = new Map(usageRows.map(row => [row.firearmId, row.sessionCount]))
  return firearms.map(firearm => ({
    ...firearm,
    label: getFirearmLabel(firearm, firearms),
    sessionCount: sessionCounts.get(firearm.id) ?? 0
  }))
}

export const useFirearmsQuery = defineQuery('firearms', getFirearms)
