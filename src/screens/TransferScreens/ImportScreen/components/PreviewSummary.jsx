import { useTranslation } from 'react-i18next'

import { IconText, Notice, Text } from '../../../../ui/index.js'
import { TransferCounts } from '../../components/TransferCounts.jsx'

const MAX_NAME_COUNT = 5

export function PreviewSummary ({ fileName, preview: { sessions, errors, summary } }) {
  const { t } = useTranslation()
  const { sessionCount, existingRunCount, newFirearmNames } = summary
  const names =
    newFirearmNames.slice(0, MAX_NAME_COUNT).join(', ') + (newFirearmNames.length > MAX_NAME_COUNT ? '…' : '')

  return (
    <>
      <Text color="secondary" numberOfLines={1}>
        {fileName}
      </Text>
      {sessionCount > 0 ? (
        <TransferCounts summary={summary} />
      ) : (
        <Notice message={t(sessions.length > 0 ? 'transfer.preview.nothingNew' : 'transfer.preview.nothingValid')} />
      )}
      {errors.length > 0 && (
        <IconText icon="alert-circle-outline" color="danger">
          {t('transfer.preview.errorCount', { count: errors.length })}
        </IconText>
      )}
      {existingRunCount > 0 && (
        <IconText icon="check-all">{t('transfer.preview.existingCount', { count: existingRunCount })}</IconText>
      )}
      {newFirearmNames.length > 0 && (
        <IconText icon="pistol">
          {t('transfer.preview.newFirearms', { count: newFirearmNames.length, names })}
        </IconText>
      )}
    </>
  )
}
