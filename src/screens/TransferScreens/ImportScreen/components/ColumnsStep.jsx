import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { COLUMNS, COLUMNS_BY_KEY, assignColumn, getMissingColumnCode, getSampleCells } from '../../../../csv/index.js'
import { Button, Card, Select, Text } from '../../../../ui/index.js'
import { getColumnName } from '../columnNames.js'
import { StepScreen } from './StepScreen.jsx'

const SAMPLE_COUNT = 3
const ASSIGNABLE_KEYS = COLUMNS.filter(column => column.isAssignable).map(column => column.key)

export function ColumnsStep ({ flow }) {
  const { t } = useTranslation()
  const { table, duplicateHeader } = flow.file
  const [columnKeys, setColumnKeys] = useState(flow.options.columnKeys)
  const missingColumnCode = getMissingColumnCode(columnKeys)
  const options = [null, ...ASSIGNABLE_KEYS].map(key => ({ value: key, label: t(`transfer.fields.${key ?? 'none'}`) }))

  const continueButton = (
    <Button
      variant="primary"
      label={t('transfer.import.continue')}
      disabled={Boolean(missingColumnCode)}
      onPress={() => flow.changeOptions({ columnKeys })}
    />
  )

  return (
    <StepScreen
      flow={flow}
      title={t('transfer.columns.title')}
      error={missingColumnCode ? { code: missingColumnCode } : flow.error}
      actions={continueButton}
    >
      <Text color="secondary">
        {duplicateHeader
          ? t('transfer.errors.duplicateColumn', { column: duplicateHeader })
          : t('transfer.columns.message')}
      </Text>
      {columnKeys.map(
        (key, columnIndex) =>
          COLUMNS_BY_KEY[key]?.isAssignable !== false && (
            <Card key={columnIndex}>
              <Text variant="label" numberOfLines={2}>
                {getColumnName(table, columnIndex, t)}
              </Text>
              <Text color="secondary" numberOfLines={1}>
                {t('transfer.columns.samples', {
                  samples: [...new Set(getSampleCells(table, columnIndex))].slice(0, SAMPLE_COUNT).join(' · ') || '–'
                })}
              </Text>
              <Select
                isLabelHidden
                label={getColumnName(table, columnIndex, t)}
                options={options}
                value={key}
                onChange={nextKey => setColumnKeys(assignColumn(columnKeys, columnIndex, nextKey))}
              />
            </Card>
          )
      )}
    </StepScreen>
  )
}
