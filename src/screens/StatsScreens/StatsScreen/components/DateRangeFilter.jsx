import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDate } from '../../../../tools/dates.js'
import { Button, Chip, DateField, Dialog, TileGrid, ValueBox } from '../../../../ui/index.js'
import { DATE_RANGE_PRESETS } from '../dateRanges.js'

export function DateRangeFilter ({ range, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('stats.dateRange.label')
  const isCustom = range.preset === 'custom'
  const text = t(`stats.dateRange.descriptions.${range.preset}`, {
    firstDay: formatDate(range.firstDay),
    lastDay: formatDate(range.lastDay)
  })
  const closeDialog = () => setIsOpen(false)

  function selectPreset (preset) {
    onChange({ ...range, preset })
    if (preset !== 'custom') closeDialog()
  }

  // Moving one end past the other moves both, so the range is never inverted.
  const setFirstDay = firstDay =>
    onChange({ ...range, firstDay, lastDay: firstDay > range.lastDay ? firstDay : range.lastDay })
  const setLastDay = lastDay =>
    onChange({ ...range, lastDay, firstDay: lastDay < range.firstDay ? lastDay : range.firstDay })

  return (
    <>
      <ValueBox text={text} icon="menu-down" aria-label={`${label}: ${text}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={label}
          onDismiss={closeDialog}
          actions={<Button variant="primary" label={t('common.done')} onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label={label}>
            <TileGrid>
              {DATE_RANGE_PRESETS.map(preset => (
                <Chip
                  key={preset}
                  label={t(`stats.dateRange.presets.${preset}`)}
                  isSelected={preset === range.preset}
                  onPress={() => selectPreset(preset)}
                />
              ))}
            </TileGrid>
          </View>
          {isCustom && (
            <DateField mode="date" label={t('stats.dateRange.from')} value={range.firstDay} onChange={setFirstDay} />
          )}
          {isCustom && (
            <DateField mode="date" label={t('stats.dateRange.to')} value={range.lastDay} onChange={setLastDay} />
          )}
        </Dialog>
      )}
    </>
  )
}
