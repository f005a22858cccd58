import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Touchable } from './Touchable.jsx'

export function Card ({ style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return <Container style={[styles.card, style]} {...props} />
}

function createStyles ({ colors, radius, unit }) {
  return { card: { gap: unit / 2, padding: unit * 1.5, borderRadius: radius, backgroundColor: colors.card } }
}
