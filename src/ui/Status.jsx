import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { ProgressBar as PaperProgressBar } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'
import { Card } from './Card.jsx'
import { Icon } from './Icon.jsx'
import { IconText } from './IconText.jsx'
import { Text } from './Text.jsx'

const NOTICE_TONES = {
  info: { icon: 'information-outline', color: 'text' },
  success: { icon: 'check-circle-outline', color: 'success' },
  error: { icon: 'alert-circle-outline', color: 'danger' }
}

/** The message and suggested action of a screen without content. It fills the remaining height. */
export function EmptyState ({ icon, title, message, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.centered}>
      <Icon name={icon} color="highlight" size="extraLarge" />
      <Text variant="title" align="center">{title}</Text>
      {Boolean(message) && <Text color="secondary" align="center">{message}</Text>}
      {children}
    </View>
  )
}

export function LoadingState () {
  const { t } = useTranslation()
  const theme = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.centered}>
      <ActivityIndicator size="large" color={theme.colors.highlight} aria-label={t('common.loading')} />
    </View>
  )
}

/** An inline message. `tone` is 'info', 'success' or 'error'; `children` are its buttons. */
export function Notice ({ tone = 'info', message, children }) {
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} style={useStyles(createStyles).notice}>
      <IconText {...NOTICE_TONES[tone]}>{message}</IconText>
      {children}
    </Card>
  )
}

/** `progress` is 0 to 1. */
export function ProgressBar ({ label, progress }) {
  const { track, fill } = useStyles(createStyles)
  const percent = Math.round(progress * 100)
  // In a browser, Paper's bar takes the whole height of its parent.
  return (
    <View>
      <PaperProgressBar aria-label={label} aria-valuenow={percent} progress={progress} style={track} fillStyle={fill} />
    </View>
  )
}

function createStyles ({ colors, unit }) {
  return {
    centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: unit, paddingVertical: unit * 2 },
    notice: { gap: unit },
    track: { height: unit * 2, borderRadius: unit, backgroundColor: colors.divider },
    fill: { backgroundColor: colors.highlight }
  }
}
