import { useTranslation } from 'react-i18next'

import { DATE_ORDERS } from '../../../../csv/index.js'
import { formatDate, formatMonthDay } from '../../../../tools/dates.js'
import { Button, EmptyState } from '../../../../ui/index.js'
import { StepScreen } from './StepScreen.jsx'

export function DateOrderStep ({ flow }) {
  const { t } = useTranslation()
  const { value, row, timesMs, isYearMissing } = flow.dateOrderQuestion
  const formatDay = isYearMissing ? formatMonthDay : formatDate

  // Neither button is primary, because both date orders are equally likely.
  const actions = DATE_ORDERS.map(dateOrder => (
    <Button
      key={dateOrder}
      label={formatDay(timesMs[dateOrder])}
      caption={t(`transfer.dateOrder.${dateOrder}`)}
      onPress={() => flow.changeOptions({ dateOrder })}
    />
  ))

  return (
    <StepScreen flow={flow} title={t('transfer.dateOrder.title')} actions={actions}>
      <EmptyState
        icon="calendar-question"
        title={t('transfer.dateOrder.question', { value })}
        message={t('transfer.dateOrder.message', { row })}
      />
    </StepScreen>
  )
}
