import { Children } from 'react'
import { View } from 'react-native'

import { useIsShortScreen, useStyles } from '../styles/index.js'
import { Card } from './Card.jsx'
import { Text } from './Text.jsx'
import { TimeText } from './TimeText.jsx'

/**
 * A labeled value: the time `timeMs`, or any other `value` at the same size. It is a group named by its label.
 * `isCompact` removes its spare height on a short screen.
 */
export function Tile ({ label, timeMs, value, color, isEstimated, isCompact, children }) {
  const styles = useStyles(createStyles)
  const isShort = useIsShortScreen() && isCompact
  return (
    <Card role="group" aria-label={label} style={[styles.tile, isShort && styles.shortTile]}>
      <Text color="secondary" style={isShort && styles.shortLabel}>{label}</Text>
      {value === undefined
        ? <TimeText timeMs={timeMs} color={color} isEstimated={isEstimated} />
        : <Text variant="time" color={color}>{value}</Text>}
      {Boolean(children) && <View style={styles.details}>{children}</View>}
    </Card>
  )
}

/** Two columns. A child too wide for its column, such as a time of 119.99, takes the whole row instead of shrinking. */
export function TileGrid ({ children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(child => <View key={child.key} style={styles.cell}>{child}</View>)}
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    // Without right padding, a four-digit time still fits half of a 360 pt screen.
    tile: { flexGrow: 1, gap: 0, paddingRight: 0, paddingTop: unit * 1.25, paddingBottom: unit / 2 },
    shortTile: { paddingTop: unit / 2, paddingBottom: 0 },
    shortLabel: { marginBottom: -unit * 1.25 },
    details: { paddingRight: unit * 1.5, paddingBottom: unit },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -unit / 2 },
    cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: unit / 2 }
  }
}
