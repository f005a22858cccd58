import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../../platformContext.js'
import { Button, EmptyState, Stepper } from '../../../../ui/index.js'
import { StepScreen } from './StepScreen.jsx'

const MIN_YEAR = 1980

export function YearStep ({ flow }) {
  const { t } = useTranslation()
  const now = new Date(usePlatform().clock.getTime())
  const currentYear = now.getFullYear()
  const { monthIndex, day } = flow.yearQuestion
  const latestPastYear = new Date(currentYear, monthIndex, day) > now ? currentYear - 1 : currentYear
  const [year, setYear] = useState(flow.options.year ?? latestPastYear)

  const actions = (
    <>
      <Stepper label={t('transfer.year.title')} value={year} min={MIN_YEAR} max={currentYear} onChange={setYear} />
      <Button variant="primary" label={t('transfer.import.continue')} onPress={() => flow.changeOptions({ year })} />
    </>
  )

  return (
    <StepScreen flow={flow} title={t('transfer.dateOrder.title')} actions={actions}>
      <EmptyState
        icon="calendar-question"
        title={t('transfer.year.question', flow.yearQuestion)}
        message={t('transfer.year.message', flow.yearQuestion)}
      />
    </StepScreen>
  )
}
