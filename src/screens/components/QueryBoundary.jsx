import { useTranslation } from 'react-i18next'

import { Button, EmptyState, LoadingState, Screen } from '../../ui/index.js'

/**
 * Calls `children` with the data of each of `queries` once all have loaded, and shows the loading or error state until
 * then. With `screenTitle`, those states come inside a Screen of their own, for `children` that render the whole
 * screen.
 */
export function QueryBoundary ({ queries, screenTitle, children }) {
  const { t } = useTranslation()
  const failedQueries = queries.filter(query => query.isError)
  if (failedQueries.length === 0 && queries.every(query => query.data !== undefined)) {
    return children(...queries.map(query => query.data))
  }

  const state = failedQueries.length === 0 ? <LoadingState /> : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={() => failedQueries.forEach(query => query.refetch())}
      />
    </EmptyState>
  )
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state
}
