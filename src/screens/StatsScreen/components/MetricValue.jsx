import { isTimeMetric } from '../../../store/stats/index.js'
import { Text, TimeText } from '../../../ui/index.js'
import { formatMetricValue } from '../statsText.js'

export function MetricValue ({ metric, value, color, isEstimated }) {
  if (isTimeMetric(metric)) return <TimeText timeMs={value} color={color} isEstimated={isEstimated} />
  return <Text variant="time" color={color}>{formatMetricValue(metric, value)}</Text>
}
