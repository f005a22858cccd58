import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../platformContext.js'
import { useIsLogIncomplete } from '../../../store/sync/index.js'
import { exportLog, useExportSummaryQuery } from '../../../store/transfer/index.js'
import { Button, EmptyState, IconText, Screen, SegmentedControl } from '../../../ui/index.js'
import { IncompleteLogNotice } from '../../components/IncompleteLogNotice.jsx'
import { QueryBoundary } from '../../components/QueryBoundary.jsx'
import { TaskProgress } from '../components/TaskProgress.jsx'
import { TransferCounts } from '../components/TransferCounts.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useFilterDescription } from '../../hooks/useFilterDescription.js'
import { useTransferTask } from '../../hooks/useTransferTask.js'
import { FileParts } from './components/FileParts.jsx'

export function ExportScreen ({ route }) {
  const { t } = useTranslation()
  const { shareSheet } = usePlatform()
  const { task, runTask, cancelTask } = useTransferTask()
  const hasFilter = Object.values(route.params?.filter ?? {}).some(Boolean)
  const [scope, setScope] = useState(hasFilter ? 'filtered' : 'all')
  const [fileParts, setFileParts] = useState(null)
  const filter = scope === 'filtered' ? route.params.filter : undefined
  const summaryQuery = useExportSummaryQuery(filter)
  const filterText = useFilterDescription(filter)
  const isLogIncomplete = useIsLogIncomplete()

  const [shareLog] = useAction(async () => {
    const files = await runTask('export', taskOptions => exportLog(filter, taskOptions)) ?? []
    if (files.length > 1) setFileParts(files)
    else if (files.length === 1) await shareSheet.shareFile(files[0])
  }, () => t('transfer.export.failed'))

  if (fileParts) return <Screen title={t('transfer.export.title')}><FileParts files={fileParts} /></Screen>

  const footer = task ? <TaskProgress task={task} onCancel={cancelTask} /> : (
    <Button
      variant="primary"
      icon="share-variant"
      label={t('transfer.export.share')}
      disabled={summaryQuery.data?.isEmpty ?? true}
      onPress={shareLog}
    />
  )

  return (
    <Screen title={t('transfer.export.title')} footer={footer}>
      <IncompleteLogNotice />
      {hasFilter && (
        <SegmentedControl
          isLabelHidden
          label={t('transfer.export.scope')}
          options={['filtered', 'all'].map(value => ({ value, label: t(`transfer.export.scopes.${value}`) }))}
          value={scope}
          onChange={value => {
            cancelTask()
            setScope(value)
          }}
        />
      )}
      <QueryBoundary queries={[summaryQuery]}>
        {summary =>
          summary.isEmpty ? !isLogIncomplete && (
            <EmptyState
              icon="file-export-outline"
              title={t('transfer.export.emptyTitle')}
              message={t(`transfer.export.empty.${scope}`)}
            />
          ) : (
            <>
              {summary.sessionCount > 0 && <TransferCounts summary={summary} />}
              {Boolean(filter) && <IconText icon="filter-outline">{filterText}</IconText>}
              <IconText icon="format-list-checks">{t(`transfer.export.catalog.${scope}`)}</IconText>
              <IconText icon="image-off-outline">{t('transfer.export.omitted')}</IconText>
              <IconText icon="file-delimited-outline" color="secondary">
                {t('transfer.export.contents')}
              </IconText>
            </>
          )}
      </QueryBoundary>
    </Screen>
  )
}
