import { useTranslation } from 'react-i18next'

import { useIsLogIncomplete } from '../../store/sync/index.js'
import { Notice } from '../../ui/index.js'

/** A notice that the local log is incomplete. It renders nothing once a pull has reached its last page. */
export function IncompleteLogNotice () {
  const { t } = useTranslation()
  return useIsLogIncomplete() && <Notice message={t('sync.progress.incomplete')} />
}
