import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { useTheme } from '../../../../styles/index.js'
import { Card } from '../../../../ui/index.js'
import { layOutEnvelope } from '../envelopeLayout.js'

const LABEL_HEIGHT = 26
const PLOT_HEIGHT = 84
const CENTER_Y = LABEL_HEIGHT + PLOT_HEIGHT / 2
const CHART_STYLE = { height: LABEL_HEIGHT + PLOT_HEIGHT }

const createBarPath = (x, height) => `M${x} ${CENTER_Y - height / 2}v${height}`

/** The run's level over time, with a numbered marker on each counted shot and a dashed one on each near miss. */
export function EnvelopeChart ({ envelope, shots, candidates }) {
  const { t } = useTranslation()
  const { colors, type: { body: { fontFamily, fontSize } } } = useTheme()
  const [width, setWidth] = useState(0)
  const { bars, shotMarkers, candidateXs } = layOutEnvelope({ envelope, shots, candidates, width })

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('run.envelope')}
        style={CHART_STYLE}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width="100%" height="100%">
            <Path
              d={bars.map(bar => createBarPath(bar.x, Math.max(2, bar.size * PLOT_HEIGHT))).join('')}
              stroke={colors.text}
              strokeWidth={2}
            />
            <Path
              d={candidateXs.map(x => createBarPath(x, PLOT_HEIGHT)).join('')}
              stroke={colors.outline}
              strokeWidth={2}
              strokeDasharray="4 4"
            />
            <Path
              d={shotMarkers.map(({ x }) => createBarPath(x, PLOT_HEIGHT)).join('')}
              stroke={colors.highlight}
              strokeWidth={2}
            />
            {shotMarkers
              .filter(marker => marker.isLabelled)
              .map(({ number, x }) => (
                <SvgText
                  key={number}
                  x={x}
                  y={fontSize}
                  textAnchor="middle"
                  fontFamily={fontFamily}
                  fontSize={fontSize}
                  fill={colors.highlight}
                >
                  {number}
                </SvgText>
              ))}
          </Svg>
        )}
      </View>
    </Card>
  )
}
