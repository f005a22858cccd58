import { useTranslation } from 'react-i18next'

import { useFirearmsQuery } from '../../store/firearms/index.js'
import { NO_FIREARM, useDrillNamesQuery } from '../../store/sessions/index.js'
import { Select } from '../../ui/index.js'

function FilterSelect ({ options, value, ...selectProps }) {
  const { t } = useTranslation()
  // A value whose last record was deleted still filters, so it needs an option of its own.
  const missingOptions = options.some(option => option.value === value)
    ? []
    : [{ value, label: t('history.filter.removed') }]
  return <Select isLabelHidden options={[...options, ...missingOptions]} value={value} {...selectProps} />
}

/** Chooses `filter.firearmId`; null selects all. Archived firearms are included. */
export function FirearmFilter (props) {
  const { t } = useTranslation()
  const { data: firearms = [] } = useFirearmsQuery()
  const options = [
    { value: null, label: t('history.filter.allFirearms') },
    ...firearms.map(({ id, label, archived }) => ({
      value: id,
      label: archived ? t('firearms.archivedName', { name: label }) : label
    })),
    { value: NO_FIREARM, label: t('common.noFirearm') }
  ]
  return <FilterSelect label={t('session.firearm')} options={options} {...props} />
}

/** Chooses `filter.drillKey`; null selects all. */
export function DrillFilter (props) {
  const { t } = useTranslation()
  const { data: drills = [] } = useDrillNamesQuery()
  const options = [
    { value: null, label: t('history.filter.allDrills') },
    ...drills.map(drill => ({ value: drill.drillKey, label: drill.drillType }))
  ]
  return <FilterSelect label={t('session.drill')} options={options} {...props} />
}
