import { MODES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Path } from 'react-native-svg'

import { useStyles, useTheme } from '../../../styles/index.js'
import { Icon, Text } from '../../../ui/index.js'

// Each outline is relative to the marker's center.
const MARKERS = {
  live: {
    icon: 'circle-medium',
    color: 'highlight',
    getOutline: r => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`
  },
  dry: {
    icon: 'rhombus-medium',
    color: 'text',
    scale: 1.5,
    getOutline: r => `m0 ${-r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`
  },
  offScale: {
    color: 'danger',
    scale: 1.5,
    getOutline: r => `m0 ${-r}l${r} ${1.5 * r}h${-2 * r}z`
  }
}

const hasBothModes = points => points.some(point => point.mode !== points[0].mode)

/** Returns `[[markerName, points]]` for the markers in use. Dry fire has its own marker only beside live fire. */
function groupByMarker (points) {
  const isMixed = hasBothModes(points)
  const getModeMarker = point => isMixed ? point.mode : 'live'
  return Object.keys(MARKERS)
    .map(name => [name, points.filter(point => name === (point.isOffScale ? 'offScale' : getModeMarker(point)))])
    .filter(([, group]) => group.length > 0)
}

export function ChartMarkers ({ points, isDense }) {
  const { colors } = useTheme()
  const sparseRadius = points.length > 12 ? 4 : 6
  const denseRadius = points.length > 200 ? 1.5 : 3

  return groupByMarker(points).map(([name, group]) => {
    const { color, scale = 1, getOutline } = MARKERS[name]
    const createPath = ({ x, y }, radius) => `M${x.toFixed(1)} ${y.toFixed(1)}${getOutline(radius * scale)}`
    if (!isDense) {
      return group.map(point => (
        <Path key={point.sessionId} testID="chart-point" d={createPath(point, sparseRadius)} fill={colors[color]} />
      ))
    }
    // Each SVG element is a native view, so a dense chart draws all its markers of a kind as one path.
    const [radius, opacity] = name === 'offScale' ? [4, 1] : [denseRadius, 0.6]
    return (
      <Path
        key={name}
        d={group.map(point => createPath(point, radius)).join('')}
        fill={colors[color]}
        fillOpacity={opacity}
      />
    )
  })
}

/** Names the markers of `points` if they have both modes. */
export function ModeLegend ({ points }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  if (!hasBothModes(points)) return null

  return (
    <View style={styles.legend}>
      {MODES.map(mode => (
        <View key={mode} style={styles.entry}>
          <Icon name={MARKERS[mode].icon} color={MARKERS[mode].color} />
          <Text color={MARKERS[mode].color}>{t(`common.mode.${mode}`)}</Text>
        </View>
      ))}
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    legend: { flexDirection: 'row', justifyContent: 'center', gap: unit / 2 },
    entry: { flexDirection: 'row', alignItems: 'center' }
  }
}
