export const FIREARMS = [
  { name: 'Shadow 2', caliber: '9mm', division: 'Production', powerFactor: 'minor', timeFactor: 1 },
  { name: '2011 Limited', caliber: '.40 S&W', division: 'Limited', powerFactor: 'major', timeFactor: 1.03 },
  { name: 'Glock 17', caliber: '9mm', division: 'Production', archived: true, powerFactor: 'minor', timeFactor: 1.02 }
]

export const DRILL_SETUPS = {
  Draw: { expectedShotCount: 1, distance: 7, parMs: 1500 },
  Pair: { expectedShotCount: 2, distance: 7, parMs: 1800 },
  'Bill Drill': { expectedShotCount: 6, distance: 7, parMs: 3000 },
  'Blake Drill': { expectedShotCount: 6, transitionShots: [3, 5], distance: 7, parMs: 3000 },
  'One-Reload-One': { expectedShotCount: 2, reloadShots: [2], distance: 7, parMs: 3500 },
  'Four Aces': { expectedShotCount: 4, reloadShots: [3], distance: 7, parMs: 4000 },
  'Six-Reload-Six': { expectedShotCount: 12, reloadShots: [7], distance: 7, parMs: 7000 },
  'El Presidente': { expectedShotCount: 12, reloadShots: [7], transitionShots: [3, 5, 9, 11], distance: 10, parMs: 10_000 },
  'Strong Hand': { expectedShotCount: 6, transitionShots: [3, 5], distance: 7, parMs: 4500 },
  'Weak Hand': { expectedShotCount: 6, transitionShots: [3, 5], distance: 7, parMs: 5500 },
  'Plate Rack': { expectedShotCount: 6, transitionShots: [2, 3, 4, 5, 6], distance: 10, parMs: 5000 }
}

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
