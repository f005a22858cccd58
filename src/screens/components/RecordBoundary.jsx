import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, Screen } from '../../ui/index.js'
import { QueryBoundary } from './QueryBoundary.jsx'

/**
 * A QueryBoundary for a whole screen whose first query reads one record. It shows a message if that record is deleted.
 */
export function RecordBoundary ({ queries, screenTitle, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <QueryBoundary queries={queries} screenTitle={screenTitle}>
      {(record, ...otherResults) => record ? children(record, ...otherResults) : (
        <Screen
          title={screenTitle}
          footer={<Button variant="primary" label={t('common.close')} onPress={() => navigation.goBack()} />}
        >
          <EmptyState
            icon="trash-can-outline"
            title={t('session.missing.title')}
            message={t('session.missing.message')}
          />
        </Screen>
      )}
    </QueryBoundary>
  )
}
