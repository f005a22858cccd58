import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { useLastSessionQuery } from '../../../store/sessions/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { LastSessionCard } from './LastSessionCard.jsx'
import { PromptCard } from './PromptCard.jsx'

export function HomeCards () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // While a new device is still fetching the log, an empty table does not mean an empty log.
  const isLogIncomplete = useIsLogIncomplete()

  const renderPrompt = (name, icon, routeName) => !isLogIncomplete && (
    <PromptCard
      icon={icon}
      title={t(`home.${name}.title`)}
      message={t(`home.${name}.message`)}
      onPress={() => navigation.navigate(routeName)}
    />
  )

  return (
    <QueryBoundary queries={[useLastSessionQuery(), useFirearmsQuery()]}>
      {(session, firearms) => (
        <>
          {session && <LastSessionCard session={session} />}
          {firearms.length === 0 && renderPrompt('firstFirearm', 'pistol', 'FirearmForm')}
          {!session && renderPrompt('firstSession', 'timer-play-outline', 'NewSession')}
        </>
      )}
    </QueryBoundary>
  )
}
