import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { restoreAccount, selectAccountStatus } from '../../store/account/index.js'
import { selectAreSettingsLoaded } from '../../store/settings/index.js'
import { LoadingState, Screen } from '../../ui/index.js'
import { ErrorScreen } from './ErrorScreen.jsx'

const ERROR_MESSAGE_KEYS = {
  database_too_new: 'common.errors.databaseTooNew',
  keystore_unavailable: 'account.keystoreUnavailable'
}

/** Renders `children` once the device settings and the account have loaded. */
export function LaunchGate ({ children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const areSettingsLoaded = useSelector(selectAreSettingsLoaded)
  const accountStatus = useSelector(selectAccountStatus)
  const [error, setError] = useState(null)

  useEffect(() => {
    if (!error) dispatch(restoreAccount()).catch(setError)
  }, [dispatch, error])

  if (error) {
    const message = t(ERROR_MESSAGE_KEYS[error.code] ?? 'common.errors.launchMessage')
    return <ErrorScreen title={t('common.errors.launchTitle')} message={message} onRetry={() => setError(null)} />
  }
  return areSettingsLoaded && accountStatus !== 'loading' ? children : <Screen><LoadingState /></Screen>
}
