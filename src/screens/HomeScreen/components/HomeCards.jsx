import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getSessionDay } from '../../../domain/sessionDay.js'
import { usePlatform } from '../../../platformContext.js'
import { useFirearmsQuery } from '../../../store/firearms/index.js'
import { useDayTotalsQuery } from '../../../store/history/index.js'
import { useLastSessionQuery } from '../../../store/sessions/index.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { getWeekDays } from '../../../tools/dates.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useToday } from '../../hooks/useToday.js'
import { LastSessionCard } from './LastSessionCard.jsx'
import { PromptCard } from './PromptCard.jsx'
import { WeekCard } from './WeekCard.jsx'

export function HomeCards () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // While a new device is still fetching the log, an empty table does not mean an empty log.
  const isLogIncomplete = useIsLogIncomplete()
  const today = useToday()
  const weekDays = getWeekDays(today, usePlatform().locale.countryCode)
  const weekQuery = useDayTotalsQuery({ firstDay: weekDays[0], lastDay: weekDays.at(-1) })

  const renderPrompt = (name, icon, routeName) => !isLogIncomplete && (
    <PromptCard
      icon={icon}
      title={t(`home.${name}.title`)}
      message={t(`home.${name}.message`)}
      onPress={() => navigation.navigate(routeName)}
    />
  )

  return (
    <QueryBoundary queries={[useLastSessionQuery(), useFirearmsQuery(), weekQuery]}>
      {(session, firearms, dayTotals) => (
        <>
          {session && !isLogIncomplete && <WeekCard today={today} weekDays={weekDays} dayTotals={dayTotals} />}
          {session && (
            <LastSessionCard
              session={session}
              todayTotals={dayTotals.find(({ day }) => day === today && day === getSessionDay(session))}
            />
          )}
          {firearms.length === 0 && renderPrompt('firstFirearm', 'pistol', 'FirearmForm')}
          {!session && renderPrompt('firstSession', 'timer-play-outline', 'NewSession')}
        </>
      )}
    </QueryBoundary>
  )
}
