import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePastPracticesQuery } from '../../../store/routines/index.js'
import { EmptyState, ListRow, Screen } from '../../../ui/index.js'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { useRecentDayFormatter } from '../../hooks/useRecentDayFormatter.js'
import { listDrillNames } from '../describeRoutine.js'

/** Lists recent practice days. A tapped day opens the routine form with its sessions as steps. */
export function PastPracticesScreen ({ navigation }) {
  const { t } = useTranslation()
  const formatDay = useRecentDayFormatter()

  const renderRow = ({ day, ...initialValues }) => (
    <ListRow
      key={day + initialValues.mode}
      title={`${formatDay(parseISO(day))} · ${t(`common.modeLong.${initialValues.mode}`)}`}
      subtitle={listDrillNames(initialValues)}
      onPress={() => navigation.replace('RoutineForm', { initialValues })}
    />
  )

  return (
    <Screen title={t('routines.fromPastDay')}>
      <QueryBoundary queries={[usePastPracticesQuery()]}>
        {practices => practices.length > 0 ? <View>{practices.map(renderRow)}</View> : (
          <EmptyState
            icon="calendar-outline"
            title={t('routines.noPastDays.title')}
            message={t('routines.noPastDays.message')}
          />
        )}
      </QueryBoundary>
    </Screen>
  )
}
