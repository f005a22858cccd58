import { DISTANCE_UNITS, MODES, POWER_FACTORS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow, SegmentedControl, SwitchRow } from '../../../../ui/index.js'
import { DefaultDrillDialog } from './DefaultDrillDialog.jsx'

const CHOICES = {
  mode: { values: MODES, labelPrefix: 'common.mode' },
  powerFactor: { values: POWER_FACTORS, labelPrefix: 'run.score' },
  distanceUnit: { values: DISTANCE_UNITS, labelPrefix: 'drills.unit' }
}

/** The choices that change how the file is read: defaults for missing values, and the answers about dates. */
export function PreviewOptions ({ flow }) {
  const { t } = useTranslation()
  const [isDrillDialogOpen, setIsDrillDialogOpen] = useState(false)
  const { dateOrder, year, defaults, addsDeleted = false } = flow.options
  const { defaultedKeys, summary } = flow.preview
  const changeDefaults = changes => flow.changeOptions({ defaults: { ...defaults, ...changes } })

  return (
    <>
      {Object.entries(CHOICES).map(([key, { values, labelPrefix }]) => defaultedKeys.includes(key) && (
        <SegmentedControl
          key={key}
          label={t(`transfer.defaults.${key}`)}
          options={values.map(value => ({ value, label: t(`${labelPrefix}.${value}`) }))}
          value={defaults[key]}
          onChange={value => changeDefaults({ [key]: value })}
        />
      ))}
      <View>
        {defaultedKeys.includes('drillType') && (
          <ListRow
            title={t('transfer.defaults.drillType')}
            subtitle={defaults.drillType}
            onPress={() => setIsDrillDialogOpen(true)}
          />
        )}
        {Boolean(dateOrder) && (
          <ListRow
            title={t('transfer.dateOrder.title')}
            subtitle={t(`transfer.dateOrder.${dateOrder}`)}
            onPress={() => flow.showStep('dateOrder')}
          />
        )}
        {Boolean(year) && (
          <ListRow title={t('transfer.year.title')} subtitle={String(year)} onPress={() => flow.showStep('year')} />
        )}
        {(addsDeleted || summary.deletedRunCount > 0) && (
          <SwitchRow
            label={t('transfer.preview.addDeleted')}
            value={addsDeleted}
            onChange={value => flow.changeOptions({ addsDeleted: value })}
          />
        )}
      </View>
      {isDrillDialogOpen && (
        <DefaultDrillDialog
          drillType={defaults.drillType}
          onSave={changeDefaults}
          onDismiss={() => setIsDrillDialogOpen(false)}
        />
      )}
    </>
  )
}
