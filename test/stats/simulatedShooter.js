// Generates El Presidente logs with skewed times, outliers and between-day variation, and counts significant results.

import { mean, range, sum } from 'd3-array'

import { compareSamples } from '../../src/domain/progress/compareSamples.js'
import {
  compareFirearms, compareModes, comparePeriods, getSamples, selectMode
} from '../../src/domain/progress/drillComparisons.js'
import { MAX_WEAKNESS_RUN_COUNT, PART_NAMES, findWeakness } from '../../src/domain/progress/findWeakness.js'
import { testTrend } from '../../src/domain/progress/testTrend.js'
import { createRandomGenerator } from '../signals/random.js'

export const TODAY = '2027-01-07'
const FIREARM_IDS = ['a', 'b'].map(digit => `00000000-0000-4000-8000-00000000000${digit}`)
export const DRILL_FIELDS = { expectedShotCount: 12, reloadShots: [7], transitionShots: [3, 5, 9, 11] }

/** The days between sessions and the runs in each, over 150 days. */
export const SCHEDULES = {
  'twice a month': { dayInterval: 15, minRunCount: 3, maxRunCount: 10 },
  weekly: { dayInterval: 7, minRunCount: 5, maxRunCount: 15 },
  'every third day': { dayInterval: 3, minRunCount: 1, maxRunCount: 20 }
}

const STRING_PARTS = ['split', 'transition', 'split', 'transition', 'split']
const SHOT_PARTS = ['firstShot', ...STRING_PARTS, 'reload', ...STRING_PARTS]
const INTERVAL_COUNTS = { firstShot: 1, split: 6, transition: 4, reload: 1, total: 1 }
const TYPICAL_MS = { firstShot: 1400, split: 250, transition: 400, reload: 1800 }
// Every part has the same deviation and outlier probability, so that none is a weakness.
const PART_DEVIATION_MS = 120
const OUTLIER_PROBABILITY = 0.03
const MEAN_OUTLIER_MS = 500
const DAY_DEVIATION = 0.03
const PART_DAY_DEVIATION = 0.02

/**
 * Sessions as `{ day, mode, firearmId, runs }`, oldest first; a run is its intervals. `isMixed` draws each session's
 * mode and firearm, which change nothing. `gain` shortens the last 60 days' times by that fraction. `weakPart` loses
 * an exponentially distributed time with the mean `weaknessMs` in each run. Only `parts` take time.
 */
export function generateSessions (seed, options) {
  const { dayInterval, minRunCount, maxRunCount, isMixed, gain = 0, weakPart, weaknessMs, parts = PART_NAMES } = options
  const getSigned = createRandomGenerator(seed)
  const getFraction = () => (1 - getSigned()) / 2
  const getExponential = () => -Math.log(getFraction())
  const getNormal = () => Math.sqrt(2 * getExponential()) * Math.cos(Math.PI * getSigned())
  const getFactor = deviation => Math.exp(deviation * getNormal())
  const mapParts = getValue => Object.fromEntries(PART_NAMES.map(part => [part, getValue(part)]))

  function generateRun (dayFactors) {
    const delaysMs = mapParts(part => (getFraction() < OUTLIER_PROBABILITY ? MEAN_OUTLIER_MS * getExponential() : 0) +
      (part === weakPart ? weaknessMs * getExponential() : 0))
    return SHOT_PARTS.map(part => {
      if (!parts.includes(part)) return 0
      const factor = getFactor(PART_DEVIATION_MS / Math.sqrt(INTERVAL_COUNTS[part]) / TYPICAL_MS[part])
      return Math.round(TYPICAL_MS[part] * dayFactors[part] * factor + delaysMs[part] / INTERVAL_COUNTS[part])
    })
  }

  return range(0, 150, dayInterval).reverse().map(ageInDays => {
    const formFactor = getFactor(DAY_DEVIATION) * (ageInDays < 60 ? 1 - gain : 1)
    const dayFactors = mapParts(() => formFactor * getFactor(PART_DAY_DEVIATION))
    const runCount = Math.round(minRunCount + getFraction() * (maxRunCount - minRunCount))
    return {
      day: new Date(Date.parse(TODAY) - ageInDays * 86_400_000).toISOString().slice(0, 10),
      mode: isMixed && getSigned() < 0 ? 'dry' : 'live',
      firearmId: FIREARM_IDS[isMixed && getFraction() < 0.3 ? 1 : 0],
      runs: range(runCount).map(() => generateRun(dayFactors))
    }
  })
}

function createRow ({ runs, ...session }) {
  const attempts = runs.map(intervalsMs => {
    const attempt = { day: session.day, firstShot: 0, split: 0, transition: 0, reload: 0, total: sum(intervalsMs) }
    for (const [index, part] of SHOT_PARTS.entries()) attempt[part] += intervalsMs[index]
    return attempt
  })
  const metricEntries = Object.entries(INTERVAL_COUNTS).flatMap(([metric, count]) =>
    [[metric, mean(attempts, attempt => attempt[metric]) / count], [`${metric}RunCount`, runs.length]])
  return { ...session, attempts, runCount: runs.length, ...Object.fromEntries(metricEntries) }
}

/** Every test that Home, Stats and the drill's page show by default. */
function analyzeSessions (sessions) {
  const rows = sessions.map(createRow)
  const modeRows = selectMode(rows, rows.at(-1).mode)
  const firearmRows = modeRows.filter(row => row.firearmId === rows.at(-1).firearmId)
  const totals = getSamples(firearmRows, 'total')
  return {
    homeChange: compareSamples(totals.slice(-1), totals.slice(-21, -1)),
    statsTrend: testTrend(getSamples(modeRows, 'firstShot')),
    changes: comparePeriods(modeRows, TODAY).changes,
    trend: testTrend(getSamples(rows, 'total')),
    modeGap: compareModes(rows, ['total']),
    firearmGaps: compareFirearms(rows, 'total', [rows.at(-1).mode, 'live', 'dry']),
    weakness: findWeakness(firearmRows.flatMap(row => row.attempts).slice(-MAX_WEAKNESS_RUN_COUNT))
  }
}

export const hasSignificantResult = page =>
  Object.values(page).flat().some(result => ['faster', 'slower', 'found'].includes(result?.status))

/** The share of `logCount` logs of generateSessions whose results of analyzeSessions satisfy `predicate`. */
export function measureRate (logCount, options, predicate) {
  return mean(range(logCount), seed => predicate(analyzeSessions(generateSessions(seed, options))))
}
