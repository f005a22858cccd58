import { formatStatistic } from '../../domain/leadingResult.js'
import { Text, TimeText } from '../../ui/index.js'

/** The value of one statistic of getLeadingResult, in its compact format. */
export function SessionStatistic ({ statistic, color }) {
  return statistic.timeMs === undefined
    ? <Text variant="time" color={color}>{formatStatistic(statistic, { isCompact: true })}</Text>
    : <TimeText timeMs={statistic.timeMs} color={color} isEstimated={statistic.isEstimated} />
}
