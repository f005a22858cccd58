import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { Icon, Screen } from '../../ui/index.js'
import { SyncTransferBar } from '../components/SyncTransferBar.jsx'
import { SyncStatusButton } from '../components/SyncStatusButton.jsx'
import { UnsavedRunsNotice } from '../components/UnsavedRunsNotice.jsx'
import { HomeActions } from './components/HomeActions.jsx'
import { HomeCards } from './components/HomeCards.jsx'

/** Home stays mounted behind every screen, so each part reads its own data and a write renders only that part. */
export function HomeScreen () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const logo = <View style={styles.logo}><Icon name="timer-outline" color="highlight" size="large" /></View>

  return (
    <Screen title={t('common.appName')} headerLeft={logo} headerRight={<SyncStatusButton />} footer={<HomeActions />}>
      <UnsavedRunsNotice />
      <SyncTransferBar />
      <HomeCards />
    </Screen>
  )
}

function createStyles ({ tapTarget }) {
  return { logo: { width: tapTarget, alignItems: 'center' } }
}
