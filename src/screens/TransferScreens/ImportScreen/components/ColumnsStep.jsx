import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  COLUMNS, COLUMNS_BY_KEY, ROW_KINDS, assignColumns, getMissingColumnCode, reassignColumn
} from '../../../../csv/index.js'
import { Button, Card, Notice, SegmentedControl, Select, Text } from '../../../../ui/index.js'
import { getColumnName } from '../columnNames.js'
import { StepScreen } from './StepScreen.jsx'

const SAMPLE_COUNT = 3
// The column keys that an import `question` can refer to, which the picker lists first.
const LEADING_KEYS = [null, 'date', 'firstShotMs', 'totalMs', 'shotTimesMs', 'splitsMs', 'points']
const OPTION_KEYS = [
  ...new Set([...LEADING_KEYS, ...COLUMNS.filter(column => column.isAssignable).map(({ key }) => key)])
]

function ColumnCard ({ column, value, onChange }) {
  const { t } = useTranslation()
  const name = getColumnName(column, t)
  const samples = [...new Set(column.texts)].filter(Boolean).slice(0, SAMPLE_COUNT).join(' · ') || '–'
  const options = OPTION_KEYS.map(key => ({ value: key, label: t(`transfer.fields.${key ?? 'none'}`) }))

  return (
    <Card>
      <Text variant="label" numberOfLines={2}>{name}</Text>
      <Text color="secondary" numberOfLines={1}>{t('transfer.columns.samples', { samples })}</Text>
      <Select isLabelHidden label={name} options={options} value={value} onChange={onChange} />
    </Card>
  )
}

export function ColumnsStep ({ flow }) {
  const { t } = useTranslation()
  const { table, question } = flow.file
  const [{ layout, columnKeys }, setChoices] = useState(flow.options)
  const missingColumnCode = getMissingColumnCode(columnKeys)

  function changeRowKind (rowKind) {
    const nextLayout = { ...layout, rowKind }
    setChoices({ layout: nextLayout, columnKeys: assignColumns(table, nextLayout).columnKeys })
  }

  function changeColumnKey (columnIndex, key) {
    setChoices({ layout, columnKeys: reassignColumn(columnKeys, columnIndex, key, layout.rowKind) })
  }

  const continueButton = (
    <Button
      variant="primary"
      label={t('transfer.import.continue')}
      disabled={Boolean(missingColumnCode)}
      onPress={() => flow.changeOptions({ layout, columnKeys })}
    />
  )

  return (
    <StepScreen
      flow={flow}
      title={t('transfer.columns.title')}
      error={missingColumnCode ? { code: missingColumnCode } : flow.error}
      actions={continueButton}
    >
      {Boolean(question) && <Notice message={t(`transfer.errors.${question.code}`, question.details)} />}
      <SegmentedControl
        label={t('transfer.columns.rowKind')}
        options={ROW_KINDS.map(value => ({ value, label: t(`transfer.columns.rowKinds.${value}`) }))}
        value={layout.rowKind}
        onChange={changeRowKind}
      />
      <Text color="secondary">{t('transfer.columns.message')}</Text>
      {table.columns.map(column => COLUMNS_BY_KEY[columnKeys[column.index]]?.isAssignable !== false && (
        <ColumnCard
          key={column.index}
          column={column}
          value={columnKeys[column.index]}
          onChange={key => changeColumnKey(column.index, key)}
        />
      ))}
    </StepScreen>
  )
}
