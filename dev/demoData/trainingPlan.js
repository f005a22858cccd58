export const FIREARMS = [
  { name: 'Shadow 2', caliber: '9mm', division: 'Production', powerFactor: 'minor', timeFactor: 1 },
  { name: '2011 Limited', caliber: '.40 S&W', division: 'Limited', powerFactor: 'major', timeFactor: 1.03 },
  { name: 'Glock 17', caliber: '9mm', division: 'Production', archived: true, powerFactor: 'minor', timeFactor: 1.02 }
]

/** By drill, the factors on the first-shot time and on later intervals, relative to a close target. */
export const DRILL_TIME_FACTORS = {
  'El Presidente': { firstShot: 1.12, interval: 1.3 },
  'Strong Hand': { firstShot: 1.08, interval: 1.7 },
  'Weak Hand': { firstShot: 1.2, interval: 2.2 },
  'Plate Rack': { firstShot: 1.1, interval: 1.6 },
  'Club Classifier': { firstShot: 1.05, interval: 1.15 },
  'Bay 3 Stage': { firstShot: 1.4, interval: 1.9 }
}

/** Practice days of built-in drills: 20 sessions whose drills average exactly six shots. */
export const CLASSIC_CYCLE = [
  { mode: 'live', drillTypes: ['Bill Drill', 'Four Aces', 'El Presidente'] },
  { mode: 'dry', drillTypes: ['Draw', 'One-Reload-One'] },
  { mode: 'live', drillTypes: ['Bill Drill', 'Blake Drill', 'Six-Reload-Six'], usesSecondFirearm: true },
  { mode: 'dry', drillTypes: ['Pair', 'Four Aces'] },
  { mode: 'live', drillTypes: ['Bill Drill', 'El Presidente', 'Plate Rack', 'Strong Hand'] },
  { mode: 'dry', drillTypes: ['Draw'] },
  { mode: 'live', drillTypes: ['Blake Drill', 'Four Aces', 'El Presidente', 'Weak Hand', 'Bill Drill'] }
].map(({ drillTypes, ...day }) => ({ ...day, sessions: drillTypes.map(drillType => ({ drillType })) }))

export const DEMO_DRILLS = [
  {
    name: 'Club Classifier',
    description: 'String 1: two on each of four targets. String 2: the same, with a reload after the second target.',
    expectedShotCount: 16,
    reloadShots: [13],
    transitionShots: [3, 5, 7, 11, 15],
    distance: 10,
    course: { stringShotCounts: [8, 8], scoringMethod: 'virginia', highHitFactor: 12.4 }
  },
  {
    name: 'Bay 3 Stage',
    description: 'Ten paper targets from three positions, then four poppers.',
    expectedShotCount: 24,
    reloadShots: [13],
    transitionShots: [3, 5, 7, 9, 11, 15, 17, 19, 21, 22, 23, 24],
    course: { steelCount: 4 }
  }
]

const DRY_ROUTINE_DAY = {
  mode: 'dry',
  routineName: 'Weeknight dry fire',
  sessions: [
    { drillType: 'Draw', parRangeMs: [1400, 1100], setup: { repetitionCount: 10 } },
    { drillType: 'Blake Drill', parRangeMs: [3000, 2200], setup: { repetitionCount: 10, isParOnly: true } },
    { drillType: 'One-Reload-One', parRangeMs: [3300, 2600], setup: { repetitionCount: 8, restMs: 6000 } },
    { drillType: 'Four Aces', parRangeMs: [4000, 2300], setup: { repetitionCount: 10, restMs: 6000, isParOnly: true } }
  ]
}

export const DEMO_CYCLE = [
  {
    mode: 'live',
    routineName: 'Match warm-up',
    sessions: [
      { drillType: 'Draw', parRangeMs: [1600, 1200] },
      { drillType: 'Bill Drill' },
      { drillType: 'Four Aces' },
      { drillType: 'El Presidente', makeUpProbability: 0.15 }
    ]
  },
  DRY_ROUTINE_DAY,
  {
    mode: 'live',
    usesSecondFirearm: true,
    sessions: [{ drillType: 'Bill Drill' }, { drillType: 'Blake Drill' }, { drillType: 'El Presidente' }]
  },
  { mode: 'dry', sessions: [{ drillType: 'Bill Drill' }, { drillType: 'El Presidente' }] },
  {
    mode: 'live',
    sessions: [
      { drillType: 'Bill Drill', setup: { distance: 15, parMs: 3500 }, timeFactor: 1.3 },
      { drillType: 'Plate Rack', makeUpProbability: 0.35 },
      { drillType: 'Plate Rack', isGuest: true, attemptCount: 3, makeUpProbability: 0.7, timeFactor: 1.7 },
      { drillType: 'Strong Hand' }
    ]
  },
  DRY_ROUTINE_DAY,
  {
    mode: 'live',
    sessions: [
      { drillType: 'Four Aces' },
      { drillType: 'Club Classifier', attemptCount: 3 },
      { drillType: 'Bay 3 Stage', attemptCount: 3, makeUpProbability: 0.5 },
      { drillType: 'El Presidente' },
      { drillType: 'Bill Drill', parRangeMs: [3000, 2300] }
    ]
  }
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
