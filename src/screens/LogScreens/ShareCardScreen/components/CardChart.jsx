import { extent } from 'd3-array'
import { Circle, G, Line, Path, Rect } from 'react-native-svg'

import { createAxis, createLinePath, createLinearScale } from '../../../../tools/chartScales.js'
import { CARD_COLORS, CONTENT_WIDTH, PANEL_RADIUS } from '../cardStyle.js'
import { CardText } from './CardText.jsx'

const PADDING = 30
const AXIS_FONT_SIZE = 32
const MIN_TICK_SPACING = 44
const MAX_MARKER_COUNT = 30

/** One value for each run in order, with a ring around the one at `markedIndex`. */
export function CardChart ({ title, values, markedIndex, height }) {
  const { domain, ticks } = createAxis(extent(values))
  const plotLeft = PADDING + (ticks.at(-1).label.length + 0.5) * AXIS_FONT_SIZE * 0.57
  const plotRight = CONTENT_WIDTH - PADDING
  const getX = createLinearScale([0, values.length - 1], [plotLeft + PADDING, plotRight - PADDING])
  const getY = createLinearScale(domain, [height - 40, 112])
  const points = values.map((value, index) => ({ x: getX(index), y: getY(value) }))
  const markedPoint = points[markedIndex]
  const tickStride = Math.ceil(MIN_TICK_SPACING / (getY(ticks[0].value) - getY(ticks[1].value)))

  return (
    <>
      <Rect width={CONTENT_WIDTH} height={height} rx={PANEL_RADIUS} fill={CARD_COLORS.card} />
      <CardText x={PADDING} y={64}>
        {title}
      </CardText>
      {ticks.filter((tick, index) => index % tickStride === 0).map(({ value, label }) => (
        <G key={label}>
          <Line
            x1={plotLeft}
            x2={plotRight}
            y1={getY(value)}
            y2={getY(value)}
            stroke={CARD_COLORS.divider}
            strokeWidth={2}
          />
          <CardText x={PADDING} y={getY(value) + 11} fontSize={AXIS_FONT_SIZE}>
            {label}
          </CardText>
        </G>
      ))}
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={CARD_COLORS.text}
        strokeWidth={6}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {points.length <= MAX_MARKER_COUNT &&
        points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={10} fill={CARD_COLORS.text} />)}
      {markedPoint && (
        <G transform={`translate(${markedPoint.x} ${markedPoint.y})`}>
          <Circle r={25} fill={CARD_COLORS.card} stroke={CARD_COLORS.accent} strokeWidth={5} />
          <Circle r={14} fill={CARD_COLORS.accent} />
        </G>
      )}
    </>
  )
}
