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

export function isMinorOnlyDivision (division) {
  return MINOR_ONLY_DIVISIONS.some(name => name.toLowerCase() === division.toLowerCase())
}
