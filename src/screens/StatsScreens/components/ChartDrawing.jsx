import { differenceInMonths } from 'date-fns/differenceInMonths'
import { parseISO } from 'date-fns/parseISO'
import { memo } from 'react'
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg'

import { usePlatform } from '../../../platformContext.js'
import { useTheme } from '../../../styles/index.js'
import { createLinePath } from '../../../tools/chartScales.js'
import { formatDate, formatMonthDay } from '../../../tools/dates.js'
import { ChartMarkers } from './ChartMarkers.jsx'

// Half the height of a digit, which centers a label on its grid line.
const LABEL_BASELINE_OFFSET = 7

export const ChartDrawing = memo(function ChartDrawing ({ layout }) {
  const { colors, type } = useTheme()
  const { width, height, plotLeft, ticks, points, lines, trendPoints, isDense } = layout
  const dateBaseline = height - 8
  const labelProps = { fill: colors.secondary, fontFamily: type.body.fontFamily, fontSize: type.body.fontSize }
  const isYearAmbiguous = differenceInMonths(usePlatform().clock.getTime(), parseISO(points[0].day)) >= 11
  const formatAxisDate = isYearAmbiguous ? formatDate : formatMonthDay

  return (
    <Svg width={width} height={height} testID="trend-chart">
      {ticks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.divider} />
          <SvgText x={0} y={y + LABEL_BASELINE_OFFSET} {...labelProps}>{label}</SvgText>
        </G>
      ))}
      <SvgText x={plotLeft} y={dateBaseline} {...labelProps}>{formatAxisDate(parseISO(points[0].day))}</SvgText>
      <SvgText x={width} y={dateBaseline} textAnchor="end" {...labelProps}>
        {formatAxisDate(parseISO(points.at(-1).day))}
      </SvgText>

      {isDense && <ChartMarkers points={points} isDense />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {trendPoints.length > 0 && (
          <Path
            testID="trend-line"
            d={createLinePath(trendPoints)}
            stroke={colors.secondary}
            strokeWidth={2}
            strokeDasharray="1 6"
          />
        )}
        {lines.map(line => (
          <G key={line.mode} testID={`${line.mode}-line`}>
            {isDense && <Path d={createLinePath(line.points)} stroke={colors.card} strokeWidth={8} />}
            <Path
              d={createLinePath(line.points)}
              stroke={colors.highlight}
              strokeWidth={4}
              {...(lines.length > 1 && line.mode === 'dry' && { stroke: colors.text, strokeDasharray: '4 8' })}
            />
          </G>
        ))}
      </G>
      {!isDense && <ChartMarkers points={points} />}
    </Svg>
  )
})
