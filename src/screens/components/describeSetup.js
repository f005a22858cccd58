import { formatSeconds } from '../../tools/time.js'

/** Summarizes a drill or a session's set-up: '6 shots · 7 yd · Par 3.00 s'. It is empty for a plain set-up. */
export function describeSetup ({ expectedShotCount, distance, distanceUnit, parMs, repetitionCount }, t) {
  return [
    expectedShotCount && t('common.shotCount', { count: expectedShotCount }),
    distance && t(`drills.distanceValue.${distanceUnit}`, { distance }),
    parMs && t('drills.parValue', { seconds: formatSeconds(parMs) }),
    repetitionCount > 1 && t('drills.repetitionValue', { count: repetitionCount })
  ].filter(Boolean).join(' · ')
}

export function getDrillDescription (drill, t) {
  return drill.builtInKey ? t(`drills.descriptions.${drill.builtInKey}`) : drill.description
}
