import { MODES } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow, Dialog, SegmentedControl, ValueBox } from '../../ui/index.js'
import { useFilterDescription } from '../hooks/useFilterDescription.js'
import { DrillFilter, FirearmFilter } from './FilterSelects.jsx'

/**
 * One row that describes `filter` and opens a sheet with its mode, firearm and drill, followed by `children`.
 * `onChange` receives the changed fields. `dateText` is as for useFilterDescription; `onClear` is optional.
 */
export function SessionFilterButton ({ filter, dateText, onChange, onClear, children }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const description = useFilterDescription(filter, dateText)
  const title = t('history.filter.title')
  const text = description || t('history.filter.allSessions')
  const modeOptions = [
    ...MODES.map(mode => ({ value: mode, label: t(`common.mode.${mode}`) })),
    { value: null, label: t('history.filter.allModes') }
  ]
  const closeDialog = () => setIsOpen(false)

  function handleClear () {
    closeDialog()
    onClear()
  }

  const actions = (
    <ButtonRow>
      {onClear && <Button label={t('history.filter.clear')} disabled={!description} onPress={handleClear} />}
      <Button variant="primary" label={t('common.done')} onPress={closeDialog} />
    </ButtonRow>
  )

  return (
    <>
      <ValueBox text={text} icon="filter-variant" aria-label={`${title}: ${text}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} actions={actions} onDismiss={closeDialog}>
          <SegmentedControl
            isLabelHidden
            label={t('session.mode')}
            options={modeOptions}
            value={filter.mode}
            onChange={mode => onChange({ mode })}
          />
          <FirearmFilter value={filter.firearmId} onChange={firearmId => onChange({ firearmId })} />
          <DrillFilter value={filter.drillKey} onChange={drillKey => onChange({ drillKey })} />
          {children}
        </Dialog>
      )}
    </>
  )
}
