import { isTimeMetric } from '../../../store/stats/index.js'
import { formatHitFactor } from '../../../domain/scoring.js'
import { Text, TimeText } from '../../../ui/index.js'

/** A row's metric value. A hit factor's four decimals do not fit a row at the size of a time. */
export function MetricValue ({ metric, value }) {
  return isTimeMetric(metric) ? (
    <TimeText timeMs={value} />
  ) : (
    <Text variant="title" testID="number">
      {formatHitFactor(value)}
    </Text>
  )
}
