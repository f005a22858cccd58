import { formatFigure } from '../../domain/leadingResult.js'
import { Text, TimeText } from '../../ui/index.js'

/** The value of one figure of getLeadingResult, in its compact format. */
export function SessionFigure ({ figure, color }) {
  return figure.timeMs === undefined
    ? <Text variant="time" color={color}>{formatFigure(figure, { isCompact: true })}</Text>
    : <TimeText timeMs={figure.timeMs} color={color} isEstimated={figure.isEstimated} />
}
