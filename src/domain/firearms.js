import { greatest, sort } from 'd3-array'

export const CALIBERS = [
  '9mm',
  '.40 S&W',
  '.45 ACP',
  '.38 Super',
  '.38 Super Comp',
  '10mm',
  '.38 Special',
  '.357 Magnum',
  '.22 LR'
]

const MINOR_ONLY_DIVISIONS = ['Production', 'Carry Optics', 'Production Optics', 'Limited Optics', 'Optics', 'PCC']

/** The USPSA and IPSC divisions. */
export const DIVISIONS = [
  ...MINOR_ONLY_DIVISIONS,
  'Open',
  'Limited',
  'Standard',
  'Classic',
  'Single Stack',
  'Limited 10',
  'Revolver'
]

const isSameText = (text, otherText) => text.toLowerCase() === otherText.toLowerCase()

export function isMinorOnlyDivision (division) {
  return MINOR_ONLY_DIVISIONS.some(name => isSameText(name, division))
}

/**
 * The name of `firearm`, followed by what differs among those of `firearms` that have the same name. Identical ones
 * are numbered in order of creation.
 */
export function getFirearmLabel (firearm, firearms) {
  const findEqualFirearms = fieldNames =>
    firearms.filter(other => fieldNames.every(name => isSameText(other[name], firearm[name])))
  const sameNameCount = findEqualFirearms(['name']).length
  const differingFields =
    ['caliber', 'division'].filter(name => findEqualFirearms(['name', name]).length < sameNameCount)
  const label = ['name', ...differingFields].map(name => firearm[name]).join(' · ')
  const identicalFirearms =
    sort(findEqualFirearms(['name', 'caliber', 'division']), ({ createdAt, id }) => createdAt + id)
  return identicalFirearms.length > 1 ? `${label} #${identicalFirearms.indexOf(firearm) + 1}` : label
}

/**
 * The id that a form preselects for the Quick Start template. If the template has no firearm, it is that of the newest
 * of `firearms` that was added after `sourceSession`, or null.
 */
export function getPreselectedFirearmId ({ firearmId, sourceSession }, firearms) {
  const newFirearms =
    firearms.filter(({ archived, createdAt }) => !archived && createdAt > (sourceSession?.createdAt ?? ''))
  return firearmId ?? greatest(newFirearms, firearm => firearm.createdAt)?.id ?? null
}
