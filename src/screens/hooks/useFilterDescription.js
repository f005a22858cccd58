import { useTranslation } from 'react-i18next'

import { useFirearmsQuery } from '../../store/firearms/index.js'
import { NO_FIREARM, useDrillNamesQuery } from '../../store/sessions/index.js'
import { formatDayRange } from '../../tools/dates.js'
import { joinDetails } from '../../tools/text.js'

/** The values of a session filter as one line, '' if it has none. `dateText` replaces the text of its day range. */
export function useFilterDescription ({ mode, firearmId, drillKey, firstDay, lastDay } = {}, dateText) {
  const { t } = useTranslation()
  const { data: firearms } = useFirearmsQuery()
  const { data: drills } = useDrillNamesQuery()
  const removedText = t('history.filter.removed')
  const firearmName = firearmId === NO_FIREARM
    ? t('common.noFirearm')
    : firearms && (firearms.find(firearm => firearm.id === firearmId)?.label ?? removedText)
  const drillType = drills && (drills.find(drill => drill.drillKey === drillKey)?.drillType ?? removedText)

  return joinDetails([
    dateText ?? (firstDay && formatDayRange(firstDay, lastDay)),
    mode && t(`common.mode.${mode}`),
    firearmId && firearmName,
    drillKey && drillType
  ])
}
