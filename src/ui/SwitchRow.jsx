import { View } from 'react-native'
import { Switch } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'
import { ListRow } from './ListRow.jsx'

/** An on/off setting whose whole row is the tap target. */
export function SwitchRow ({ label, description, value, onChange }) {
  const { colors, isDark } = useTheme()
  const indicator = (
    <View aria-hidden style={useStyles(createStyles).indicator}>
      <Switch value={value} theme={{ dark: isDark }} color={colors.highlight} />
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

function createStyles ({ unit }) {
  return { indicator: { marginHorizontal: unit * 1.5, pointerEvents: 'none', transform: [{ scale: 1.35 }] } }
}
