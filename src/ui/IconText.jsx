import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

/** A line of status text with its icon, so that color is never the only indicator. */
export function IconText ({ icon, color, variant, children, ...viewProps }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row} {...viewProps}>
      <Icon name={icon} color={color} />
      <Text variant={variant} color={color} style={styles.text}>{children}</Text>
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    row: { flexDirection: 'row', gap: unit, maxWidth: '100%' },
    text: { flexShrink: 1, minWidth: 0, alignSelf: 'center' }
  }
}
