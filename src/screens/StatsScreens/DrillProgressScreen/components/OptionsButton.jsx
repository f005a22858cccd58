import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Dialog, IconButton, SegmentedControl, Select } from '../../../../ui/index.js'
import { describeVariant } from '../../statsText.js'

/** Opens a sheet that chooses the `mode`, `metric` and `variantKey` of getDrillProgress. */
export function OptionsButton ({ progress: { variant, variants, timed }, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { modes = [], metrics = [] } = timed ?? {}
  if ([modes, metrics, variants].every(options => options.length < 2)) return null
  const closeDialog = () => setIsOpen(false)
  const getVariantLabel = option => describeVariant(option, t) || t('stats.drill.unknownVariant')

  return (
    <>
      <IconButton icon="tune-variant" label={t('stats.drill.options')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('stats.drill.options')}
          onDismiss={closeDialog}
          actions={<Button variant="primary" label={t('common.done')} onPress={closeDialog} />}
        >
          {modes.length > 1 && (
            <SegmentedControl
              label={t('session.mode')}
              options={modes.map(value => ({ value, label: t(`common.mode.${value}`) }))}
              value={timed.mode}
              onChange={mode => onChange({ mode })}
            />
          )}
          {metrics.length > 1 && (
            <Select
              label={t('stats.chart.metric')}
              options={metrics.map(value => ({ value, label: t(`stats.metrics.${value}.name`) }))}
              value={timed.metric}
              onChange={metric => onChange({ metric })}
            />
          )}
          {variants.length > 1 && (
            <Select
              label={t('stats.drill.variant')}
              options={variants.map(option => ({ value: option.key, label: getVariantLabel(option) }))}
              value={variant.key}
              onChange={variantKey => onChange({ variantKey })}
            />
          )}
        </Dialog>
      )}
    </>
  )
}
