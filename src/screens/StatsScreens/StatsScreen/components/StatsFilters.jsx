import { MODES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../../styles/index.js'
import { ButtonRow, SegmentedControl } from '../../../../ui/index.js'
import { DrillFilter, FirearmFilter } from '../../../components/FilterSelects.jsx'
import { DateRangeFilter } from './DateRangeFilter.jsx'

export function ModeFilter ({ selection, updateSelection }) {
  const { t } = useTranslation()
  const options = [
    ...MODES.map(mode => ({ value: mode, label: t(`common.mode.${mode}`) })),
    { value: null, label: t('stats.filters.allModes') }
  ]
  return (
    <SegmentedControl
      isLabelHidden
      label={t('stats.filters.mode')}
      options={options}
      value={selection.mode}
      onChange={mode => updateSelection({ mode })}
    />
  )
}

export function SessionFilters ({ selection, updateSelection }) {
  return (
    <View style={{ gap: useTheme().unit }}>
      <ButtonRow>
        <FirearmFilter value={selection.firearmId} onChange={firearmId => updateSelection({ firearmId })} />
        <DrillFilter value={selection.drillKey} onChange={drillKey => updateSelection({ drillKey })} />
      </ButtonRow>
      <DateRangeFilter range={selection.dateRange} onChange={dateRange => updateSelection({ dateRange })} />
    </View>
  )
}
