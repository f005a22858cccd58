import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Button, ListRow, SectionTitle } from '../../../../ui/index.js'
import { PreviewOptions } from './PreviewOptions.jsx'
import { PreviewSummary } from './PreviewSummary.jsx'
import { SampleRun } from './SampleRun.jsx'
import { StepScreen } from './StepScreen.jsx'

// The header's height changes with the options, and anchoring the rows below it would scroll the list.
const CONTENT_POSITION_OPTIONS = { disabled: true }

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

export function PreviewStep ({ flow }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { sessions, errors, summary: { runCount, sessionCount } } = flow.preview
  const importLabel = t(runCount > 0 ? 'transfer.preview.importRuns' : 'transfer.preview.importSessions', {
    count: runCount || sessionCount
  })

  const action =
    sessionCount > 0 ? (
      <Button variant="primary" icon="tray-arrow-down" label={importLabel} onPress={flow.startImport} />
    ) : (
      <Button
        variant="primary"
        icon="folder-open-outline"
        label={t('transfer.import.chooseAnother')}
        onPress={flow.chooseFile}
      />
    )

  const header = (
    <View style={styles.header}>
      <PreviewSummary fileName={flow.file.name} preview={flow.preview} />
      <PreviewOptions flow={flow} />
      <SampleRun sessions={sessions} />
      {errors.length > 0 && <SectionTitle>{t('transfer.preview.errorsTitle')}</SectionTitle>}
    </View>
  )

  return (
    <StepScreen flow={flow} title={t('transfer.preview.title')} isScrollable={false} actions={action}>
      <FlashList
        data={errors}
        renderItem={renderRowError}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      />
    </StepScreen>
  )
}

function createStyles ({ unit }) {
  return { header: { gap: unit * 1.5 } }
}
