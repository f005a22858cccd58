import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../ui/index.js'
import { SYNC_STATUS_APPEARANCES } from './syncMessages.js'
import { useSyncStatus } from '../hooks/useSyncStatus.js'

/** Shows the overall sync status, and opens Settings for its details. */
export function SyncStatusButton () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { status } = useSyncStatus()
  return (
    <IconButton
      {...SYNC_STATUS_APPEARANCES[status]}
      label={t('sync.statusButton', { status: t(`sync.status.${status}`) })}
      onPress={() => navigation.navigate('Settings', { isAccountRequested: true })}
    />
  )
}
