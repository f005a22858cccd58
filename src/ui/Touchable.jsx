import { TouchableRipple } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'

/** The base of every control: at least 64 × 64 pt whatever `style` says, with visible press feedback. */
export function Touchable ({ style, children, ...pressableProps }) {
  const theme = useTheme()
  const styles = useStyles(createStyles)
  return (
    <TouchableRipple role="button" borderless rippleColor={theme.colors.ripple} style={[style, styles.target]} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  )
}

function createStyles ({ tapTarget }) {
  return { target: { minWidth: tapTarget, minHeight: tapTarget } }
}
