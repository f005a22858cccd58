/** The `firearmId` filter value that selects the sessions without a firearm. */
export const NO_FIREARM = 'none'

/**
 * Builds the WHERE condition on the `sessions` table that History, Stats and export share.
 * Each filter field is optional; `firstDay` and `lastDay` ('yyyy-MM-dd') are inclusive.
 */
export function createSessionFilter ({ firearmId, drillKey, mode, firstDay, lastDay } = {}) {
  const comparisons = [
    ['sessions.firearmId = ?', firearmId === NO_FIREARM ? null : firearmId],
    ['sessions.drillKey = ?', drillKey],
    ['sessions.mode = ?', mode],
    ['sessions.day >= ?', firstDay],
    ['sessions.day <= ?', lastDay]
  ].filter(([, value]) => value)

  const conditions = ['sessions.deleted = 0', ...comparisons.map(([sql]) => sql)]
  if (firearmId === NO_FIREARM) conditions.push('sessions.firearmId IS NULL')
  return { condition: conditions.join(' AND '), parameters: comparisons.map(([, value]) => value) }
}
