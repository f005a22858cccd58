import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { discardProvisionalSession } from '../../store/sessions/index.js'
import { useStyles } from '../../styles/index.js'
import { Icon, Screen } from '../../ui/index.js'
import { RoutineProgressCard } from '../components/RoutineProgressCard.jsx'
import { SyncTransferBar } from '../components/SyncTransferBar.jsx'
import { SyncStatusButton } from '../components/SyncStatusButton.jsx'
import { UnsavedRunsNotice } from '../components/UnsavedRunsNotice.jsx'
import { HomeActions } from './components/HomeActions.jsx'
import { HomeCards } from './components/HomeCards.jsx'

/** Home stays mounted behind every screen, so each part reads its own data and a write renders only that part. */
export function HomeScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const logo = <View style={styles.logo}><Icon name="timer-outline" color="highlight" size="large" /></View>

  useFocusEffect(useCallback(() => {
    // After a failed write the session is still provisional, and the next focus discards it.
    dispatch(discardProvisionalSession()).catch(() => {})
  }, [dispatch]))

  return (
    <Screen title={t('common.appName')} headerLeft={logo} headerRight={<SyncStatusButton />} footer={<HomeActions />}>
      <UnsavedRunsNotice />
      <SyncTransferBar />
      <RoutineProgressCard />
      <HomeCards />
    </Screen>
  )
}

function createStyles ({ tapTarget }) {
  return { logo: { width: tapTarget, alignItems: 'center' } }
}
