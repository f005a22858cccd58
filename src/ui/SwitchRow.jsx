import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { ListRow } from './ListRow.jsx'

/** An on/off setting whose whole row is the tap target. */
export function SwitchRow ({ label, description, value, onChange }) {
  const styles = useStyles(createStyles)
  const indicator = (
    <View style={[styles.track, value && styles.enabledTrack]}>
      <Icon name={value ? 'check-circle' : 'circle'} color={value ? 'onAccent' : 'outline'} size="large" />
    </View>
  )
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      right={indicator}
      hasChevron={false}
      onPress={() => onChange(!value)}
    />
  )
}

function createStyles ({ colors, unit }) {
  return {
    track: {
      width: unit * 8.5,
      padding: 2,
      borderRadius: unit * 3,
      alignItems: 'flex-start',
      backgroundColor: colors.button
    },
    enabledTrack: { alignItems: 'flex-end', backgroundColor: colors.accent }
  }
}
