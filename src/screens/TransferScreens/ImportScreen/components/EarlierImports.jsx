import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePlatform } from '../../../../platformContext.js'
import { useImportsQuery } from '../../../../store/transfer/index.js'
import { formatDateTime } from '../../../../tools/dates.js'
import { IconButton, ListRow, SectionTitle } from '../../../../ui/index.js'
import { UndoImportDialog } from './UndoImportDialog.jsx'

export function EarlierImports () {
  const { t } = useTranslation()
  const { locale } = usePlatform()
  const { data: imports = [] } = useImportsQuery()
  const [selectedImport, setSelectedImport] = useState(null)

  return (
    <View>
      {imports.length > 0 && <SectionTitle>{t('transfer.undo.listTitle')}</SectionTitle>}
      {imports.map(({ id, fileName, runCount, importedAt }) => (
        <ListRow
          key={id}
          title={fileName}
          subtitle={t('transfer.undo.rowSubtitle', { count: runCount, date: formatDateTime(importedAt, locale) })}
          action={(
            <IconButton
              isFilled
              icon="undo"
              label={t('transfer.undo.rowAction', { fileName })}
              onPress={() => setSelectedImport({ importId: id, fileName })}
            />
          )}
        />
      ))}
      {Boolean(selectedImport) && <UndoImportDialog {...selectedImport} onDismiss={() => setSelectedImport(null)} />}
    </View>
  )
}
