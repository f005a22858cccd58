import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, IconText } from '../../../../ui/index.js'
import { StepScreen } from './StepScreen.jsx'
import { UndoImportDialog } from './UndoImportDialog.jsx'

export function ResultStep ({ flow }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isUndoDialogOpen, setIsUndoDialogOpen] = useState(false)
  const { summary: { importId, runCount, sessionCount }, fileName, errorCount } = flow

  const actions = (
    <>
      <Button icon="undo" label={t('transfer.undo.action')} onPress={() => setIsUndoDialogOpen(true)} />
      <Button icon="chart-line" label={t('transfer.result.stats')} onPress={() => navigation.replace('Stats')} />
      <Button variant="primary" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  )

  return (
    <StepScreen flow={flow} actions={actions}>
      <EmptyState
        icon="check-circle-outline"
        title={runCount > 0 ? t('transfer.result.title', { count: runCount }) : t('transfer.result.catalogTitle')}
        message={sessionCount > 0 && t('transfer.result.message', { count: sessionCount })}
      >
        {errorCount > 0 && (
          <IconText icon="alert-circle-outline" color="danger">
            {t('transfer.result.errorCount', { count: errorCount })}
          </IconText>
        )}
      </EmptyState>
      {isUndoDialogOpen && (
        <UndoImportDialog
          importId={importId}
          fileName={fileName}
          onUndo={() => flow.showStep('file')}
          onDismiss={() => setIsUndoDialogOpen(false)}
        />
      )}
    </StepScreen>
  )
}
