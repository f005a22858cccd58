import { TouchableRipple } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'
import { useTapReporter } from './DoubleTapGuard.jsx'

/** The base of every control: at least 64 × 64 pt regardless of `style`, with visible press feedback. */
export function Touchable ({ style, children, onPress, ...pressableProps }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const reportTap = useTapReporter()

  function handlePress (event) {
    reportTap()
    onPress(event)
  }

  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      style={[style, styles.target]}
      onPress={handlePress}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

function createStyles ({ tapTarget }) {
  return { target: { minWidth: tapTarget, minHeight: tapTarget } }
}
