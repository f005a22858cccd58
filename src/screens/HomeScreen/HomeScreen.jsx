import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useFirearmsQuery } from '../../store/firearms/index.js'
import { useLastSessionQuery } from '../../store/sessions/index.js'
import { selectSyncState } from '../../store/sync/index.js'
import { useStyles } from '../../styles/index.js'
import { Icon, Screen } from '../../ui/index.js'
import { QueryBoundary } from '../components/QueryBoundary.jsx'
import { SyncProgress } from '../components/SyncProgress.jsx'
import { SyncStatusButton } from '../components/SyncStatusButton.jsx'
import { UnsavedRunsNotice } from '../components/UnsavedRunsNotice.jsx'
import { HomeActions } from './components/HomeActions.jsx'
import { LastSessionCard } from './components/LastSessionCard.jsx'
import { PromptCard } from './components/PromptCard.jsx'

export function HomeScreen ({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const queries = [useLastSessionQuery(), useFirearmsQuery()]
  // While a new device is still fetching the log, an empty table does not mean an empty log.
  const isLogIncomplete = useSelector(state => selectSyncState(state).isLogIncomplete)
  const logo = <View style={styles.logo}><Icon name="timer-outline" color="highlight" size="large" /></View>

  return (
    <Screen title={t('common.appName')} headerLeft={logo} headerRight={<SyncStatusButton />} footer={<HomeActions />}>
      <UnsavedRunsNotice />
      <SyncProgress />
      <QueryBoundary queries={queries}>
        {(session, firearms) => (
          <>
            {session && <LastSessionCard session={session} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })} />}
            {firearms.length === 0 && !isLogIncomplete && (
              <PromptCard
                icon="pistol"
                title={t('home.firstFirearm.title')}
                message={t('home.firstFirearm.message')}
                onPress={() => navigation.navigate('FirearmForm')}
              />
            )}
            {!session && !isLogIncomplete && (
              <PromptCard
                icon="timer-play-outline"
                title={t('home.firstSession.title')}
                message={t('home.firstSession.message')}
                onPress={() => navigation.navigate('NewSession')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  )
}

function createStyles ({ tapTarget }) {
  return { logo: { width: tapTarget, alignItems: 'center' } }
}
