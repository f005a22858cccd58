import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

/** The closed state of a picker: its current value and an icon. */
export function ValueBox ({ text, icon, ...containerProps }) {
  const styles = useStyles(createStyles)
  const Container = containerProps.onPress ? Touchable : View
  return (
    <Container style={styles.box} {...containerProps}>
      <Text variant="label" numberOfLines={1} style={styles.text}>{text}</Text>
      <Icon name={icon} />
    </Container>
  )
}

function createStyles ({ colors, radius, tapTarget, unit }) {
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: tapTarget,
      paddingLeft: unit * 2,
      paddingRight: unit,
      borderRadius: radius,
      backgroundColor: colors.button
    },
    text: { flex: 1 }
  }
}
