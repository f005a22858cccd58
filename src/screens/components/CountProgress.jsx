import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Card, ProgressBar, Text } from '../../ui/index.js'

/** "7 / 20" and a bar, large enough to read from across a room. */
export function CountProgress ({ label, count, total }) {
  const styles = useStyles(createStyles)
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <Text color="secondary">{label}</Text>
      <View style={styles.figures}>
        <Text variant="hero" color="highlight">{count}</Text>
        <Text variant="time" color="secondary">{` / ${total}`}</Text>
      </View>
      <ProgressBar label={label} progress={count / total} />
    </Card>
  )
}

function createStyles ({ unit }) {
  return {
    card: { gap: 0 },
    figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', marginTop: -unit * 1.5 }
  }
}
