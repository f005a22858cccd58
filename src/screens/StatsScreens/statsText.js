import { isTimeMetric } from '../../store/stats/index.js'
import { joinDetails } from '../../tools/text.js'
import { formatSeconds } from '../../tools/time.js'

/** Formats a time in seconds, or a hit factor, to two decimals. */
export function formatMetricValue (metric, value) {
  return isTimeMetric(metric) ? formatSeconds(value) : value.toFixed(2)
}

/** Groups the thousands of a whole number: 40000 gives '40,000'. */
export function formatCount (count) {
  return count.toLocaleString('en-US')
}

export function getFirearmName (firearms, firearmId, t) {
  return firearms.find(firearm => firearm.id === firearmId)?.label ?? t('common.noFirearm')
}

/** Names the firearm of a comparison, or states that it has several. It is falsy if the comparison has none. */
export function describeFirearms (firearms, firearmIds, t) {
  if (firearmIds.length > 1) return t('stats.drill.mixedFirearms')
  return firearmIds[0] && getFirearmName(firearms, firearmIds[0], t)
}

/** Rounds down, so that 100% means every one. */
export function formatPercentage (count, totalCount) {
  return `${Math.floor(100 * count / totalCount)}%`
}

/** A shot count and distance: '6 shots · 7 yd'. It is empty if both are unknown. */
export function describeVariant ({ shotCount, distance }, t) {
  return joinDetails([shotCount && t('common.shotCount', { count: shotCount }), distance])
}
