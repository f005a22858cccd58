import { joinDetails } from '../../tools/text.js'
import { formatSeconds } from '../../tools/time.js'

/** Summarizes a drill or a session's set-up: '6 shots · 7 yd · Par 3.00 s'. It is empty for a plain set-up. */
export function describeSetup ({ expectedShotCount, distance, distanceUnit, parMs, repetitionCount }, t) {
  return joinDetails([
    expectedShotCount && t('common.shotCount', { count: expectedShotCount }),
    distance && t(`drills.distanceValue.${distanceUnit}`, { distance }),
    parMs && t('drills.parValue', { seconds: formatSeconds(parMs) }),
    repetitionCount > 1 && t('drills.repetitionValue', { count: repetitionCount })
  ])
}

export function getDrillDescription (drill, t) {
  return drill.builtInKey ? t(`drills.descriptions.${drill.builtInKey}`) : drill.description
}

/** Summarizes a routine's step: '10 × 2.20 s', or '5 runs' without a par. */
export function describeStep ({ setup: { repetitionCount: count, parMs } }, t) {
  return parMs ? t('routines.stepValue', { count, seconds: formatSeconds(parMs) }) : t('common.runCount', { count })
}

/** Lists the options of `setup` that leave shots uncounted. It is empty if there are none. */
export function describeLimits ({ shotMode, expectedShotCount, minFirstShotMs, isAutoStopEnabled, isParOnly }, t) {
  if (isParOnly) return t('setup.parOnly')
  const hasAutoStop = shotMode === 'multi' && isAutoStopEnabled && expectedShotCount
  return joinDetails([
    shotMode === 'single' && expectedShotCount !== 1 && t('common.shotMode.single'),
    minFirstShotMs && t('setup.minFirstShotValue', { seconds: formatSeconds(minFirstShotMs) }),
    hasAutoStop && t('setup.autoStopValue', { count: expectedShotCount })
  ])
}

/** describeSetup, followed by the course and the limits. */
export function describeDrill ({ setup, course }, t) {
  return joinDetails([
    course?.stringShotCounts.length > 1 && t('drills.stringValue', { count: course.stringShotCounts.length }),
    describeSetup(setup, t),
    course?.scoringMethod === 'virginia' && t('drills.scoringMethod.virginia'),
    describeLimits(setup, t)
  ])
}
