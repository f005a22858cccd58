export const FIREARMS = [
  { name: 'Shadow 2', caliber: '9mm', division: 'Production', powerFactor: 'minor', timeFactor: 1 },
  { name: '2011 Limited', caliber: '.40 S&W', division: 'Limited', powerFactor: 'major', timeFactor: 1.03 },
  { name: 'Glock 17', caliber: '9mm', division: 'Production', archived: true, powerFactor: 'minor', timeFactor: 1.02 }
]

/** How much slower than on a close target a drill's first shot and later intervals are. */
export const DRILL_TIME_FACTORS = {
  'El Presidente': { firstShot: 1.12, interval: 1.3 },
  'Strong Hand': { firstShot: 1.08, interval: 1.7 },
  'Weak Hand': { firstShot: 1.2, interval: 2.2 },
  'Plate Rack': { firstShot: 1.1, interval: 1.6 }
}

/** The practice days that repeat: 20 sessions whose drills average exactly six shots. */
export const TRAINING_CYCLE = [
  { mode: 'live', drillTypes: ['Bill Drill', 'Four Aces', 'El Presidente'] },
  { mode: 'dry', drillTypes: ['Draw', 'One-Reload-One'] },
  { mode: 'live', drillTypes: ['Bill Drill', 'Blake Drill', 'Six-Reload-Six'], usesSecondFirearm: true },
  { mode: 'dry', drillTypes: ['Pair', 'Four Aces'], parOnlyDrillType: 'Four Aces' },
  { mode: 'live', drillTypes: ['Bill Drill', 'El Presidente', 'Plate Rack', 'Strong Hand'] },
  { mode: 'dry', drillTypes: ['Draw'] },
  { mode: 'live', drillTypes: ['Blake Drill', 'Four Aces', 'El Presidente', 'Weak Hand', 'Bill Drill'] }
]

export const LOCATIONS = { live: ['Club range, bay 3', 'Club range, bay 5', 'Indoor range'], dry: ['Home', 'Garage'] }

export const NOTES = [
  'More pressure with the support hand. The sights came back by themselves.',
  'Move on the start of the beep, not the end of it.',
  'Missed the grip twice. Moved the holster forward a little.',
  'Cold hands for the first few runs.',
  'Pushed the pace until it fell apart, then backed off a tenth.',
  'Shoulders tense again. Breathe out before the beep.'
]
