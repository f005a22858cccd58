import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSessionQuery } from '../../../store/sessions/index.js'
import { formatDate } from '../../../tools/dates.js'
import { Button, Dialog, ListRow } from '../../../ui/index.js'
import { MetricValue } from './MetricValue.jsx'

function PointRow ({ metric, point, onSelect }) {
  const { data: session } = useSessionQuery(point.sessionId)
  return (
    <ListRow
      title={formatDate(parseISO(point.day))}
      subtitle={session?.drillType}
      right={<MetricValue metric={metric} value={point.value} />}
      onPress={() => onSelect(point)}
    />
  )
}

export function SessionChoiceDialog ({ points, onDismiss, ...rowProps }) {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('stats.chart.chooseSession')}
      onDismiss={onDismiss}
      actions={<Button label={t('common.cancel')} onPress={onDismiss} />}
    >
      <View>
        {points.map(point => (
          <PointRow key={point.sessionId} point={point} {...rowProps} />
        ))}
      </View>
    </Dialog>
  )
}
