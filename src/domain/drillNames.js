export const DEFAULT_DRILL_TYPE = 'Practice'

/** The key under which drill names are equal: letter case and surrounding spaces are ignored. */
export function getDrillKey (drillName) {
  return drillName.trim().normalize().toLowerCase()
}
