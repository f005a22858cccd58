import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { useStyles } from '../styles/index.js'
import { Button } from './Button.jsx'
import { Text } from './Text.jsx'

const VISIBILITY_MS = 5000

/** Shows `message` for a few seconds, optionally with one action such as Undo. */
export function showToast (message, { actionLabel, onAction } = {}) {
  Toast.show({ type: 'notice', text1: message, props: { actionLabel, onAction } })
  AccessibilityInfo.announceForAccessibility(message)
}

function ToastContent ({ message, actionLabel, onAction }) {
  const styles = useStyles(createStyles)

  function handleAction () {
    Toast.hide()
    onAction()
  }

  return (
    <View role="alert" style={styles.toast}>
      <Text variant="label" style={styles.message}>{message}</Text>
      {Boolean(onAction) && <Button label={actionLabel} onPress={handleAction} style={styles.action} />}
    </View>
  )
}

const TOAST_CONFIG = {
  notice: ({ isVisible, text1, props }) => isVisible ? <ToastContent message={text1} {...props} /> : null
}

/** Toasts appear over the header's title, clear of its outer buttons, the Timer's time and the primary action. */
export function ToastHost () {
  const topOffset = useSafeAreaInsets().top
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} visibilityTime={VISIBILITY_MS} />
}

function createStyles ({ colors, radius, tapTarget, unit }) {
  return {
    toast: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: tapTarget,
      marginHorizontal: tapTarget,
      marginTop: unit / 2,
      padding: unit / 2,
      borderWidth: 2,
      borderColor: colors.highlight,
      borderRadius: radius,
      backgroundColor: colors.card
    },
    message: { flex: 1, paddingHorizontal: unit },
    action: { width: 'auto', paddingHorizontal: unit * 2 }
  }
}
