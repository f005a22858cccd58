import { useTranslation } from 'react-i18next'

import { DateField, Select } from '../../../../ui/index.js'
import { SessionFilterButton } from '../../../components/SessionFilterButton.jsx'
import { DATE_RANGE_PRESETS } from '../dateRanges.js'

/** `filter` is the resulting session filter; `onChange` receives its changed fields or a new `dateRange`. */
export function StatsFilters ({ filter, dateRange, onChange }) {
  const { t } = useTranslation()
  const { preset, firstDay, lastDay } = dateRange
  const isRelative = preset !== 'all' && preset !== 'custom'
  const presetOptions = DATE_RANGE_PRESETS.map(value => ({ value, label: t(`stats.dateRange.presets.${value}`) }))
  const updateRange = changes => onChange({ dateRange: { ...dateRange, ...changes } })

  // Moving one end past the other moves both, so the range is never inverted.
  const setFirstDay = day => updateRange({ firstDay: day, lastDay: day > lastDay ? day : lastDay })
  const setLastDay = day => updateRange({ lastDay: day, firstDay: day < firstDay ? day : firstDay })
  const handleClear = () =>
    onChange({ mode: null, firearmId: null, drillKey: null, dateRange: { ...dateRange, preset: 'all' } })

  return (
    <SessionFilterButton
      filter={filter}
      dateText={isRelative ? t(`stats.dateRange.presets.${preset}`) : null}
      onChange={onChange}
      onClear={handleClear}
    >
      <Select
        isLabelHidden
        label={t('stats.dateRange.label')}
        options={presetOptions}
        value={preset}
        onChange={value => updateRange({ preset: value })}
      />
      {preset === 'custom' && (
        <>
          <DateField mode="date" label={t('stats.dateRange.from')} value={firstDay} onChange={setFirstDay} />
          <DateField mode="date" label={t('stats.dateRange.to')} value={lastDay} onChange={setLastDay} />
        </>
      )}
    </SessionFilterButton>
  )
}
