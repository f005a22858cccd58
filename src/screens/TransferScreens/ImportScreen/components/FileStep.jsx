import { useTranslation } from 'react-i18next'

import { Button, Card, EmptyState, IconText } from '../../../../ui/index.js'
import { IncompleteLogNotice } from '../../../components/IncompleteLogNotice.jsx'
import { EarlierImports } from './EarlierImports.jsx'
import { StepScreen } from './StepScreen.jsx'

export function FileStep ({ flow }) {
  const { t } = useTranslation()
  const { error } = flow
  const label = t(error ? 'transfer.import.chooseAnother' : 'transfer.import.choose')

  return (
    <StepScreen
      flow={flow}
      error={null}
      actions={<Button variant="primary" icon="folder-open-outline" label={label} onPress={flow.chooseFile} />}
    >
      <IncompleteLogNotice />
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('transfer.import.refusedTitle')}
          message={t(`transfer.errors.${error.code}`, error.details)}
        />
      ) : (
        <>
          <EmptyState
            icon="file-import-outline"
            title={t('transfer.import.introTitle')}
            message={t('transfer.import.introMessage')}
          />
          <Card>
            <IconText icon="eye-outline">{t('transfer.import.introPreview')}</IconText>
            <IconText icon="content-duplicate">{t('transfer.import.introDuplicates')}</IconText>
          </Card>
          <EarlierImports />
        </>
      )}
    </StepScreen>
  )
}
