import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Icon, Text } from '../../ui/index.js'
import { SYNC_STATUS_APPEARANCES, describeSyncError } from './syncMessages.js'

/** A session's sync icon. For `error` the reason follows it, so that state needs a line of its own. */
export function SessionSyncStatus ({ syncState, errorCode }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { icon: iconName, color } = SYNC_STATUS_APPEARANCES[syncState]
  const icon = <Icon name={iconName} color={color} label={t(`sync.status.${syncState}`)} />
  if (syncState !== 'error') return icon

  return (
    <View style={styles.row}>
      {icon}
      <Text color={color} style={styles.reason}>{describeSyncError(errorCode, t)}</Text>
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    row: { width: '100%', flexDirection: 'row', gap: unit, paddingVertical: unit / 2 },
    reason: { flex: 1 }
  }
}
