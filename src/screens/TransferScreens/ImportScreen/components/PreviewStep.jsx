import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsLogIncomplete } from '../../../../store/sync/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Button, IconText, ListRow, Notice, SectionTitle } from '../../../../ui/index.js'
import { getColumnName } from '../columnNames.js'
import { PreviewOptions } from './PreviewOptions.jsx'
import { PreviewSummary } from './PreviewSummary.jsx'
import { SampleRun } from './SampleRun.jsx'
import { StepScreen } from './StepScreen.jsx'

// The header's height changes with the options, and anchoring the rows below it would scroll the list.
const SCROLL_ANCHORING = { disabled: true }

function RowError ({ error: { row, code, details } }) {
  const { t } = useTranslation()
  return (
    <ListRow
      title={t('transfer.preview.row', { row })}
      subtitle={t(`transfer.errors.${code}`, details)}
      color="danger"
    />
  )
}

const renderRowError = ({ item }) => <RowError error={item} />

function getImportLabel ({ runCount, sessionCount }, t) {
  if (runCount > 0) return t('transfer.preview.importRuns', { count: runCount })
  return t(sessionCount > 0 ? 'transfer.preview.importSessions' : 'transfer.preview.importRecords', {
    count: sessionCount
  })
}

function describeColumns (skippedColumns, t) {
  const names = skippedColumns.map(column => getColumnName(column, t)).join(', ')
  return names ? t('transfer.columns.skipped', { names }) : t('transfer.columns.allMatched')
}

export function PreviewStep ({ flow }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { samples, skippedColumns, errors, summary, hasValidRow, isExport } = flow.preview
  // Only an exported id lets the server recognize a run that this device has not pulled yet.
  const mustWaitForLog = useIsLogIncomplete() && !isExport

  const actionProps = summary.isEmpty
    ? { icon: 'folder-open-outline', label: t('transfer.import.chooseAnother'), onPress: flow.chooseFile }
    : {
        icon: 'tray-arrow-down',
        label: getImportLabel(summary, t),
        disabled: mustWaitForLog,
        onPress: flow.startImport
      }
  const action = <Button variant="primary" {...actionProps} />

  const header = (
    <View style={styles.header}>
      {mustWaitForLog && <Notice message={t('transfer.import.waitForLog')} />}
      {summary.isEmpty && <Notice message={t(`transfer.preview.${hasValidRow ? 'nothingNew' : 'nothingValid'}`)} />}
      <View>
        {errors.length > 0 && (
          <IconText icon="alert-circle-outline" color="danger">
            {t('transfer.preview.errorCount', { count: errors.length })}
          </IconText>
        )}
        <ListRow
          title={t('transfer.columns.title')}
          subtitle={describeColumns(skippedColumns, t)}
          onPress={() => flow.showStep('columns')}
        />
        {samples.map((sample, index) => <SampleRun key={index} {...sample} />)}
      </View>
      <PreviewSummary summary={summary} />
      <PreviewOptions flow={flow} />
      {errors.length > 0 && <SectionTitle>{t('transfer.preview.errorsTitle')}</SectionTitle>}
    </View>
  )

  return (
    <StepScreen flow={flow} title={t('transfer.preview.title')} isScrollable={false} actions={action}>
      <FlashList
        data={errors}
        renderItem={renderRowError}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
      />
    </StepScreen>
  )
}

function createStyles ({ unit }) {
  return { header: { gap: unit * 1.5 } }
}
