import { MODES, POWER_FACTORS } from '@beepmark/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSampleCells } from '../../../../csv/index.js'
import { ListRow, SegmentedControl } from '../../../../ui/index.js'
import { getColumnName } from '../columnNames.js'
import { DefaultDrillDialog } from './DefaultDrillDialog.jsx'

const CHOICES = {
  mode: { values: MODES, labelPrefix: 'common.mode' },
  powerFactor: { values: POWER_FACTORS, labelPrefix: 'run.score' }
}

function describeColumns (table, columnKeys, t) {
  const names = columnKeys.flatMap((key, columnIndex) =>
    !key && (table.headers[columnIndex] || getSampleCells(table, columnIndex).length > 0)
      ? [getColumnName(table, columnIndex, t)]
      : []
  )
  return names.length > 0
    ? t('transfer.columns.skipped', { names: names.join(', ') })
    : t('transfer.columns.allMatched')
}

/** The choices that change how the file is read: defaults for missing values, the columns and the date order. */
export function PreviewOptions ({ flow }) {
  const { t } = useTranslation()
  const [isDrillDialogOpen, setIsDrillDialogOpen] = useState(false)
  const { columnKeys, dateOrder, defaults } = flow.options
  const { defaultedKeys } = flow.preview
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
        <ListRow
          title={t('transfer.columns.title')}
          subtitle={describeColumns(flow.file.table, columnKeys, t)}
          onPress={() => flow.showStep('columns')}
        />
        {Boolean(dateOrder) && (
          <ListRow
            title={t('transfer.dateOrder.title')}
            subtitle={t(`transfer.dateOrder.${dateOrder}`)}
            onPress={() => flow.showStep('dateOrder')}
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
