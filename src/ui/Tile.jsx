import { Children } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Card } from './Card.jsx'
import { Text } from './Text.jsx'
import { TimeText } from './TimeText.jsx'

/** A labelled figure: the time `timeMs`, or any other `value` at the same size. It is a group named by its label. */
export function Tile ({ label, timeMs, value, color, isEstimated, children }) {
  const styles = useStyles(createStyles)
  return (
    <Card role="group" aria-label={label} style={styles.tile}>
      <Text color="secondary">{label}</Text>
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
    details: { paddingRight: unit * 1.5, paddingBottom: unit },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -unit / 2 },
    cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: unit / 2 }
  }
}
