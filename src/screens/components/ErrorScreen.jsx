import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState, Screen } from '../../ui/index.js'

export function ErrorScreen ({ title, message, onRetry }) {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button variant="primary" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState icon="alert-circle-outline" title={title} message={message} />
    </Screen>
  )
}

function RenderErrorScreen ({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <ErrorScreen
      title={t('common.errors.screenTitle')}
      message={t('common.errors.screenMessage')}
      onRetry={resetErrorBoundary}
    />
  )
}

/** Contains a rendering error to one screen, so that Back and the rest of the app keep working. */
export function ScreenErrorBoundary ({ children }) {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>
}
